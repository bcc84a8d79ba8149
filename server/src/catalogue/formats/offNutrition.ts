import { toJsonObject, type JsonObject } from '../input/readJsonLines';
import { createServing, parseAmount, type Nutrition, type Serving } from '../values/nutrition';

const KILOJOULES_PER_KILOCALORIE = 4.184;
const SALT_TO_SODIUM_RATIO = 2.5;
const MILLIGRAMS_PER_GRAM = 1_000;

/** Converts an amount to the unit of the `_100g` fields: g, kcal or kJ. */
const FACTOR_BY_UNIT: Record<string, number> = {
  g: 1,
  mg: 1e-3,
  µg: 1e-6,
  mcg: 1e-6,
  kcal: 1,
  kj: 1,
};

export const OFF_NUTRIENT_NAMES = [
  'energy-kcal',
  'energy-kj',
  'energy',
  'fat',
  'carbohydrates',
  'carbohydrates-total',
  'proteins',
  'sugars',
  'sodium',
  'salt',
] as const;

/** Returns the amount of an Open Food Facts nutrient per 100 g or ml. */
type AmountReader = (name: (typeof OFF_NUTRIENT_NAMES)[number]) => number | null;

function scaleAmount(amount: number | null, factor: number): number | null {
  return amount === null ? null : amount * factor;
}

/** Reads the `nutrition` object of schema 1003 and later, using declared, as-sold values only. */
function createNutrientSetReader(nutrition: JsonObject): AmountReader {
  const inputSets: unknown[] = Array.isArray(nutrition.input_sets) ? nutrition.input_sets : [];
  const nutrientSets = [nutrition.aggregated_set, ...inputSets]
    .map(toJsonObject)
    .filter((set) => set.preparation !== 'prepared' && set.source !== 'estimate');

  return (name) => {
    for (const set of nutrientSets) {
      const { value, unit = 'g', source } = toJsonObject(toJsonObject(set.nutrients)[name]);
      const isPer100 = set.per === '100g' || set.per === '100ml';
      const baseQuantity = isPer100 ? 100 : parseAmount(set.per_quantity);
      const unitFactor = FACTOR_BY_UNIT[String(unit).toLowerCase()];
      const amount = source === 'estimate' ? null : parseAmount(value);
      if (amount !== null && baseQuantity && unitFactor) {
        return amount * unitFactor * (100 / baseQuantity);
      }
    }
    return null;
  };
}

/** Reads either nutrition layout of an Open Food Facts product. */
export function readOffNutrition(product: JsonObject): Nutrition {
  const nutriments = toJsonObject(product.nutriments);
  const readFromSets = createNutrientSetReader(toJsonObject(product.nutrition));
  const readAmount: AmountReader = (name) =>
    readFromSets(name) ?? parseAmount(nutriments[`${name}_100g`]);

  const energyKj = readAmount('energy-kj') ?? readAmount('energy');
  const sodiumG = readAmount('sodium') ?? scaleAmount(readAmount('salt'), 1 / SALT_TO_SODIUM_RATIO);
  return {
    energyKcal: readAmount('energy-kcal') ?? scaleAmount(energyKj, 1 / KILOJOULES_PER_KILOCALORIE),
    fatG: readAmount('fat'),
    carbohydrateG: readAmount('carbohydrates') ?? readAmount('carbohydrates-total'),
    proteinG: readAmount('proteins'),
    sugarG: readAmount('sugars'),
    sodiumMg: scaleAmount(sodiumG, MILLIGRAMS_PER_GRAM),
  };
}

/** The text decides the unit where it can: "1/2 cup (40 g)" is often declared as 40 ml. */
export function readOffServing(product: JsonObject): Serving | null {
  const text = typeof product.serving_size === 'string' ? product.serving_size.toLowerCase() : '';
  const statedServings = [...text.matchAll(/(\d+(?:[.,]\d+)?) ?(g|ml)\b/g)].map(
    ([, amount, unit]) => createServing(parseAmount(amount), unit === 'ml' ? 'ml' : 'g'),
  );
  const quantity = parseAmount(product.serving_quantity);
  if (!quantity) return statedServings[0] ?? null;

  const declaredUnit = product.serving_quantity_unit;
  const isVolume = declaredUnit ? declaredUnit === 'ml' : /\d ?([mcd]?l|fl\.? ?oz)\b/.test(text);
  return (
    statedServings.find((serving) => serving?.quantity === quantity) ??
    createServing(quantity, isVolume ? 'ml' : 'g')
  );
}
