import type { Scan } from '@/core/scans/scanSchema';

import { clearIndex, removeFromIndex, updateIndex } from './historyIndex';
import { readStoredHistory, type StoredHistory } from './readStoredHistory';
import { ScanCache } from './scanCache';
import type { FileImport, HistoryState, ScanRepository, ScanState } from './scanRepository';
import { listStoredScanIds, ScanStorage, type DeviceStores } from './scanStorage';
import { ScanWriter } from './scanWriter';
import { StorageError } from './storageError';
import { sweepScans } from './sweepScans';
import { createTaskQueue } from './taskQueue';

/** docs/storage.md describes the stored format and the order of writes. */
export function createScanRepository(stores: DeviceStores): ScanRepository {
  const { keyValueStore } = stores;
  const storage = new ScanStorage(stores);
  const cache = new ScanCache();
  const writers = new Map<string, ScanWriter>();
  // The index has its own queue, so that saving a scan never waits for History.
  const scanQueue = createTaskQueue();
  const indexQueue = createTaskQueue();
  let historyLoad: Promise<void> | null = null;

  function getWriter(id: string): ScanWriter {
    const writer = writers.get(id) ?? new ScanWriter(id, storage, scanQueue);
    writers.set(id, writer);
    return writer;
  }

  async function loadScan(id: string): Promise<ScanState> {
    const { status } = cache.getUnderlyingState(id);
    // An unreadable record is read again, because the read itself may have failed.
    if (status === 'loading' || status === 'unreadable') {
      cache.registerScan(id);
      await scanQueue.enqueueTask(async () => {
        const record = await storage.readScan(id);
        cache.setLoadedState(
          id,
          record.status === 'ready'
            ? { status: 'ready', scan: record.value }
            : { status: record.status },
        );
      });
    }
    return cache.getScanState(id);
  }

  async function readHistory(): Promise<StoredHistory> {
    const history = await readStoredHistory(keyValueStore, storage, (summaries) =>
      cache.setStoredHistory({ status: 'partial', summaries, unreadableCount: 0 }),
    );
    const { summaries, unreadableCount } = history;
    cache.setStoredHistory({ status: 'complete', summaries, unreadableCount });
    return history;
  }

  async function recoverHistory(): Promise<void> {
    const { scanIds, indexRows, summaries } = await readHistory();
    const isIndexCurrent = await updateIndex(keyValueStore, indexRows, summaries).then(
      () => true,
      () => false,
    );
    const isInUse = (id: string): boolean => writers.has(id);
    await sweepScans({ storage, scanQueue, scanIds, isIndexCurrent, isInUse });
  }

  async function loadHistory(): Promise<HistoryState> {
    historyLoad ??= indexQueue.enqueueTask(recoverHistory).catch(() => {
      historyLoad = null;
      cache.setStoredHistory({ status: 'failed', summaries: [], unreadableCount: 0 });
    });
    await historyLoad;
    return cache.getHistoryState();
  }

  function saveScan(scan: Scan, previousScan: Scan | null): Promise<void> {
    const writer = getWriter(scan.id);
    writer.stageScan(scan, previousScan);
    // The write is enqueued first, so that it precedes any deletion that a subscriber starts.
    const write = writer.flushChanges();
    cache.setChangedScan(scan);
    return write;
  }

  async function createScan(scan: Scan, secret?: string): Promise<void> {
    getWriter(scan.id).unstoredSecret = secret ?? null;
    await saveScan(scan, null);
  }

  async function updateScan(id: string, update: (scan: Scan) => Scan): Promise<void> {
    if (cache.getUnderlyingState(id).status === 'loading') await loadScan(id);
    if (storage.isRemoved(id)) return;
    const state = cache.getUnderlyingState(id);
    if (state.status === 'unreadable') throw new StorageError('write-failed');
    if (state.status !== 'ready') return;
    await saveScan({ ...update(state.scan), updatedAt: new Date().toISOString() }, state.scan);
  }

  function importScanFile(id: string, file: FileImport): Promise<void> {
    cache.registerScan(id);
    return getWriter(id).importFile(file);
  }

  async function flushScan(id: string): Promise<void> {
    await writers.get(id)?.flushChanges();
  }

  async function getScanSecret(id: string): Promise<string | null> {
    if (cache.isHidden(id)) return null;
    return writers.get(id)?.unstoredSecret ?? storage.readSecret(id);
  }

  async function deleteScan(id: string): Promise<void> {
    const restoreScan = cache.hideScans([id]);
    await scanQueue.enqueueTask(async () => {
      try {
        await storage.removeRecords([id]);
      } catch (error) {
        restoreScan();
        throw error;
      }
      await storage.deleteResources(id);
    });
    await indexQueue.enqueueTask(() => removeFromIndex(keyValueStore, id));
  }

  async function clearScans(): Promise<void> {
    // These include scans that have files but no record yet.
    const knownIds = cache.listScanIds();
    const restoreScans = cache.hideAllScans();
    await scanQueue.enqueueTask(async () => {
      try {
        const { recordIds } = listStoredScanIds(await keyValueStore.getAllKeys());
        await storage.removeRecords([...new Set([...knownIds, ...recordIds])]);
      } catch (error) {
        restoreScans();
        throw error;
      }
      await storage.deleteAllResources();
    });
    await indexQueue.enqueueTask(() => clearIndex(keyValueStore));
  }

  return {
    subscribe: cache.subscribe,
    getScanState: (id) => cache.getScanState(id),
    getHistoryState: () => cache.getHistoryState(),
    loadScan,
    loadHistory,
    createScan,
    updateScan,
    importScanFile,
    flushScan,
    getScanSecret,
    deleteScan,
    clearScans,
  };
}
