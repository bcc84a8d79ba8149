/** The part of AsyncStorage's API that the repositories use. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Rejects if `keys` is empty. */
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Returns the rest of each key that starts with `prefix`. */
export function listKeySuffixes(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** Removes every key that starts with `prefix`. */
export async function removeKeysWithPrefix(store: KeyValueStore, prefix: string): Promise<void> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await store.multiRemove(keys);
}
