import type { CopyRow, ImportSession } from '../../database/importSession';
import { foldText } from '../search/foldText';
import type { ProductRecord } from './records';
import { rejectDuplicateRows, rejectStagedRows, type RejectedRows } from './stagingRepository';

/** The columns that a source sets, with their types. */
const VALUE_COLUMN_TYPES = {
  name: 'text',
  folded_name: 'text COLLATE "C"',
  brand: 'text',
  folded_brand: 'text COLLATE "C"',
  serving_quantity: 'double precision',
  serving_unit: 'text',
  energy_kcal: 'double precision',
  fat_g: 'double precision',
  carbohydrate_g: 'double precision',
  protein_g: 'double precision',
  sugar_g: 'double precision',
  sodium_mg: 'double precision',
};
const VALUE_COLUMNS = Object.keys(VALUE_COLUMN_TYPES);

async function* convertToRows(
  records: AsyncIterable<ProductRecord>,
  dataSource: string,
): AsyncGenerator<CopyRow> {
  for await (const record of records) {
    const { name, brand, serving, nutrition } = record;
    yield {
      line_number: record.lineNumber,
      data_source: dataSource,
      revision: record.revision,
      gtin: record.gtin,
      image_url: record.imageUrl,
      name,
      folded_name: name === null ? null : foldText(name),
      brand,
      folded_brand: brand === null ? null : foldText(brand),
      serving_quantity: serving?.quantity ?? null,
      serving_unit: serving?.unit ?? null,
      energy_kcal: nutrition.energyKcal,
      fat_g: nutrition.fatG,
      carbohydrate_g: nutrition.carbohydrateG,
      protein_g: nutrition.proteinG,
      sugar_g: nutrition.sugarG,
      sodium_mg: nutrition.sodiumMg,
    };
  }
}

/** Returns the number of staged rows. */
export function stageProducts(
  session: ImportSession,
  records: AsyncIterable<ProductRecord>,
  dataSource: string,
): Promise<number> {
  const valueDefinitions = Object.entries(VALUE_COLUMN_TYPES).map((entry) => entry.join(' '));
  const definitions = `line_number integer, revision double precision, gtin text COLLATE "C",
    data_source text, image_url text, ${valueDefinitions.join(', ')}`;
  return session.stageRows('staged_products', definitions, convertToRows(records, dataSource));
}

export function rejectDuplicateProducts(session: ImportSession): Promise<RejectedRows> {
  const preferenceOrder = 'name IS NULL, revision DESC, line_number DESC';
  return rejectDuplicateRows(session, 'staged_products', 'gtin', preferenceOrder);
}

/** A row without a name can update a product, but not create one. */
export function rejectNamelessProducts(session: ImportSession): Promise<RejectedRows> {
  return rejectStagedRows(
    session,
    'staged_products',
    'name IS NULL AND NOT EXISTS (SELECT FROM products WHERE gtin = staged_products.gtin)',
  );
}

/** Writes only the products that change, and returns their number. */
export function updateKnownProducts(session: ImportSession): Promise<number> {
  const storedValues = VALUE_COLUMNS.map((column) => `products.${column}`).join(', ');
  const mergedValues = VALUE_COLUMNS.map(
    (column) => `coalesce(staged.${column}, products.${column})`,
  ).join(', ');
  return session.execute(
    `UPDATE products
    SET (${VALUE_COLUMNS.join(', ')}) = (${mergedValues}),
      data_sources = array_append(array_remove(data_sources, data_source), data_source)
    FROM staged_products AS staged
    WHERE products.gtin = staged.gtin AND (${storedValues}) IS DISTINCT FROM (${mergedValues})`,
  );
}

export function insertNewProducts(session: ImportSession): Promise<number> {
  return session.execute(
    `INSERT INTO products (gtin, data_sources, ${VALUE_COLUMNS.join(', ')})
    SELECT gtin, ARRAY[data_source], ${VALUE_COLUMNS.join(', ')} FROM staged_products AS staged
    WHERE NOT EXISTS (SELECT FROM products WHERE gtin = staged.gtin)
    ORDER BY gtin`,
  );
}
