import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  type CoinCurrency,
  coinCurrencySchema,
  type CoinResult,
  DENOMINATIONS,
} from '@siskin/contract';

import { countCoins } from '../../src/coins/countCoins';
import { decodeImage } from '../../src/images/decodeImage';
import { createNeutralClassifier } from './createNeutralClassifier';
import {
  arrangeInGrid,
  type Camera,
  type Disc,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  renderDiscs,
} from './renderDiscs';

async function countDiscs(
  currency: CoinCurrency,
  discs: Disc[],
  camera?: Camera,
): Promise<CoinResult> {
  const image = await decodeImage(await renderDiscs(currency, discs, camera));
  return countCoins(image, currency, createNeutralClassifier(currency), async () => {});
}

function listValues(coins: { valueMinor: number | null }[]): (number | null)[] {
  return coins.map(({ valueMinor }) => valueMinor).sort();
}

describe('plain discs at true diameters, named by size and colour alone', () => {
  for (const currency of coinCurrencySchema.options) {
    it(`names one of each ${currency} denomination`, async () => {
      const discs = arrangeInGrid(
        DENOMINATIONS[currency].map(({ valueMinor }) => valueMinor),
        3,
      );

      const { coins } = await countDiscs(currency, discs);

      assert.deepEqual(listValues(coins), listValues(discs));
    });
  }

  it('gives the centre as fractions of the width and height, and the radius of the width', async () => {
    const { coins } = await countDiscs('USD', [{ valueMinor: 25, x: 30, y: -20 }], {
      pixelsPerMm: 10,
    });

    const [{ x, y, radius } = assert.fail('No coin was found.')] = coins;
    const pixels = [x * PICTURE_WIDTH, y * PICTURE_HEIGHT, radius * PICTURE_WIDTH];
    for (const [index, expected] of [900, 250, 121.3].entries()) {
      assert.ok(Math.abs(pixels[index]! - expected) < 1.5, `${pixels[index]} is not ${expected}`);
    }
  });

  it('lists the denominations found, highest value first', async () => {
    const { lines } = await countDiscs('USD', arrangeInGrid([10, 25, 1, 25, 10, 25], 3));

    assert.deepEqual(lines, [
      { denomination: 'Quarter', valueMinor: 25, count: 3 },
      { denomination: 'Dime', valueMinor: 10, count: 2 },
      { denomination: 'Penny', valueMinor: 1, count: 1 },
    ]);
  });

  it('separates touching discs', async () => {
    const discs = [
      ...arrangeInGrid([25, 25, 25, 25], 2, 24.26),
      { valueMinor: 10, x: 33.2, y: 12.13 },
    ];

    const { coins } = await countDiscs('USD', discs);

    assert.deepEqual(listValues(coins), listValues(discs));
  });

  it('names partly covered discs', async () => {
    const discs = arrangeInGrid([25, 1, 5, 10, 25], 5, 16);

    const { coins } = await countDiscs('USD', discs);

    assert.deepEqual(listValues(coins), listValues(discs));
  });

  it('corrects for the perspective of a camera tilted by 35 degrees', async () => {
    const discs = arrangeInGrid([25, 5, 1, 10, 25, 5, 1, 10, 10], 3);

    const { coins } = await countDiscs('USD', discs, { tiltDegrees: 35 });

    assert.deepEqual(listValues(coins), listValues(discs));
  });

  it('finds a bimetallic disc that fills the picture once', async () => {
    const { coins } = await countDiscs('EUR', arrangeInGrid([200], 1), { pixelsPerMm: 33 });

    assert.equal(coins.length, 1);
  });

  it('names 100 discs', async () => {
    const values = Array.from({ length: 100 }, (_, index) => [1, 5, 10, 25][index % 4]!);
    const discs = arrangeInGrid(values, 11, 27);

    const { coins } = await countDiscs('USD', discs, { pixelsPerMm: 3.2 });

    assert.deepEqual(listValues(coins), listValues(discs));
  });
});
