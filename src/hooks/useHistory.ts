import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { filterSummaries, type HistoryFilter } from '@/core/history/historyFilter';
import { createHistoryRows, type HistoryRow } from '@/core/history/historyRows';
import { searchSummaries } from '@/core/history/searchSummaries';
import { useDependencies } from '@/providers/DependenciesProvider';
import type { HistoryState } from '@/repositories/scanRepository';

interface HistoryView extends HistoryState {
  /** The scans that pass the filter and the search, under a heading for each day. */
  rows: HistoryRow[];
}

export function useHistory(filter: HistoryFilter, searchText: string): HistoryView {
  const { scanRepository } = useDependencies();
  const history = useSyncExternalStore(scanRepository.subscribe, scanRepository.getHistoryState);
  const { summaries } = history;
  const searchTerm = searchText.trim();

  // The search yields ids, so that an edit or a deletion shows at once without another search.
  const { data: matchingIds } = useQuery({
    queryKey: ['history-search', searchTerm, summaries.length],
    enabled: searchTerm !== '',
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const matches = await searchSummaries(summaries, searchTerm, signal);
      return new Set(matches.map((summary) => summary.id));
    },
  });

  const rows = useMemo(() => {
    const isSearching = searchTerm !== '' && matchingIds !== undefined;
    const matches = isSearching ? summaries.filter(({ id }) => matchingIds.has(id)) : summaries;
    return createHistoryRows(filterSummaries(matches, filter));
  }, [summaries, filter, searchTerm, matchingIds]);

  return { ...history, rows };
}
