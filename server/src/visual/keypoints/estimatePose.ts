import { loadOpenCv } from '../../opencv/loadOpenCv';
import type { Match } from './matchKeypoints';

const MIN_MATCH_COUNT = 4;
/** With fewer matches, a homography fits their noise, so an affine transform is used. */
const MIN_HOMOGRAPHY_MATCH_COUNT = 30;
const MAX_ERROR_PIXELS = 5;
const MAX_ITERATION_COUNT = 200;
/** Inliers in the same cell of the pack are one corner at several scales, and count once. */
const CELL_SIZE_PIXELS = 8;

export interface Pose {
  /** The 3×3 transform from pack to photo coordinates, in row-major order. */
  transform: number[];
  inlierCount: number;
}

function countOccupiedCells(matches: Match[]): number {
  const cells = matches.map(({ packX, packY }) =>
    [packX, packY].map((coordinate) => Math.floor(coordinate / CELL_SIZE_PIXELS)).join(),
  );
  return new Set(cells).size;
}

/** Fits the transform of `matches` with RANSAC. Returns null if they determine none. */
export async function estimatePose(matches: Match[]): Promise<Pose | null> {
  if (matches.length < MIN_MATCH_COUNT) return null;
  const cv = await loadOpenCv();
  const packCoordinates = matches.flatMap(({ packX, packY }) => [packX, packY]);
  const photoCoordinates = matches.flatMap(({ photoX, photoY }) => [photoX, photoY]);
  const from = cv.matFromArray(matches.length, 1, cv.CV_32FC2, packCoordinates);
  const to = cv.matFromArray(matches.length, 1, cv.CV_32FC2, photoCoordinates);
  const inlierMask = new cv.Mat();
  const isAffine = matches.length < MIN_HOMOGRAPHY_MATCH_COUNT;
  const transform = isAffine
    ? cv.estimateAffine2D(from, to, inlierMask, cv.RANSAC, MAX_ERROR_PIXELS, MAX_ITERATION_COUNT)
    : cv.findHomography(from, to, cv.RANSAC, MAX_ERROR_PIXELS, inlierMask, MAX_ITERATION_COUNT);
  try {
    if (transform.rows === 0) return null;
    return {
      transform: isAffine ? [...transform.data64F, 0, 0, 1] : [...transform.data64F],
      inlierCount: countOccupiedCells(matches.filter((_, index) => inlierMask.data[index] === 1)),
    };
  } finally {
    for (const object of [from, to, inlierMask, transform]) object.delete();
  }
}

export function projectPoint({ transform }: Pose, x: number, y: number): [number, number] {
  const [projectedX, projectedY, depth] = [0, 3, 6].map(
    (row) => transform[row]! * x + transform[row + 1]! * y + transform[row + 2]!,
  );
  return [projectedX! / depth!, projectedY! / depth!];
}
