import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export const nativeFileStore: FileStore = {
  async importFile(sourceUri, path) {
    const destination = getDocumentFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
  },

  resolveUri: (path) => getDocumentFile(path).uri,

  async createUploadPart(path) {
    const file = getDocumentFile(path);
    if (!file.exists) throw new Error(`The file at path "${path}" does not exist.`);
    // React Native's FormData streams a file from this descriptor, which the DOM types lack.
    return { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  },

  async listEntries(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteEntry(path) {
    const { uri } = getDocumentFile(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async deleteTemporaryFile(uri) {
    // A URI outside the cache directory can be the original in the user's photo library.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
