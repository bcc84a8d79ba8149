import type { ScanKind } from '../scans/scanSchema';
import type { ScanSummary } from '../scans/scanSummary';

export type HistoryFilter = 'all' | 'favourites' | ScanKind;

export function filterSummaries(
  summaries: readonly ScanSummary[],
  filter: HistoryFilter,
): readonly ScanSummary[] {
  if (filter === 'all') return summaries;
  if (filter === 'favourites') return summaries.filter((summary) => summary.favourite);
  return summaries.filter((summary) => summary.kind === filter);
}
