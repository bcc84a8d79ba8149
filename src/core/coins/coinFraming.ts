import type { DetectedCoin } from '@siskin/contract';

import { clamp, type Rectangle, type Size } from '../geometry';

/** The space kept around a coin for its ring and label, in radii. */
const COIN_MARGIN = 1.5;
/** Height divided by width. */
const MIN_VIEWPORT_PROPORTION = 0.62;

export interface CoinFraming {
  viewport: Size;
  /** The scaled photo, relative to the viewport. */
  photo: Rectangle;
}

/**
 * Crops a photo to the rows that have coins, so that they are as large as `bounds` allows. The
 * viewport is narrower than `bounds` only if the coins would not fit otherwise.
 */
export function frameCoins(
  coins: readonly DetectedCoin[],
  aspectRatio: number,
  bounds: Size,
): CoinFraming {
  // Vertical positions are fractions of the photo's height, and radii are fractions of its width.
  const getMargin = (coin: DetectedCoin): number => coin.radius * aspectRatio * COIN_MARGIN;
  const top = Math.max(Math.min(...coins.map((coin) => coin.y - getMargin(coin))), 0);
  const bottom = Math.min(Math.max(...coins.map((coin) => coin.y + getMargin(coin))), 1);

  const photoHeight = Math.min(bounds.width / aspectRatio, bounds.height / (bottom - top));
  const photoWidth = photoHeight * aspectRatio;
  const preferredHeight = Math.max(
    (bottom - top) * photoHeight,
    bounds.width * MIN_VIEWPORT_PROPORTION,
  );
  const viewportHeight = Math.min(preferredHeight, bounds.height, photoHeight);
  const centredOffset = (viewportHeight - (top + bottom) * photoHeight) / 2;

  return {
    viewport: { width: photoWidth, height: viewportHeight },
    photo: {
      x: 0,
      y: clamp(centredOffset, viewportHeight - photoHeight, 0),
      width: photoWidth,
      height: photoHeight,
    },
  };
}
