import type { RgbImage } from '../images/decodeImage';
import type { Point } from '../math/geometry';
import { detectTextRegions } from './detection/detectTextRegions';
import {
  findRegionCentre,
  measureRegionAngle,
  measureRegionLength,
  reverseRegion,
} from './detection/textRegion';
import { isLegible, recogniseLine } from './recognition/recogniseLine';
import { sampleLineImage } from './recognition/sampleLineImage';
import { selectLineTexts } from './recognition/selectLineTexts';

/** A line that is steeper than this may run in either direction, so both are read. */
const MAX_UNAMBIGUOUS_ANGLE = Math.PI / 3;

/** A recognised line. `centre`, `width` and `height` are in pixels of the input image. */
export interface TextLine {
  text: string;
  confidence: number;
  centre: Point;
  width: number;
  height: number;
}

export interface ReadTextLinesOptions {
  /** The detector sees the image scaled to this long edge. Lines are read at full resolution. */
  detectionLongEdge?: number;
  maxLineCount?: number;
}

/** Reads the lines of a roughly upright image in one pass, tallest first, without page layout. */
export async function readTextLines(
  image: RgbImage,
  { detectionLongEdge = 640, maxLineCount = Infinity }: ReadTextLinesOptions = {},
): Promise<TextLine[]> {
  const { regions } = await detectTextRegions(image, detectionLongEdge);
  const tallestRegions = regions
    .toSorted((left, right) => right.height - left.height)
    .slice(0, maxLineCount);

  const lines: TextLine[] = [];
  for (const region of tallestRegions) {
    let reading = await recogniseLine(sampleLineImage(image, region));
    if (Math.abs(measureRegionAngle(region)) > MAX_UNAMBIGUOUS_ANGLE) {
      const reversedReading = await recogniseLine(sampleLineImage(image, reverseRegion(region)));
      if (reversedReading.confidence > reading.confidence) reading = reversedReading;
    }
    if (!isLegible(reading)) continue;
    lines.push({
      text: selectLineTexts([reading])[0]!,
      confidence: reading.confidence,
      centre: findRegionCentre(region),
      width: measureRegionLength(region),
      height: region.height,
    });
  }
  return lines;
}
