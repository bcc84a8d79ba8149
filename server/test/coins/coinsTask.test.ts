import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { CoinCurrency, CoinResult } from '@siskin/contract';
import sharp from 'sharp';

import { drawCoinPicture } from '../../../dev/sampleData/drawCoinPicture';
import runCoinsTask from '../../src/coins/coinsTask';
import { buildImageUpload } from '../support/imageUpload';
import { createTestServer } from '../support/testServer';
import { renderOnSurface, SURFACE_COLOUR } from './renderDiscs';

const NO_COINS: CoinResult = { lines: [], unrecognised: 0, coins: [] };
const SAMPLE_LINES = [
  { denomination: 'Quarter', valueMinor: 25, count: 3 },
  { denomination: 'Dime', valueMinor: 10, count: 2 },
];

const samplePicture = await drawCoinPicture();

function countPicture(imageBytes: Buffer, currency: CoinCurrency = 'USD'): Promise<CoinResult> {
  return runCoinsTask({ imageBytes, currency }, async () => {});
}

function drawHole(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${SURFACE_COLOUR}"/>`;
}

it('POST /coins counts three quarters and two dimes', async (context) => {
  const { app, close } = await createTestServer();
  context.after(close);

  const response = await app.request(
    '/coins',
    buildImageUpload(samplePicture, { currency: 'USD' }),
  );

  assert.deepEqual(((await response.json()) as CoinResult).lines, SAMPLE_LINES);
});

describe('the coins task with the trained classifier', () => {
  it('reports the coins of another currency as unrecognised', async () => {
    const { lines, unrecognised } = await countPicture(samplePicture, 'EUR');

    assert.deepEqual({ lines, unrecognised }, { lines: [], unrecognised: 5 });
  });

  it('counts the same coins in a smaller, rotated picture', async () => {
    const picture = await sharp(samplePicture).rotate(90).resize(800).toBuffer();

    assert.deepEqual((await countPicture(picture)).lines, SAMPLE_LINES);
  });

  it('names the coin in a close-up, where size is no help', async () => {
    const quarterRegion = { left: 550, top: 540, width: 300, height: 300 };
    const picture = await sharp(samplePicture).extract(quarterRegion).resize(900).toBuffer();

    const { lines } = await countPicture(picture);

    assert.deepEqual(lines, [{ denomination: 'Quarter', valueMinor: 25, count: 1 }]);
  });

  it('does not count a washer', async () => {
    const washer = `<circle cx="600" cy="450" r="110" fill="#b5b5b5"/>${drawHole(600, 450, 50)}`;

    assert.deepEqual(await countPicture(await renderOnSurface(washer)), NO_COINS);
  });

  it('does not count a button', async () => {
    const holes = [578, 622].flatMap((x) => [428, 472].map((y) => drawHole(x, y, 12)));
    const button = `<circle cx="600" cy="450" r="110" fill="#c9b99a"/>${holes.join('')}`;

    assert.deepEqual(await countPicture(await renderOnSurface(button)), NO_COINS);
  });

  it('does not count round letters', async () => {
    const receipt = `<rect width="100%" height="100%" fill="white"/>
      <text x="40" y="450" font-size="120" font-family="sans-serif">Good coffee 6.00</text>`;

    assert.deepEqual(await countPicture(await renderOnSurface(receipt)), NO_COINS);
  });

  it('finds nothing on an empty surface', async () => {
    assert.deepEqual(await countPicture(await renderOnSurface('')), NO_COINS);
  });

  it('finds nothing in a picture of one pixel', async () => {
    assert.deepEqual(
      await countPicture(await sharp(samplePicture).resize(1, 1).toBuffer()),
      NO_COINS,
    );
  });

  it('stops when the request is cancelled', async () => {
    const cancellation = new Error('Cancelled.');

    const result = runCoinsTask({ imageBytes: samplePicture, currency: 'USD' }, () =>
      Promise.reject(cancellation),
    );

    await assert.rejects(result, cancellation);
  });
});
