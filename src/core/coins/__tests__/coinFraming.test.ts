import fc from 'fast-check';

import { frameCoins } from '../coinFraming';

const BOUNDS = { width: 360, height: 340 };
const fraction = fc.double({ min: 0.05, max: 0.95, noNaN: true });
const coinArbitrary = fc.record({
  x: fraction,
  y: fraction,
  radius: fc.constant(0.04),
  valueMinor: fc.constant(1),
});

it('keeps the centre of every coin in the viewport', () => {
  fc.assert(
    fc.property(
      fc.array(coinArbitrary, { minLength: 1 }),
      fc.constantFrom(0.46, 0.75, 1.78),
      (coins, aspectRatio) => {
        const { viewport, photo } = frameCoins(coins, aspectRatio, BOUNDS);
        const centres = coins.map((coin) => photo.y + coin.y * photo.height);
        expect(centres.every((y) => y > 0 && y < viewport.height)).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

it('fills the width with a tall photo whose coins lie in a band', () => {
  const coins = [{ x: 0.5, y: 0.5, radius: 0.1, valueMinor: 1 }];

  expect(frameCoins(coins, 0.5, BOUNDS).photo.width).toBe(BOUNDS.width);
});
