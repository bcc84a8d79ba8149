import { isSameSummary, scanSummarySchema, type ScanSummary } from '@/core/scans/scanSummary';

import { listKeySuffixes, removeKeysWithPrefix, type KeyValueStore } from './keyValueStore';
import { decodeRecord, encodeRecord, readRecord, type RecordFormat } from './versionedRecord';

const ROW_FORMAT: RecordFormat<ScanSummary[]> = {
  schema: scanSummarySchema.array(),
  migrations: [],
};
const ROW_PREFIX = 'history-index:';
const MAX_ROW_LENGTH = 100;

export interface IndexRow {
  rowNumber: number;
  /** Null if the row is unreadable. Such a row is never written. */
  summaries: ScanSummary[] | null;
}

/** Returns the numbers of the rows among `keys`, newest row first. */
export function listRowNumbers(keys: readonly string[]): number[] {
  return listKeySuffixes(keys, ROW_PREFIX)
    .map(Number)
    .filter(Number.isInteger)
    .sort((left, right) => right - left);
}

export async function readIndexRow(store: KeyValueStore, rowNumber: number): Promise<IndexRow> {
  const record = await readRecord(store, ROW_PREFIX + rowNumber, ROW_FORMAT);
  return { rowNumber, summaries: record.status === 'ready' ? record.value : null };
}

function writeIndexRow(
  store: KeyValueStore,
  rowNumber: number,
  summaries: ScanSummary[],
): Promise<void> {
  const key = ROW_PREFIX + rowNumber;
  return summaries.length === 0
    ? store.multiRemove([key])
    : store.setItem(key, encodeRecord(ROW_FORMAT, summaries));
}

/**
 * Makes the index list exactly `summaries`, writing only the rows that change. A scan stays in its
 * row, and new scans are appended. `storedRows` and `summaries` are both newest first.
 */
export async function updateIndex(
  store: KeyValueStore,
  storedRows: readonly IndexRow[],
  summaries: readonly ScanSummary[],
): Promise<void> {
  const unassigned = new Map(summaries.map((summary) => [summary.id, summary]));
  const contentsByRowNumber = new Map<number, ScanSummary[]>();
  for (const row of storedRows) {
    if (row.summaries === null) continue;
    const contents = row.summaries.flatMap(({ id }) => unassigned.get(id) ?? []);
    contents.forEach(({ id }) => unassigned.delete(id));
    contentsByRowNumber.set(row.rowNumber, contents);
  }

  let lastRowNumber = storedRows[0]?.rowNumber ?? 0;
  for (const summary of [...unassigned.values()].reverse()) {
    const lastRow = contentsByRowNumber.get(lastRowNumber);
    if (lastRow !== undefined && lastRow.length < MAX_ROW_LENGTH) lastRow.push(summary);
    else contentsByRowNumber.set(++lastRowNumber, [summary]);
  }

  const storedContents = new Map(storedRows.map((row) => [row.rowNumber, row.summaries]));
  for (const [rowNumber, contents] of contentsByRowNumber) {
    const stored = storedContents.get(rowNumber);
    const isUnchanged =
      contents.length > 0 &&
      stored?.length === contents.length &&
      stored.every((summary, index) => isSameSummary(summary, contents[index]));
    if (!isUnchanged) await writeIndexRow(store, rowNumber, contents);
  }
}

export async function removeFromIndex(store: KeyValueStore, id: string): Promise<void> {
  for (const rowNumber of listRowNumbers(await store.getAllKeys())) {
    const json = await store.getItem(ROW_PREFIX + rowNumber);
    // The substring test avoids decoding the rows that do not list the scan.
    if (!json?.includes(JSON.stringify(id))) continue;
    const record = decodeRecord(ROW_FORMAT, json);
    if (record.status !== 'ready') continue;
    const otherSummaries = record.value.filter((summary) => summary.id !== id);
    await writeIndexRow(store, rowNumber, otherSummaries);
  }
}

export function clearIndex(store: KeyValueStore): Promise<void> {
  return removeKeysWithPrefix(store, ROW_PREFIX);
}
