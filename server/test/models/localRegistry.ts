import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { TestContext } from 'node:test';

import { COMPRESSED_FILES, computeChecksum, MODEL_FILES } from './modelFixtures';

export const RELEASE = {
  releaseStatus: 'Release',
  files: {
    model: {
      path: 'en-es/model.enes.bin.gz',
      uncompressedSize: MODEL_FILES.weights.length,
      uncompressedHash: computeChecksum(MODEL_FILES.weights),
    },
    lexicalShortlist: { path: 'en-es/lex.enes.bin.gz' },
    vocab: { path: 'en-es/vocab.enes.spm.gz' },
  },
};

/** Serves `models` and `files` on loopback in the format of Mozilla's registry; returns its URL. */
export async function startLocalRegistry(
  context: TestContext,
  models: Record<string, object[]>,
  files: Record<string, Buffer> = COMPRESSED_FILES,
): Promise<string> {
  const server = createServer((request, response) => {
    const path = request.url?.slice(1) ?? '';
    const body = path === 'models.json' ? JSON.stringify({ baseUrl, models }) : files[path];
    response.writeHead(body === undefined ? 404 : 200, { connection: 'close' }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return `${baseUrl}/models.json`;
}
