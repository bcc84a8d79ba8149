import { deserialize } from 'node:v8';

import { sql } from 'kysely';

import type { QueryExecutor } from '../../database/connectDatabase';
import { FEATURE_FORMAT } from '../appearance/describeImage';
import type { Template } from '../keypoints/alignPacks';
import type { ViewKind } from './visualTables';

export interface ProductIdentity {
  gtin: string | null;
  name: string;
  brand: string | null;
  imageId: string | null;
}

export interface CandidateProduct extends ProductIdentity {
  packWords: string[];
  template: Template | null;
  /** Null for a product that the index lacks. */
  appearance: { viewKind: ViewKind; prototype: Float32Array } | null;
}

const IDENTITY_COLUMNS = ['gtin', 'name', 'brand', 'products.image_id as imageId'] as const;

export async function selectProductByGtin(
  database: QueryExecutor,
  gtin: string,
): Promise<ProductIdentity | undefined> {
  return database
    .selectFrom('products')
    .select(IDENTITY_COLUMNS)
    .where('gtin', '=', gtin)
    .executeTakeFirst();
}

/** Entries of any revision but `revision` are left out: their prototypes are in another space. */
export async function selectCandidateProducts(
  database: QueryExecutor,
  productIds: number[],
  revision: string | null,
): Promise<CandidateProduct[]> {
  const rows = await database
    .selectFrom('products')
    .leftJoin('visual_index_entries as entries', (join) =>
      join.onRef('entries.product_id', '=', 'products.id').on('entries.revision', '=', revision),
    )
    .leftJoin('pack_templates as templates', (join) =>
      join
        .onRef('templates.image_id', '=', 'products.image_id')
        .on('templates.feature_format', '=', FEATURE_FORMAT),
    )
    .select([...IDENTITY_COLUMNS, 'entries.words', 'view_kind', 'prototype', 'template'])
    .where('products.id', '=', sql<number>`ANY(${productIds})`)
    .orderBy('products.id')
    .execute();
  return rows.map(({ words, view_kind: viewKind, prototype, template, ...identity }) => ({
    ...identity,
    packWords: words ?? [],
    template: template && deserialize(template),
    appearance: viewKind &&
      prototype && { viewKind, prototype: new Float32Array(new Int8Array(prototype)) },
  }));
}
