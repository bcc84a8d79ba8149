import { listScanFilePaths } from '@/core/scans/scanFiles';
import type { Scan } from '@/core/scans/scanSchema';

import type { FileImport } from './scanRepository';
import type { ScanStorage } from './scanStorage';
import type { TaskQueue } from './taskQueue';

/** Stores the changes to one scan. All changes made before a write starts share that write. */
export class ScanWriter {
  /** The scan's secret, until it is durable. */
  unstoredSecret: string | null = null;

  private latestScan: Scan | null = null;
  private storedScan: Scan | null = null;
  private queuedWrite: Promise<void> | null = null;
  private hasDirtyMarker = false;
  /** Imported files that the scan has yet to refer to. */
  private readonly importedPaths = new Set<string>();
  private hasObsoleteFiles = false;

  constructor(
    private readonly id: string,
    private readonly storage: ScanStorage,
    private readonly queue: TaskQueue,
  ) {}

  /** Makes `scan` the subject of the next write. `previousScan` is null for a new scan. */
  stageScan(scan: Scan, previousScan: Scan | null): void {
    this.latestScan = scan;
    if (previousScan === null) return;
    const paths = listScanFilePaths(scan);
    for (const previousPath of listScanFilePaths(previousScan)) {
      this.importedPaths.delete(previousPath);
      if (!paths.includes(previousPath)) this.hasObsoleteFiles = true;
    }
  }

  /** Resolves when the staged scan is durable. */
  flushChanges(): Promise<void> {
    this.queuedWrite ??= this.queue.enqueueTask(() => {
      this.queuedWrite = null;
      return this.writeLatestScan();
    });
    return this.queuedWrite;
  }

  importFile({ sourceUri, path }: FileImport): Promise<void> {
    this.importedPaths.add(path);
    return this.queue.enqueueTask(async () => {
      if (this.storage.isRemoved(this.id)) return this.storage.deleteTemporaryFile(sourceUri);
      await this.ensureDirtyMarker();
      await this.storage.importFile(sourceUri, path);
    });
  }

  private async ensureDirtyMarker(): Promise<void> {
    if (this.hasDirtyMarker) return;
    await this.storage.writeDirtyMarker(this.id);
    this.hasDirtyMarker = true;
  }

  private async writeLatestScan(): Promise<void> {
    const scan = this.latestScan;
    if (scan === null || scan === this.storedScan || this.storage.isRemoved(this.id)) return;
    await this.ensureDirtyMarker();
    if (this.unstoredSecret !== null) {
      await this.storage.writeSecret(this.id, this.unstoredSecret);
      this.unstoredSecret = null;
    }
    await this.storage.writeScan(scan);
    this.storedScan = scan;
    // A newer change may refer to other files; its own write deletes the obsolete ones.
    if (this.hasObsoleteFiles && scan === this.latestScan) await this.deleteObsoleteFiles(scan);
  }

  private async deleteObsoleteFiles(scan: Scan): Promise<void> {
    this.hasObsoleteFiles = false;
    const retainedPaths = [...listScanFilePaths(scan), ...this.importedPaths];
    try {
      await this.storage.deleteFilesExcept(this.id, retainedPaths);
    } catch {
      // The scan itself is durable. The next write or the next start-up repeats the deletion.
      this.hasObsoleteFiles = true;
    }
  }
}
