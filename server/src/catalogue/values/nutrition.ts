import type { ImportReport, RowLocation } from '../import/importReport';

/** The most that 100 g of food can contain: pure fat for energy, and pure salt for sodium. */
const MAX_AMOUNTS = {
  energyKcal: 902,
  fatG: 100,
  carbohydrateG: 100,
  proteinG: 100,
  sugarG: 100,
  sodiumMg: 40_000,
};

// Labels round each amount, so small excesses are accepted.
const MAX_MACRONUTRIENT_SUM_G = 110;
const MAX_SUGAR_TO_CARBOHYDRATE_RATIO = 1.1;
const SUGAR_TOLERANCE_G = 1;
const ENERGY_TOLERANCE_KCAL = 5;

const KCAL_PER_G_OF_FAT = 9;
const KCAL_PER_G_OF_PROTEIN = 4;

const MAX_SERVING_QUANTITY = 5_000;

export type Nutrient = keyof typeof MAX_AMOUNTS;

/** Amounts per 100 g or 100 ml; null means unknown. */
export type Nutrition = Record<Nutrient, number | null>;

export interface Serving {
  quantity: number;
  unit: 'g' | 'ml';
}

const NUTRIENTS = Object.keys(MAX_AMOUNTS) as Nutrient[];

/**
 * Parses a number with a decimal point or a decimal comma. Returns null for a blank, and NaN for
 * anything else that is not a number.
 */
export function parseAmount(value: unknown): number | null {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string' || value.trim() === '') return null;
  return Number(value.replace(',', '.'));
}

/** Returns null unless `quantity` is a plausible serving. */
export function createServing(quantity: number | null, unit: Serving['unit']): Serving | null {
  const isPlausible = quantity !== null && quantity > 0 && quantity <= MAX_SERVING_QUANTITY;
  return isPlausible ? { quantity, unit } : null;
}

/** Returns `nutrition` with null in place of each impossible amount, and reports those. */
export function dropImpossibleAmounts(
  nutrition: Nutrition,
  report: ImportReport,
  location: RowLocation,
): Nutrition {
  const result = { ...nutrition };
  const droppedAmounts: string[] = [];
  function dropAmounts(...nutrients: Nutrient[]): void {
    for (const nutrient of nutrients) {
      droppedAmounts.push(`${nutrient} ${result[nutrient]}`);
      result[nutrient] = null;
    }
  }

  for (const nutrient of NUTRIENTS) {
    const amount = result[nutrient];
    if (amount !== null && !(amount >= 0 && amount <= MAX_AMOUNTS[nutrient])) dropAmounts(nutrient);
  }
  const { fatG, carbohydrateG, proteinG, sugarG } = result;
  const maxSugarG = (carbohydrateG ?? Infinity) * MAX_SUGAR_TO_CARBOHYDRATE_RATIO;
  if ((fatG ?? 0) + (carbohydrateG ?? 0) + (proteinG ?? 0) > MAX_MACRONUTRIENT_SUM_G) {
    dropAmounts('fatG', 'carbohydrateG', 'proteinG', 'sugarG');
  } else if (sugarG !== null && sugarG > maxSugarG + SUGAR_TOLERANCE_G) {
    dropAmounts('sugarG');
  }

  const impliedKcal =
    KCAL_PER_G_OF_FAT * (result.fatG ?? 0) + KCAL_PER_G_OF_PROTEIN * (result.proteinG ?? 0);
  if (result.energyKcal !== null && result.energyKcal < impliedKcal / 2 - ENERGY_TOLERANCE_KCAL) {
    dropAmounts('energyKcal');
  }

  if (droppedAmounts.length > 0) {
    const reason = 'impossible or unreadable nutrient amounts were dropped';
    report.addWarning(reason, location, droppedAmounts.join(', '));
  }
  return result;
}
