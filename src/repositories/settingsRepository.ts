import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/core/settings/settingsSchema';

import type { KeyValueStore } from './keyValueStore';
import { createStoredValue, type StoredValue } from './storedValue';

export function createSettingsRepository(keyValueStore: KeyValueStore): StoredValue<Settings> {
  return createStoredValue({
    keyValueStore,
    key: 'settings',
    format: { schema: settingsSchema, migrations: [] },
    defaultValue: DEFAULT_SETTINGS,
  });
}
