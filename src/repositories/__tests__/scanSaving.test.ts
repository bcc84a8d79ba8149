import { DISK_FULL_MESSAGE } from '@/testing/memoryFaults';
import { buildCodeScan, buildCoinScan, buildTextScan } from '@/testing/sampleScans';
import {
  blockOperations,
  createPatch,
  createTestDevice,
  failOperations,
  flushMicrotasks,
  importFile,
  listHistoryIds,
  listWrittenTargets,
  reopenDevice,
  restartDevice,
  saveCodeScans,
  saveTextScan,
  type TestDevice,
} from '@/testing/scanRepositorySupport';

let device: TestDevice;
beforeEach(() => {
  device = createTestDevice();
});

function readStoredScan(id: string) {
  return reopenDevice(device).repository.loadScan(id);
}

describe('reading a scan', () => {
  it('reports a scan that was not loaded as loading', () => {
    expect(device.repository.getScanState('a')).toEqual({ status: 'loading' });
  });

  it('reports an unknown id as missing', async () => {
    expect(await device.repository.loadScan('a')).toEqual({ status: 'missing' });
  });

  it('keeps the identity of a state while other scans change', async () => {
    await device.repository.createScan(buildCodeScan('a'));
    const state = device.repository.getScanState('a');
    await device.repository.createScan(buildCodeScan('b'));
    expect(device.repository.getScanState('a')).toBe(state);
  });

  it('repeats a read that failed', async () => {
    await device.repository.createScan(buildCodeScan('a'));
    device = reopenDevice(device);
    failOperations(device.keyValueStore, () => true);
    expect(await device.repository.loadScan('a')).toEqual({ status: 'unreadable' });
    device.keyValueStore.setInterceptor(null);
    expect(await device.repository.loadScan('a')).toMatchObject({ status: 'ready' });
  });
});

describe('createScan', () => {
  it('shows the scan to subscribers before it is stored', () => {
    const states: unknown[] = [];
    device.repository.subscribe(() => states.push(device.repository.getScanState('a')));
    void device.repository.createScan(buildCodeScan('a'));
    expect(states).toEqual([{ status: 'ready', scan: buildCodeScan('a') }]);
  });

  it('returns the secret from memory before it is stored', async () => {
    device.secretStore.failWrites();
    await expect(device.repository.createScan(buildCodeScan('a'), 'hunter2')).rejects.toThrow();
    expect(await device.repository.getScanSecret('a')).toBe('hunter2');
  });

  it('stores the secret only in the secret store', async () => {
    await device.repository.createScan(buildCodeScan('a'), 'hunter2');
    device = await restartDevice(device);
    expect(await device.repository.getScanSecret('a')).toBe('hunter2');
    expect([...device.keyValueStore.items].join()).not.toContain('hunter2');
  });

  it('does not wait for History to load', async () => {
    blockOperations(device.keyValueStore, ({ method }) => method === 'getAllKeys');
    void device.repository.loadHistory();
    await device.repository.createScan(buildCodeScan('a'));
    expect(await readStoredScan('a')).toMatchObject({ status: 'ready' });
  });

  it('runs the same two operations in a large history', async () => {
    await saveCodeScans(device, 300);
    device = await restartDevice(device);
    device.keyValueStore.operations.length = 0;
    await device.repository.createScan(buildCodeScan('a'));
    expect(device.keyValueStore.operations.map(({ target }) => target)).toEqual([
      'dirty:a',
      'scan:a',
    ]);
  });

  it('refuses a scan that could not be read back', async () => {
    const lines = [{ denomination: '€1', valueMinor: 100, count: Number.NaN }];
    const creation = device.repository.createScan(buildCoinScan('a', { lines }));
    await expect(creation).rejects.toMatchObject({ reason: 'write-failed' });
  });
});

describe('updateScan', () => {
  beforeEach(() => saveTextScan(device, 'a'));

  it('sets updatedAt', async () => {
    const startTime = new Date().toISOString();
    await device.repository.updateScan('a', (scan) => scan);
    const state = await readStoredScan('a');
    expect(state.status === 'ready' && state.scan.updatedAt >= startTime).toBe(true);
  });

  it('keeps both of two concurrent updates to a scan that is not loaded', async () => {
    device = reopenDevice(device);
    await Promise.all([
      device.repository.updateScan('a', createPatch({ title: 'Menu' })),
      device.repository.updateScan('a', createPatch({ favourite: true })),
    ]);
    expect(await readStoredScan('a')).toMatchObject({ scan: { title: 'Menu', favourite: true } });
  });

  it('coalesces the updates that arrive during a write into one more write', async () => {
    device.keyValueStore.operations.length = 0;
    const unblock = blockOperations(device.keyValueStore, ({ isWrite }) => isWrite);
    const updates: Promise<void>[] = [];
    for (const text of ['M', 'Me', 'Men', 'Menu']) {
      updates.push(device.repository.updateScan('a', createPatch({ text })));
      await flushMicrotasks();
    }
    unblock();
    await Promise.all(updates);
    expect(listWrittenTargets(device.keyValueStore)).toEqual(['scan:a', 'scan:a']);
    expect(await readStoredScan('a')).toMatchObject({ scan: { text: 'Menu' } });
  });

  it('keeps the identity of the history when the summary is unchanged', async () => {
    const history = await device.repository.loadHistory();
    await device.repository.updateScan('a', createPatch({ text: 'Closed' }));
    expect(device.repository.getHistoryState()).toBe(history);
  });

  it('deletes the directory of a replaced PDF', async () => {
    for (const name of ['1/Menu.pdf', '2/Menu.pdf']) {
      const pdfPath = await importFile(device, 'a', name);
      await device.repository.updateScan('a', createPatch({ pdfPath }));
    }
    expect([...device.fileStore.files.keys()]).toEqual(['scans/a/photo.jpg', 'scans/a/2/Menu.pdf']);
  });

  it('keeps an imported file that a later update will refer to', async () => {
    const pdfPath = await importFile(device, 'a', '1/Menu.pdf');
    await device.repository.updateScan('a', createPatch({ imagePath: null, pages: [] }));
    expect([...device.fileStore.files.keys()]).toEqual([pdfPath]);
  });

  it('deletes a file that is dropped during the write of an earlier update', async () => {
    const unblock = blockOperations(device.keyValueStore, ({ isWrite }) => isWrite);
    const pdfPath = await importFile(device, 'a', '1/Menu.pdf');
    const firstUpdate = device.repository.updateScan('a', createPatch({ pdfPath }));
    await flushMicrotasks();
    const secondUpdate = device.repository.updateScan('a', createPatch({ pdfPath: null }));
    unblock();
    await Promise.all([firstUpdate, secondUpdate]);
    expect([...device.fileStore.files.keys()]).toEqual(['scans/a/photo.jpg']);
  });

  it('keeps a dropped file while the stored record refers to it', async () => {
    device.keyValueStore.failWrites();
    const update = device.repository.updateScan('a', createPatch({ imagePath: null, pages: [] }));
    await expect(update).rejects.toThrow();
    expect([...device.fileStore.files.keys()]).toEqual(['scans/a/photo.jpg']);
  });
});

describe('a full disk', () => {
  const scan = buildTextScan('a');

  it.each([
    ['Android', DISK_FULL_MESSAGE],
    ['iOS', 'Failed to write value. Error Domain=NSCocoaErrorDomain Code=640'],
    ['a browser', "Setting the value of 'scan:a' exceeded the quota."],
  ])('is recognised from the message of %s', async (_platform, message) => {
    device.keyValueStore.failWrites(message);
    await expect(device.repository.createScan(scan)).rejects.toMatchObject({ reason: 'disk-full' });
  });

  it('is reported when importing a file', async () => {
    device.fileStore.failWrites('write failed: ENOSPC (No space left on device)');
    const fileImport = importFile(device, 'a', 'photo.jpg');
    await expect(fileImport).rejects.toMatchObject({ reason: 'disk-full' });
  });

  it('leaves the unsaved scan visible', async () => {
    device.keyValueStore.failWrites(DISK_FULL_MESSAGE);
    await expect(device.repository.createScan(scan)).rejects.toThrow();
    expect(device.repository.getScanState('a')).toEqual({ status: 'ready', scan });
    expect(listHistoryIds(device)).toEqual(['a']);
  });

  it('lets flushScan store the scan and its secret afterwards', async () => {
    device.keyValueStore.failWrites(DISK_FULL_MESSAGE);
    await expect(device.repository.createScan(scan, 'hunter2')).rejects.toThrow();
    device.keyValueStore.setInterceptor(null);
    await device.repository.flushScan('a');
    expect(await readStoredScan('a')).toEqual({ status: 'ready', scan });
    expect(await reopenDevice(device).repository.getScanSecret('a')).toBe('hunter2');
  });
});
