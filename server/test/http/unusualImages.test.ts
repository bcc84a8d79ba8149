import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import { coinResultSchema, ocrResultSchema, visualResultSchema } from '@siskin/contract';
import sharp from 'sharp';

import { decodeImage } from '../../src/images/decodeImage';
import { buildImageUpload } from '../support/imageUpload';
import { createTestServer } from '../support/testServer';
import { encodeJpeg, renderTransparentText, UNUSUAL_ENCODERS } from './sampleImages';
import { assertError, createBlankImage } from './stubApp';

const TEXT = 'Fresh bread every morning';
const MAX_MEAN_CHANNEL_ERROR = 5;
const RESULT_SCHEMAS = {
  '/ocr': ocrResultSchema,
  '/visual': visualResultSchema,
  '/coins': coinResultSchema,
};

const sourcePng = await renderTransparentText(TEXT);
const server = await createTestServer();
after(server.close);

async function postImage(path: string, imageBytes: Uint8Array): Promise<Response> {
  return server.app.request(path, buildImageUpload(imageBytes, { currency: 'USD' }));
}

for (const [description, encode] of Object.entries(UNUSUAL_ENCODERS)) {
  describe(description, () => {
    it('decodes to the same upright RGB pixels as a plain JPEG', async () => {
      const expected = await decodeImage(await encodeJpeg(sourcePng));
      const { width, pixels } = await decodeImage(await encode(sourcePng));
      assert.deepEqual([width, pixels.length], [expected.width, expected.pixels.length]);
      const totalError = pixels.reduce(
        (sum, value, index) => sum + Math.abs(value - Number(expected.pixels[index])),
        0,
      );
      assert.ok(totalError / pixels.length < MAX_MEAN_CHANNEL_ERROR);
    });

    it('has its text recognised by /ocr', async () => {
      const response = await postImage('/ocr', await encode(sourcePng));
      assert.equal(ocrResultSchema.parse(await response.json()).text, TEXT);
    });

    it('matches nothing in an empty catalogue on /visual', async () => {
      const response = await postImage('/visual', await encode(sourcePng));
      assert.deepEqual(visualResultSchema.parse(await response.json()).candidates, []);
    });

    it('has no coins found by /coins', async () => {
      const response = await postImage('/coins', await encode(sourcePng));
      assert.deepEqual(coinResultSchema.parse(await response.json()).lines, []);
    });
  });
}

for (const [path, resultSchema] of Object.entries(RESULT_SCHEMAS)) {
  describe(`POST ${path}`, () => {
    for (const format of ['jpeg', 'png', 'webp'] as const) {
      it(`refuses a ${format} that is cut inside its pixel data`, async () => {
        const bytes = await sharp(await encodeJpeg(sourcePng))
          .toFormat(format)
          .toBuffer();
        const response = await postImage(path, bytes.subarray(0, bytes.length / 2));
        await assertError(response, 415, 'unsupported_image');
      });
    }

    for (const [width, height] of [
      [1, 1],
      [8000, 1],
      [2, 8000],
    ]) {
      it(`answers an image of ${width} by ${height} pixels`, async () => {
        const response = await postImage(
          path,
          await createBlankImage(width, height).png().toBuffer(),
        );
        assert.equal(resultSchema.safeParse(await response.json()).error, undefined);
      });
    }
  });
}
