import assert from 'node:assert/strict';
import { it } from 'node:test';

import sharp from 'sharp';

import { buildImageUpload } from '../support/imageUpload';
import { createTestServer } from '../support/testServer';
import { renderPage } from './renderPage';

it('POST /ocr returns the text of an uploaded photo', async (context) => {
  const { app, close } = await createTestServer();
  context.after(close);
  const text = 'La entrada al museo cuesta 12 € los sábados.';
  const photo = await sharp(await renderPage([{ lines: [text], left: 80, top: 150 }]))
    .jpeg()
    .toBuffer();

  const response = await app.request('/ocr', buildImageUpload(photo));

  assert.deepEqual(await response.json(), { text, lang: 'es', truncated: false });
});
