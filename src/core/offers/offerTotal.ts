import type { Offer } from '@siskin/contract';

export function getOfferTotal(offer: Offer): number {
  return offer.priceMinor + (offer.shippingMinor ?? 0);
}
