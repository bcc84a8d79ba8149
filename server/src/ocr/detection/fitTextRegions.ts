import { type Point, rotatePoint } from '../../math/geometry';
import { clamp, computeMedian, computeSum, computeWeightedMedian } from '../../math/statistics';
import type { TextRegion } from './textRegion';

/** A less elongated component, such as one digit, has no direction of its own. */
const MIN_DIRECTED_ELONGATION = 3;

/** The detector marks a shrunken core of each line. These ratios expand it to the glyphs. */
const HORIZONTAL_EXPANSION_RATIO = 2.4;
const MIN_VERTICAL_EXPANSION_RATIO = 1.7;
const MAX_VERTICAL_EXPANSION_RATIO = 2.5;

/** Large text is outlined more tightly, which would cut the accents off its capitals. */
const VERTICAL_EXPANSION_RATIO_PER_PIXEL = 0.19;

/** Distances along a line, in multiples of the thickness of its core. */
const CENTRE_LINE_SPACING = 2;
const SMOOTHING_DEVIATION = 5;

interface Axis {
  /** Between -π/2 and π/2. */
  angle: number;
  elongation: number;
}

/** A cross-section of a component, one pixel wide. */
interface Column extends Point {
  thickness: number;
}

function findPrincipalAxis(points: readonly Point[]): Axis {
  const meanX = computeSum(points.map(({ x }) => x)) / points.length;
  const meanY = computeSum(points.map(({ y }) => y)) / points.length;
  let [momentXx, momentXy, momentYy] = [0, 0, 0];
  for (const { x, y } of points) {
    momentXx += (x - meanX) ** 2;
    momentXy += (x - meanX) * (y - meanY);
    momentYy += (y - meanY) ** 2;
  }
  const trace = momentXx + momentYy;
  const eigenvalueGap = Math.hypot(momentXx - momentYy, 2 * momentXy);
  return {
    angle: Math.atan2(2 * momentXy, momentXx - momentYy) / 2,
    elongation: Math.sqrt((trace + eigenvalueGap) / Math.max(trace - eigenvalueGap, 1)),
  };
}

/** Returns the cross-sections of `points` from left to right, in a frame rotated by `angle`. */
function measureColumns(points: readonly Point[], angle: number): Column[] {
  const sumsByX = new Map<number, { count: number; sumY: number }>();
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  for (const { x, y } of points) {
    const columnX = Math.floor(x * cosine + y * sine);
    const sums = sumsByX.get(columnX) ?? { count: 0, sumY: 0 };
    sums.count += 1;
    sums.sumY += y * cosine - x * sine;
    sumsByX.set(columnX, sums);
  }
  return [...sumsByX]
    .map(([x, { count, sumY }]) => ({ x: x + 0.5, y: sumY / count, thickness: count }))
    .sort((left, right) => left.x - right.x);
}

/** Estimates the centre line at `x` by linear regression with Gaussian weights (LOESS). */
function estimateCentreY(columns: readonly Column[], x: number, deviation: number): number {
  let [sum, sumX, sumY, sumXx, sumXy] = [0, 0, 0, 0, 0];
  for (const column of columns) {
    const offset = column.x - x;
    if (Math.abs(offset) > 3 * deviation) continue;
    const weight = column.thickness * Math.exp(-0.5 * (offset / deviation) ** 2);
    sum += weight;
    sumX += weight * offset;
    sumY += weight * column.y;
    sumXx += weight * offset * offset;
    sumXy += weight * offset * column.y;
  }
  const determinant = sum * sumXx - sumX * sumX;
  return determinant > 1e-6 ? (sumY * sumXx - sumX * sumXy) / determinant : sumY / sum;
}

function fitTextRegion(points: readonly Point[], angle: number): TextRegion {
  const columns = measureColumns(points, angle);
  const thickness = computeMedian(columns.map((column) => column.thickness));
  const coreLength = columns.length;
  const areaPerPerimeter = (coreLength * thickness) / (2 * (coreLength + thickness));

  const startX = columns[0]!.x - HORIZONTAL_EXPANSION_RATIO * areaPerPerimeter;
  const endX = columns.at(-1)!.x + HORIZONTAL_EXPANSION_RATIO * areaPerPerimeter;
  const segmentCount = Math.ceil(coreLength / (CENTRE_LINE_SPACING * thickness));
  const isStraight = coreLength < MIN_DIRECTED_ELONGATION * thickness;
  const medianY = computeMedian(columns.map(({ y }) => y));
  const centreLine = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const x = startX + ((endX - startX) * index) / segmentCount;
    const y = isStraight ? medianY : estimateCentreY(columns, x, SMOOTHING_DEVIATION * thickness);
    return rotatePoint({ x, y }, angle);
  });
  const verticalRatio = clamp(
    VERTICAL_EXPANSION_RATIO_PER_PIXEL * thickness,
    MIN_VERTICAL_EXPANSION_RATIO,
    MAX_VERTICAL_EXPANSION_RATIO,
  );
  return { centreLine, height: thickness + 2 * verticalRatio * areaPerPerimeter };
}

/** Returns `angle` plus the multiple of π that brings it closest to `referenceAngle`. */
function alignAngle(angle: number, referenceAngle: number): number {
  return angle - Math.PI * Math.round((angle - referenceAngle) / Math.PI);
}

/** Returns the direction of most of the text, between about -π/2 and π/2, or 0 if it has none. */
function findDominantAngle(axes: readonly Axis[]): number {
  const directedAxes = axes.filter(({ elongation }) => elongation >= MIN_DIRECTED_ELONGATION);
  // Doubling the angles makes opposite directions equal.
  const meanAngle =
    Math.atan2(
      computeSum(directedAxes.map(({ angle, elongation }) => elongation * Math.sin(2 * angle))),
      computeSum(directedAxes.map(({ angle, elongation }) => elongation * Math.cos(2 * angle))),
    ) / 2;
  return computeWeightedMedian(
    directedAxes.map(({ angle, elongation }) => ({
      value: alignAngle(angle, meanAngle),
      weight: elongation,
    })),
  );
}

/** Fits a region to each component. All regions point within 90° of the returned `angle`. */
export function fitTextRegions(components: readonly Point[][]): {
  regions: TextRegion[];
  angle: number;
} {
  const axes = components.map(findPrincipalAxis);
  const dominantAngle = findDominantAngle(axes);
  const regions = axes.map(({ angle, elongation }, index) =>
    fitTextRegion(
      components[index]!,
      elongation >= MIN_DIRECTED_ELONGATION ? alignAngle(angle, dominantAngle) : dominantAngle,
    ),
  );
  return { regions, angle: dominantAngle };
}
