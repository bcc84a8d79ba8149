import { languagePairSchema, type LanguagePair } from '@siskin/contract';

import type { KeyValueStore } from './keyValueStore';
import { createStoredValue, type StoredValue } from './storedValue';

/** The last response of `GET /languages`, for use without a connection. */
export function createLanguagePairRepository(
  keyValueStore: KeyValueStore,
): StoredValue<LanguagePair[]> {
  return createStoredValue({
    keyValueStore,
    key: 'language-pairs',
    format: { schema: languagePairSchema.array(), migrations: [] },
    defaultValue: [],
  });
}
