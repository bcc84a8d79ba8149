import { findMaxIndex } from '../../math/statistics';
import { listRows, multiplyMatrices, type Matrix } from '../matrix';
import type { Keypoints } from './detectKeypoints';

const DESCRIPTOR_BIT_COUNT = 256;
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

/** Keypoints with descriptor bits of ±1, so that a matrix product gives all Hamming distances. */
export interface ExpandedKeypoints {
  geometry: Float32Array;
  bits: Matrix;
}

export function expandKeypoints({ geometry, descriptors }: Keypoints): ExpandedKeypoints {
  const values = new Float32Array(descriptors.length * 8);
  for (let bit = 0; bit < values.length; bit += 1) {
    values[bit] = ((descriptors[bit >> 3]! >> (bit & 7)) & 1) * 2 - 1;
  }
  const rowCount = values.length / DESCRIPTOR_BIT_COUNT;
  return { geometry, bits: { values, rowCount, columnCount: DESCRIPTOR_BIT_COUNT } };
}

/** Pairs each keypoint of the photo with the nearest of the pack, the closest pairs first. */
async function pairKeypoints(photo: ExpandedKeypoints, pack: ExpandedKeypoints): Promise<Match[]> {
  if (photo.bits.rowCount === 0 || pack.bits.rowCount === 0) return [];
  const products = await multiplyMatrices(photo.bits, pack.bits, { transposeRight: true });
  return listRows(products)
    .map((row, photoIndex) => {
      const packIndex = findMaxIndex(row);
      return { photoIndex, packIndex, distance: (DESCRIPTOR_BIT_COUNT - row[packIndex]!) / 2 };
    })
    .filter(({ distance }) => distance <= MAX_HAMMING_DISTANCE)
    .sort((left, right) => left.distance - right.distance)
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
