import assert from 'node:assert/strict';
import { it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { listRegistryModels } from '../../src/translation/import/listRegistryModels';
import { RELEASE, startLocalRegistry } from './localRegistry';
import { COMPRESSED_FILES, MODEL_FILES } from './modelFixtures';

async function downloadFirstModel(registryUrl: string) {
  const [candidate] = await listRegistryModels(registryUrl);
  assert.ok(candidate);
  return candidate.readFiles();
}

it('downloads and decompresses a released model', async (context) => {
  const url = await startLocalRegistry(context, { 'en-es': [RELEASE] });
  assert.deepEqual(await downloadFirstModel(url), MODEL_FILES);
});

it('lists only released models of supported languages', async (context) => {
  const url = await startLocalRegistry(context, {
    'en-es': [RELEASE],
    'en-fr': [{ ...RELEASE, releaseStatus: 'Nightly' }, { releaseStatus: null }],
    'en-ja': [RELEASE],
  });
  const directions = (await listRegistryModels(url)).map(({ direction }) => direction);
  assert.deepEqual(directions, [{ from: 'en', to: 'es' }]);
});

it('selects the smallest of several releases', async (context) => {
  const model = { path: 'large.gz', uncompressedSize: 1_000_000, uncompressedHash: '' };
  const largeRelease = { ...RELEASE, files: { ...RELEASE.files, model } };
  const url = await startLocalRegistry(context, { 'en-es': [largeRelease, RELEASE] });
  assert.deepEqual(await downloadFirstModel(url), MODEL_FILES);
});

it('downloads separate source and target vocabularies', async (context) => {
  const { vocab, ...otherFiles } = RELEASE.files;
  const files = { ...otherFiles, srcVocab: vocab, trgVocab: { path: 'target.gz' } };
  const url = await startLocalRegistry(
    context,
    { 'en-es': [{ ...RELEASE, files }] },
    { ...COMPRESSED_FILES, 'target.gz': gzipSync('target') },
  );
  const { vocabularies } = await downloadFirstModel(url);
  assert.deepEqual(vocabularies.map(String), ['vocabulary', 'target']);
});

it('refuses weights whose checksum differs', async (context) => {
  const files = { ...COMPRESSED_FILES, [RELEASE.files.model.path]: gzipSync('altered') };
  const url = await startLocalRegistry(context, { 'en-es': [RELEASE] }, files);
  await assert.rejects(downloadFirstModel(url), /SHA-256 of en-es\/model/);
});

it('refuses a truncated vocabulary', async (context) => {
  const truncatedFile = gzipSync('vocabulary').subarray(0, -6);
  const files = { ...COMPRESSED_FILES, [RELEASE.files.vocab.path]: truncatedFile };
  const url = await startLocalRegistry(context, { 'en-es': [RELEASE] }, files);
  await assert.rejects(downloadFirstModel(url), /vocab.* is not a valid gzip file/);
});

it('reports the status of a failed download', async (context) => {
  const url = await startLocalRegistry(context, { 'en-es': [RELEASE] }, {});
  await assert.rejects(downloadFirstModel(url), /returned status 404/);
});

it('refuses a URL that is not a registry', async (context) => {
  const url = await startLocalRegistry(context, {}, { 'index.html': Buffer.from('<html>') });
  await assert.rejects(listRegistryModels(new URL('index.html', url).href), /not a model registry/);
});
