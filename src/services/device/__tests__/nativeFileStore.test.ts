import { File, Paths } from 'expo-file-system';

import { nativeFileStore } from '../nativeFileStore';

function createFile(directory: typeof Paths.cache, name: string) {
  const file = new File(directory, name);
  file.write('content');
  return file;
}

async function importPhoto(path: string) {
  const { uri } = createFile(Paths.cache, 'capture.jpg');
  await nativeFileStore.importFile(uri, path);
  return uri;
}

it('moves an imported file out of the cache into a new directory', async () => {
  const sourceUri = await importPhoto('scans/moved/photo.jpg');

  expect(await nativeFileStore.listEntries('scans/moved')).toEqual(['photo.jpg']);
  expect(new File(sourceUri).exists).toBe(false);
});

it('deletes a directory with its files', async () => {
  await importPhoto('scans/deleted/photo.jpg');
  await nativeFileStore.deleteEntry('scans/deleted');

  expect(await nativeFileStore.listEntries('scans/deleted')).toEqual([]);
});

it("describes a file for React Native's FormData", async () => {
  await importPhoto('scans/upload/photo.jpg');

  expect(await nativeFileStore.createUploadPart('scans/upload/photo.jpg')).toMatchObject({
    uri: nativeFileStore.resolveUri('scans/upload/photo.jpg'),
    type: 'image/jpeg',
  });
});

it('deletes a temporary file in the cache', async () => {
  const file = createFile(Paths.cache, 'temporary.jpg');
  await nativeFileStore.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

it('never deletes a file outside the cache as temporary', async () => {
  const file = createFile(Paths.document, 'original.jpg');
  await nativeFileStore.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(true);
});
