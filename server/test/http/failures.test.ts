import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';

import { SERVER_DEADLINE_MS } from '@siskin/contract';

import { RequestError } from '../../src/requestError';
import { buildImageUpload } from '../support/imageUpload';
import { waitUntil } from '../support/waitUntil';
import { assertError, BARCODE, createBlankImage, createStubApp, listenOnLoopback } from './stubApp';

const imageBytes = await createBlankImage().jpeg().toBuffer();

async function lookUpWithError(error: Error): Promise<{ response: Response; log: string }> {
  const { app, logLines } = createStubApp({
    catalogue: { findProduct: () => Promise.reject(error) },
  });
  return { response: await app.request(`/product/${BARCODE}`), log: logLines.join('') };
}

/** Creates an app whose text recogniser never finishes. `started` resolves with its signal. */
function createStalledApp() {
  let reportStart: (signal: AbortSignal) => void;
  const started = new Promise<AbortSignal>((resolve) => (reportStart = resolve));
  const recogniseText = (_imageBytes: Uint8Array, signal: AbortSignal): Promise<never> => {
    reportStart(signal);
    return new Promise(() => {});
  };
  return { ...createStubApp({ textRecogniser: { recogniseText } }), started };
}

describe('errors', () => {
  it('answers a full queue with 503 and Retry-After', async () => {
    const { response } = await lookUpWithError(new RequestError('queue_full', 'Full.'));
    await assertError(response, 503, 'queue_full');
    assert.equal(response.headers.get('Retry-After'), '2');
  });

  it('answers a database shutdown with 503', async () => {
    const { response } = await lookUpWithError(Object.assign(new Error(), { code: '57P01' }));
    await assertError(response, 503, 'unavailable');
  });

  it('answers an unexpected error with 500', async () => {
    const { response } = await lookUpWithError(new TypeError('Unexpected'));
    await assertError(response, 500, 'internal_error');
  });

  it('logs the type, route and origin of an unexpected error', async () => {
    const { log } = await lookUpWithError(new TypeError('Unexpected'));
    assert.match(log, /"route":"\/product\/:barcode".*"type":"TypeError".*failures\.test\.ts/);
  });

  it('omits a message that quotes the input, even where it resembles a stack frame', async () => {
    const error = Object.assign(new Error(`Invalid value:\n    at ${BARCODE}`), {
      detail: BARCODE,
    });
    const { response, log } = await lookUpWithError(error);
    assert.doesNotMatch(log + (await response.text()), new RegExp(BARCODE));
  });
});

describe('the deadline', () => {
  it('answers 504 without waiting for the engine', async ({ mock }) => {
    mock.timers.enable({ apis: ['setTimeout'] });
    const { app, started } = createStalledApp();
    const response = app.request('/ocr', buildImageUpload(imageBytes));
    await started;
    mock.timers.tick(SERVER_DEADLINE_MS);
    await assertError(await response, 504, 'deadline_exceeded');
  });

  it('cancels the work of the engine', async ({ mock }) => {
    mock.timers.enable({ apis: ['setTimeout'] });
    const { app, started } = createStalledApp();
    void app.request('/ocr', buildImageUpload(imageBytes));
    const signal = await started;
    mock.timers.tick(SERVER_DEADLINE_MS);
    assert.equal(signal.aborted, true);
  });

  it('applies to a lookup that the database never answers', async ({ mock }) => {
    mock.timers.enable({ apis: ['setTimeout'] });
    const { app } = createStubApp({ catalogue: { findProduct: () => new Promise(() => {}) } });
    const response = app.request(`/product/${BARCODE}`);
    mock.timers.tick(SERVER_DEADLINE_MS);
    await assertError(await response, 504, 'deadline_exceeded');
  });
});

it('cancels the work of a client that disconnects, and logs status 499', async (test) => {
  const client = new AbortController();
  async function recogniseText(_imageBytes: Uint8Array, signal: AbortSignal): Promise<never> {
    client.abort();
    await once(signal, 'abort');
    throw signal.reason;
  }
  const { app, logLines } = createStubApp({ textRecogniser: { recogniseText } });
  const server = await listenOnLoopback(app);
  test.after(server.close);

  const upload = { ...buildImageUpload(imageBytes), signal: client.signal };
  await assert.rejects(fetch(`${server.url}/ocr`, upload));
  assert.match(await waitUntil('the request is logged', () => logLines[0]), /"status":499/);
});
