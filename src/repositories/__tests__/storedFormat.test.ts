import { createMemoryFileStore } from '@/testing/memoryFileStore';
import { createMemoryKeyValueStore } from '@/testing/memoryKeyValueStore';
import { createMemorySecretStore } from '@/testing/memorySecretStore';
import { listHistoryIds, restartDevice, type TestDevice } from '@/testing/scanRepositorySupport';

import { createLanguagePairRepository } from '../languagePairRepository';
import { createSettingsRepository } from '../settingsRepository';
import fixture from './fixtures/version1.json';

// The fixture is what released versions have stored on phones. Add a migration; never edit it.
describe('data stored by version 1', () => {
  let device: TestDevice;

  beforeEach(async () => {
    const items = Object.entries(fixture.items);
    device = await restartDevice({
      keyValueStore: createMemoryKeyValueStore(
        new Map(items.map(([key, value]) => [key, JSON.stringify(value)])),
      ),
      fileStore: createMemoryFileStore(new Map(fixture.files.map((path) => [path, '']))),
      secretStore: createMemorySecretStore(new Map(Object.entries(fixture.secrets))),
    });
  });

  it('lists every scan, newest first', () => {
    expect(listHistoryIds(device)).toEqual([
      'pending',
      'coins',
      'text',
      'visual',
      'product',
      'wifi',
      'link',
    ]);
  });

  it('shows an edit that the stored index lacks', () => {
    const { summaries } = device.repository.getHistoryState();
    expect(summaries.filter(({ favourite }) => favourite)).toMatchObject([{ id: 'link' }]);
  });

  it.each([
    ['link', { kind: 'code', code: { raw: 'https://example.com/menu' } }],
    ['wifi', { kind: 'code', code: { parsed: 'wifi', hasSecret: true } }],
    ['product', { cachedProduct: { product: { calories: 115 } }, gtin: '04006381333931' }],
    ['visual', { cachedOffers: [{ offers: [{ priceMinor: 199 }] }], match: { confidence: 0.9 } }],
    ['text', { translation: { targetLang: 'es' }, pdfPath: 'scans/text/1/Opening hours.pdf' }],
    ['coins', { currency: 'EUR', lines: [{ count: 2 }, { count: 1 }] }],
    ['pending', { kind: 'visual', status: 'pending', match: null }],
  ])('opens the %s scan', async (id, scan) => {
    expect(await device.repository.loadScan(id)).toMatchObject({ status: 'ready', scan });
  });

  it('keeps every file', () => {
    expect([...device.fileStore.files.keys()]).toEqual(fixture.files);
  });

  it('reads the secret', async () => {
    expect(await device.repository.getScanSecret('wifi')).toBe('WIFI:T:WPA;S:Cafe;P:espresso42;;');
  });

  it('reads the settings', async () => {
    expect(await createSettingsRepository(device.keyValueStore).loadValue()).toMatchObject({
      vibrate: false,
      autoOpenUrl: true,
      translateTo: 'es',
      coinCurrency: 'EUR',
    });
  });

  it('reads the language pairs', async () => {
    const pairs = await createLanguagePairRepository(device.keyValueStore).loadValue();
    expect(pairs).toMatchObject([{ from: 'en', to: 'es' }]);
  });
});
