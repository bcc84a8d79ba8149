import { getOfferTotal, type Offer } from '@siskin/contract';

export interface LowestTotal {
  currency: string;
  totalMinor: number;
  /** All offers in this currency, in stock or not. */
  offerCount: number;
}

/** Lists the lowest in-stock total of each currency that has an offer in stock. */
export function listLowestTotals(offers: readonly Offer[]): LowestTotal[] {
  const currencies = new Set(
    offers.filter((offer) => offer.inStock).map((offer) => offer.currency),
  );
  return [...currencies].map((currency) => {
    const currencyOffers = offers.filter((offer) => offer.currency === currency);
    const inStockTotals = currencyOffers.filter((offer) => offer.inStock).map(getOfferTotal);
    return { currency, totalMinor: Math.min(...inStockTotals), offerCount: currencyOffers.length };
  });
}

/** Selects the entry in `regionCurrency`, or else the first entry with the most offers. */
export function selectRankedCurrency<Entry extends { currency: string; offerCount: number }>(
  entries: readonly Entry[],
  regionCurrency: string | null,
): Entry | undefined {
  const highestCount = Math.max(...entries.map((entry) => entry.offerCount));
  return (
    entries.find((entry) => entry.currency === regionCurrency) ??
    entries.find((entry) => entry.offerCount === highestCount)
  );
}
