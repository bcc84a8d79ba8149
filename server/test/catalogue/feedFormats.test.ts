import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { BARCODE, formatFeed, listReasons, setUpCatalogue } from './catalogueFixture';

const { importFile, findOffers, findOffer } = await setUpCatalogue();

const LINK = 'https://example.com/1';

describe('Merchant RSS', () => {
  function formatRss(itemContent: string): string {
    return `<?xml version="1.0"?>
      <rss xmlns:g="http://base.google.com/ns/1.0"><channel><title>The channel</title>
      <item><g:gtin>${BARCODE}</g:gtin><link>${LINK}</link>${itemContent}</item>
      </channel></rss>`;
  }

  it('tells the price from the price inside shipping', async () => {
    const shipping =
      '<g:shipping><g:country>US</g:country><g:price>7.49 USD</g:price></g:shipping>';
    await importFile(
      'merchant',
      formatRss(`<title>Bar</title>${shipping}<g:price>2.00 USD</g:price>`),
    );

    const offer = await findOffer();

    assert.deepEqual([offer?.priceMinor, offer?.shippingMinor], [200, 749]);
  });

  it('reads entities and CDATA', async () => {
    const title = '<g:title>Oats &amp; <![CDATA[<honey>]]></g:title>';
    await importFile('merchant', formatRss(`${title}<g:price>2.00 USD</g:price>`));
    assert.equal((await findOffer())?.title, 'Oats & <honey>');
  });

  it('is refused if it is truncated', async () => {
    const feed = formatRss('<title>Bar</title><g:price>2.00 USD</g:price>');
    await assert.rejects(
      importFile('merchant', feed.replace('</rss>', '')),
      /truncated or malformed/,
    );
  });
});

describe('Merchant text', () => {
  it('requires a retailer', async () => {
    await assert.rejects(
      importFile('merchant', formatFeed([{}]), { retailer: undefined }),
      /--retailer/,
    );
  });

  it('counts the lines inside a quoted field in its line numbers', async () => {
    const feed = formatFeed([{ title: '"Two\nlines"' }, { price: 'ask' }]);
    const { skipReasons } = await importFile('merchant', feed);
    assert.deepEqual(skipReasons[0]?.examples, ['line 4: "ask"']);
  });

  it('reads an inch mark inside a field', async () => {
    await importFile('merchant', formatFeed([{ title: '24" monitor' }]));
    assert.equal((await findOffer())?.title, '24" monitor');
  });
});

describe('Awin', () => {
  const publisherFeed = [
    'aw_deep_link,product_name,search_price,currency,delivery_cost,in_stock,merchant_name,merchant_deep_link,ean',
    `https://tracker.example.com/1,Shoe,85.00,EUR,4,0,First,${LINK},${BARCODE}`,
    `https://tracker.example.com/2,Shoe,90.00,EUR,,1,Second,${LINK},${BARCODE}`,
    '',
  ].join('\n');

  it("stores each merchant's offer with the merchant's own link", async () => {
    await importFile('awin', publisherFeed);

    const offers = await findOffers();

    assert.deepEqual(
      offers.map((offer) => [offer.retailer, offer.url, offer.shippingMinor, offer.inStock]),
      [
        ['First', LINK, 400, false],
        ['Second', LINK, null, true],
      ],
    );
  });

  it('refuses one retailer name for several merchants', async () => {
    await assert.rejects(
      importFile('awin', publisherFeed, { retailer: 'Shop' }),
      /several merchants/,
    );
  });

  it('reads an advertiser file with the stated retailer and currency', async () => {
    const feed = `product_name|price|deep_link|upc\nShoe|85|${LINK}|${BARCODE}\n`;
    await importFile('awin', feed, { retailer: 'Shop', currency: 'GBP' });
    const offer = await findOffer();
    assert.deepEqual([offer?.priceMinor, offer?.currency], [8500, 'GBP']);
  });
});

describe('a feed that a spreadsheet saved', () => {
  const header = 'title,price,link,gtin';
  const row = `Crème,6.99 EUR,${LINK},${BARCODE}`;
  const copies = {
    'semicolons and decimal commas': `title;price;link;gtin\nCrème;6,99 EUR;${LINK};${BARCODE}\n`,
    'a byte order mark and CRLF': `\ufeff${header}\r\n${row}\r\n`,
    'capitals and spaces in the header': `Title, PRICE ,Link,GTIN\n${row}\n`,
    'a title above the header and empty rows': `Price list,,,\n\n${header}\n,,,\n${row}\n`,
  };
  for (const [description, content] of Object.entries(copies)) {
    it(`gives the same offer with ${description}`, async () => {
      await importFile('merchant', content);
      const offer = await findOffer();
      assert.deepEqual([offer?.title, offer?.priceMinor], ['Crème', 699]);
    });
  }

  it('skips a row that an unquoted decimal comma has shifted', async () => {
    const feed = `gtin,title,link,price\n${BARCODE},Bar,${LINK},6,99\n${BARCODE},Bar,${LINK}/2,7\n`;
    const { skipReasons } = await importFile('merchant', feed, { currency: 'EUR' });
    assert.deepEqual(listReasons(skipReasons), ["the column count differs from the header's"]);
  });

  it('is refused if its barcodes were rounded', async () => {
    await assert.rejects(
      importFile('merchant', formatFeed([{ gtin: '4.00001E+12' }])),
      /scientific notation/,
    );
  });

  const latinFeed = Buffer.from(`${header}\n${row}\n`, 'latin1');

  it('is refused, with the option to use, if it is not UTF-8', async () => {
    await assert.rejects(importFile('merchant', latinFeed), /not valid UTF-8.*--encoding/);
  });

  it('is read in the stated encoding', async () => {
    await importFile('merchant', latinFeed, { encoding: 'windows-1252' });
    assert.equal((await findOffer())?.title, 'Crème');
  });
});
