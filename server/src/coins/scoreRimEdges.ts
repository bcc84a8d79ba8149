import { type Ellipse, getNormalisedDistance } from './ellipse';
import type { PolarGrid } from './samplePolar';

export const RAY_COUNT = 60;
export const RING_COUNT = 41;

/** The band in which the rim is searched. Each ray averages two adjacent angles. */
export const RIM_GRID: PolarGrid = {
  ringCount: RING_COUNT,
  angleCount: 2 * RAY_COUNT,
  firstRadius: 0.6,
  radiusStep: 0.02,
};

/** Colour separates a coin from its shadow better than luminance does. */
const CHROMA_WEIGHT = 2;
const NOISE_LEVEL = 2;

/** The rim is the outermost of a coin's concentric edges, so an edge just outside counts against. */
const OUTER_EDGE_PENALTY = 0.4;
const OUTER_EDGE_DISTANCE = 3;

/** The score of a point that another coin may hide: neither evidence for a rim nor against it. */
const OCCLUDED_SCORE = 0.5;
const OCCLUDER_MARGIN = 1.04;

/** A ray is the mean of two sample angles, so it lies a quarter of a ray past its index. */
export function getRayAngle(ray: number): number {
  return (2 * Math.PI * (ray + 0.25)) / RAY_COUNT;
}

function measureEdge(samples: Float32Array, ray: number, ring: number): number {
  const inner = ((ring - 1) * RIM_GRID.angleCount + 2 * ray) * 3;
  const outer = inner + 2 * RIM_GRID.angleCount * 3;
  const red = samples[outer]! + samples[outer + 3]! - samples[inner]! - samples[inner + 3]!;
  const green =
    samples[outer + 1]! + samples[outer + 4]! - samples[inner + 1]! - samples[inner + 4]!;
  const blue =
    samples[outer + 2]! + samples[outer + 5]! - samples[inner + 2]! - samples[inner + 5]!;
  const luminance = (red + green + blue) / 3;
  return Math.sqrt(luminance ** 2 + CHROMA_WEIGHT * ((red - green) ** 2 + (blue - green) ** 2)) / 2;
}

/**
 * Scores each point of RGB `samples` on `RIM_GRID` as a point of the rim, indexed [ray][ring].
 * A score is relative to the strongest edge of its ray, and is 1 at most.
 */
export function scoreRimEdges(samples: Float32Array): Float32Array {
  const scores = new Float32Array(RAY_COUNT * RING_COUNT);
  const edges = new Float32Array(RING_COUNT);
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    let maxEdge = 0;
    for (let ring = 1; ring < RING_COUNT - 1; ring++) {
      edges[ring] = measureEdge(samples, ray, ring);
      maxEdge = Math.max(maxEdge, edges[ring]!);
    }
    for (let ring = 1; ring < RING_COUNT - OUTER_EDGE_DISTANCE - 2; ring++) {
      const edge = edges[ring]!;
      const outerRing = ring + OUTER_EDGE_DISTANCE;
      const penalty = OUTER_EDGE_PENALTY * Math.max(edges[outerRing]!, edges[outerRing + 1]!);
      scores[ray * RING_COUNT + ring] =
        (3 * (edge - penalty)) / (2 * (edge + NOISE_LEVEL) + maxEdge);
    }
  }
  return scores;
}

/** Overwrites those of `scores`, sampled around `frame`, that lie inside `occluder`. */
export function maskOccluder(scores: Float32Array, frame: Ellipse, occluder: Ellipse): void {
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const cosine = Math.cos(getRayAngle(ray));
    const sine = Math.sin(getRayAngle(ray));
    for (let ring = 0; ring < RING_COUNT; ring++) {
      const radius = RIM_GRID.firstRadius + ring * RIM_GRID.radiusStep;
      const x = frame.x + radius * (frame.xx * cosine + frame.xy * sine);
      const y = frame.y + radius * (frame.xy * cosine + frame.yy * sine);
      if (getNormalisedDistance(occluder, { x, y }) < OCCLUDER_MARGIN) {
        scores[ray * RING_COUNT + ring] = OCCLUDED_SCORE;
      }
    }
  }
}
