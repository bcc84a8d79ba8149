import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { MAX_LABEL_LENGTH } from '@siskin/contract';

import {
  BARCODE,
  formatDump,
  listReasons,
  OTHER_BARCODE,
  setUpCatalogue,
} from './catalogueFixture';

const { importDump, importFile, findProduct } = await setUpCatalogue();

describe('off-jsonl', () => {
  it('serves nutrition per serving, with the first brand and the credit', async () => {
    const nutriments = {
      'energy-kcal_100g': 400,
      fat_100g: 10,
      carbohydrates_100g: 60,
      proteins_100g: 8,
      sugars_100g: '20',
      sodium_100g: 0.5,
    };
    await importDump([{ brands: 'Millfield, Other', serving_quantity: '25', nutriments }]);

    assert.deepEqual(await findProduct(), {
      barcode: `0${BARCODE}`,
      name: 'Oat bar',
      brand: 'Millfield',
      imageUrl: null,
      servingQty: 25,
      servingUnit: 'g',
      calories: 100,
      fatG: 2.5,
      carbsG: 15,
      proteinG: 2,
      sugarG: 5,
      sodiumMg: 125,
      dataSource: 'Open Food Facts',
    });
  });

  it('reads gzip input', async () => {
    await importFile('off-jsonl', gzipSync(formatDump([{}])));
    assert.equal((await findProduct())?.name, 'Oat bar');
  });

  it('converts kilojoules when no kilocalories are stated', async () => {
    await importDump([{ nutriments: { energy_100g: 418.4 } }]);
    assert.equal((await findProduct())?.calories, 100);
  });

  it('derives sodium from salt', async () => {
    await importDump([{ nutriments: { salt_100g: 1 } }]);
    assert.equal((await findProduct())?.sodiumMg, 400);
  });

  it('reads millilitres from the serving text', async () => {
    await importDump([{ serving_size: '1 can (330 ml)', serving_quantity: 330 }]);
    assert.equal((await findProduct())?.servingUnit, 'ml');
  });

  it('uses a name in another language when the main one is blank', async () => {
    await importDump([{ product_name: '', product_name_fr: "Barre d'avoine" }]);
    assert.equal((await findProduct())?.name, "Barre d'avoine");
  });

  it('stores backslashes and replaces control characters in a name', async () => {
    await importDump([{ product_name: 'Oat\u0000bar\t\\N' }]);
    assert.equal((await findProduct())?.name, 'Oat bar \\N');
  });

  it('cuts a long name before a character that does not fit whole', async () => {
    const prefix = 'a'.repeat(MAX_LABEL_LENGTH - 1);
    await importDump([{ product_name: `${prefix}🥣` }]);
    assert.equal((await findProduct())?.name, prefix);
  });

  it('credits the source that the operator names', async () => {
    await importDump([{}], { dataSource: 'Sample data' });
    assert.equal((await findProduct())?.dataSource, 'Sample data');
  });
});

describe('the nutrition layout of schema 1003', () => {
  const createSet = (fields: object, sodium: object): object => ({
    per: '100g',
    preparation: 'as_sold',
    ...fields,
    nutrients: { sodium: { unit: 'g', ...sodium } },
  });

  it('reads the aggregated set', async () => {
    await importDump([{ nutrition: { aggregated_set: createSet({}, { value: 0.2 }) } }]);
    assert.equal((await findProduct())?.sodiumMg, 200);
  });

  it('prefers as-sold input values to a prepared aggregate', async () => {
    const nutrition = {
      aggregated_set: createSet({ preparation: 'prepared' }, { value: 0.9 }),
      input_sets: [createSet({ per: 'serving', per_quantity: '50' }, { value: 100, unit: 'mg' })],
    };
    await importDump([{ nutrition }]);
    assert.equal((await findProduct())?.sodiumMg, 200);
  });

  it('ignores estimates', async () => {
    const nutrition = {
      aggregated_set: createSet({}, { value: 0.2, source: 'estimate' }),
      input_sets: [createSet({ source: 'estimate' }, { value: 0.2 })],
    };
    await importDump([{ nutrition }]);
    assert.equal((await findProduct())?.sodiumMg, null);
  });
});

describe('impossible nutrition', () => {
  const cases = [
    ['over 902 kcal', { 'energy-kcal_100g': 1500 }, 'calories'],
    ['a negative amount', { fat_100g: -1 }, 'fatG'],
    ['more sugar than carbohydrate', { carbohydrates_100g: 10, sugars_100g: 40 }, 'sugarG'],
    ['nutrients that weigh more than the food', { fat_100g: 70, proteins_100g: 70 }, 'fatG'],
    ['far less energy than the fat gives', { energy_100g: '2,524', fat_100g: 48 }, 'calories'],
  ] as const;
  for (const [description, nutriments, field] of cases) {
    it(`drops ${description}`, async () => {
      await importDump([{ nutriments }]);
      assert.equal((await findProduct())?.[field], null);
    });
  }
});

describe('a second import', () => {
  it('never overwrites a known value with a blank', async () => {
    await importDump([{ brands: 'Millfield', serving_quantity: 25, nutriments: { fat_100g: 8 } }]);
    const expected = await findProduct();

    await importDump([{ product_name: '', brands: '', nutriments: {} }]);

    assert.deepEqual(await findProduct(), expected);
  });

  it('counts added, updated and unchanged products', async () => {
    await importDump([{}, { code: OTHER_BARCODE }]);

    const { addedCount, updatedCount, unchangedCount } = await importDump([
      {},
      { code: OTHER_BARCODE, product_name: 'Rye bar' },
      { code: '4000000000037' },
    ]);

    assert.deepEqual([addedCount, updatedCount, unchangedCount], [1, 1, 1]);
  });
});

describe('skipped rows', () => {
  it('are reported with a reason and example lines', async () => {
    const { skipReasons } = await importDump([{}, { code: '4000000000014' }]);
    assert.deepEqual(skipReasons, [
      {
        reason: 'the barcode is not a valid GTIN',
        rowCount: 1,
        examples: ['line 2: "4000000000014"'],
      },
    ]);
  });

  it('include a new product without a name', async () => {
    const { skipReasons } = await importDump([{}, { code: OTHER_BARCODE, product_name: '' }]);
    assert.deepEqual(listReasons(skipReasons), ['no product name']);
  });

  it('include the older of two records with one barcode', async () => {
    await importDump([
      { product_name: 'New name', last_modified_t: 2 },
      { product_name: 'Old name', last_modified_t: 1 },
    ]);
    assert.equal((await findProduct())?.name, 'New name');
  });
});

describe('off-csv', () => {
  it('reads a field that opens with a bare quote', async () => {
    await importFile(
      'off-csv',
      `code\tproduct_name\n${BARCODE}\t"Big bar\n${OTHER_BARCODE}\t12" pizza\n`,
    );
    assert.equal((await findProduct(OTHER_BARCODE))?.name, '12" pizza');
  });

  it('reads a copy that a spreadsheet saved', async () => {
    await importFile(
      'off-csv',
      '\ufeffCode;Product Name;FAT_100G\r\n49000006346;"Cola; zero";1,5\r\n',
    );
    const product = await findProduct('049000006346');
    assert.deepEqual([product?.name, product?.fatG], ['Cola; zero', 1.5]);
  });
});

describe('lookup', () => {
  for (const barcode of ['049000006346', '0049000006346', '00049000006346', '04963406']) {
    it(`finds a product stored as UPC-E by ${barcode}`, async () => {
      await importDump([{ code: '04963406' }]);
      assert.equal((await findProduct(barcode))?.name, 'Oat bar');
    });
  }

  it('returns null for an unknown barcode', async () => {
    assert.equal(await findProduct(), null);
  });
});
