import { UPLOAD_LONG_EDGE_PIXELS } from '@siskin/contract';

import type { RgbImage } from '../../images/decodeImage';
import { transformImage } from '../../images/transformImage';
import { rotatePoint } from '../../math/geometry';
import { clamp, computeWeightedMedian } from '../../math/statistics';
import type { DecodedLine } from '../recognition/decodeFrames';
import { countCharacters, isLegible, recogniseLine } from '../recognition/recogniseLine';
import { sampleLineImage } from '../recognition/sampleLineImage';
import { type Detection, detectTextRegions } from './detectTextRegions';
import { probeLines } from './probeLines';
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

/** Letters that fill the photo are found only at this scale. */
const CLOSE_UP_LONG_EDGE = 288;
const MAX_CLOSE_UP_LINE_COUNT = 4;

/** Line heights in pixels of the detector's input. */
const TARGET_LINE_HEIGHT = 26;
const MIN_LARGE_LINE_HEIGHT = 30;

/** The detector merges neighbouring lines that are more slanted than this. */
const MAX_DETECTOR_ANGLE = (10 * Math.PI) / 180;

/** Makes a few certain characters outscore many doubtful ones. */
const CONFIDENCE_EXPONENT = 4;

/** Overlapping fragments repeat letters, so a whole line may score a little less and still win. */
const MIN_WHOLE_LINE_SCORE_RATIO = 0.85;

/** A large region that no finer pass has found is often a pictogram. */
const MIN_UNCONFIRMED_CONFIDENCE = 0.92;

export interface PageLines extends Detection {
  /** The image that `regions` refer to, which is a rotated copy if the text was slanted. */
  image: RgbImage;
  characterAspectRatio: number;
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
  return clamp(longEdge, MIN_FINE_LONG_EDGE, UPLOAD_LONG_EDGE_PIXELS);
}

function containsCentre(region: TextRegion, other: TextRegion): boolean {
  const [centre, otherCentre] = [findRegionCentre(region), findRegionCentre(other)];
  const offset = { x: otherCentre.x - centre.x, y: otherCentre.y - centre.y };
  const { x, y } = rotatePoint(offset, -measureRegionAngle(region));
  return Math.abs(x) < measureRegionLength(region) / 2 && Math.abs(y) < region.height / 2;
}

function scoreLine(line: DecodedLine): number {
  return countCharacters(line) * line.confidence ** CONFIDENCE_EXPONENT;
}

async function scoreRegions(image: RgbImage, regions: readonly TextRegion[]): Promise<number> {
  let score = 0;
  for (const region of regions) {
    score += scoreLine(await recogniseLine(sampleLineImage(image, region)));
  }
  return score;
}

/** Returns the regions of a pass at `longEdge` that are too tall for a finer pass. */
function selectLargeRegions(
  image: RgbImage,
  { regions }: Detection,
  longEdge: number,
): TextRegion[] {
  const minHeight = (MIN_LARGE_LINE_HEIGHT * measureLongEdge(image)) / longEdge;
  return regions.filter(({ height }) => height >= minHeight);
}

/** The fine pass misses or fragments large text. A large region replaces those that read worse. */
async function mergeLargeRegions(
  image: RgbImage,
  largeRegions: readonly TextRegion[],
  fineRegions: TextRegion[],
): Promise<TextRegion[]> {
  let regions = fineRegions;
  for (const region of largeRegions) {
    const fragments = regions.filter(
      (other) => containsCentre(region, other) || containsCentre(other, region),
    );
    const line = await recogniseLine(sampleLineImage(image, region));
    if (!isLegible(line)) continue;
    if (fragments.length === 0 && line.confidence < MIN_UNCONFIRMED_CONFIDENCE) continue;
    const minRatio = fragments.length > 1 ? MIN_WHOLE_LINE_SCORE_RATIO : 1;
    if (scoreLine(line) < minRatio * (await scoreRegions(image, fragments))) continue;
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
  const largeRegions = selectLargeRegions(image, coarse, COARSE_LONG_EDGE);
  if (coarse.regions.length <= MAX_CLOSE_UP_LINE_COUNT) {
    const closeUp = await detectTextRegions(image, CLOSE_UP_LONG_EDGE);
    largeRegions.push(...selectLargeRegions(image, closeUp, CLOSE_UP_LONG_EDGE));
  }

  const { isUpsideDown, characterAspectRatio } = await probeLines(image, [
    ...fine.regions,
    ...largeRegions,
  ]);
  const orientRegions = (regions: TextRegion[]): TextRegion[] =>
    isUpsideDown ? regions.map(reverseRegion) : regions;
  return {
    image,
    characterAspectRatio,
    regions: await mergeLargeRegions(
      image,
      orientRegions(largeRegions),
      orientRegions(fine.regions),
    ),
    angle: fine.angle + (isUpsideDown ? Math.PI : 0),
  };
}
