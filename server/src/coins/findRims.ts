import { type Ellipse, getMeanRadius, getNormalisedDistance } from './ellipse';
import { fitRim, type Rim, SHARP_EDGE_SCORE } from './fitRim';
import type { ImagePyramid } from './imagePyramid';
import { type Proposal, proposeEllipses } from './proposeEllipses';

const MIN_EDGE_SCORE = 0.42;

/** These bound the work on a patterned surface, where the proposals do not run out. */
const MAX_PROPOSAL_COUNT = 700;
const MAX_CONSECUTIVE_MISSES = 60;

/** Relative differences in centre and radius below which two ellipses count as the same. */
const PROPOSAL_TOLERANCE = 0.22;
const RIM_TOLERANCE = 0.04;

/** A proposal with less support is not retried as a partly covered coin. */
const MIN_COVERED_SUPPORT = 0.35;

/** No two coins of a currency differ in radius by more than this factor. */
const MAX_RADIUS_RATIO = 1.8;

function isSimilar(left: Ellipse, right: Ellipse, tolerance: number): boolean {
  return (
    Math.abs(getMeanRadius(left) / getMeanRadius(right) - 1) < tolerance &&
    getNormalisedDistance(left, right) < tolerance
  );
}

/** True if `rim` could be a coin that covers a part of `ellipse`, though not its centre. */
function mayCover(rim: Rim, ellipse: Ellipse): boolean {
  const ratio = getMeanRadius(ellipse) / getMeanRadius(rim.ellipse);
  const distance = getNormalisedDistance(rim.ellipse, ellipse);
  return (
    rim.edgeScore >= SHARP_EDGE_SCORE &&
    Math.max(ratio, 1 / ratio) < MAX_RADIUS_RATIO &&
    distance > 0.9 &&
    distance < 0.9 + ratio
  );
}

function fitRimTwice(pyramid: ImagePyramid, estimate: Ellipse, occluders: Ellipse[]): Rim {
  const rim = fitRim(pyramid, estimate, occluders);
  return rim.edgeScore < MIN_EDGE_SCORE ? rim : fitRim(pyramid, rim.ellipse, occluders);
}

/** Fits the whole rim of `proposal`, or else the part that `foundRims` leave visible. */
function fitProposal(pyramid: ImagePyramid, proposal: Proposal, foundRims: Rim[]): Rim {
  const wholeRim = fitRimTwice(pyramid, proposal.ellipse, []);
  if (wholeRim.edgeScore >= SHARP_EDGE_SCORE || proposal.support < MIN_COVERED_SUPPORT)
    return wholeRim;
  const occluders = foundRims.filter((rim) => mayCover(rim, proposal.ellipse));
  if (occluders.length === 0) return wholeRim;
  const visibleRim = fitRimTwice(
    pyramid,
    proposal.ellipse,
    occluders.map(({ ellipse }) => ellipse),
  );
  return visibleRim.edgeScore > wholeRim.edgeScore ? visibleRim : wholeRim;
}

/** Finds the outlines of round objects. Some are not coins, and some lie inside others. */
export function findRims(pyramid: ImagePyramid): Rim[] {
  const testedEllipses: Ellipse[] = [];
  const rims: Rim[] = [];
  let missCount = 0;
  for (const proposal of proposeEllipses(pyramid)) {
    if (testedEllipses.length >= MAX_PROPOSAL_COUNT || missCount >= MAX_CONSECUTIVE_MISSES) break;
    if (testedEllipses.some((tested) => isSimilar(tested, proposal.ellipse, PROPOSAL_TOLERANCE)))
      continue;
    testedEllipses.push(proposal.ellipse);
    const rim = fitProposal(pyramid, proposal, rims);
    const isNew = !rims.some(({ ellipse }) => isSimilar(ellipse, rim.ellipse, RIM_TOLERANCE));
    if (isNew && rim.edgeScore >= MIN_EDGE_SCORE) rims.push(rim);
    missCount = isNew && rim.edgeScore >= SHARP_EDGE_SCORE ? 0 : missCount + 1;
  }
  return rims;
}
