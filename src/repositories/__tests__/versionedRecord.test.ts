import { z } from 'zod';

import { decodeRecord, encodeRecord, type RecordFormat } from '../versionedRecord';

/** Version 1 is a name, version 2 an object, and version 3 adds `count`. */
const FORMAT: RecordFormat<{ name: string; count: number }> = {
  schema: z.object({ name: z.string(), count: z.number() }),
  migrations: [(name) => ({ name }), (data) => ({ ...z.looseObject({}).parse(data), count: 0 })],
};

it('writes the version that follows the last migration', () => {
  expect(JSON.parse(encodeRecord(FORMAT, { name: 'a', count: 1 })).version).toBe(3);
});

it.each([
  [1, 'a'],
  [2, { name: 'a' }],
  [3, { name: 'a', count: 0 }],
])('reads version %i as the current version', (version, data) => {
  const record = decodeRecord(FORMAT, JSON.stringify({ version, data }));
  expect(record).toEqual({ status: 'ready', value: { name: 'a', count: 0 } });
});

it('does not read a newer version, even if it satisfies the schema', () => {
  const record = decodeRecord(FORMAT, '{"version":4,"data":{"name":"a","count":0}}');
  expect(record).toEqual({ status: 'unreadable', reason: 'newer-version' });
});

it('treats a record whose migration throws as corrupt', () => {
  const record = decodeRecord(FORMAT, '{"version":2,"data":null}');
  expect(record).toEqual({ status: 'unreadable', reason: 'corrupt' });
});
