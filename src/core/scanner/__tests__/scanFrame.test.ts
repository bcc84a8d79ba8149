import { getCodeFrame } from '../scanFrame';

const SCREEN = { width: 400, height: 800 };

it('gives a frame with a height to a barcode that is reported as a line', () => {
  expect(getCodeFrame({ x: 100, y: 400, width: 200, height: 0 }, SCREEN)).toEqual({
    x: 86,
    y: 364,
    width: 228,
    height: 72,
  });
});

it.each([
  ['empty', { x: 0, y: 0, width: 0, height: 0 }],
  ['off the screen', { x: 300, y: 100, width: 200, height: 200 }],
])('gives no frame for bounds that are %s', (_description, bounds) => {
  expect(getCodeFrame(bounds, SCREEN)).toBeNull();
});
