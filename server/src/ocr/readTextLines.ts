import type { RgbImage } from '../images/decodeImage';
import { detectTextRegions } from './detection/detectTextRegions';
import { measureRegionAngle, measureRegionLength, reverseRegion } from './detection/textRegion';
import { interpolatePoint, type Point } from './geometry';
import { recogniseLine } from './recognition/recogniseLine';
import { sampleLineImage } from './recognition/sampleLineImage';

const MIN_CONFIDENCE = 0.5;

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
    if (reading.confidence < MIN_CONFIDENCE) continue;
    const centre = interpolatePoint(region.centreLine[0]!, region.centreLine.at(-1)!, 0.5);
    lines.push({ ...reading, centre, width: measureRegionLength(region), height: region.height });
  }
  return lines;
}
