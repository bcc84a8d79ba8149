import { moveCropCorner, moveCropRegion } from '../cropRegion';

const REGION = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const TOP_LEFT = { isLeft: true, isTop: true };

it('stops a moved region at the edges of the photo', () => {
  expect(moveCropRegion(REGION, -1, 1)).toEqual({ ...REGION, x: 0, y: 0.5 });
});

it('keeps the opposite corner in place', () => {
  expect(moveCropCorner(REGION, TOP_LEFT, -1, -1)).toEqual({
    x: 0,
    y: 0,
    width: 0.75,
    height: 0.75,
  });
});

it('does not let a corner cross the opposite one', () => {
  expect(moveCropCorner(REGION, TOP_LEFT, 1, 1).width).toBeCloseTo(0.15);
});
