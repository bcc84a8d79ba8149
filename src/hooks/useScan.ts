import { useEffect, useSyncExternalStore } from 'react';

import type { Scan } from '@/core/scans/scanSchema';
import { useDependencies } from '@/providers/DependenciesProvider';
import { useErrorReporter } from '@/providers/errorReporter';
import type { ScanState } from '@/repositories/scanRepository';

export function useScan(id: string): ScanState {
  const { scanRepository } = useDependencies();
  useEffect(() => void scanRepository.loadScan(id), [scanRepository, id]);
  return useSyncExternalStore(scanRepository.subscribe, () => scanRepository.getScanState(id));
}

export type ScanUpdater<KnownScan> = (update: (currentScan: KnownScan) => KnownScan) => void;

/** Returns a function that changes the latest state of `scan`, and reports a failed write. */
export function useScanUpdater<KnownScan extends Scan>({ id }: KnownScan): ScanUpdater<KnownScan> {
  const { scanRepository } = useDependencies();
  const reportError = useErrorReporter();
  return (update) => {
    // A scan never changes its kind.
    scanRepository.updateScan(id, (current) => update(current as KnownScan)).catch(reportError);
  };
}
