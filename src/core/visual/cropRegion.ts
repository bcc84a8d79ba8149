import { clamp, type Rectangle } from '../geometry';

// Regions and offsets in this module are fractions of the photo's width and height.

export const INITIAL_CROP_REGION: Rectangle = { x: 0.1, y: 0.1, width: 0.8, height: 0.8 };

const MIN_CROP_SIZE = 0.15;

export interface CropCorner {
  isLeft: boolean;
  isTop: boolean;
}

export function moveCropRegion(region: Rectangle, offsetX: number, offsetY: number): Rectangle {
  return {
    ...region,
    x: clamp(region.x + offsetX, 0, 1 - region.width),
    y: clamp(region.y + offsetY, 0, 1 - region.height),
  };
}

function moveEdge(
  start: number,
  length: number,
  isStartEdge: boolean,
  offset: number,
): [start: number, length: number] {
  const end = start + length;
  if (!isStartEdge) return [start, clamp(end + offset, start + MIN_CROP_SIZE, 1) - start];
  const movedStart = clamp(start + offset, 0, end - MIN_CROP_SIZE);
  return [movedStart, end - movedStart];
}

export function moveCropCorner(
  region: Rectangle,
  corner: CropCorner,
  offsetX: number,
  offsetY: number,
): Rectangle {
  const [x, width] = moveEdge(region.x, region.width, corner.isLeft, offsetX);
  const [y, height] = moveEdge(region.y, region.height, corner.isTop, offsetY);
  return { x, y, width, height };
}
