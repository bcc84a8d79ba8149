import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it, type TestContext } from 'node:test';

import { installDirectory } from '../../src/models/installDirectory';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

async function installOldVersion(context: TestContext) {
  const parentDirectory = await createTemporaryDirectory(context);
  const targetDirectory = join(parentDirectory, 'model');
  await installDirectory(targetDirectory, (directory) => writeFile(join(directory, 'old'), ''));
  return { targetDirectory, listFiles: () => readdir(parentDirectory, { recursive: true }) };
}

it('replaces the whole directory', async (context) => {
  const { targetDirectory, listFiles } = await installOldVersion(context);
  await installDirectory(targetDirectory, (directory) => writeFile(join(directory, 'new'), ''));
  assert.deepEqual(await listFiles(), ['model', 'model/new']);
});

it('keeps the old directory and no partial file when writing fails', async (context) => {
  const { targetDirectory, listFiles } = await installOldVersion(context);
  const installation = installDirectory(targetDirectory, async (directory) => {
    await writeFile(join(directory, 'new'), '');
    throw new Error('The disk is full.');
  });
  await assert.rejects(installation, /disk is full/);
  assert.deepEqual(await listFiles(), ['model', 'model/old']);
});
