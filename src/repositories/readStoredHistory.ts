import { sortNewestFirst } from '@/core/history/summaryOrder';
import { summariseScan, type ScanSummary } from '@/core/scans/scanSummary';

import { listRowNumbers, readIndexRow, type IndexRow } from './historyIndex';
import type { KeyValueStore } from './keyValueStore';
import { listStoredScanIds, type ScanStorage, type StoredScanIds } from './scanStorage';

const FIRST_PAGE_LENGTH = 50;
const READ_BATCH_SIZE = 50;

export interface StoredHistory {
  scanIds: StoredScanIds;
  /** Newest first, as stored. */
  indexRows: IndexRow[];
  /** One for each readable record, newest first. */
  summaries: ScanSummary[];
  unreadableCount: number;
}

/**
 * Reads the summary of every stored scan: from the index, or from the record if the scan is dirty
 * or the index lacks it. Calls `onFirstPage` early if more rows follow. Writes nothing.
 */
export async function readStoredHistory(
  keyValueStore: KeyValueStore,
  storage: ScanStorage,
  onFirstPage: (summaries: ScanSummary[]) => void,
): Promise<StoredHistory> {
  const keys = await keyValueStore.getAllKeys();
  const scanIds = listStoredScanIds(keys);
  const unreadIds = new Set(scanIds.recordIds);
  const summaries: ScanSummary[] = [];
  let unreadableCount = 0;

  async function summariseRecords(ids: readonly string[]): Promise<void> {
    ids.forEach((id) => unreadIds.delete(id));
    for (let start = 0; start < ids.length; start += READ_BATCH_SIZE) {
      const batch = ids.slice(start, start + READ_BATCH_SIZE);
      for (const record of await Promise.all(batch.map((id) => storage.readScan(id)))) {
        if (record.status === 'ready') summaries.push(summariseScan(record.value));
        if (record.status === 'unreadable') unreadableCount += 1;
      }
    }
  }

  await summariseRecords(scanIds.dirtyIds);

  const indexRows: IndexRow[] = [];
  const dirtySummaryCount = summaries.length;
  let isFirstPageReported = false;
  for (const rowNumber of listRowNumbers(keys)) {
    // Dirty scans can be of any age, so they do not count towards the first page.
    if (!isFirstPageReported && summaries.length - dirtySummaryCount >= FIRST_PAGE_LENGTH) {
      isFirstPageReported = true;
      onFirstPage(sortNewestFirst(summaries));
    }
    const row = await readIndexRow(keyValueStore, rowNumber);
    indexRows.push(row);
    for (const summary of row.summaries ?? []) {
      if (unreadIds.delete(summary.id)) summaries.push(summary);
    }
  }

  await summariseRecords([...unreadIds]);
  return { scanIds, indexRows, summaries: sortNewestFirst(summaries), unreadableCount };
}
