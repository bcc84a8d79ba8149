import { buildCodeScan } from '@/testing/sampleScans';
import {
  blockOperations,
  createPatch,
  createTestDevice,
  failOperations,
  flushMicrotasks,
  importFile,
  listHistoryIds,
  listStoredNames,
  reopenDevice,
  restartDevice,
  saveTextScan,
  type TestDevice,
} from '@/testing/scanRepositorySupport';

import { StorageError } from '../storageError';

let device: TestDevice;

/** Stores scan `a` with a photo, an imported file, a secret and an index entry. */
beforeEach(async () => {
  device = createTestDevice();
  const imagePath = await importFile(device, 'a', 'photo.jpg');
  await device.repository.createScan(buildCodeScan('a', { imagePath }), 'hunter2');
  device = await restartDevice(device);
  await importFile(device, 'a', '1/Menu.pdf');
  await device.repository.loadScan('a');
});

describe.each([
  ['deleteScan', () => device.repository.deleteScan('a')],
  ['clearScans', () => device.repository.clearScans()],
])('%s', (_name, deleteScan) => {
  it('hides the scan synchronously', () => {
    void deleteScan();
    expect(device.repository.getScanState('a')).toEqual({ status: 'missing' });
    expect(listHistoryIds(device)).toEqual([]);
  });

  it('removes the record, the index entry, the files and the secret', async () => {
    await deleteScan();
    expect(listStoredNames(device)).toEqual([]);
  });

  it('removes everything when History was never loaded', async () => {
    device = reopenDevice(device);
    await deleteScan();
    expect(listStoredNames(device)).toEqual([]);
  });

  it('removes an unreadable record with its files and secret', async () => {
    device.keyValueStore.items.set('scan:a', '{"version":1,');
    device = await restartDevice(device);
    await deleteScan();
    expect(listStoredNames(device)).toEqual([]);
  });

  it('succeeds when the disk is full', async () => {
    failOperations(device.keyValueStore, ({ method }) => method === 'setItem');
    await deleteScan();
    expect(listStoredNames(device)).toEqual([]);
  });

  it('is not undone by a later update', async () => {
    await Promise.all([
      deleteScan(),
      device.repository.updateScan('a', createPatch({ title: 'Late response' })),
    ]);
    expect(listStoredNames(device)).toEqual([]);
  });

  it('is not undone by an update that was still loading the scan', async () => {
    device = reopenDevice(device);
    await Promise.all([
      device.repository.updateScan('a', createPatch({ title: 'Late response' })),
      deleteScan(),
    ]);
    expect(listStoredNames(device)).toEqual([]);
  });

  it('is not undone by a History load that started earlier', async () => {
    device = reopenDevice(device);
    const unblock = blockOperations(device.keyValueStore, ({ target }) =>
      target.startsWith('history-index:'),
    );
    const historyLoad = device.repository.loadHistory();
    await flushMicrotasks();
    const deletion = deleteScan();
    await flushMicrotasks();
    unblock();
    await Promise.all([historyLoad, deletion]);
    expect(listHistoryIds(device)).toEqual([]);
    expect(listStoredNames(device)).toEqual([]);
  });

  it('deletes a file that is imported afterwards', async () => {
    await deleteScan();
    await importFile(device, 'a', 'crop.jpg');
    expect(device.fileStore.deletedTemporaryUris).toEqual(['file:///cache/crop.jpg']);
    expect(listStoredNames(device)).toEqual([]);
  });

  it('leaves the scan visible and intact if its record cannot be removed', async () => {
    const storedNames = listStoredNames(device);
    device.keyValueStore.failWrites();
    await expect(deleteScan()).rejects.toThrow(StorageError);
    expect(listHistoryIds(device)).toEqual(['a']);
    expect(listStoredNames(device)).toEqual(storedNames);
  });

  it('keeps an update and a file that arrive during a deletion that fails', async () => {
    failOperations(device.keyValueStore, ({ method }) => method === 'multiRemove');
    await Promise.allSettled([
      deleteScan(),
      importFile(device, 'a', 'crop.jpg'),
      device.repository.updateScan('a', createPatch({ imagePath: 'scans/a/crop.jpg' })),
    ]);
    device = await restartDevice(device);
    expect([...device.fileStore.files.keys()]).toEqual(['scans/a/crop.jpg']);
  });

  it.each(['fileStore', 'secretStore'] as const)(
    'reports a failure of the %s and completes at the next start-up',
    async (storeName) => {
      device[storeName].failWrites();
      await expect(deleteScan()).rejects.toThrow(StorageError);
      expect(listStoredNames(await restartDevice(device))).toEqual([]);
    },
  );
});

it('keeps the other scans and their files when one is deleted', async () => {
  await saveTextScan(device, 'ab');
  await device.repository.deleteScan('a');
  device = await restartDevice(device);
  expect(listHistoryIds(device)).toEqual(['ab']);
  expect([...device.fileStore.files.keys()]).toEqual(['scans/ab/photo.jpg']);
});

it('keeps a scan that is saved while the history is being cleared', async () => {
  await Promise.all([device.repository.clearScans(), saveTextScan(device, 'b')]);
  expect(listHistoryIds(device)).toEqual(['b']);
  expect(listStoredNames(device)).toEqual(expect.arrayContaining(['scan:b', 'scans/b/photo.jpg']));
});

it('keeps the settings when the history is cleared', async () => {
  device.keyValueStore.items.set('settings', '{}');
  await device.repository.clearScans();
  expect(listStoredNames(device)).toEqual(['settings']);
});
