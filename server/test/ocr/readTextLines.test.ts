import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import sharp from 'sharp';

import { decodeImage } from '../../src/images/decodeImage';
import { readTextLines } from '../../src/ocr/readTextLines';
import { renderPage } from './renderPage';

function renderLabel(): Promise<Buffer> {
  return renderPage([
    { lines: ['Fresh and organic'], left: 100, top: 50, fontSize: 36 },
    { lines: ['Yoghurt'], left: 100, top: 200, fontSize: 110 },
  ]);
}

describe('readTextLines', () => {
  it('returns the tallest line first', async () => {
    const lines = await readTextLines(await decodeImage(await renderLabel()));

    assert.deepEqual(
      lines.map(({ text }) => text),
      ['Yoghurt', 'Fresh and organic'],
    );
  });

  it('reads no more than maxLineCount lines', async () => {
    const lines = await readTextLines(await decodeImage(await renderLabel()), { maxLineCount: 1 });

    assert.deepEqual(
      lines.map(({ text }) => text),
      ['Yoghurt'],
    );
  });

  it('gives positions in pixels of the input image', async () => {
    const [line] = await readTextLines(await decodeImage(await renderLabel()), {
      detectionLongEdge: 448,
    });

    assert.ok(line && Math.abs(line.centre.x - 290) < 30 && Math.abs(line.centre.y - 250) < 30);
  });

  for (const degrees of [90, 270]) {
    it(`reads a line that is rotated by ${degrees} degrees`, async () => {
      const label = await sharp(await renderLabel())
        .rotate(degrees)
        .toBuffer();

      const [line] = await readTextLines(await decodeImage(label));

      assert.equal(line?.text, 'Yoghurt');
    });
  }
});
