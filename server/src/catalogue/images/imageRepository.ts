import { sql } from 'kysely';
import pg from 'pg';

import type { QueryExecutor } from '../../database/connectDatabase';
import type { CatalogueImage } from '../../http/backendServices';
import { encodeImage, type EncodedImage } from './encodeImage';

const FOREIGN_KEY_VIOLATION_CODE = '23503';

export function buildImageUrl(imageId: string | null): string | null {
  return imageId === null ? null : `/images/${imageId}`;
}

async function insertImage(database: QueryExecutor, image: EncodedImage): Promise<void> {
  await database
    .insertInto('images')
    .values({ id: image.id, content_type: image.contentType, bytes: image.bytes })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Resizes and stores an image file, given by path or content, and returns its id. */
export async function storeImage(
  database: QueryExecutor,
  source: string | Uint8Array,
): Promise<string> {
  const image = await encodeImage(source);
  await insertImage(database, image);
  return image.id;
}

/** Stores `image` as the image of the product `gtin`, and adds `dataSource` to its credit. */
export async function setProductImage(
  database: QueryExecutor,
  gtin: string,
  image: EncodedImage,
  dataSource: string | null,
): Promise<void> {
  await insertImage(database, image);
  const dataSources = sql<
    string[]
  >`array_append(array_remove(data_sources, ${dataSource}), ${dataSource})`;
  await database
    .updateTable('products')
    .set({ image_id: image.id, data_sources: dataSource === null ? undefined : dataSources })
    .where('gtin', '=', gtin)
    .execute();
}

/** Stores `image` for a product that a later import may add. Returns the id that it replaces. */
export async function setPendingImage(
  database: QueryExecutor,
  gtin: string,
  image: EncodedImage,
  dataSource: string | null,
): Promise<string | null> {
  await insertImage(database, image);
  const previous = await database
    .deleteFrom('pending_images')
    .where('gtin', '=', gtin)
    .returning('image_id')
    .executeTakeFirst();
  await database
    .insertInto('pending_images')
    .values({ gtin, image_id: image.id, data_source: dataSource })
    .execute();
  return previous?.image_id ?? null;
}

/** Gives each pending image to its product, if that now exists. Returns the number of products. */
export async function assignPendingImages(database: QueryExecutor): Promise<number> {
  const { numAffectedRows } = await sql`
    WITH assigned AS (
      DELETE FROM pending_images USING products WHERE products.gtin = pending_images.gtin
      RETURNING pending_images.*
    )
    UPDATE products
    SET image_id = assigned.image_id,
      data_sources = array_remove(array_remove(data_sources, data_source) || data_source, NULL)
    FROM assigned WHERE products.gtin = assigned.gtin AND products.image_id IS NULL
  `.execute(database);
  return Number(numAffectedRows);
}

/** Keeps the image if any table refers to it. Must run outside a transaction. */
export async function deleteImageIfUnused(database: QueryExecutor, id: string): Promise<void> {
  try {
    await database.deleteFrom('images').where('id', '=', id).execute();
  } catch (error) {
    const isUsed = error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION_CODE;
    if (!isUsed) throw error;
  }
}

export async function selectImage(
  database: QueryExecutor,
  id: string,
): Promise<CatalogueImage | null> {
  const image = await database
    .selectFrom('images')
    .select(['content_type as contentType', 'bytes'])
    .where('id', '=', id)
    .executeTakeFirst();
  return image ?? null;
}
