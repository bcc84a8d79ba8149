import { rankOffers, type OfferRanking } from '@/core/offers/rankOffers';
import { getShownOffers, type ScanWithOffers } from '@/core/offers/scanOffers';
import { useDependencies } from '@/providers/DependenciesProvider';

export function useOfferRanking(scan: ScanWithOffers): OfferRanking {
  return rankOffers(getShownOffers(scan), useDependencies().region.currencyCode);
}
