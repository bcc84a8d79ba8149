import { createScanFilePath } from '@/core/scans/scanFiles';
import type { Scan } from '@/core/scans/scanSchema';
import { createScanRepository } from '@/repositories/createScanRepository';
import type { ScanRepository } from '@/repositories/scanRepository';

import type { FaultControls, StoreOperation } from './memoryFaults';
import { copyMemoryStores, createMemoryStores, type MemoryStores } from './memoryStores';
import { buildCodeScan, buildTextScan } from './sampleScans';

export interface TestDevice extends MemoryStores {
  repository: ScanRepository;
}

export function createTestDevice(stores = createMemoryStores()): TestDevice {
  return { ...stores, repository: createScanRepository(stores) };
}

/** Returns a device with the stored contents of `device`, before History has loaded. */
export function reopenDevice(device: MemoryStores): TestDevice {
  return createTestDevice(copyMemoryStores(device));
}

/** Like `reopenDevice`, and also runs the start-up work. */
export async function restartDevice(device: MemoryStores): Promise<TestDevice> {
  const restarted = reopenDevice(device);
  await restarted.repository.loadHistory();
  return restarted;
}

export function listHistoryIds({ repository }: TestDevice): string[] {
  return repository.getHistoryState().summaries.map((summary) => summary.id);
}

/** Lists the keys, paths and secret keys in the three stores. */
export function listStoredNames({ keyValueStore, fileStore, secretStore }: MemoryStores): string[] {
  return [...keyValueStore.items.keys(), ...fileStore.files.keys(), ...secretStore.secrets.keys()];
}

/** Lists the targets of the writes and deletions that `store` has received. */
export function listWrittenTargets(store: FaultControls): string[] {
  return store.operations.filter(({ isWrite }) => isWrite).map(({ target }) => target);
}

export async function importFile(device: TestDevice, id: string, name: string): Promise<string> {
  const path = createScanFilePath(id, name);
  await device.repository.importScanFile(id, { sourceUri: `file:///cache/${name}`, path });
  return path;
}

/** Saves a text scan with its photo. */
export async function saveTextScan(device: TestDevice, id: string): Promise<void> {
  await importFile(device, id, 'photo.jpg');
  await device.repository.createScan(buildTextScan(id));
}

/** Saves code scans one minute apart, with the ids `scan-0` (the oldest), `scan-1` and so on. */
export async function saveCodeScans(device: TestDevice, scanCount: number): Promise<void> {
  for (let index = 0; index < scanCount; index += 1) {
    const createdAt = new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString();
    await device.repository.createScan(buildCodeScan(`scan-${index}`, { createdAt }));
  }
}

export function createPatch(fields: Partial<Scan>): (scan: Scan) => Scan {
  return (scan) => Object.assign({}, scan, fields);
}

/** Delays the operations that `isBlocked` selects, until the returned function is called. */
export function blockOperations(
  store: FaultControls,
  isBlocked: (operation: StoreOperation) => boolean,
): () => void {
  const resolvers: (() => void)[] = [];
  store.setInterceptor(async (operation) => {
    if (isBlocked(operation)) await new Promise<void>((resolve) => resolvers.push(resolve));
  });
  return () => {
    store.setInterceptor(null);
    resolvers.forEach((resolve) => resolve());
  };
}

export function failOperations(
  store: FaultControls,
  isFailing: (operation: StoreOperation) => boolean,
): void {
  store.setInterceptor((operation) => {
    if (isFailing(operation)) throw new Error('Injected failure.');
  });
}

/** Resolves once the in-memory stores have run every operation that is not blocked. */
export function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
