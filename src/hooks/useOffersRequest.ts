import { isCacheFresh } from '@/core/offers/cacheAge';
import {
  addCachedOffers,
  findCachedOffers,
  getOfferQuery,
  type ScanWithOffers,
} from '@/core/offers/scanOffers';
import type { CachedOffers } from '@/core/scans/scanSchema';
import { useDependencies } from '@/providers/DependenciesProvider';

import { findProductScan } from './findProductScan';
import { useScanUpdater } from './useScan';
import { useServiceRequest, type RequestState } from './useServiceRequest';

/** Keeps the offers that `scan` shows current. A new product scan starts from an earlier one. */
export function useOffersRequest(scan: ScanWithOffers): RequestState {
  const { services, scanRepository } = useDependencies();
  const updateScan = useScanUpdater(scan);
  const query = getOfferQuery(scan);

  function storeOffers(entry: CachedOffers): void {
    updateScan((current) => addCachedOffers(current, entry));
  }

  async function loadCachedOffers(): Promise<CachedOffers | undefined> {
    const ownEntry = findCachedOffers(scan);
    if (ownEntry !== undefined || scan.kind !== 'product') return ownEntry;
    const earlierScan = await findProductScan(scanRepository, scan.gtin);
    const earlierEntry = findCachedOffers({
      ...scan,
      cachedOffers: earlierScan?.cachedOffers ?? [],
    });
    if (earlierEntry !== undefined) storeOffers(earlierEntry);
    return earlierEntry;
  }

  return useServiceRequest({
    key: ['offers', scan.id, query],
    isEnabled: query !== null,
    async send({ signal, isRetry }) {
      if (query === null) return;
      const cached = await loadCachedOffers();
      // An empty list is always requested again, since the catalogue may have gained offers.
      if (!isRetry && cached?.offers.length && isCacheFresh(cached.fetchedAt, Date.now())) return;
      const offers = await services.getOffers(query, signal);
      storeOffers({ query, offers, fetchedAt: new Date().toISOString() });
    },
  });
}
