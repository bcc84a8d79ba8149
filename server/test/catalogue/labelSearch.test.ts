import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { BARCODE, OTHER_BARCODE, setUpCatalogue } from './catalogueFixture';

const { catalogue, importFeed, importDump } = await setUpCatalogue();

async function importTitles(titles: string[], retailer = 'Corner Shop'): Promise<void> {
  await importFeed(
    titles.map((title) => ({ title, gtin: '' })),
    { retailer },
  );
}

async function findTitles(label: string): Promise<string[]> {
  return (await catalogue.findOffers({ label })).map(({ title }) => title).sort();
}

describe("a label that is a product's name", () => {
  const feed = [
    { title: 'HZLNT SPRD 400G', gtin: BARCODE },
    { title: 'Nocciola 750 g', gtin: '' },
  ];

  it("gives that product's offers if no other product has the name", async () => {
    await importDump([{ product_name: 'Nocciola' }]);
    await importFeed(feed);
    assert.deepEqual(await findTitles('NOCCIOLA'), ['HZLNT SPRD 400G']);
  });

  it('searches titles if several products have the name', async () => {
    await importDump([
      { product_name: 'Nocciola' },
      { code: OTHER_BARCODE, product_name: 'Nocciola' },
    ]);
    await importFeed(feed);
    assert.deepEqual(await findTitles('Nocciola'), ['Nocciola 750 g']);
  });

  it('searches titles if that product has no offers', async () => {
    await importDump([{ code: OTHER_BARCODE, product_name: 'Nocciola' }]);
    await importFeed(feed);
    assert.deepEqual(await findTitles('Nocciola'), ['Nocciola 750 g']);
  });
});

describe('label search finds a title', () => {
  const cases: [description: string, label: string, title: string][] = [
    ['in another case and without accents', 'creme brulee', 'CRÈME BRÛLÉE 100 g'],
    ['in another word order', 'oat drink millfield', 'Millfield Oat Drink'],
    ['in the plural', 'strawberry', 'Strawberries 400 g'],
    ['despite a spelling mistake', 'hazelnut choclate', 'Hazelnut chocolate'],
    ['with the size in other units', 'cola 1,5 l', 'Cola 1500ml'],
    ['with the size in ounces', 'cola 355 ml', 'Cola 12 fl oz'],
    [
      'with a model number punctuated differently',
      'Tonal black phone KXTG93',
      'Tonal KX-TG93 handset',
    ],
    ['without its hyphen', 'poptarts', 'Pop-Tarts'],
    ['that includes an accessory', 'Tonal camera', 'Tonal camera with case'],
    ['of an accessory that the label asks for', 'Pixa 15 case', 'Case for Pixa 15'],
    [
      'of a food that is sold in a pouch',
      'Millfield apple puree',
      'Millfield apple puree pouch 90 g',
    ],
    ['in Cyrillic', 'молоко', 'МОЛОКО 1 l'],
  ];
  for (const [description, label, title] of cases) {
    it(description, async () => {
      await importTitles([title, 'Garden hose 20 m']);
      assert.deepEqual(await findTitles(label), [title]);
    });
  }

  it("by the offer's brand", async () => {
    await importFeed([{ title: 'Oat drink', brand: 'Millfield', gtin: '' }]);
    assert.deepEqual(await findTitles('Millfield oat drink'), ['Oat drink']);
  });

  it('at each retailer, however it is worded', async () => {
    await importTitles(['Nocciola 400 g'], 'First');
    await importTitles(['Hazelnut cocoa spread Nocciola, jar 400g'], 'Second');
    assert.equal((await findTitles('Nocciola 400 g')).length, 2);
  });
});

describe('label search does not offer', () => {
  const cases: [description: string, label: string, title: string][] = [
    ['another size', 'Nocciola 400 g', 'Nocciola 200 g'],
    ['a multipack for a single item', 'Cola 330 ml', 'Cola 6 x 330 ml'],
    ['a single item for a multipack', 'Cola 330 ml 6-pack', 'Cola 330 ml'],
    ['another storage size', 'Pixa 15 256 GB', 'Pixa 15 128GB'],
    ['another generation', 'Tonal Pixa 15', 'Tonal Pixa 14'],
    ['another model', 'Tonal wireless headphones WH-900', 'Tonal wireless headphones WH-500'],
    ['an accessory', 'Pixa 15', 'Pixa 15 silicone case'],
    ['an accessory for a 5G model', 'Pixa 15', 'Pixa 15 5G case'],
    ['an item that fits the product', 'Tonal WH-900', 'Ear cushions for Tonal WH-900'],
    ['another product of the brand', 'Tonal headphones', 'Tonal television'],
    ['another variant', 'Fizzy Cola Zero', 'Fizzy Cola Original'],
    ['a title that lacks the main word', 'organic whole milk', 'Organic whole wheat flour'],
  ];
  for (const [description, label, title] of cases) {
    it(description, async () => {
      await importTitles([title]);
      assert.deepEqual(await findTitles(label), []);
    });
  }

  it('a variant beside the product itself', async () => {
    await importTitles(['Pixa 15', 'Pixa 15 mini']);
    assert.deepEqual(await findTitles('Pixa 15'), ['Pixa 15']);
  });

  it('a similar word for a word that a product has', async () => {
    await importDump([{ product_name: 'Banana chips' }]);
    await importTitles(['Bandana']);
    assert.deepEqual(await findTitles('banana'), []);
  });
});

describe('label search takes as plain text', () => {
  for (const label of [
    "'; DROP TABLE offers; --",
    'a & !b | (c:*)',
    '%_\\',
    '\u0000',
    '🙂',
    '500 g',
  ]) {
    it(JSON.stringify(label), async () => {
      await importTitles(['Oat bar 500 g']);
      assert.deepEqual(await findTitles(label), []);
    });
  }
});
