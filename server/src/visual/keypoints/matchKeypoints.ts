import type { Keypoints } from './detectKeypoints';
import { findNearestDescriptors, unpackBits } from './findNearestDescriptors';

const MAX_HAMMING_DISTANCE = 64;
const MAX_MATCH_COUNT = 400;
const MAX_HYPOTHESIS_COUNT = 120;
const MIN_ROTATION_COSINE = 0.85;
const MAX_SCALE_RATIO = 1.6;
const POSITION_TOLERANCE_PIXELS = 8;
/** The further position error, per unit of distance, that perspective can cause. */
const PERSPECTIVE_TOLERANCE = 0.35;

/** A pair of keypoints, with the scale and rotation that take the pack's to the photo's. */
export interface Match {
  packX: number;
  packY: number;
  photoX: number;
  photoY: number;
  scale: number;
  cosine: number;
  sine: number;
}

export interface ExpandedKeypoints {
  geometry: Float32Array;
  bits: Uint8Array;
}

export function expandKeypoints({ geometry, descriptors }: Keypoints): ExpandedKeypoints {
  return { geometry, bits: unpackBits(descriptors) };
}

/** Pairs each keypoint of the photo with the nearest of the pack, the closest pairs first. */
async function pairKeypoints(photo: ExpandedKeypoints, pack: ExpandedKeypoints): Promise<Match[]> {
  const nearestDescriptors = await findNearestDescriptors(photo.bits, pack.bits);
  return nearestDescriptors
    .map(({ index, hammingDistance }, photoIndex) => ({
      photoIndex,
      packIndex: index,
      hammingDistance,
    }))
    .filter(({ hammingDistance }) => hammingDistance <= MAX_HAMMING_DISTANCE)
    .sort((left, right) => left.hammingDistance - right.hammingDistance)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ photoIndex, packIndex }) => {
      const [photoX, photoY, photoSize, photoAngle] = photo.geometry.subarray(photoIndex * 4);
      const [packX, packY, packSize, packAngle] = pack.geometry.subarray(packIndex * 4);
      const rotation = photoAngle! - packAngle!;
      return {
        packX: packX!,
        packY: packY!,
        photoX: photoX!,
        photoY: photoY!,
        scale: photoSize! / packSize!,
        cosine: Math.cos(rotation),
        sine: Math.sin(rotation),
      };
    });
}

function isConsistent(match: Match, hypothesis: Match): boolean {
  const { scale, cosine, sine } = hypothesis;
  if (match.cosine * cosine + match.sine * sine < MIN_ROTATION_COSINE) return false;
  if (match.scale > scale * MAX_SCALE_RATIO || scale > match.scale * MAX_SCALE_RATIO) return false;
  const x = (match.packX - hypothesis.packX) * scale;
  const y = (match.packY - hypothesis.packY) * scale;
  const errorX = hypothesis.photoX + cosine * x - sine * y - match.photoX;
  const errorY = hypothesis.photoY + sine * x + cosine * y - match.photoY;
  const squaredTolerance =
    POSITION_TOLERANCE_PIXELS ** 2 + PERSPECTIVE_TOLERANCE ** 2 * (x * x + y * y);
  return errorX * errorX + errorY * errorY < squaredTolerance;
}

/**
 * Returns the largest set of matches that agree on the pose of the pack. One match implies a
 * whole pose, so this finds a pack that few of the matches are on, where RANSAC alone does not.
 */
export async function findConsistentMatches(
  photo: ExpandedKeypoints,
  pack: ExpandedKeypoints,
): Promise<Match[]> {
  const matches = await pairKeypoints(photo, pack);
  let largestSet: Match[] = [];
  for (const hypothesis of matches.slice(0, MAX_HYPOTHESIS_COUNT)) {
    const consistentSet = matches.filter((match) => isConsistent(match, hypothesis));
    if (consistentSet.length > largestSet.length) largestSet = consistentSet;
  }
  return largestSet;
}
