import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { OcrResult } from '@siskin/contract';
import sharp from 'sharp';

import { createTextRecogniser } from '../../src/ocr/createTextRecogniser';
import runOcrTask from '../../src/ocr/ocrTask';
import { inProcessPool } from '../support/inProcessPool';
import { curvePage, renderPage } from './renderPage';

const PROSE_LINES = [
  'The harbour office opens early in the morning and',
  'closes when the last ferry has left for the island,',
  'which is usually before sunset.',
];
const PROSE = PROSE_LINES.join(' ');

function recogniseImage(imageBytes: Uint8Array, readingTimeoutMs?: number): Promise<OcrResult> {
  const recogniser = createTextRecogniser({ pool: inProcessPool, readingTimeoutMs });
  return recogniser.recogniseText(imageBytes, new AbortController().signal);
}

function renderProse(): Promise<Buffer> {
  return renderPage([{ lines: PROSE_LINES, left: 80, top: 100 }]);
}

function renderSign(text: string): Promise<Buffer> {
  return renderPage([{ lines: [text], left: 80, top: 140, fontSize: 90 }]);
}

describe('a page of prose', () => {
  it('is returned as a paragraph with its language', async () => {
    const result = await recogniseImage(await renderProse());

    assert.deepEqual(result, { text: PROSE, lang: 'en', truncated: false });
  });

  for (const degrees of [35, 90, 180, 270]) {
    it(`is read when rotated by ${degrees} degrees`, async () => {
      const page = sharp(await renderProse()).rotate(degrees, { background: 'white' });

      assert.equal((await recogniseImage(await page.toBuffer())).text, PROSE);
    });
  }

  it('is read when its lines curve', async () => {
    const page = await curvePage(await renderProse(), 45);

    assert.equal((await recogniseImage(page)).text, PROSE);
  });

  it('is read one column after the other', async () => {
    const leftLines = [
      'Rain fell on the northern hills',
      'for most of the week, and the',
      'river rose above its old banks.',
    ];
    const rightLines = [
      'Farmers moved their sheep to',
      'higher ground before the road',
      'to the village was under water.',
    ];
    const page = await renderPage(
      [
        { lines: leftLines, left: 40, top: 100 },
        { lines: rightLines, left: 520, top: 100 },
      ],
      { width: 1000 },
    );

    assert.equal(
      (await recogniseImage(page)).text,
      `${leftLines.join(' ')}\n\n${rightLines.join(' ')}`,
    );
  });
});

describe('accents', () => {
  const sentences = {
    es: '¿Cuántos niños vendrán mañana a la estación?',
    fr: 'Le garçon a déjà goûté la crème près du château.',
    de: 'Die Bäckerei an der Straße öffnet früh für Gäste.',
    pt: 'As informações estão disponíveis na estação.',
    it: 'Perché la città è più bella così di lunedì mattina?',
  };
  for (const [lang, text] of Object.entries(sentences)) {
    it(`are kept in a sentence in "${lang}"`, async () => {
      const page = await renderPage([{ lines: [text], left: 80, top: 150 }]);

      assert.deepEqual(await recogniseImage(page), { text, lang, truncated: false });
    });
  }

  for (const text of ['Baños', 'ARRÊT', 'Hauptstraße']) {
    it(`are kept on the one-word sign "${text}"`, async () => {
      assert.equal((await recogniseImage(await renderSign(text))).text, text);
    });
  }
});

describe('a receipt', () => {
  it('keeps each price, with its currency sign, on the line of its item', async () => {
    const page = await renderPage([
      { lines: ['Wholemeal bread', 'Orange juice', 'Total'], left: 80, top: 100 },
      { lines: ['£1.45', '£2.75', '€4.92'], left: 700, top: 100 },
    ]);

    const { text } = await recogniseImage(page);

    assert.equal(text, 'Wholemeal bread £1.45\nOrange juice £2.75\nTotal €4.92');
  });
});

describe('a business card', () => {
  it('keeps the symbols of an e-mail address and a URL', async () => {
    const lines = ['orders@example.org', 'www.example.org/menu'];

    const { text } = await recogniseImage(await renderPage([{ lines, left: 80, top: 100 }]));

    assert.equal(text, lines.join('\n'));
  });
});

describe('an image without text', () => {
  const EMPTY_RESULT = { text: '', lang: null, truncated: false };

  it('gives empty text for shapes', async () => {
    const shapes = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
      <rect width="640" height="480" fill="skyblue"/><circle cx="500" cy="90" r="50" fill="gold"/>
      <path d="M0 480 L220 160 L380 360 L480 260 L640 480Z" fill="darkgreen"/></svg>`;

    assert.deepEqual(
      await recogniseImage(await sharp(Buffer.from(shapes)).png().toBuffer()),
      EMPTY_RESULT,
    );
  });

  it('gives empty text for a single pixel', async () => {
    assert.deepEqual(
      await recogniseImage(await renderPage([], { width: 1, height: 1 })),
      EMPTY_RESULT,
    );
  });
});

describe('a dense page', () => {
  const lines = Array.from(
    { length: 44 },
    (_, index) => `${index + 11}. Bring the blue folder to the meeting room on the second floor`,
  );
  const renderDensePage = (): Promise<Buffer> =>
    renderPage([{ lines, left: 40, top: 40, fontSize: 22 }], { width: 800, height: 1400 });

  it('is read in full and in order', async () => {
    const result = await recogniseImage(await renderDensePage());

    assert.deepEqual(result, { text: lines.join('\n'), lang: 'en', truncated: false });
  });

  it('gives its first lines as truncated text when the reading timeout elapses', async () => {
    const { text, truncated } = await recogniseImage(await renderDensePage(), 0);

    const lineCount = text.split('\n').length;
    assert.ok(truncated && lineCount < lines.length);
    assert.equal(text, lines.slice(0, lineCount).join('\n'));
  });
});

describe('the worker task', () => {
  it('stops when it is cancelled', async () => {
    const cancellation = new Error('The task was cancelled.');

    const task = runOcrTask({ imageBytes: await renderProse() }, () =>
      Promise.reject(cancellation),
    );

    await assert.rejects(task, cancellation);
  });
});
