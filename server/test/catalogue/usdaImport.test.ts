import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { BARCODE, setUpCatalogue } from './catalogueFixture';

const { importDirectory, importDump, findProduct } = await setUpCatalogue();

function formatCsv(...lines: string[]): string {
  return `${lines.join('\n')}\n`;
}

const BRANDED_HEADER = 'fdc_id,brand_owner,brand_name,gtin_upc,serving_size,serving_size_unit';
const FILES = {
  'branded_food.csv': formatCsv(BRANDED_HEADER, `1,Millfield Inc.,,${BARCODE},200,MLT`),
  'food.csv': formatCsv(
    'fdc_id,description,publication_date',
    '1,"OAT DRINK, PLAIN",2022-01-01',
    '2,OLDER DRINK,2020-01-01',
  ),
  'food_nutrient.csv': formatCsv(
    'fdc_id,nutrient_id,amount',
    '1,1008,45',
    '1,1093,50',
    '1,1087,120',
  ),
};

describe('usda', () => {
  it('joins the three files, and leaves missing nutrients null', async () => {
    await importDirectory('usda', FILES);

    assert.deepEqual(await findProduct(), {
      barcode: `0${BARCODE}`,
      name: 'OAT DRINK, PLAIN',
      brand: 'Millfield Inc.',
      imageUrl: null,
      servingQty: 200,
      servingUnit: 'ml',
      calories: 90,
      fatG: null,
      carbsG: null,
      proteinG: null,
      sugarG: null,
      sodiumMg: 100,
      dataSource: 'USDA FoodData Central',
    });
  });

  it('keeps the newest publication of a repeated barcode', async () => {
    const brandedFoods = formatCsv(BRANDED_HEADER, `1,,,${BARCODE},,`, `2,,,${BARCODE},,`);
    await importDirectory('usda', { ...FILES, 'branded_food.csv': brandedFoods });
    assert.equal((await findProduct())?.name, 'OAT DRINK, PLAIN');
  });

  it('shows 100 g when the serving unit is not a weight or a volume', async () => {
    const brandedFoods = formatCsv(BRANDED_HEADER, `1,,,${BARCODE},30,IU`);
    await importDirectory('usda', { ...FILES, 'branded_food.csv': brandedFoods });
    assert.equal((await findProduct())?.servingQty, 100);
  });

  it('credits both sources of a merged product', async () => {
    await importDump([{ nutriments: { fat_100g: 1 } }]);
    await importDirectory('usda', FILES);
    assert.equal((await findProduct())?.dataSource, 'Open Food Facts, USDA FoodData Central');
  });

  it('names the files that the directory lacks', async () => {
    await assert.rejects(
      importDirectory('usda', { 'food.csv': FILES['food.csv'] }),
      /branded_food\.csv, food_nutrient\.csv/,
    );
  });
});
