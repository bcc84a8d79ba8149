import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';

import { MAX_LABEL_LENGTH, MAX_TRANSLATION_LENGTH } from '@siskin/contract';

import { MAX_JSON_BYTES } from '../../src/http/bodyLimits';
import { assertError, BARCODE, buildJsonPost, createStubApp } from './stubApp';

const { app } = createStubApp();

describe('lookups', () => {
  it('answers null for an unknown product', async () => {
    const response = await app.request(`/product/${BARCODE}`);
    assert.deepEqual([response.status, await response.json()], [200, null]);
  });

  it('passes a trimmed label to the catalogue', async () => {
    const findOffers = mock.fn(async (_query: unknown) => []);
    await createStubApp({ catalogue: { findOffers } }).app.request('/offers?label=+caf%C3%A9+');
    assert.deepEqual(findOffers.mock.calls[0]?.arguments, [{ label: 'café' }]);
  });

  for (const [description, path] of Object.entries({
    'a product barcode with a wrong check digit': '/product/3017620422004',
    'an offer barcode that is not a number': '/offers?barcode=abc',
    'an offer query without a barcode or label': '/offers',
    'an offer query with both a barcode and a label': `/offers?barcode=${BARCODE}&label=tea`,
    'a blank label': '/offers?label=%20',
    'a label with a NUL character': '/offers?label=a%00b',
    'a label past the length limit': `/offers?label=${'a'.repeat(MAX_LABEL_LENGTH + 1)}`,
    'an image id with a NUL character': '/images/a%00b',
  })) {
    it(`refuses ${description}`, async () => {
      await assertError(await app.request(path), 400, 'invalid_input');
    });
  }

  for (const path of [`/product/${BARCODE}`, `/offers?barcode=${BARCODE}`]) {
    it(`forbids caching of ${path}`, async () => {
      assert.equal((await app.request(path)).headers.get('Cache-Control'), 'no-store');
    });
  }
});

describe('GET /images/:id', () => {
  const image = { contentType: 'image/webp', bytes: Buffer.from('bytes') };
  const stub = createStubApp({ catalogue: { findImage: async () => image } });

  it('serves the stored bytes with their type', async () => {
    const response = await stub.app.request('/images/abc');
    assert.equal(response.headers.get('Content-Type'), 'image/webp');
    assert.equal(await response.text(), 'bytes');
  });

  it('marks an image as immutable', async () => {
    const response = await stub.app.request('/images/abc');
    assert.equal(response.headers.get('Cache-Control'), 'public, max-age=31536000, immutable');
  });

  it('answers 404 for an unknown id', async () => {
    await assertError(await app.request('/images/abc'), 404, 'not_found');
  });
});

describe('POST /translate', () => {
  const postText = async (text: string): Promise<Response> =>
    app.request('/translate', buildJsonPost({ text, from: null, to: 'es' }));

  it('accepts the longest text with every character escaped', async () => {
    assert.equal((await postText('\u0001'.repeat(MAX_TRANSLATION_LENGTH))).status, 200);
  });

  it('refuses text past the length limit', async () => {
    await assertError(await postText('a'.repeat(MAX_TRANSLATION_LENGTH + 1)), 400, 'invalid_input');
  });

  it('refuses a body past the byte limit', async () => {
    await assertError(await postText('a'.repeat(MAX_JSON_BYTES)), 413, 'too_large');
  });

  it('refuses malformed JSON', async () => {
    const response = await app.request('/translate', { ...buildJsonPost(null), body: '{' });
    await assertError(response, 400, 'invalid_input');
  });
});

describe('GET /health', () => {
  it('answers 200 when the database and the engines are ready', async () => {
    assert.equal((await app.request('/health')).status, 200);
  });

  for (const component of ['database', 'engines']) {
    it(`answers 503 without the ${component}`, async () => {
      const checkHealth = async () => ({ database: true, engines: true, [component]: false });
      const response = await createStubApp({ checkHealth }).app.request('/health');
      await assertError(response, 503, 'unavailable');
    });
  }
});

describe('cross-origin requests', () => {
  const Origin = 'http://127.0.0.1:8081';

  it('allows the preflight of a JSON request', async () => {
    const { headers } = await app.request('/translate', {
      method: 'OPTIONS',
      headers: { Origin, 'Access-Control-Request-Headers': 'content-type' },
    });
    assert.equal(headers.get('Access-Control-Allow-Origin'), '*');
    assert.equal(headers.get('Access-Control-Allow-Headers'), 'content-type');
  });

  it('lets a browser read an error response', async () => {
    const { headers } = await app.request('/product/1', { headers: { Origin } });
    assert.equal(headers.get('Access-Control-Allow-Origin'), '*');
  });
});

it('documents every endpoint in /openapi.json', async () => {
  const { paths } = (await (await app.request('/openapi.json')).json()) as { paths: object };
  assert.deepEqual(Object.keys(paths).sort(), [
    '/coins',
    '/health',
    '/images/{id}',
    '/languages',
    '/ocr',
    '/offers',
    '/product/{barcode}',
    '/translate',
    '/visual',
  ]);
});

it('answers an unknown path in the error format', async () => {
  await assertError(await app.request('/missing'), 404, 'not_found');
});
