import { computeMean, computeMedian, computeSum } from '../math/statistics';
import type { Candidate } from './classifyRims';
import { NOT_A_COIN_INDEX } from './coinClasses';
import { type Ellipse, getAxisRatio, getMeanRadius } from './ellipse';
import type { ImageSize } from './imagePyramid';
import { createMeasurements, type Observation } from './sceneModel';
import { getCoinProbability } from './selectCandidates';

export interface Observations {
  observations: Observation[];
  /** The magnitude of `Scene.slopeAlong` that the coins' foreshortening suggests. */
  tiltSlope: number;
}

/** Below 1, because the classifier is overconfident on pictures unlike its training data. */
const APPEARANCE_WEIGHT = 0.65;

/** The logistic curve from an edge score to the probability that the rim is an object's outline. */
const EVEN_ODDS_EDGE_SCORE = 0.6;
const EDGE_SCORE_SCALE = 0.05;

/** A size is less certain if the outline is misshapen (often by a shadow), faint or small. */
const DISTORTION_ERROR = 0.5;
const FAINT_EDGE_ERROR = 0.05;
const CLEAN_EDGE_SCORE = 0.9;
const RADIUS_ERROR_PIXELS = 0.2;

/** The focal length of a typical phone camera, in long edges of the picture. */
const FOCAL_LENGTH = 0.8;

/** Returns an ellipse of mean radius 1, with the median shape of `ellipses`, at their centroid. */
function computeTypicalEllipse(ellipses: Ellipse[]): Ellipse {
  const computeCentre = (key: 'x' | 'y'): number =>
    computeMean(ellipses.map((ellipse) => ellipse[key]));
  const computeShape = (key: 'xx' | 'xy'): number =>
    computeMedian(ellipses.map((ellipse) => ellipse[key] / getMeanRadius(ellipse)));
  const xx = computeShape('xx');
  return { x: computeCentre('x'), y: computeCentre('y'), xx, xy: computeShape('xy'), yy: 2 - xx };
}

/** Flattens the classifier's choice among the coins, and doubts an object with a faint rim. */
function computeAppearance(candidate: Candidate): number[] {
  const rimLogOdds = (candidate.edgeScore - EVEN_ODDS_EDGE_SCORE) / EDGE_SCORE_SCALE;
  const coinProbability = getCoinProbability(candidate) / (1 + Math.exp(-rimLogOdds));
  const weights = Array.from(candidate.logProbabilities.slice(0, NOT_A_COIN_INDEX), (value) =>
    Math.exp(APPEARANCE_WEIGHT * value),
  );
  const weightSum = computeSum(weights);
  return [...weights.map((weight) => (coinProbability * weight) / weightSum), 1 - coinProbability];
}

function estimateSizeError({ ellipse, edgeScore }: Candidate, typical: Ellipse): number {
  const radius = getMeanRadius(ellipse);
  const distortion = Math.hypot(ellipse.xx / radius - typical.xx, ellipse.xy / radius - typical.xy);
  return (
    DISTORTION_ERROR * distortion +
    FAINT_EDGE_ERROR * Math.max(0, CLEAN_EDGE_SCORE - edgeScore) +
    RADIUS_ERROR_PIXELS / radius
  );
}

/** Converts `candidates`, of which there is at least one, to the input of `fitScene`. */
export function observeCandidates(
  candidates: Candidate[],
  { width, height }: ImageSize,
): Observations {
  const typical = computeTypicalEllipse(candidates.map(({ ellipse }) => ellipse));
  const majorAxisAngle = Math.atan2(2 * typical.xy, typical.xx - typical.yy) / 2;
  const longEdge = Math.max(width, height);
  const observations = candidates.map((candidate) => {
    const x = (candidate.ellipse.x - typical.x) / longEdge;
    const y = (candidate.ellipse.y - typical.y) / longEdge;
    return {
      ...createMeasurements(2 * getMeanRadius(candidate.ellipse), candidate.chroma),
      along: y * Math.cos(majorAxisAngle) - x * Math.sin(majorAxisAngle),
      across: x * Math.cos(majorAxisAngle) + y * Math.sin(majorAxisAngle),
      sizeError: estimateSizeError(candidate, typical),
      appearance: computeAppearance(candidate),
    };
  });
  return { observations, tiltSlope: Math.tan(Math.acos(getAxisRatio(typical))) / FOCAL_LENGTH };
}
