import type { RgbImage } from '../../images/decodeImage';
import { recogniseLine } from '../recognition/recogniseLine';
import { sampleLineImage } from '../recognition/sampleLineImage';
import { measureRegionAspectRatio, reverseRegion, type TextRegion } from './textRegion';

const MAX_SAMPLE_COUNT = 5;
const MAX_SAMPLE_ASPECT_RATIO = 8;

/** Evidence is the summed gain in confidence from reading the samples upside down. */
const CONCLUSIVE_EVIDENCE = 0.4;

/** Text such as "NO 6" reads both ways, and is then taken as upright. */
const MIN_EVIDENCE = 0.03;

function shortenRegion(region: TextRegion): TextRegion {
  const fraction = MAX_SAMPLE_ASPECT_RATIO / measureRegionAspectRatio(region);
  const pointCount = Math.max(2, Math.ceil(fraction * region.centreLine.length));
  return { ...region, centreLine: region.centreLine.slice(0, pointCount) };
}

/** Reads the start of the longest `regions` both ways, and compares the confidences. */
export async function isUpsideDown(
  image: RgbImage,
  regions: readonly TextRegion[],
): Promise<boolean> {
  const samples = regions
    .toSorted((left, right) => measureRegionAspectRatio(right) - measureRegionAspectRatio(left))
    .slice(0, MAX_SAMPLE_COUNT)
    .map(shortenRegion);
  let evidence = 0;
  for (const sample of samples) {
    const upright = await recogniseLine(sampleLineImage(image, sample));
    const reversed = await recogniseLine(sampleLineImage(image, reverseRegion(sample)));
    evidence += reversed.confidence - upright.confidence;
    if (Math.abs(evidence) > CONCLUSIVE_EVIDENCE) break;
  }
  return evidence > MIN_EVIDENCE;
}
