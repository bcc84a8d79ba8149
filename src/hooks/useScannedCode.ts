import { useQuery } from '@tanstack/react-query';

import type { ScannedCode } from '@/core/codes/codePayload';
import type { CodeScan, ProductScan } from '@/core/scans/scanSchema';
import { useDependencies } from '@/providers/DependenciesProvider';

interface ScannedCodeState {
  /** The code as it was scanned. It is the redacted code unless `secretStatus` is `available`. */
  code: ScannedCode;
  secretStatus: 'available' | 'loading' | 'missing';
}

/** Restores the secret part of a scan's code from the secure store. */
export function useScannedCode({ id, code }: CodeScan | ProductScan): ScannedCodeState {
  const { scanRepository } = useDependencies();
  const secretQuery = useQuery({
    queryKey: ['secret', id],
    queryFn: () => scanRepository.getScanSecret(id),
    enabled: code.hasSecret,
  });

  if (!code.hasSecret) return { code, secretStatus: 'available' };
  if (secretQuery.data) {
    return {
      code: { symbology: code.symbology, raw: secretQuery.data },
      secretStatus: 'available',
    };
  }
  return { code, secretStatus: secretQuery.isPending ? 'loading' : 'missing' };
}
