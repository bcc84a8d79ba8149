import { listScanFilePaths } from '@/core/scans/scanFiles';

import type { ScanStorage, StoredScanIds } from './scanStorage';
import type { TaskQueue } from './taskQueue';

interface SweepOptions {
  storage: ScanStorage;
  scanQueue: TaskQueue;
  scanIds: StoredScanIds;
  /** True if the index reflects every dirty scan, so that the markers can be removed. */
  isIndexCurrent: boolean;
  /** True for a scan that was created, updated or given a file since start-up. */
  isInUse(id: string): boolean;
}

/**
 * Deletes the files and secrets that interrupted operations left behind. Whatever fails here is
 * found again at the next start-up.
 */
export async function sweepScans(options: SweepOptions): Promise<void> {
  const { storage, scanQueue, scanIds, isIndexCurrent, isInUse } = options;

  async function sweepScan(id: string): Promise<void> {
    if (isInUse(id)) return;
    const record = await storage.readScan(id);
    if (record.status === 'missing') await storage.deleteResources(id);
    // An unreadable record may own any file in its directory.
    if (record.status !== 'ready') return;
    await storage.deleteFilesExcept(id, listScanFilePaths(record.value));
    if (isIndexCurrent) await storage.removeDirtyMarker(id);
  }

  const directoryIds = await storage.listDirectoryIds().catch(() => []);
  const orphanIds = [...directoryIds, ...scanIds.secretIds].filter(
    (id) => !scanIds.recordIds.has(id),
  );
  // Tasks are enqueued one at a time, so that a save waits for at most one of them.
  for (const id of new Set([...orphanIds, ...scanIds.dirtyIds])) {
    await scanQueue.enqueueTask(() => sweepScan(id)).catch(() => undefined);
  }
}
