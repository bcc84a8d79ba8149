import { getOfferTotal, type Offer } from '@siskin/contract';
import fc from 'fast-check';

import { rankOffers } from '../rankOffers';

function buildOffer(id: string, fields: Partial<Offer> = {}): Offer {
  const shop = { retailer: id, title: 'Item', url: 'https://example.com/' };
  return {
    id,
    ...shop,
    priceMinor: 500,
    shippingMinor: null,
    currency: 'USD',
    inStock: true,
    ...fields,
  };
}

function listRankedIds(offers: Offer[], regionCurrency = 'USD') {
  return rankOffers(offers, regionCurrency).rankedOffers.map((offer) => offer.id);
}

it('ranks by price plus delivery', () => {
  const offers = [
    buildOffer('lowPrice', { priceMinor: 400, shippingMinor: 200 }),
    buildOffer('lowTotal'),
  ];

  expect(listRankedIds(offers)).toEqual(['lowTotal', 'lowPrice']);
});

it('ranks the in-stock offer first when totals tie', () => {
  const offers = [buildOffer('soldOut', { inStock: false }), buildOffer('inStock')];

  expect(listRankedIds(offers)).toEqual(['inStock', 'soldOut']);
});

describe('with the lowest offer out of stock', () => {
  const offers = [
    buildOffer('soldOut', { priceMinor: 100, inStock: false }),
    buildOffer('middle'),
    buildOffer('highest', { priceMinor: 650 }),
  ];

  it('still ranks it first', () => {
    expect(listRankedIds(offers)[0]).toBe('soldOut');
  });

  it('takes the "from" price and the saving from the offers in stock', () => {
    expect(rankOffers(offers, 'USD')).toMatchObject({
      lowestInStockOffer: { id: 'middle' },
      savingMinor: 150,
    });
  });
});

describe('with several currencies', () => {
  const offers = [
    buildOffer('euro1', { currency: 'EUR', priceMinor: 100 }),
    buildOffer('euro2', { currency: 'EUR', priceMinor: 200 }),
    buildOffer('dollar'),
  ];

  it("ranks only the region's currency", () => {
    expect(listRankedIds(offers, 'USD')).toEqual(['dollar']);
  });

  it("ranks the most frequent currency if no offer has the region's", () => {
    expect(listRankedIds(offers, 'JPY')).toEqual(['euro1', 'euro2']);
  });
});

describe('for any offers', () => {
  const offersArbitrary = fc
    .array(
      fc.record({
        priceMinor: fc.nat(5000),
        shippingMinor: fc.option(fc.nat(900)),
        currency: fc.constantFrom('USD', 'EUR', 'JPY'),
        inStock: fc.boolean(),
      }),
    )
    .map((records) => records.map((fields, index) => buildOffer(String(index), fields)));

  it('lists each offer once', () => {
    fc.assert(
      fc.property(offersArbitrary, (offers) => {
        const { rankedOffers, otherCurrencyOffers } = rankOffers(offers, 'USD');
        expect(new Set([...rankedOffers, ...otherCurrencyOffers])).toEqual(new Set(offers));
      }),
      { seed: 1 },
    );
  });

  it('has ascending totals', () => {
    fc.assert(
      fc.property(offersArbitrary, (offers) => {
        const totals = rankOffers(offers, 'USD').rankedOffers.map(getOfferTotal);
        expect(totals).toEqual([...totals].sort((left, right) => left - right));
      }),
      { seed: 1 },
    );
  });
});
