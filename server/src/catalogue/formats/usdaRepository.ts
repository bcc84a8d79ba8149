import type { CopyRow, ImportSession } from '../../database/importSession';
import type { ProductRecord } from '../import/records';
import type { Nutrient } from '../values/nutrition';

/** FoodData Central already gives these in the units of `Nutrition`. */
export const USDA_NUTRIENT_IDS: Record<Nutrient, number> = {
  energyKcal: 1008,
  fatG: 1004,
  carbohydrateG: 1005,
  proteinG: 1003,
  sugarG: 2000,
  sodiumMg: 1093,
};

const TABLE_DEFINITIONS = {
  usda_branded_foods: `fdc_id integer, line_number integer, gtin text, brand text,
    serving_quantity double precision, serving_unit text`,
  usda_foods: 'fdc_id integer, name text, publication_time double precision',
  usda_nutrients: 'fdc_id integer, nutrient_id integer, amount double precision',
};

export async function stageUsdaTable(
  session: ImportSession,
  tableName: keyof typeof TABLE_DEFINITIONS,
  rows: AsyncIterable<CopyRow>,
): Promise<void> {
  await session.stageRows(tableName, TABLE_DEFINITIONS[tableName], rows);
}

export function joinUsdaTables(
  session: ImportSession,
): AsyncGenerator<Omit<ProductRecord, 'imageUrl'>> {
  const nutrients = Object.entries(USDA_NUTRIENT_IDS);
  const amountColumns = nutrients.map(
    ([name, id]) => `max(amount) FILTER (WHERE nutrient_id = ${id}) AS "${name}"`,
  );
  const jsonPairs = nutrients.map(([name]) => `'${name}', "${name}"`);
  return session.streamRows(`
    SELECT line_number AS "lineNumber", gtin, name, brand,
      coalesce(publication_time, 0) AS revision,
      CASE WHEN serving_quantity IS NOT NULL
        THEN json_build_object('quantity', serving_quantity, 'unit', serving_unit)
      END AS serving,
      json_build_object(${jsonPairs.join(', ')}) AS nutrition
    FROM usda_branded_foods
    LEFT JOIN usda_foods USING (fdc_id)
    LEFT JOIN (
      SELECT fdc_id, ${amountColumns.join(', ')} FROM usda_nutrients GROUP BY fdc_id
    ) AS amounts USING (fdc_id)`);
}
