import { type Chroma, measureChroma } from './coinColour';
import { FEATURE_GRID } from './coinFeatures';
import type { Rim } from './fitRim';
import type { ImagePyramid } from './imagePyramid';
import type { Classifier } from './loadClassifier';
import { samplePolar } from './samplePolar';

/** A round object that may be a coin. */
export interface Candidate extends Rim {
  chroma: Chroma;
  /** The classifier's output. */
  logProbabilities: Float32Array;
}

/** Classifies each of `rims`. */
export async function classifyRims(
  pyramid: ImagePyramid,
  rims: Rim[],
  classify: Classifier,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const rim of rims) {
    const samples = samplePolar(pyramid, rim.ellipse, FEATURE_GRID);
    candidates.push({
      ...rim,
      chroma: measureChroma(samples),
      logProbabilities: await classify(samples),
    });
  }
  return candidates;
}
