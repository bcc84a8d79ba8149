import { getOfferTotal, type Offer } from '@siskin/contract';

import { selectRankedCurrency } from './lowestTotals';

export interface OfferRanking {
  /** The offers in the ranked currency, by ascending total. The first is "Best". */
  rankedOffers: Offer[];
  otherCurrencyOffers: Offer[];
  lowestInStockOffer: Offer | undefined;
  /** The difference between the highest and the lowest in-stock total. */
  savingMinor: number;
  retailerCount: number;
}

function compareOffers(left: Offer, right: Offer): number {
  return (
    left.currency.localeCompare(right.currency) ||
    getOfferTotal(left) - getOfferTotal(right) ||
    Number(right.inStock) - Number(left.inStock)
  );
}

export function rankOffers(offers: readonly Offer[], regionCurrency: string | null): OfferRanking {
  const sortedOffers = [...offers].sort(compareOffers);
  const currencyCounts = [...new Set(sortedOffers.map((offer) => offer.currency))].map(
    (currency) => ({
      currency,
      offerCount: offers.filter((offer) => offer.currency === currency).length,
    }),
  );
  const rankedCurrency = selectRankedCurrency(currencyCounts, regionCurrency)?.currency;
  const rankedOffers = sortedOffers.filter((offer) => offer.currency === rankedCurrency);
  const inStockTotals = rankedOffers.filter((offer) => offer.inStock).map(getOfferTotal);

  return {
    rankedOffers,
    otherCurrencyOffers: sortedOffers.filter((offer) => offer.currency !== rankedCurrency),
    lowestInStockOffer: rankedOffers.find((offer) => offer.inStock),
    savingMinor: (inStockTotals.at(-1) ?? 0) - (inStockTotals[0] ?? 0),
    retailerCount: new Set(offers.map((offer) => offer.retailer)).size,
  };
}
