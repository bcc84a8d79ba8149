import type { Scan } from '@/core/scans/scanSchema';
import type { ScanSummary } from '@/core/scans/scanSummary';

export type ScanState =
  | { status: 'loading' }
  | { status: 'ready'; scan: Scan }
  | { status: 'missing' }
  /** The record is corrupt, or was written by a newer version of the app. */
  | { status: 'unreadable' };

export interface HistoryState {
  /** `partial` while older summaries are still loading. */
  status: 'loading' | 'partial' | 'complete' | 'failed';
  /** Newest first. */
  summaries: readonly ScanSummary[];
  /** Records that are corrupt or from a newer version. They stay in storage unchanged. */
  unreadableCount: number;
}

/** A temporary file that becomes part of a scan at `path`, from `createScanFilePath`. */
export interface FileImport {
  sourceUri: string;
  path: string;
}

/**
 * The scans on this phone, with their files and secrets.
 *
 * A change is visible to `getScanState` and to subscribers synchronously, before it is stored. Its
 * promise resolves when it is durable and rejects with a `StorageError` otherwise. After a failed
 * write the changed scan stays in memory, and the next write or `flushScan` stores all of it.
 */
export interface ScanRepository {
  subscribe(listener: () => void): () => void;
  /** The result keeps its identity until the scan changes. */
  getScanState(id: string): ScanState;
  loadScan(id: string): Promise<ScanState>;
  /** The result keeps its identity until the history changes. */
  getHistoryState(): HistoryState;
  /** Loads the summaries once, completes interrupted operations and removes orphaned files. */
  loadHistory(): Promise<HistoryState>;

  createScan(scan: Scan, secret?: string): Promise<void>;
  /**
   * Applies `update` to a loaded scan and sets `updatedAt`. Does nothing if the scan was deleted.
   * Files that the updated scan no longer refers to are deleted once the write is durable.
   */
  updateScan(id: string, update: (scan: Scan) => Scan): Promise<void>;
  /**
   * Moves a temporary file into the directory of scan `id`, for a following `createScan` or
   * `updateScan` to refer to. If the scan was deleted, the file is deleted instead.
   */
  importScanFile(id: string, file: FileImport): Promise<void>;
  /** Resolves when every change to the scan is durable, repeating a failed write. */
  flushScan(id: string): Promise<void>;
  getScanSecret(id: string): Promise<string | null>;
  deleteScan(id: string): Promise<void>;
  clearScans(): Promise<void>;
}
