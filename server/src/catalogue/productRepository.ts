import type { Selectable } from 'kysely';

import type { Database } from '../database/connectDatabase';
import type { DatabaseSchema } from '../database/schema';

export type ProductRow = Omit<
  Selectable<DatabaseSchema['products']>,
  'id' | 'reference_key' | 'folded_name' | 'folded_brand' | 'search_vector'
> & { gtin: string };

export async function selectProduct(database: Database, gtin: string): Promise<ProductRow | null> {
  const { rows } = await database.pool.query<ProductRow>({
    name: 'select_product',
    text: `
      SELECT gtin, name, brand, serving_quantity, serving_unit, energy_kcal, fat_g, carbohydrate_g,
        protein_g, sugar_g, sodium_mg, image_id, data_sources
      FROM products WHERE gtin = $1`,
    values: [gtin],
  });
  return rows[0] ?? null;
}

/** Returns the GTIN of the only product with `foldedName`, or null if there are none or several. */
export async function selectGtinByUniqueName(
  database: Database,
  foldedName: string,
): Promise<string | null> {
  const { rows } = await database.pool.query<{ gtin: string | null }>({
    name: 'select_gtin_by_name',
    text: 'SELECT gtin FROM products WHERE folded_name = $1 LIMIT 2',
    values: [foldedName],
  });
  return rows.length === 1 ? (rows[0]?.gtin ?? null) : null;
}
