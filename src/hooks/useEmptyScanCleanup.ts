import { useEffect } from 'react';

import { isEmptyScan } from '@/core/scans/emptyScan';
import { useDependencies } from '@/providers/DependenciesProvider';
import { useErrorReporter } from '@/providers/errorReporter';

/** On leaving a result screen, discards its scan if nothing was found or added. */
export function useEmptyScanCleanup(id: string): void {
  const { scanRepository } = useDependencies();
  const reportError = useErrorReporter();

  useEffect(
    () => () => {
      const state = scanRepository.getScanState(id);
      if (state.status === 'ready' && isEmptyScan(state.scan)) {
        scanRepository.deleteScan(id).catch(reportError);
      }
    },
    [scanRepository, reportError, id],
  );
}
