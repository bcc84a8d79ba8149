import { getOfferTotal } from '@siskin/contract';
import { useTranslation } from 'react-i18next';

import { type ScanWithOffers } from '@/core/offers/scanOffers';
import { useFormatters } from '@/i18n/useFormatters';

import { useOfferRanking } from './useOfferRanking';

/** Returns the text that Share sends: the item's name and its best offer. */
export function useOfferShareText(scan: ScanWithOffers, name: string): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [bestOffer] = useOfferRanking(scan).rankedOffers;
  if (bestOffer === undefined) return name;

  const price = formatMoney(getOfferTotal(bestOffer), bestOffer.currency);
  const priceLine = t('offers.shareLine', { price, retailer: bestOffer.retailer });
  const stockNote = bestOffer.inStock ? '' : ` (${t('offers.outOfStock')})`;
  return [name, priceLine + stockNote, bestOffer.url].join('\n');
}
