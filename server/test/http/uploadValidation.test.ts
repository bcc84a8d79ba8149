import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MAX_CONCURRENT_UPLOADS, MAX_UPLOAD_BYTES } from '../../src/http/bodyLimits';
import { MAX_IMAGE_PIXELS } from '../../src/images/validateImage';
import { buildImageUpload } from '../support/imageUpload';
import { assertError, createBlankImage, createStubApp, listenOnLoopback } from './stubApp';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const FIELDS = { currency: 'USD' };

const { app } = createStubApp();
const jpegBytes = await createBlankImage().jpeg().toBuffer();
const oversizedSide = Math.ceil(Math.sqrt(MAX_IMAGE_PIXELS)) + 1;

const REFUSED_UPLOADS = [
  ['an empty file', new Uint8Array(), 400, 'invalid_input'],
  ['a text file', Buffer.from('Not an image'), 415, 'unsupported_image'],
  ['an SVG file', Buffer.from(SVG), 415, 'unsupported_image'],
  ['a TIFF file', await createBlankImage().tiff().toBuffer(), 415, 'unsupported_image'],
  ['a JPEG cut inside its header', jpegBytes.subarray(0, 40), 415, 'unsupported_image'],
  ['a file past the byte limit', new Uint8Array(MAX_UPLOAD_BYTES + 1), 413, 'too_large'],
  [
    'a small file past the pixel limit',
    await createBlankImage(oversizedSide, oversizedSide).png().toBuffer(),
    413,
    'too_large',
  ],
] as const;

for (const path of ['/ocr', '/visual', '/coins']) {
  describe(`POST ${path}`, () => {
    for (const [description, bytes, status, code] of REFUSED_UPLOADS) {
      it(`refuses ${description} with ${status}`, async () => {
        await assertError(await app.request(path, buildImageUpload(bytes, FIELDS)), status, code);
      });
    }

    for (const format of ['jpeg', 'png', 'webp'] as const) {
      it(`accepts ${format} by its content, whatever type is declared`, async () => {
        const bytes = await createBlankImage().toFormat(format).toBuffer();
        assert.equal((await app.request(path, buildImageUpload(bytes, FIELDS))).status, 200);
      });
    }
  });
}

describe('the form', () => {
  const partHeader =
    '--x\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n';
  const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };

  for (const [description, request] of Object.entries<RequestInit>({
    'no body': {},
    'an empty multipart body': { headers, body: '' },
    'a body that is not a form': { body: jpegBytes },
    'text in place of the file': buildImageUpload(jpegBytes, { image: 'photo.jpg' }),
    'a body that ends inside the file': { headers, body: `${partHeader}data` },
    'a body that ends inside a part header': { headers, body: partHeader.slice(0, 20) },
    'thousands of parts': { headers, body: `${`${partHeader}data\r\n`.repeat(5000)}--x--\r\n` },
  })) {
    it(`is refused with ${description}`, async () => {
      const response = await app.request('/ocr', { ...request, method: 'POST' });
      await assertError(response, 400, 'invalid_input');
    });
  }

  it('is refused with an unsupported currency', async () => {
    const response = await app.request('/coins', buildImageUpload(jpegBytes, { currency: 'CHF' }));
    await assertError(response, 400, 'invalid_input');
  });
});

it('refuses a declared size past the limit without reading the body', async () => {
  const response = await app.request('/ocr', {
    method: 'POST',
    headers: { 'Content-Length': String(MAX_UPLOAD_BYTES + 1) },
    body: new ReadableStream(),
    duplex: 'half',
  });
  await assertError(response, 413, 'too_large');
});

it('delivers the refusal of an oversized upload over a real connection', async (test) => {
  const server = await listenOnLoopback(app);
  test.after(server.close);
  const upload = buildImageUpload(new Uint8Array(MAX_UPLOAD_BYTES + 1));
  await assertError(await fetch(`${server.url}/ocr`, upload), 413, 'too_large');
});

it('refuses an upload while too many others are still arriving', async () => {
  const bodies = Array.from({ length: MAX_CONCURRENT_UPLOADS }, () => new TransformStream());
  const stalledRequests = bodies.map(({ readable }) =>
    app.request('/visual', { method: 'POST', body: readable, duplex: 'half' }),
  );
  await assertError(await app.request('/ocr', buildImageUpload(jpegBytes)), 503, 'queue_full');
  await Promise.all([...bodies.map(({ writable }) => writable.close()), ...stalledRequests]);
});
