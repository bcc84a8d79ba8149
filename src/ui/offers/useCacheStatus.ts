import { useTranslation } from 'react-i18next';

import { isCacheFresh } from '@/core/offers/cacheAge';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RequestState } from '@/hooks/useServiceRequest';
import { formatAge } from '@/i18n/formatAge';

export interface CachedRequest {
  /** Undefined if nothing is cached for the request. */
  fetchedAt: string | undefined;
  request: RequestState;
}

export interface CacheStatus {
  /** "Last updated …" for the oldest data on screen. */
  text: string;
  /** True if the data could not be refreshed, or has expired and is being refreshed. */
  isStale: boolean;
  isRefreshing: boolean;
  refresh: () => void;
}

function hasExpired(fetchedAt: string): boolean {
  return !isCacheFresh(fetchedAt, Date.now());
}

/** Returns null if none of the requests has cached data. */
export function useCacheStatus(requests: CachedRequest[]): CacheStatus | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [oldestFetchedAt] = requests.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort();
  if (oldestFetchedAt === undefined) return null;

  const hasFailedRefresh = requests.some(({ fetchedAt, request }) => fetchedAt && request.failure);
  return {
    text: t('common.lastUpdated', { age: formatAge(t, oldestFetchedAt) }),
    isStale: !isOnline || hasFailedRefresh || hasExpired(oldestFetchedAt),
    isRefreshing: requests.some(({ request }) => request.isLoading),
    refresh: () => requests.forEach(({ request }) => request.retry()),
  };
}
