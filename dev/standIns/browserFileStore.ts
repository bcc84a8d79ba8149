import { createStore, delMany, entries, set } from 'idb-keyval';

import type { FileStore } from '@/services/device/fileStore';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files in IndexedDB, by path. Every file has an object URL while the page is open. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const store = createStore('siskin-files', 'files');
  const storedFiles = await entries<string, Blob>(store);
  const objectUrls = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  const resolveUri = (path: string): string => objectUrls.get(path) ?? '';
  const listPathsBelow = (directory: string): string[] =>
    [...objectUrls.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    resolveUri,
    async importFile(sourceUri, path) {
      const blob = await readBlob(sourceUri);
      await set(path, blob, store);
      objectUrls.set(path, URL.createObjectURL(blob));
    },
    createUploadPart: (path) => readBlob(resolveUri(path)),
    async listEntries(directory) {
      const relativePaths = listPathsBelow(directory).map((path) =>
        path.slice(directory.length + 1),
      );
      return [...new Set(relativePaths.flatMap((path) => path.split('/', 1)))];
    },
    async deleteEntry(path) {
      const paths = [path, ...listPathsBelow(path)];
      await delMany(paths, store);
      paths.forEach((deletedPath) => objectUrls.delete(deletedPath));
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  };
}
