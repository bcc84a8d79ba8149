import type { KeyValueStore } from '@/repositories/keyValueStore';

import { createFaultInjector, type FaultControls } from './memoryFaults';

export interface MemoryKeyValueStore extends KeyValueStore, FaultControls {
  items: Map<string, string>;
}

export function createMemoryKeyValueStore(items = new Map<string, string>()): MemoryKeyValueStore {
  const { controls, beginRead, beginWrite } = createFaultInjector();
  return {
    ...controls,
    items,
    async getItem(key) {
      await beginRead('getItem', key);
      return items.get(key) ?? null;
    },
    async getAllKeys() {
      await beginRead('getAllKeys', '');
      return [...items.keys()];
    },
    async setItem(key, value) {
      await beginWrite('setItem', key);
      items.set(key, value);
    },
    async multiRemove(keys) {
      if (keys.length === 0) throw new Error('multiRemove requires at least one key.');
      await beginWrite('multiRemove', keys.join());
      keys.forEach((key) => items.delete(key));
    },
  };
}
