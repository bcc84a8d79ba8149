import { type CoinCurrency, type CoinResult, DENOMINATIONS } from '@siskin/contract';

import { getMeanRadius } from './ellipse';
import type { ImageSize } from './imagePyramid';
import type { LabelledCoin } from './labelCoins';

/** Converts `coins`, in the pixels of an image of the given size, to the response of `POST /coins`. */
export function summariseCoins(
  coins: LabelledCoin[],
  currency: CoinCurrency,
  { width, height }: ImageSize,
): CoinResult {
  const countWithValue = (value: number | null): number =>
    coins.filter(({ valueMinor }) => valueMinor === value).length;
  return {
    lines: DENOMINATIONS[currency]
      .map(({ denomination, valueMinor }) => ({
        denomination,
        valueMinor,
        count: countWithValue(valueMinor),
      }))
      .filter(({ count }) => count > 0)
      .reverse(),
    unrecognised: countWithValue(null),
    coins: coins
      .map(({ ellipse, valueMinor }) => ({
        x: ellipse.x / width,
        y: ellipse.y / height,
        radius: getMeanRadius(ellipse) / width,
        valueMinor,
      }))
      .sort((upper, lower) => upper.y - lower.y),
  };
}
