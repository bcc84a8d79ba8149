import { deserialize, serialize } from 'node:v8';

import { sql } from 'kysely';

import type { QueryExecutor } from '../../database/connectDatabase';
import { FEATURE_FORMAT, type Descriptor } from '../appearance/describeImage';
import type { Template } from '../keypoints/alignPacks';
import type { ViewKind } from './visualTables';

export interface IndexableProduct {
  productId: number;
  /** The name, brand and package title. */
  text: string;
  catalogueImageId: string | null;
  viewKind: ViewKind;
  /** The reference photos, or the catalogue image of a product that has none. */
  viewImageIds: string[];
}

export async function selectIndexableProducts(
  database: QueryExecutor,
): Promise<IndexableProduct[]> {
  const { rows } = await sql<IndexableProduct>`
    WITH photos AS (
      SELECT product_id AS id, array_agg(image_id ORDER BY image_id) AS image_ids
      FROM reference_photos GROUP BY product_id
    )
    SELECT id AS "productId", concat_ws(' ', name, brand, title) AS text,
      image_id AS "catalogueImageId",
      CASE WHEN image_ids IS NULL THEN 'renders' ELSE 'photos' END AS "viewKind",
      coalesce(image_ids, ARRAY[image_id]) AS "viewImageIds"
    FROM products
    LEFT JOIN photos USING (id)
    LEFT JOIN package_titles ON package_titles.product_id = id
    WHERE image_id IS NOT NULL OR image_ids IS NOT NULL
    ORDER BY id`.execute(database);
  return rows;
}

/** Maps the id of each image that has a current template to the words on its pack. */
export async function selectPackWords(database: QueryExecutor): Promise<Map<string, string[]>> {
  const rows = await database
    .selectFrom('pack_templates')
    .select(['image_id', 'words'])
    .where('feature_format', '=', FEATURE_FORMAT)
    .execute();
  return new Map(rows.map((row) => [row.image_id, row.words]));
}

export async function upsertPackTemplate(
  database: QueryExecutor,
  imageId: string,
  template: Template,
  words: string[],
): Promise<void> {
  const columns = { feature_format: FEATURE_FORMAT, words, template: serialize(template) };
  await database
    .insertInto('pack_templates')
    .values({ image_id: imageId, ...columns })
    .onConflict((conflict) => conflict.column('image_id').doUpdateSet(columns))
    .execute();
}

export interface DescriptorKey {
  view_kind: ViewKind;
  descriptor_version: string;
}

export async function selectDescribedImageIds(
  database: QueryExecutor,
  key: DescriptorKey,
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('image_descriptors')
    .select('image_id')
    .where((builder) => builder.and(key))
    .execute();
  return new Set(rows.map((row) => row.image_id));
}

export async function insertViews(
  database: QueryExecutor,
  key: DescriptorKey,
  imageId: string,
  views: Descriptor[],
): Promise<void> {
  await database
    .insertInto('image_descriptors')
    .values({ ...key, image_id: imageId, views: serialize(views) })
    .execute();
}

/** Returns the views of each group of image ids in `imageIdGroups`. */
export async function selectViewGroups(
  database: QueryExecutor,
  key: DescriptorKey,
  imageIdGroups: string[][],
): Promise<Descriptor[][]> {
  const rows = await database
    .selectFrom('image_descriptors')
    .select(['image_id', 'views'])
    .where((builder) => builder.and(key))
    .where('image_id', '=', sql<string>`ANY(${imageIdGroups.flat()})`)
    .execute();
  const views = new Map(rows.map((row) => [row.image_id, deserialize(row.views) as Descriptor[]]));
  return imageIdGroups.map((imageIds) => imageIds.flatMap((imageId) => views.get(imageId) ?? []));
}
