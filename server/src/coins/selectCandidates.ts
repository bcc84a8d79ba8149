import type { Candidate } from './classifyRims';
import { NOT_A_COIN_INDEX } from './coinClasses';
import { composeEllipses, createCircle, getMeanRadius, getNormalisedDistance } from './ellipse';
import { SHARP_EDGE_SCORE } from './fitRim';

const MIN_COIN_PROBABILITY = 0.1;
const CONFIDENT_COIN_PROBABILITY = 0.9;

/** The radius of a core or hole relative to its object, and its greatest offset from the centre. */
const MIN_CORE_RATIO = 0.18;
const MAX_CORE_RATIO = 0.84;
const MAX_CORE_OFFSET = 0.12;

/** Two outlines whose centres are closer than this share of the larger radius are one object. */
const MIN_SEPARATION = 0.8;

/** An outline that is this many times larger than a coin may be its background, such as a plate. */
const MIN_BACKGROUND_RATIO = 2.5;

/** Points on the circle that halves a unit disc's area, which estimate how much of it is covered. */
const COVERAGE_PROBES = Array.from({ length: 24 }, (_, index) => {
  const angle = (2 * Math.PI * index) / 24;
  return createCircle(Math.SQRT1_2 * Math.cos(angle), Math.SQRT1_2 * Math.sin(angle), 1);
});
const MAX_COVERED_SHARE = 0.7;

/** Of two outlines of one coin, the outer one is more often the rim. */
const LOG_RADIUS_WEIGHT = 0.2;

export function getCoinProbability({ logProbabilities }: Candidate): number {
  return 1 - Math.exp(logProbabilities[NOT_A_COIN_INDEX]!);
}

function getRadius({ ellipse }: Candidate): number {
  return getMeanRadius(ellipse);
}

/** True if `inner` is the core of the bimetallic coin `outer`, or the hole of the washer `outer`. */
function isCoreOf(inner: Candidate, outer: Candidate): boolean {
  const ratio = getRadius(inner) / getRadius(outer);
  return (
    outer.edgeScore >= SHARP_EDGE_SCORE &&
    ratio > MIN_CORE_RATIO &&
    ratio < MAX_CORE_RATIO &&
    getNormalisedDistance(outer.ellipse, inner.ellipse) < MAX_CORE_OFFSET
  );
}

function mayBeBackgroundOf(outer: Candidate, inner: Candidate): boolean {
  return (
    getRadius(outer) > MIN_BACKGROUND_RATIO * getRadius(inner) &&
    getCoinProbability(outer) < CONFIDENT_COIN_PROBABILITY
  );
}

function isSameObject(left: Candidate, right: Candidate): boolean {
  const [inner, outer] = getRadius(left) < getRadius(right) ? [left, right] : [right, left];
  const distance = getNormalisedDistance(outer.ellipse, inner.ellipse);
  return distance < MIN_SEPARATION && !mayBeBackgroundOf(outer, inner);
}

/** True for an outline that is made of the edges of touching coins, and lies mostly within them. */
function isMostlyCovered(candidate: Candidate, selected: Candidate[]): boolean {
  const covers = selected.filter((other) => !mayBeBackgroundOf(other, candidate));
  const coveredProbes = COVERAGE_PROBES.map((probe) =>
    composeEllipses(candidate.ellipse, probe),
  ).filter((point) => covers.some(({ ellipse }) => getNormalisedDistance(ellipse, point) < 1));
  return coveredProbes.length > MAX_COVERED_SHARE * COVERAGE_PROBES.length;
}

function rankCandidate(candidate: Candidate): number {
  const sizeScore = LOG_RADIUS_WEIGHT * Math.log(getRadius(candidate));
  return candidate.edgeScore + getCoinProbability(candidate) + sizeScore;
}

/** Keeps the best outline of each object that may be a coin. */
export function selectCandidates(candidates: Candidate[]): Candidate[] {
  const ranked = candidates
    .filter((candidate) => getCoinProbability(candidate) >= MIN_COIN_PROBABILITY)
    .filter((candidate) => !candidates.some((outer) => isCoreOf(candidate, outer)))
    .sort((left, right) => rankCandidate(right) - rankCandidate(left));
  const selected: Candidate[] = [];
  for (const candidate of ranked) {
    const isDuplicate = selected.some((other) => isSameObject(candidate, other));
    if (!isDuplicate && !isMostlyCovered(candidate, selected)) selected.push(candidate);
  }
  return selected;
}
