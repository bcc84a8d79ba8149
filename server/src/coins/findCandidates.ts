import { NOT_A_COIN_INDEX } from './coinClasses';
import { type Chroma, measureChroma } from './coinColour';
import { FEATURE_GRID } from './coinFeatures';
import { getMeanRadius, getNormalisedDistance } from './ellipse';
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

const MIN_COIN_PROBABILITY = 0.1;
const MIN_EDGE_SCORE = 0.55;

/** Two outlines whose centres are closer than this share of the larger radius are one object. */
const MIN_SEPARATION = 0.8;

/** Favours a coin's rim over the core of a bimetallic coin, which can be as sharp. */
const LOG_RADIUS_WEIGHT = 0.5;

function getCoinProbability({ logProbabilities }: Candidate): number {
  return 1 - Math.exp(logProbabilities[NOT_A_COIN_INDEX]!);
}

function rankCandidate(candidate: Candidate): number {
  const sizeScore = LOG_RADIUS_WEIGHT * Math.log(getMeanRadius(candidate.ellipse));
  return candidate.edgeScore + getCoinProbability(candidate) + sizeScore;
}

function isSameObject({ ellipse: left }: Rim, { ellipse: right }: Rim): boolean {
  return (
    Math.min(getNormalisedDistance(left, right), getNormalisedDistance(right, left)) <
    MIN_SEPARATION
  );
}

export function selectCandidates(candidates: Candidate[]): Candidate[] {
  const ranked = candidates
    .filter(
      (candidate) =>
        candidate.edgeScore >= MIN_EDGE_SCORE &&
        getCoinProbability(candidate) >= MIN_COIN_PROBABILITY,
    )
    .sort((left, right) => rankCandidate(right) - rankCandidate(left));
  const selected: Candidate[] = [];
  for (const candidate of ranked) {
    if (!selected.some((other) => isSameObject(candidate, other))) selected.push(candidate);
  }
  return selected;
}

/** Classifies `rims`, and keeps the best outline of each object that may be a coin. */
export async function findCandidates(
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
  return selectCandidates(candidates);
}
