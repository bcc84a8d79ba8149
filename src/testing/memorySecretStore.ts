import type { SecretStore } from '@/services/device/secretStore';

import { createFaultInjector, type FaultControls } from './memoryFaults';

const KEY_PATTERN = /^[\w.-]+$/;

export interface MemorySecretStore extends SecretStore, FaultControls {
  secrets: Map<string, string>;
}

export function createMemorySecretStore(secrets = new Map<string, string>()): MemorySecretStore {
  const { controls, beginRead, beginWrite } = createFaultInjector();
  return {
    ...controls,
    secrets,
    async getSecret(key) {
      await beginRead('getSecret', key);
      return secrets.get(key) ?? null;
    },
    async setSecret(key, value) {
      if (!KEY_PATTERN.test(key)) throw new Error(`Key "${key}" does not match ${KEY_PATTERN}.`);
      await beginWrite('setSecret', key);
      secrets.set(key, value);
    },
    async deleteSecret(key) {
      await beginWrite('deleteSecret', key);
      secrets.delete(key);
    },
  };
}
