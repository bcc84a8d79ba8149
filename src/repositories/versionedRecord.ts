import { z } from 'zod';

import type { KeyValueStore } from './keyValueStore';

export interface RecordFormat<Value> {
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts version 1 to version 2, and so on. Each one adds a version. */
  migrations: readonly ((data: unknown) => unknown)[];
}

export type ReadResult<Value> =
  | { status: 'ready'; value: Value }
  | { status: 'missing' }
  | { status: 'unreadable'; reason: 'corrupt' | 'newer-version' | 'read-failed' };

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

function getCurrentVersion(format: RecordFormat<unknown>): number {
  return format.migrations.length + 1;
}

/** Throws if `value` violates the schema, so that no record is written that cannot be read. */
export function encodeRecord<Value>(format: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({ version: getCurrentVersion(format), data: format.schema.parse(value) });
}

/** Migrates the record in `json` to the current version and validates it. Never throws. */
export function decodeRecord<Value>(format: RecordFormat<Value>, json: string): ReadResult<Value> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(json));
    if (version > getCurrentVersion(format)) {
      return { status: 'unreadable', reason: 'newer-version' };
    }
    const migratedData = format.migrations
      .slice(version - 1)
      .reduce((olderData, migrateData) => migrateData(olderData), data);
    return { status: 'ready', value: format.schema.parse(migratedData) };
  } catch {
    return { status: 'unreadable', reason: 'corrupt' };
  }
}

/** Reads and decodes the record at `key`. Never rejects. */
export function readRecord<Value>(
  store: KeyValueStore,
  key: string,
  format: RecordFormat<Value>,
): Promise<ReadResult<Value>> {
  return store.getItem(key).then(
    (json) => (json === null ? { status: 'missing' } : decodeRecord(format, json)),
    () => ({ status: 'unreadable', reason: 'read-failed' }),
  );
}
