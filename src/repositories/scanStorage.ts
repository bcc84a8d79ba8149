import { getScanDirectory, SCANS_DIRECTORY } from '@/core/scans/scanFiles';
import { scanSchema, type Scan } from '@/core/scans/scanSchema';
import type { FileStore } from '@/services/device/fileStore';
import type { SecretStore } from '@/services/device/secretStore';

import { listKeySuffixes, removeKeysWithPrefix, type KeyValueStore } from './keyValueStore';
import { encodeRecord, readRecord, type ReadResult, type RecordFormat } from './versionedRecord';

const SCAN_FORMAT: RecordFormat<Scan> = { schema: scanSchema, migrations: [] };

const RECORD_PREFIX = 'scan:';
/** Marks a scan whose index entry or directory may disagree with its record. */
const DIRTY_MARKER_PREFIX = 'dirty:';
/** Marks a scan that may have a secret, because the secret store cannot list its keys. */
const SECRET_MARKER_PREFIX = 'has-secret:';
const SECRET_PREFIX = 'scan.';
const MARKER_VALUE = '1';

export interface DeviceStores {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  secretStore: SecretStore;
}

export interface StoredScanIds {
  recordIds: Set<string>;
  dirtyIds: string[];
  secretIds: string[];
}

export function listStoredScanIds(keys: readonly string[]): StoredScanIds {
  return {
    recordIds: new Set(listKeySuffixes(keys, RECORD_PREFIX)),
    dirtyIds: listKeySuffixes(keys, DIRTY_MARKER_PREFIX),
    secretIds: listKeySuffixes(keys, SECRET_MARKER_PREFIX),
  };
}

/** The stored form of scans: records, markers, secrets and directories. Callers order the calls. */
export class ScanStorage {
  private readonly removedIds = new Set<string>();

  constructor(private readonly stores: DeviceStores) {}

  /** True once a deletion of the scan has committed. Nothing may be stored for it afterwards. */
  isRemoved(id: string): boolean {
    return this.removedIds.has(id);
  }

  readScan(id: string): Promise<ReadResult<Scan>> {
    return readRecord(this.stores.keyValueStore, RECORD_PREFIX + id, SCAN_FORMAT);
  }

  writeScan(scan: Scan): Promise<void> {
    const json = encodeRecord(SCAN_FORMAT, scan);
    return this.stores.keyValueStore.setItem(RECORD_PREFIX + scan.id, json);
  }

  writeDirtyMarker(id: string): Promise<void> {
    return this.stores.keyValueStore.setItem(DIRTY_MARKER_PREFIX + id, MARKER_VALUE);
  }

  removeDirtyMarker(id: string): Promise<void> {
    return this.stores.keyValueStore.multiRemove([DIRTY_MARKER_PREFIX + id]);
  }

  readSecret(id: string): Promise<string | null> {
    return this.stores.secretStore.getSecret(SECRET_PREFIX + id);
  }

  async writeSecret(id: string, secret: string): Promise<void> {
    await this.stores.keyValueStore.setItem(SECRET_MARKER_PREFIX + id, MARKER_VALUE);
    await this.stores.secretStore.setSecret(SECRET_PREFIX + id, secret);
  }

  importFile(sourceUri: string, path: string): Promise<void> {
    return this.stores.fileStore.importFile(sourceUri, path);
  }

  deleteTemporaryFile(uri: string): Promise<void> {
    return this.stores.fileStore.deleteTemporaryFile(uri);
  }

  /** Lists the ids of the scans that have a directory. */
  listDirectoryIds(): Promise<string[]> {
    return this.stores.fileStore.listEntries(SCANS_DIRECTORY);
  }

  /** The commit point of a deletion. It stores nothing, so a full disk does not prevent it. */
  async removeRecords(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.stores.keyValueStore.multiRemove(ids.map((id) => RECORD_PREFIX + id));
    ids.forEach((id) => this.removedIds.add(id));
  }

  /** Deletes the directory, secret and markers of a scan that has no record. */
  async deleteResources(id: string): Promise<void> {
    const { keyValueStore, fileStore, secretStore } = this.stores;
    await fileStore.deleteEntry(getScanDirectory(id));
    const hasSecret = (await keyValueStore.getItem(SECRET_MARKER_PREFIX + id)) !== null;
    if (hasSecret) await secretStore.deleteSecret(SECRET_PREFIX + id);
    await keyValueStore.multiRemove([SECRET_MARKER_PREFIX + id, DIRTY_MARKER_PREFIX + id]);
  }

  /** Deletes every directory, secret and marker, once no record is left. */
  async deleteAllResources(): Promise<void> {
    const { keyValueStore, fileStore, secretStore } = this.stores;
    await fileStore.deleteEntry(SCANS_DIRECTORY);
    const { secretIds } = listStoredScanIds(await keyValueStore.getAllKeys());
    for (const id of secretIds) await secretStore.deleteSecret(SECRET_PREFIX + id);
    await removeKeysWithPrefix(keyValueStore, SECRET_MARKER_PREFIX);
    await removeKeysWithPrefix(keyValueStore, DIRTY_MARKER_PREFIX);
  }

  /**
   * Deletes each entry in the directory of scan `id` that is not one of `retainedPaths` or the
   * parent of one. Names in subdirectories are not compared: they derive from titles, and a file
   * system may list them in another Unicode normalisation form.
   */
  async deleteFilesExcept(id: string, retainedPaths: readonly string[]): Promise<void> {
    const { fileStore } = this.stores;
    const directory = getScanDirectory(id);
    for (const name of await fileStore.listEntries(directory)) {
      const entryPath = `${directory}/${name}`;
      const isRetained = retainedPaths.some((path) => `${path}/`.startsWith(`${entryPath}/`));
      if (!isRetained) await fileStore.deleteEntry(entryPath);
    }
  }
}
