import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { it, type TestContext } from 'node:test';

import { importImageNetworks } from '../../src/visual/importImageNetworks';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createNetworkSource, installNetworks, type NetworkSource } from './miniatureNetworks';

const MODEL_FILE_NAMES = ['efficientnet-lite4.onnx', 'mobilenet-v2.onnx'];

async function downloadNetworks(
  context: TestContext,
  modelDirectory: string,
  { networks, files }: NetworkSource,
): Promise<void> {
  const server = createServer((request, response) => {
    const bytes = files.get(request.url?.slice(1) ?? '');
    response.writeHead(bytes === undefined ? 404 : 200).end(bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  await importImageNetworks({ sourceDirectory: undefined, modelDirectory, baseUrl, networks });
}

it('installs both networks from a directory', async (context) => {
  const modelDirectory = await createTemporaryDirectory(context);
  await installNetworks(modelDirectory, createNetworkSource());
  assert.deepEqual(await readdir(join(modelDirectory, 'visual')), MODEL_FILE_NAMES);
});

it('installs both networks from a server', async (context) => {
  const modelDirectory = await createTemporaryDirectory(context);
  await downloadNetworks(context, modelDirectory, createNetworkSource());
  assert.deepEqual(await readdir(join(modelDirectory, 'visual')), MODEL_FILE_NAMES);
});

it('refuses weights whose checksum differs', async (context) => {
  const modelDirectory = await createTemporaryDirectory(context);
  const source = { networks: createNetworkSource().networks, files: createNetworkSource(1).files };
  await assert.rejects(installNetworks(modelDirectory, source), /SHA-256 of efficientnet-lite4/);
});

it('installs neither network if the server lacks a file of the second', async (context) => {
  const modelDirectory = await createTemporaryDirectory(context);
  const source = createNetworkSource();
  source.files.delete('mobilenetv2_fp16_nchw_optimized/weights/w95.npy');
  await assert.rejects(downloadNetworks(context, modelDirectory, source), /status 404/);
  assert.deepEqual(await readdir(modelDirectory), []);
});
