import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  BARCODE,
  listReasons,
  OFFER_MAX_AGE_DAYS,
  OTHER_BARCODE,
  setUpCatalogue,
} from './catalogueFixture';

const DAY_MS = 24 * 60 * 60 * 1000;

const { database, catalogue, importFeed, importDump, findProduct, findOffers, findOffer } =
  await setUpCatalogue();

function addDaysToNow(dayCount: number): Date {
  return new Date(Date.now() + dayCount * DAY_MS);
}

describe('an offer', () => {
  it("has the feed's values, and null for unstated delivery", async () => {
    await importFeed([{ availability: 'out of stock' }]);

    const offer = await findOffer();

    assert.deepEqual(offer, {
      id: offer?.id,
      retailer: 'Corner Shop',
      title: 'Oat bar',
      priceMinor: 250,
      shippingMinor: null,
      currency: 'EUR',
      url: 'https://example.com/0',
      inStock: false,
    });
  });

  it('says in its title that it is refurbished', async () => {
    await importFeed([{ title: 'Kettle', condition: 'refurbished' }]);
    assert.equal((await findOffer())?.title, 'Kettle (refurbished)');
  });

  it('does not repeat a condition that the title states', async () => {
    await importFeed([{ title: 'Used kettle', condition: 'used' }]);
    assert.equal((await findOffer())?.title, 'Used kettle');
  });

  for (const link of [
    'javascript:alert(1)',
    'ftp://example.com/a',
    'https://a@example.com/',
    '/a',
  ]) {
    it(`is skipped if its link is ${link}`, async () => {
      const { skipReasons } = await importFeed([{ link }, {}]);
      assert.deepEqual(listReasons(skipReasons), ['the link is not an http(s) URL']);
    });
  }

  it('is skipped if its price is zero', async () => {
    const { skipReasons } = await importFeed([{ price: '0.00 EUR' }, {}]);
    assert.deepEqual(listReasons(skipReasons), ['the price is zero']);
  });

  it('is still found by title if its barcode is invalid', async () => {
    await importFeed([{ gtin: '4000000000014' }]);
    assert.equal((await catalogue.findOffers({ label: 'oat bar' })).length, 1);
  });

  for (const [ageDays, expectedCount] of [
    [OFFER_MAX_AGE_DAYS - 1, 1],
    [OFFER_MAX_AGE_DAYS + 1, 0],
  ] as const) {
    it(`is ${expectedCount === 0 ? 'not ' : ''}served ${ageDays} days after its import`, async () => {
      await importFeed([{}]);
      await database
        .updateTable('retailers')
        .set({ refreshed_at: addDaysToNow(-ageDays) })
        .execute();

      assert.equal((await findOffers()).length, expectedCount);
      assert.equal((await catalogue.findOffers({ label: 'bar' })).length, expectedCount);
    });
  }
});

describe('a sale price', () => {
  const cases = [
    ['applies inside its dates', -1, 1, 199],
    ['does not apply before its dates', 1, 2, 250],
    ['does not apply after its dates', -2, -1, 250],
  ] as const;
  for (const [description, startDay, endDay, expectedPrice] of cases) {
    it(description, async () => {
      const dates = [startDay, endDay].map((day) => addDaysToNow(day).toISOString()).join('/');
      await importFeed([{ sale_price: '1.99 EUR', sale_price_effective_date: dates }]);
      assert.equal((await findOffer())?.priceMinor, expectedPrice);
    });
  }

  it('applies if it has no dates', async () => {
    await importFeed([{ sale_price: '1.99 EUR' }]);
    assert.equal((await findOffer())?.priceMinor, 199);
  });

  it('is ignored if it is zero', async () => {
    await importFeed([{ sale_price: '0.00 EUR' }]);
    assert.equal((await findOffer())?.priceMinor, 250);
  });
});

describe('delivery', () => {
  const twoCountries = { shipping: 'DE:::3,95 EUR,AT:::7.00 EUR' };

  it('requires a country when the feed prices several', async () => {
    await assert.rejects(
      importFeed([twoCountries]),
      /several countries \(AT, DE\)\. Set --country/,
    );
  });

  it('is the price for the chosen country', async () => {
    await importFeed([twoCountries], { country: 'DE' });
    assert.equal((await findOffer())?.shippingMinor, 395);
  });

  it('is unknown for a country that the feed does not price', async () => {
    await importFeed([twoCountries], { country: 'FR' });
    assert.equal((await findOffer())?.shippingMinor, null);
  });

  it('follows the order that the header declares', async () => {
    await importFeed([{ 'shipping(price:country:max_transit_time)': '4.50 EUR:DE:3' }]);
    assert.equal((await findOffer())?.shippingMinor, 450);
  });

  it('is the cheapest service that covers the whole country', async () => {
    await importFeed([{ shipping: 'DE::Express:9.00 EUR,DE::Standard:4.00 EUR,DE:BE:City:0 EUR' }]);
    assert.equal((await findOffer())?.shippingMinor, 400);
  });

  it('is unknown if it is priced in another currency', async () => {
    await importFeed([{ shipping: 'GB:::4.00 GBP' }]);
    assert.equal((await findOffer())?.shippingMinor, null);
  });
});

describe("a retailer's new feed", () => {
  it('replaces its offers and no others', async () => {
    await importFeed([{}], { retailer: 'First' });
    await importFeed([{}], { retailer: 'Second' });

    await importFeed([{ id: 'new', gtin: OTHER_BARCODE }], { retailer: 'FIRST' });

    assert.deepEqual(
      (await findOffers()).map(({ retailer }) => retailer),
      ['Second'],
    );
  });

  it('counts added, updated, unchanged and removed offers', async () => {
    await importFeed([{}, {}, {}]);

    const summary = await importFeed([{}, { price: '3.00 EUR' }, { id: 'new' }]);

    const { addedCount, updatedCount, unchangedCount, removedCount } = summary;
    assert.deepEqual([addedCount, updatedCount, unchangedCount, removedCount], [1, 1, 1, 1]);
  });

  it('makes expired offers current again, even if it is unchanged', async () => {
    await importFeed([{}]);
    await database
      .updateTable('retailers')
      .set({ refreshed_at: addDaysToNow(-30) })
      .execute();

    await importFeed([{}]);

    assert.equal((await findOffers()).length, 1);
  });

  it('leaves only its own words in the search vocabulary', async () => {
    await importFeed([{ title: 'Oat bar' }, { title: 'Rye bar' }]);

    await importFeed([{ title: 'Nut bar' }]);

    assert.deepEqual(
      await database.selectFrom('offer_terms').selectAll().orderBy('term').execute(),
      [
        { term: 'bar', offer_count: 1 },
        { term: 'nut', offer_count: 1 },
      ],
    );
  });
});

describe('a product in a feed', () => {
  it("gets the feed's name and brand if no other source has it", async () => {
    await importFeed([{ title: 'Kettle', brand: 'Boilwell', condition: 'used' }]);
    const product = await findProduct();
    assert.deepEqual([product?.name, product?.brand], ['Kettle', 'Boilwell']);
  });

  it('follows a corrected title', async () => {
    await importFeed([{ title: 'Ketle' }]);
    await importFeed([{ title: 'Kettle' }]);
    assert.equal((await findProduct())?.name, 'Kettle');
  });

  it('keeps the name from a product source', async () => {
    await importDump([{ code: BARCODE, product_name: 'Oat bar' }]);
    await importFeed([{ title: 'BEST OAT BAR DEAL' }]);
    assert.equal((await findProduct())?.name, 'Oat bar');
  });
});
