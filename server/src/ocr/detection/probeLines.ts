import type { RgbImage } from '../../images/decodeImage';
import { computeMedian } from '../../math/statistics';
import { countCharacters, isLegible, recogniseLine } from '../recognition/recogniseLine';
import { sampleLineImage } from '../recognition/sampleLineImage';
import { measureRegionAspectRatio, reverseRegion, type TextRegion } from './textRegion';

const MAX_SAMPLE_COUNT = 5;
const MAX_SAMPLE_ASPECT_RATIO = 8;

/** Evidence is the summed gain in confidence from reading the samples upside down. */
const CONCLUSIVE_EVIDENCE = 0.4;

/** Text such as "NO 6" reads both ways, and is then taken as upright. */
const MIN_EVIDENCE = 0.03;

export interface LineProbe {
  isUpsideDown: boolean;
  /** The mean advance of a character divided by the line height, or 0 if nothing was legible. */
  characterAspectRatio: number;
}

function shortenRegion(region: TextRegion): TextRegion {
  const fraction = MAX_SAMPLE_ASPECT_RATIO / measureRegionAspectRatio(region);
  const pointCount = Math.max(2, Math.ceil(fraction * region.centreLine.length));
  return { ...region, centreLine: region.centreLine.slice(0, pointCount) };
}

/** Reads the start of the longest `regions` both ways, and compares the confidences. */
export async function probeLines(
  image: RgbImage,
  regions: readonly TextRegion[],
): Promise<LineProbe> {
  const samples = regions
    .toSorted((left, right) => measureRegionAspectRatio(right) - measureRegionAspectRatio(left))
    .slice(0, MAX_SAMPLE_COUNT)
    .map(shortenRegion);
  let evidence = 0;
  const characterAspectRatios: number[] = [];
  for (const sample of samples) {
    const upright = await recogniseLine(sampleLineImage(image, sample));
    const reversed = await recogniseLine(sampleLineImage(image, reverseRegion(sample)));
    const line = reversed.confidence > upright.confidence ? reversed : upright;
    if (isLegible(line)) {
      const lineLength = countCharacters(line) + line.words.length;
      characterAspectRatios.push(measureRegionAspectRatio(sample) / lineLength);
    }
    evidence += reversed.confidence - upright.confidence;
    if (Math.abs(evidence) > CONCLUSIVE_EVIDENCE) break;
  }
  return {
    isUpsideDown: evidence > MIN_EVIDENCE,
    characterAspectRatio: computeMedian(characterAspectRatios),
  };
}
