import { interpolatePoint, measureDistance, type Point } from '../../math/geometry';
import type { TextRegion } from '../detection/textRegion';
import { createLineBox, type LineBox, measureWidth } from './lineBox';
import { splitBlocks } from './splitBlocks';

/** Limits for two fragments of one line. The distance is in multiples of the smaller height. */
const MAX_FRAGMENT_GAP = 0.3;
const MAX_FRAGMENT_HEIGHT_RATIO = 1.6;

export interface PositionedRegion extends LineBox {
  region: TextRegion;
}

function areFragments(left: PositionedRegion, right: PositionedRegion): boolean {
  const minHeight = Math.min(left.height, right.height);
  return (
    right.left - left.right < MAX_FRAGMENT_GAP * minHeight &&
    Math.max(left.height, right.height) < MAX_FRAGMENT_HEIGHT_RATIO * minHeight
  );
}

/** Returns points along `polyline` that are evenly spaced, and about `spacing` apart. */
function resamplePolyline(polyline: readonly Point[], spacing: number): Point[] {
  const distances = [0];
  polyline.slice(1).forEach((point, index) => {
    distances.push(distances[index]! + measureDistance(polyline[index]!, point));
  });
  const length = distances.at(-1)!;
  const segmentCount = Math.ceil(length / spacing);
  const points = Array.from({ length: segmentCount }, (_, step) => {
    const distance = (length * step) / segmentCount;
    const index = distances.findLastIndex((vertexDistance) => vertexDistance <= distance);
    const fraction = (distance - distances[index]!) / (distances[index + 1]! - distances[index]!);
    return interpolatePoint(polyline[index]!, polyline[index + 1]!, fraction);
  });
  return [...points, polyline.at(-1)!];
}

function joinFragments(left: PositionedRegion, right: PositionedRegion): TextRegion {
  if (right.right <= left.right) return left.region;
  const [leftWidth, rightWidth] = [measureWidth(left), measureWidth(right)];
  const height = (left.height * leftWidth + right.height * rightWidth) / (leftWidth + rightWidth);
  // The points where the fragments overlap are left out, so that the line does not double back.
  const [leftPoints, rightPoints] = [left.region.centreLine, right.region.centreLine];
  const overlap = Math.max(0, left.right - right.left) + height / 2;
  const polyline = [
    ...leftPoints.filter(
      (point, index) => index === 0 || measureDistance(point, leftPoints.at(-1)!) > overlap,
    ),
    ...rightPoints.filter(
      (point, index) =>
        index === rightPoints.length - 1 || measureDistance(point, rightPoints[0]!) > overlap,
    ),
  ];
  return { centreLine: resamplePolyline(polyline, height), height };
}

/**
 * Puts `regions` in reading order, and joins those that the detector split at a wide space. Columns
 * are separated first, because a gutter can be as narrow as such a space.
 */
export function arrangeRegions(
  regions: readonly TextRegion[],
  pageAngle: number,
): PositionedRegion[] {
  const positionRegion = (region: TextRegion): PositionedRegion => ({
    ...createLineBox(region, pageAngle),
    region,
  });
  return splitBlocks(regions.map(positionRegion))
    .flat()
    .flatMap((row) => {
      const lines: PositionedRegion[] = [];
      for (const fragment of row) {
        const previous = lines.at(-1);
        if (previous && areFragments(previous, fragment)) {
          lines[lines.length - 1] = positionRegion(joinFragments(previous, fragment));
        } else {
          lines.push(fragment);
        }
      }
      return lines;
    });
}
