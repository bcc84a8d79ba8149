import { UPLOAD_LONG_EDGE_PIXELS } from '@siskin/contract';

import type { RgbImage } from '../../images/decodeImage';
import { rotatePoint } from '../geometry';
import { countCharacters, recogniseLine } from '../recognition/recogniseLine';
import { sampleLineImage } from '../recognition/sampleLineImage';
import { computeWeightedMedian } from '../statistics';
import { transformImage } from '../transformImage';
import { type Detection, detectTextRegions } from './detectTextRegions';
import { isUpsideDown } from './isUpsideDown';
import {
  findRegionCentre,
  measureRegionAngle,
  measureRegionAspectRatio,
  measureRegionLength,
  reverseRegion,
  type TextRegion,
} from './textRegion';

/** A coarse pass finds the angle and size of the text, and a fine pass finds its lines. */
const COARSE_LONG_EDGE = 640;
const MIN_FINE_LONG_EDGE = 960;
const DEFAULT_FINE_LONG_EDGE = 1280;

/** Line heights in pixels of the detector's input. */
const TARGET_LINE_HEIGHT = 26;
const MIN_LARGE_LINE_HEIGHT = 30;

/** The detector merges neighbouring lines that are more slanted than this. */
const MAX_DETECTOR_ANGLE = (10 * Math.PI) / 180;

/** Makes a few certain characters outscore many doubtful ones. */
const CONFIDENCE_EXPONENT = 4;

/** Overlapping fragments repeat letters, so a whole line may score a little less and still win. */
const MIN_WHOLE_LINE_SCORE_RATIO = 0.85;

export interface PageLines extends Detection {
  /** The image that `regions` refer to, which is a rotated copy if the text was slanted. */
  image: RgbImage;
}

function measureLongEdge({ width, height }: RgbImage): number {
  return Math.max(width, height);
}

function selectFineLongEdge(image: RgbImage, regions: readonly TextRegion[]): number {
  if (regions.length === 0) return DEFAULT_FINE_LONG_EDGE;
  const lineHeight = computeWeightedMedian(
    regions.map((region) => ({ value: region.height, weight: measureRegionAspectRatio(region) })),
  );
  const longEdge = (measureLongEdge(image) * TARGET_LINE_HEIGHT) / lineHeight;
  return Math.min(Math.max(longEdge, MIN_FINE_LONG_EDGE), UPLOAD_LONG_EDGE_PIXELS);
}

function containsCentre(region: TextRegion, other: TextRegion): boolean {
  const [centre, otherCentre] = [findRegionCentre(region), findRegionCentre(other)];
  const offset = { x: otherCentre.x - centre.x, y: otherCentre.y - centre.y };
  const { x, y } = rotatePoint(offset, -measureRegionAngle(region));
  return Math.abs(x) < measureRegionLength(region) / 2 && Math.abs(y) < region.height / 2;
}

async function scoreRegions(image: RgbImage, regions: readonly TextRegion[]): Promise<number> {
  let score = 0;
  for (const region of regions) {
    const line = await recogniseLine(sampleLineImage(image, region));
    score += countCharacters(line) * line.confidence ** CONFIDENCE_EXPONENT;
  }
  return score;
}

/** The fine pass misses or fragments large text. A coarse region replaces those that read worse. */
async function mergeLargeRegions(
  image: RgbImage,
  coarseRegions: readonly TextRegion[],
  fineRegions: TextRegion[],
): Promise<TextRegion[]> {
  const minHeight = (MIN_LARGE_LINE_HEIGHT * measureLongEdge(image)) / COARSE_LONG_EDGE;
  let regions = fineRegions;
  for (const region of coarseRegions.filter(({ height }) => height >= minHeight)) {
    const fragments = regions.filter(
      (other) => containsCentre(region, other) || containsCentre(other, region),
    );
    const minScore = MIN_WHOLE_LINE_SCORE_RATIO * (await scoreRegions(image, fragments));
    if ((await scoreRegions(image, [region])) < minScore) continue;
    regions = [...regions.filter((other) => !fragments.includes(other)), region];
  }
  return regions;
}

/** Finds the lines of `photo` at any size and rotation, each pointing in its reading direction. */
export async function locatePageLines(
  photo: RgbImage,
  checkCancellation: () => Promise<void>,
): Promise<PageLines> {
  let image = photo;
  let coarse = await detectTextRegions(image, COARSE_LONG_EDGE);
  if (Math.abs(coarse.angle) > MAX_DETECTOR_ANGLE) {
    const degrees = (-coarse.angle * 180) / Math.PI;
    image = await transformImage(photo, (pipeline) =>
      pipeline.rotate(degrees, { background: 'grey' }),
    );
    coarse = await detectTextRegions(image, COARSE_LONG_EDGE);
  }
  await checkCancellation();
  const fine = await detectTextRegions(image, selectFineLongEdge(image, coarse.regions));
  await checkCancellation();

  const isReversed = await isUpsideDown(image, [...fine.regions, ...coarse.regions]);
  const orientRegions = ({ regions }: Detection): TextRegion[] =>
    isReversed ? regions.map(reverseRegion) : regions;
  return {
    image,
    regions: await mergeLargeRegions(image, orientRegions(coarse), orientRegions(fine)),
    angle: fine.angle + (isReversed ? Math.PI : 0),
  };
}
