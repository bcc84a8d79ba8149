import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/providers/DependenciesProvider';

/** True once the scan is durable; false while it is being written or if the write failed. */
export function useIsScanStored(id: string): boolean {
  const { scanRepository } = useDependencies();
  return useQuery({
    queryKey: ['stored', id],
    queryFn: () => scanRepository.flushScan(id).then(() => null),
  }).isSuccess;
}
