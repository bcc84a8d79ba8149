import { type Ellipse, getMeanRadius, getNormalisedDistance } from './ellipse';
import { fitRim, type Rim } from './fitRim';
import type { ImagePyramid } from './imagePyramid';
import { proposeEllipses } from './proposeEllipses';

const MIN_FIRST_EDGE_SCORE = 0.45;
const MIN_EDGE_SCORE = 0.5;

/** These bound the work on a patterned surface, where proposals never run out. */
const MAX_FIT_COUNT = 700;
const MAX_CONSECUTIVE_MISSES = 60;

/** Relative differences in centre and radius below which two ellipses count as the same. */
const PROPOSAL_TOLERANCE = 0.22;
const RIM_TOLERANCE = 0.04;

function containsSimilar(ellipses: Ellipse[], ellipse: Ellipse, tolerance: number): boolean {
  return ellipses.some(
    (other) =>
      Math.abs(getMeanRadius(other) / getMeanRadius(ellipse) - 1) < tolerance &&
      getNormalisedDistance(other, ellipse) < tolerance,
  );
}

/** Finds the outlines of round objects. Some are not coins, and some lie inside others. */
export function findRims(pyramid: ImagePyramid): Rim[] {
  const triedEllipses: Ellipse[] = [];
  const rims: Rim[] = [];
  let missCount = 0;
  for (const { ellipse } of proposeEllipses(pyramid)) {
    if (triedEllipses.length >= MAX_FIT_COUNT || missCount >= MAX_CONSECUTIVE_MISSES) break;
    if (containsSimilar(triedEllipses, ellipse, PROPOSAL_TOLERANCE)) continue;
    triedEllipses.push(ellipse);
    missCount++;
    const firstFit = fitRim(pyramid, ellipse);
    if (firstFit.edgeScore < MIN_FIRST_EDGE_SCORE) continue;
    const rim = fitRim(pyramid, firstFit.ellipse);
    if (rim.edgeScore < MIN_EDGE_SCORE) continue;
    const foundEllipses = rims.map((found) => found.ellipse);
    if (containsSimilar(foundEllipses, rim.ellipse, RIM_TOLERANCE)) continue;
    rims.push(rim);
    if (rim.edgeScore > 0.6) missCount = 0;
  }
  return rims;
}
