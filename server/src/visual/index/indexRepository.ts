import { deserialize, serialize } from 'node:v8';

import { sql } from 'kysely';

import type { QueryExecutor } from '../../database/connectDatabase';
import type { AppearanceModel } from '../appearance/appearanceModel';
import type { ViewKind } from './visualTables';

const INDEX_LOCK_NAME = 'visual_index';

export type AppearanceModels = Partial<Record<ViewKind, AppearanceModel>>;

export interface IndexEntry {
  productId: number;
  viewKind: ViewKind;
  words: string[];
  signature: Int32Array;
}

export interface StoredIndex {
  revision: string;
  descriptorVersion: string;
  models: AppearanceModels;
  entries: IndexEntry[];
}

/** Runs `operation` on one connection, after any other process's `operation` has ended. */
export function withIndexLock(
  database: QueryExecutor,
  operation: (connection: QueryExecutor) => Promise<void>,
): Promise<void> {
  return database.connection().execute(async (connection) => {
    await sql`SELECT pg_advisory_lock(hashtext(${INDEX_LOCK_NAME}))`.execute(connection);
    try {
      await operation(connection);
    } finally {
      await sql`SELECT pg_advisory_unlock(hashtext(${INDEX_LOCK_NAME}))`.execute(connection);
    }
  });
}

export async function selectIndexRevision(database: QueryExecutor): Promise<string | null> {
  const row = await database.selectFrom('visual_index').select('revision').executeTakeFirst();
  return row?.revision ?? null;
}

/** Replaces the index in one transaction, so servers see either the old or the new one. */
export function replaceIndex(
  database: QueryExecutor,
  { revision, descriptorVersion, models }: Omit<StoredIndex, 'entries'>,
  entryBatches: (
    transaction: QueryExecutor,
  ) => AsyncIterable<(IndexEntry & { prototype: Int8Array })[]>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('visual_index').execute();
    await transaction
      .insertInto('visual_index')
      .values({ revision, descriptor_version: descriptorVersion, models: serialize(models) })
      .execute();
    for await (const entries of entryBatches(transaction)) {
      const rows = entries.map((entry) => ({
        product_id: entry.productId,
        revision,
        view_kind: entry.viewKind,
        words: entry.words,
        signature: serialize(entry.signature),
        prototype: Buffer.from(entry.prototype.buffer),
      }));
      await transaction.insertInto('visual_index_entries').values(rows).execute();
    }
  });
}

export function selectIndex(database: QueryExecutor): Promise<StoredIndex | null> {
  const snapshot = database.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (transaction) => {
    const index = await transaction.selectFrom('visual_index').selectAll().executeTakeFirst();
    if (index === undefined) return null;
    const rows = await transaction
      .selectFrom('visual_index_entries')
      .select(['product_id as productId', 'view_kind as viewKind', 'words', 'signature'])
      .orderBy('product_id')
      .execute();
    return {
      revision: index.revision,
      descriptorVersion: index.descriptor_version,
      models: deserialize(index.models),
      entries: rows.map((row) => ({ ...row, signature: deserialize(row.signature) })),
    };
  });
}
