import { buildCodeScan, buildTextScan } from '@/testing/sampleScans';
import {
  blockOperations,
  createPatch,
  createTestDevice,
  failOperations,
  flushMicrotasks,
  importFile,
  listHistoryIds,
  listStoredNames,
  listWrittenTargets,
  reopenDevice,
  restartDevice,
  saveCodeScans,
  saveTextScan,
  type TestDevice,
} from '@/testing/scanRepositorySupport';

const UNREADABLE_RECORDS = [
  ['truncated', '{"version":1,"data":{"id"'],
  ['invalid', '{"version":1,"data":{"id":7}}'],
  ['newer', '{"version":99,"data":{}}'],
];

let device: TestDevice;
beforeEach(() => {
  device = createTestDevice();
});

it('loads an empty history on a fresh install', async () => {
  const history = await device.repository.loadHistory();
  expect(history).toEqual({ status: 'complete', summaries: [], unreadableCount: 0 });
});

it('reports a failed load and succeeds when it is repeated', async () => {
  failOperations(device.keyValueStore, () => true);
  expect(await device.repository.loadHistory()).toMatchObject({ status: 'failed' });
  device.keyValueStore.setInterceptor(null);
  expect(await device.repository.loadHistory()).toMatchObject({ status: 'complete' });
});

describe('the index', () => {
  const SCAN_COUNT = 250;
  const ALL_IDS = Array.from({ length: SCAN_COUNT }, (_, index) => `scan-${index}`).reverse();

  beforeEach(async () => {
    await saveCodeScans(device, SCAN_COUNT);
    device = await restartDevice(device);
  });

  it('has at most 100 summaries in a row', () => {
    const rowLengths = [...device.keyValueStore.items]
      .filter(([key]) => key.startsWith('history-index:'))
      .map(([, json]) => JSON.parse(json).data.length);
    expect(rowLengths).toEqual([100, 100, 50]);
  });

  it('lists the scans newest first without reading their records', async () => {
    device = await restartDevice(device);
    expect(listHistoryIds(device)).toEqual(ALL_IDS);
    expect(device.keyValueStore.operations.filter(({ target }) => /^scan:/.test(target))).toEqual(
      [],
    );
  });

  it('shows the newest page before the older rows are read', async () => {
    device = reopenDevice(device);
    blockOperations(device.keyValueStore, ({ target }) => target === 'history-index:2');
    void device.repository.loadHistory();
    await flushMicrotasks();
    expect(device.repository.getHistoryState().status).toBe('partial');
    expect(listHistoryIds(device)).toEqual(ALL_IDS.slice(0, 50));
  });

  it('keeps an edited scan in its position', async () => {
    await device.repository.updateScan('scan-7', createPatch({ favourite: true }));
    expect(listHistoryIds(device)).toEqual(ALL_IDS);
  });

  it('rewrites only the row of an edited scan', async () => {
    await device.repository.updateScan('scan-7', createPatch({ favourite: true }));
    device = await restartDevice(device);
    expect(listWrittenTargets(device.keyValueStore)).toEqual(['history-index:1', 'dirty:scan-7']);
  });

  it('is not rewritten after an edit that leaves the summary unchanged', async () => {
    await device.repository.updateScan('scan-7', (scan) => scan);
    device = await restartDevice(device);
    expect(listWrittenTargets(device.keyValueStore)).toEqual(['dirty:scan-7']);
  });

  it('shows an edit after a start-up that could not write the index', async () => {
    await device.repository.updateScan('scan-249', createPatch({ title: 'Menu' }));
    device = reopenDevice(device);
    failOperations(device.keyValueStore, ({ method }) => method === 'setItem');
    await device.repository.loadHistory();
    device = await restartDevice(device);
    expect(device.repository.getHistoryState().summaries[0]?.title).toBe('Menu');
  });

  it('rebuilds a missing row from the records', async () => {
    device.keyValueStore.items.delete('history-index:2');
    expect(listHistoryIds(await restartDevice(device))).toEqual(ALL_IDS);
  });

  it('refills a row that a migration emptied', async () => {
    device.keyValueStore.items.set('history-index:3', '{"version":1,"data":[]}');
    device = await restartDevice(device);
    expect(listHistoryIds(device)).toEqual(ALL_IDS);
    expect(listWrittenTargets(device.keyValueStore)).toEqual(['history-index:3']);
  });

  it('lists each scan once after a row failed to read at one start-up', async () => {
    device = reopenDevice(device);
    failOperations(device.keyValueStore, ({ target }) => target === 'history-index:2');
    await device.repository.loadHistory();
    expect(listHistoryIds(await restartDevice(device))).toEqual(ALL_IDS);
  });

  it.each(UNREADABLE_RECORDS)('bypasses a %s row and leaves it unchanged', async (_name, json) => {
    device.keyValueStore.items.set('history-index:3', json);
    device = await restartDevice(device);
    expect(listHistoryIds(device)).toEqual(ALL_IDS);
    expect(device.keyValueStore.items.get('history-index:3')).toBe(json);
  });
});

describe.each(UNREADABLE_RECORDS)('a %s record', (_name, json) => {
  beforeEach(async () => {
    await saveTextScan(device, 'a');
    await device.repository.createScan(buildTextScan('a'), 'hunter2');
    await device.repository.createScan(buildCodeScan('b'));
    device.keyValueStore.items.set('scan:a', json);
    device = await restartDevice(device);
  });

  it('is counted and hides no other scan', () => {
    expect(listHistoryIds(device)).toEqual(['b']);
    expect(device.repository.getHistoryState().unreadableCount).toBe(1);
  });

  it('opens as unreadable', async () => {
    expect(await device.repository.loadScan('a')).toEqual({ status: 'unreadable' });
  });

  it('is not overwritten by an update', async () => {
    await expect(device.repository.updateScan('a', (scan) => scan)).rejects.toThrow();
    expect(device.keyValueStore.items.get('scan:a')).toBe(json);
  });

  it('keeps its files and secret', () => {
    expect(listStoredNames(device)).toEqual(
      expect.arrayContaining(['scans/a/photo.jpg', 'scan.a']),
    );
  });
});

describe('the start-up sweep', () => {
  it('deletes the photo of a scan that was never created', async () => {
    await importFile(device, 'a', 'photo.jpg');
    expect(listStoredNames(await restartDevice(device))).toEqual([]);
  });

  it('deletes the secret of a scan whose record was never written', async () => {
    failOperations(device.keyValueStore, ({ target }) => target === 'scan:a');
    await expect(device.repository.createScan(buildCodeScan('a'), 'hunter2')).rejects.toThrow();
    expect(listStoredNames(await restartDevice(device))).toEqual([]);
  });

  it('deletes an imported file that its scan never referred to', async () => {
    await saveTextScan(device, 'a');
    device = await restartDevice(device);
    await importFile(device, 'a', '1/Menu.pdf');
    device = await restartDevice(device);
    expect([...device.fileStore.files.keys()]).toEqual(['scans/a/photo.jpg']);
  });

  it('keeps a photo that is imported while the sweep runs', async () => {
    const unblock = blockOperations(device.fileStore, ({ method }) => method === 'listEntries');
    const historyLoad = device.repository.loadHistory();
    await flushMicrotasks();
    const path = await importFile(device, 'a', 'photo.jpg');
    unblock();
    await historyLoad;
    expect([...device.fileStore.files.keys()]).toEqual([path]);
  });
});
