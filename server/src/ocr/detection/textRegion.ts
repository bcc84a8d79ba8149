import { interpolatePoint, measureAngle, measureDistance, type Point } from '../../math/geometry';

/** One line of text in an image, in pixels. It may be slanted or curved. */
export interface TextRegion {
  /** At least two points, evenly spaced, from the start of the line to its end. */
  centreLine: Point[];
  height: number;
}

export function measureRegionLength({ centreLine }: TextRegion): number {
  return measureDistance(centreLine[0]!, centreLine.at(-1)!);
}

export function measureRegionAngle({ centreLine }: TextRegion): number {
  return measureAngle(centreLine[0]!, centreLine.at(-1)!);
}

export function measureRegionAspectRatio(region: TextRegion): number {
  return measureRegionLength(region) / region.height;
}

export function findRegionCentre({ centreLine }: TextRegion): Point {
  const lastIndex = centreLine.length - 1;
  return interpolatePoint(
    centreLine[Math.floor(lastIndex / 2)]!,
    centreLine[Math.ceil(lastIndex / 2)]!,
    0.5,
  );
}

/** Returns the same region, to be read upside down. */
export function reverseRegion(region: TextRegion): TextRegion {
  return { ...region, centreLine: region.centreLine.toReversed() };
}
