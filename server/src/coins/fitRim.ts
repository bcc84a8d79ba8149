import { composeEllipses, type Ellipse } from './ellipse';
import type { ImagePyramid } from './imagePyramid';
import { samplePolar } from './samplePolar';
import {
  getRayAngle,
  maskOccluder,
  RAY_COUNT,
  RIM_GRID,
  RING_COUNT,
  scoreRimEdges,
} from './scoreRimEdges';

export interface Rim {
  ellipse: Ellipse;
  /** The mean of `scoreRimEdges` along the outline: near 1 for a sharp and complete rim. */
  edgeScore: number;
}

/**
 * An outline's ring index as a function of the angle θ: the coefficients of 1, cos θ, sin θ, cos 2θ
 * and sin 2θ. To first order, these are the radius, centre and elongation of an ellipse.
 */
type Harmonics = [number, number, number, number, number];

interface ScoredOutline {
  harmonics: Harmonics;
  score: number;
}

/** A rim with this `edgeScore` is almost certainly the outline of an object. */
export const SHARP_EDGE_SCORE = 0.65;

const TERM_COUNT = 5;
const ELONGATION_PENALTY = 0.01;
const REFINED_OUTLINE_COUNT = 3;
const MIN_STEP_RINGS = 0.125;

const BASIS = Array.from({ length: RAY_COUNT }, (_, ray) => {
  const angle = getRayAngle(ray);
  return [1, Math.cos(angle), Math.sin(angle), Math.cos(2 * angle), Math.sin(2 * angle)];
}).flat();

function scoreOutline(edgeScores: Float32Array, harmonics: Harmonics): ScoredOutline {
  const [radius, x, y, stretch, shear] = harmonics;
  let sum = 0;
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const term = ray * TERM_COUNT;
    const offset = x * BASIS[term + 1]! + y * BASIS[term + 2]!;
    const ring = radius + offset + stretch * BASIS[term + 3]! + shear * BASIS[term + 4]!;
    if (ring < 0 || ring >= RING_COUNT - 1) continue;
    const index = ray * RING_COUNT + (ring | 0);
    sum += edgeScores[index]! + (edgeScores[index + 1]! - edgeScores[index]!) * (ring - (ring | 0));
  }
  const elongation = Math.sqrt(stretch * stretch + shear * shear);
  return { harmonics, score: sum / RAY_COUNT - ELONGATION_PENALTY * elongation };
}

function findTwoBestRings(edgeScores: Float32Array, ray: number): [number, number] {
  const scores = edgeScores.subarray(ray * RING_COUNT, (ray + 1) * RING_COUNT);
  let best = 0;
  let runnerUp = 0;
  for (let ring = 1; ring < RING_COUNT - 1; ring++) {
    const score = scores[ring]!;
    if (score < scores[ring - 1]! || score < scores[ring + 1]!) continue;
    if (score > scores[best]!) [best, runnerUp] = [ring, best];
    else if (score > scores[runnerUp]!) runnerUp = ring;
  }
  return [best, runnerUp];
}

/** Returns the outline through `rings` on five evenly spaced `rays`, by a Fourier transform. */
function interpolateOutline(rays: number[], rings: number[]): Harmonics {
  const harmonics: Harmonics = [0, 0, 0, 0, 0];
  for (let point = 0; point < TERM_COUNT; point++) {
    for (let term = 0; term < TERM_COUNT; term++) {
      const weight = (term === 0 ? 1 : 2) / TERM_COUNT;
      harmonics[term]! += weight * rings[point]! * BASIS[rays[point]! * TERM_COUNT + term]!;
    }
  }
  return harmonics;
}

/** Lists concentric outlines, and those through the best edges of five rays with one exception. */
function listInitialOutlines(edgeScores: Float32Array): Harmonics[] {
  const outlines = Array.from({ length: RING_COUNT }, (_, ring): Harmonics => [ring, 0, 0, 0, 0]);
  const raySpacing = RAY_COUNT / TERM_COUNT;
  for (let firstRay = 0; firstRay < raySpacing; firstRay++) {
    const rays = Array.from({ length: TERM_COUNT }, (_, point) => firstRay + point * raySpacing);
    const peaks = rays.map((ray) => findTwoBestRings(edgeScores, ray));
    for (let exception = -1; exception < TERM_COUNT; exception++) {
      const rings = peaks.map(([best, runnerUp], point) => (point === exception ? runnerUp : best));
      outlines.push(interpolateOutline(rays, rings));
    }
  }
  return outlines;
}

/** Improves `start` by coordinate ascent with a shrinking step. */
function refineOutline(edgeScores: Float32Array, start: ScoredOutline): ScoredOutline {
  let best = start;
  let step = 1;
  while (step >= MIN_STEP_RINGS) {
    const previous = best;
    for (let move = 0; move < 2 * TERM_COUNT; move++) {
      const harmonics: Harmonics = [...best.harmonics];
      harmonics[move >> 1]! += move % 2 === 0 ? step : -step;
      const moved = scoreOutline(edgeScores, harmonics);
      if (moved.score > best.score) best = moved;
    }
    if (best === previous) step /= 2;
  }
  return best;
}

/**
 * Fits an ellipse to the rim within about 30% of `estimate`. The fit is to first order, so a second
 * call on its result is more exact. The parts of the rim inside `occluders` are ignored.
 */
export function fitRim(pyramid: ImagePyramid, estimate: Ellipse, occluders: Ellipse[] = []): Rim {
  const edgeScores = scoreRimEdges(samplePolar(pyramid, estimate, RIM_GRID));
  for (const occluder of occluders) maskOccluder(edgeScores, estimate, occluder);
  const { harmonics, score } = listInitialOutlines(edgeScores)
    .map((outline) => scoreOutline(edgeScores, outline))
    .sort((left, right) => right.score - left.score)
    .slice(0, REFINED_OUTLINE_COUNT)
    .map((outline) => refineOutline(edgeScores, outline))
    .reduce((best, outline) => (outline.score > best.score ? outline : best));
  const [offset, x, y, stretch, shear] = harmonics.map(
    (term) => term * RIM_GRID.radiusStep,
  ) as Harmonics;
  const radius = RIM_GRID.firstRadius + offset;
  const inner = { x, y, xx: radius + stretch, xy: shear, yy: radius - stretch };
  return { ellipse: composeEllipses(estimate, inner), edgeScore: score };
}
