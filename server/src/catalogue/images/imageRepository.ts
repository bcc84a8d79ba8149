import type { QueryExecutor } from '../../database/connectDatabase';
import type { CatalogueImage } from '../../http/backendServices';
import { encodeImage, type EncodedImage } from './encodeImage';

export function buildImageUrl(imageId: string | null): string | null {
  return imageId === null ? null : `/images/${imageId}`;
}

export async function insertImage(database: QueryExecutor, image: EncodedImage): Promise<void> {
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
