import type { Product } from '@siskin/contract';

export const NUTRIENTS = ['fatG', 'carbsG', 'sugarG', 'proteinG', 'sodiumMg'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];
export type NutrientLevel = 'low' | 'medium' | 'high';
export type NutritionBasis = 'serving' | 'per100';

type LevelThresholds = Partial<Record<Nutrient, { lowAtMost: number; highAbove: number }>>;

// UK front-of-pack thresholds. Those for salt are converted to sodium: 1 g of salt is 400 mg.
const THRESHOLDS_PER_100_G: LevelThresholds = {
  fatG: { lowAtMost: 3, highAbove: 17.5 },
  sugarG: { lowAtMost: 5, highAbove: 22.5 },
  sodiumMg: { lowAtMost: 120, highAbove: 600 },
};
const THRESHOLDS_PER_100_ML: LevelThresholds = {
  fatG: { lowAtMost: 1.5, highAbove: 8.75 },
  sugarG: { lowAtMost: 2.5, highAbove: 11.25 },
  sodiumMg: { lowAtMost: 120, highAbove: 300 },
};

export function hasNutrition(product: Product): boolean {
  return product.calories !== null || NUTRIENTS.some((nutrient) => product[nutrient] !== null);
}

export function getNutrientAmount(
  product: Product,
  nutrient: Nutrient | 'calories',
  basis: NutritionBasis,
): number | null {
  const amountPerServing = product[nutrient];
  if (amountPerServing === null || basis === 'serving') return amountPerServing;
  return (amountPerServing * 100) / product.servingQty;
}

/** Returns null if the amount is unknown or `nutrient` has no thresholds. */
export function getNutrientLevel(product: Product, nutrient: Nutrient): NutrientLevel | null {
  const isDrink = product.servingUnit === 'ml';
  const thresholds = (isDrink ? THRESHOLDS_PER_100_ML : THRESHOLDS_PER_100_G)[nutrient];
  const amount = getNutrientAmount(product, nutrient, 'per100');
  if (thresholds === undefined || amount === null) return null;

  // Rounding removes the error of scaling from the serving, which matters exactly at a threshold.
  const roundedAmount = Math.round(amount * 100) / 100;
  if (roundedAmount <= thresholds.lowAtMost) return 'low';
  return roundedAmount > thresholds.highAbove ? 'high' : 'medium';
}
