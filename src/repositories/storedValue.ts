import { createChangeEmitter } from './changeEmitter';
import type { KeyValueStore } from './keyValueStore';
import { createTaskQueue } from './taskQueue';
import { decodeRecord, encodeRecord, readRecord, type RecordFormat } from './versionedRecord';

/** One versioned record, cached in memory. */
export interface StoredValue<Value> {
  subscribe(listener: () => void): () => void;
  /** The default until the record is loaded. The result keeps its identity until it changes. */
  getValue(): Value;
  /** Reads the record once. Resolves with the default if it is missing or unreadable. */
  loadValue(): Promise<Value>;
  /**
   * Applies `update` synchronously and resolves when the result is durable. After a `StorageError`
   * the change stays in memory. An update that precedes loading is applied again to the stored
   * value, so `update` must be pure.
   */
  updateValue(update: (value: Value) => Value): Promise<void>;
}

interface StoredValueOptions<Value> {
  keyValueStore: KeyValueStore;
  key: string;
  format: RecordFormat<Value>;
  defaultValue: Value;
}

export function createStoredValue<Value>(options: StoredValueOptions<Value>): StoredValue<Value> {
  const { keyValueStore, key, format, defaultValue } = options;
  const { subscribe, emitChange } = createChangeEmitter();
  const { enqueueTask } = createTaskQueue();
  const updatesBeforeLoad: ((value: Value) => Value)[] = [];
  let value = defaultValue;
  let isLoaded = false;

  /** Leaves `isLoaded` false if the read fails, so that the next operation repeats it. */
  async function loadRecord(): Promise<void> {
    if (isLoaded) return;
    const record = await readRecord(keyValueStore, key, format);
    if (record.status === 'unreadable' && record.reason === 'read-failed') return;
    isLoaded = true;
    if (record.status !== 'ready') return;
    value = updatesBeforeLoad.reduce((result, update) => update(result), record.value);
    emitChange();
  }

  /** Copies a corrupt record to a backup key. Throws if the record has a newer version. */
  async function preserveUnreadableRecord(): Promise<void> {
    const json = await keyValueStore.getItem(key);
    if (json === null) return;
    const record = decodeRecord(format, json);
    if (record.status !== 'unreadable') return;
    if (record.reason === 'newer-version') throw new Error(`Record "${key}" has a newer version.`);
    await keyValueStore.setItem(`${key}:corrupt`, json);
  }

  async function writeRecord(): Promise<void> {
    await loadRecord();
    if (!isLoaded) throw new Error(`Record "${key}" could not be read before the write.`);
    await preserveUnreadableRecord();
    await keyValueStore.setItem(key, encodeRecord(format, value));
  }

  return {
    subscribe,
    getValue: () => value,
    async loadValue() {
      await enqueueTask(loadRecord);
      return value;
    },
    async updateValue(update) {
      value = update(value);
      if (!isLoaded) updatesBeforeLoad.push(update);
      emitChange();
      await enqueueTask(writeRecord);
    },
  };
}
