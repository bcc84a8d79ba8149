import type { Product } from '@siskin/contract';

import { getNutrientAmount, getNutrientLevel, hasNutrition } from '../nutrition';

function buildProduct(fields: Partial<Product>): Product {
  const identity = { barcode: '', name: 'Item', brand: null, imageUrl: null, dataSource: 'Test' };
  const nutrients = {
    calories: null,
    fatG: null,
    carbsG: null,
    proteinG: null,
    sugarG: null,
    sodiumMg: null,
  };
  return { ...identity, ...nutrients, servingQty: 100, servingUnit: 'g', ...fields };
}

it('counts zero calories as nutrition', () => {
  expect(hasNutrition(buildProduct({ calories: 0 }))).toBe(true);
});

it('scales a serving to 100 g', () => {
  expect(getNutrientAmount(buildProduct({ servingQty: 25, fatG: 2 }), 'fatG', 'per100')).toBe(8);
});

it.each([
  ['fatG', 3, 'g', 'low'],
  ['fatG', 17.5, 'g', 'medium'],
  ['fatG', 17.6, 'g', 'high'],
  ['sugarG', 12, 'g', 'medium'],
  ['sugarG', 12, 'ml', 'high'],
  ['sodiumMg', 120, 'g', 'low'],
  ['sodiumMg', 601, 'g', 'high'],
  ['sodiumMg', 301, 'ml', 'high'],
  ['proteinG', 30, 'g', null],
] as const)('rates %s at %d per 100 %s', (nutrient, amountPer100, servingUnit, expected) => {
  const product = buildProduct({ servingQty: 30, servingUnit, [nutrient]: amountPer100 * 0.3 });

  expect(getNutrientLevel(product, nutrient)).toBe(expected);
});
