import type { ScanSummary } from '../scans/scanSummary';

/** ISO 8601 timestamps in UTC sort as strings. The id makes the order total. */
function compareNewestFirst(left: ScanSummary, right: ScanSummary): number {
  if (left.createdAt !== right.createdAt) return left.createdAt > right.createdAt ? -1 : 1;
  return left.id > right.id ? -1 : 1;
}

export function sortNewestFirst(summaries: readonly ScanSummary[]): ScanSummary[] {
  return [...summaries].sort(compareNewestFirst);
}

/** Merges two lists that are each newest first, in linear time. */
export function mergeNewestFirst(
  left: readonly ScanSummary[],
  right: readonly ScanSummary[],
): ScanSummary[] {
  const merged: ScanSummary[] = [];
  let rightIndex = 0;
  for (const summary of left) {
    let candidate = right[rightIndex];
    while (candidate !== undefined && compareNewestFirst(candidate, summary) < 0) {
      merged.push(candidate);
      candidate = right[++rightIndex];
    }
    merged.push(summary);
  }
  return merged.concat(right.slice(rightIndex));
}
