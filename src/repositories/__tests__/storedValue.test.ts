import { DEFAULT_SETTINGS, type Settings } from '@/core/settings/settingsSchema';
import { DISK_FULL_MESSAGE } from '@/testing/memoryFaults';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from '@/testing/memoryKeyValueStore';
import { failOperations } from '@/testing/scanRepositorySupport';

import { createSettingsRepository } from '../settingsRepository';

let store: MemoryKeyValueStore;
beforeEach(() => {
  store = createMemoryKeyValueStore();
});

const disableVibration = (settings: Settings): Settings => ({ ...settings, vibrate: false });
const selectSpanish = (settings: Settings): Settings => ({ ...settings, translateTo: 'es' });
const readStoredSettings = (): Promise<Settings> => createSettingsRepository(store).loadValue();

it('loads the defaults on a fresh install', async () => {
  expect(await readStoredSettings()).toEqual({
    vibrate: true,
    autoOpenUrl: false,
    translateTo: null,
    coinCurrency: null,
  });
});

it('shows an update to subscribers synchronously', () => {
  const settings = createSettingsRepository(store);
  const values: boolean[] = [];
  settings.subscribe(() => values.push(settings.getValue().vibrate));
  void settings.updateValue(disableVibration);
  expect(values).toEqual([false]);
});

it('keeps the identity of the value when it is loaded again', async () => {
  await createSettingsRepository(store).updateValue(selectSpanish);
  const settings = createSettingsRepository(store);
  expect(await settings.loadValue()).toBe(await settings.loadValue());
});

it('stores both of two concurrent updates', async () => {
  const settings = createSettingsRepository(store);
  await Promise.all([settings.updateValue(disableVibration), settings.updateValue(selectSpanish)]);
  expect(await readStoredSettings()).toMatchObject({ vibrate: false, translateTo: 'es' });
});

it('applies an update that precedes loading to the stored value', async () => {
  await createSettingsRepository(store).updateValue(selectSpanish);
  await createSettingsRepository(store).updateValue(disableVibration);
  expect(await readStoredSettings()).toMatchObject({ vibrate: false, translateTo: 'es' });
});

it('reports a full disk and keeps the change in memory', async () => {
  const settings = createSettingsRepository(store);
  store.failWrites(DISK_FULL_MESSAGE);
  await expect(settings.updateValue(selectSpanish)).rejects.toMatchObject({ reason: 'disk-full' });
  expect(settings.getValue().translateTo).toBe('es');
});

it('does not replace a record that failed to read', async () => {
  await createSettingsRepository(store).updateValue(selectSpanish);
  failOperations(store, ({ isWrite }) => !isWrite);
  await expect(createSettingsRepository(store).updateValue(disableVibration)).rejects.toThrow();
  store.setInterceptor(null);
  expect(await readStoredSettings()).toMatchObject({ vibrate: true, translateTo: 'es' });
});

it('loads the defaults in place of a corrupt record', async () => {
  store.items.set('settings', '{"vers');
  expect(await readStoredSettings()).toBe(DEFAULT_SETTINGS);
});

it('copies a corrupt record to a backup key before writing', async () => {
  store.items.set('settings', '{"vers');
  await createSettingsRepository(store).updateValue(selectSpanish);
  expect(store.items.get('settings:corrupt')).toBe('{"vers');
  expect(await readStoredSettings()).toMatchObject({ translateTo: 'es' });
});

it('refuses to replace a record from a newer version', async () => {
  const json = '{"version":99,"data":{}}';
  store.items.set('settings', json);
  await expect(createSettingsRepository(store).updateValue(selectSpanish)).rejects.toThrow();
  expect([...store.items]).toEqual([['settings', json]]);
});
