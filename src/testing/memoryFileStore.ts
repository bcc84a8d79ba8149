import type { FileStore } from '@/services/device/fileStore';

import { createFaultInjector, type FaultControls } from './memoryFaults';

export interface MemoryFileStore extends FileStore, FaultControls {
  /** For each path, the URI that the file was imported from. It stands for the content. */
  files: Map<string, string>;
  /** The URIs passed to `deleteTemporaryFile`. */
  deletedTemporaryUris: string[];
}

export function createMemoryFileStore(files = new Map<string, string>()): MemoryFileStore {
  const { controls, beginRead, beginWrite } = createFaultInjector();
  const deletedTemporaryUris: string[] = [];

  function listPathsBelow(directory: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    ...controls,
    files,
    deletedTemporaryUris,
    resolveUri: (path) => `file:///documents/${path}`,
    async importFile(sourceUri, path) {
      await beginWrite('importFile', path);
      files.set(path, sourceUri);
    },
    async createUploadPart(path) {
      await beginRead('createUploadPart', path);
      const content = files.get(path);
      if (content === undefined) throw new Error(`File "${path}" does not exist.`);
      return new Blob([content], { type: 'image/jpeg' });
    },
    async listEntries(directory) {
      await beginRead('listEntries', directory);
      const names = listPathsBelow(directory).flatMap((path) =>
        path.slice(directory.length + 1).split('/', 1),
      );
      return [...new Set(names)];
    },
    async deleteEntry(path) {
      await beginWrite('deleteEntry', path);
      [path, ...listPathsBelow(path)].forEach((filePath) => files.delete(filePath));
    },
    async deleteTemporaryFile(uri) {
      await beginWrite('deleteTemporaryFile', uri);
      deletedTemporaryUris.push(uri);
    },
  };
}
