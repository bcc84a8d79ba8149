import { createMemoryFileStore, type MemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './memoryKeyValueStore';
import { createMemorySecretStore, type MemorySecretStore } from './memorySecretStore';

export interface MemoryStores {
  keyValueStore: MemoryKeyValueStore;
  fileStore: MemoryFileStore;
  secretStore: MemorySecretStore;
}

export function createMemoryStores(): MemoryStores {
  return {
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore(),
    secretStore: createMemorySecretStore(),
  };
}

/** Returns what a restart would find: the contents now, without operations still in progress. */
export function copyMemoryStores(stores: MemoryStores): MemoryStores {
  return {
    keyValueStore: createMemoryKeyValueStore(new Map(stores.keyValueStore.items)),
    fileStore: createMemoryFileStore(new Map(stores.fileStore.files)),
    secretStore: createMemorySecretStore(new Map(stores.secretStore.secrets)),
  };
}
