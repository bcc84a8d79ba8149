import { sql } from 'kysely';

import { foldText } from '../../catalogue/search/foldText';
import type { QueryExecutor } from '../../database/connectDatabase';

export interface ReferenceProduct {
  /** Identifies a product without a GTIN from one import to the next. */
  referenceKey: string;
  gtin: string | null;
  name: string;
  brand: string | null;
  packageTitle: string | null;
  imageId: string | null;
  photoIds: string[];
}

export interface ReferenceChange {
  isNewProduct: boolean;
  previousImageIds: string[];
}

async function replacePhotosAndTitle(
  database: QueryExecutor,
  productId: number,
  { photoIds, packageTitle }: ReferenceProduct,
): Promise<string[]> {
  const previousPhotos = await database
    .deleteFrom('reference_photos')
    .where('product_id', '=', productId)
    .returning('image_id')
    .execute();
  await sql`INSERT INTO reference_photos (product_id, image_id)
    SELECT DISTINCT ${productId}::integer, unnest(${photoIds}::text[])`.execute(database);
  await database.deleteFrom('package_titles').where('product_id', '=', productId).execute();
  if (packageTitle !== null) {
    const row = { product_id: productId, title: packageTitle };
    await database.insertInto('package_titles').values(row).execute();
  }
  return previousPhotos.map((photo) => photo.image_id);
}

/** Adds or updates `product` and replaces its reference photos. Nutrition facts are kept. */
export async function upsertReferenceProduct(
  database: QueryExecutor,
  product: ReferenceProduct,
  dataSource: string | null,
): Promise<ReferenceChange> {
  const { gtin, referenceKey } = product;
  const identity = gtin === null ? { reference_key: referenceKey } : { gtin };
  const existing = await database
    .selectFrom('products')
    .select(['id', 'brand', 'image_id', 'data_sources'])
    .where((builder) => builder.and(identity))
    .executeTakeFirst();

  const brand = product.brand ?? existing?.brand ?? null;
  const dataSources = new Set(existing?.data_sources);
  if (dataSource !== null) dataSources.add(dataSource);
  const columns = {
    ...identity,
    name: product.name,
    folded_name: foldText(product.name),
    brand,
    folded_brand: brand && foldText(brand),
    image_id: product.imageId ?? existing?.image_id,
    data_sources: [...dataSources],
  };
  const statement =
    existing === undefined
      ? database.insertInto('products').values(columns).returning('id')
      : database.updateTable('products').set(columns).where('id', '=', existing.id).returning('id');
  const { id } = await statement.executeTakeFirstOrThrow();

  const previousImageIds = await replacePhotosAndTitle(database, id, product);
  if (existing?.image_id) previousImageIds.push(existing.image_id);
  return { isNewProduct: existing === undefined, previousImageIds };
}
