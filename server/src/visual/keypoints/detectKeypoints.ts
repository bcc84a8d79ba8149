import type { ORB } from '@techstark/opencv-js';

import type { RgbImage } from '../../images/decodeImage';
import { loadOpenCv } from '../../opencv/loadOpenCv';

const PYRAMID_SCALE = 1.2;
const PYRAMID_LEVEL_COUNT = 8;
const EDGE_THRESHOLD = 15;
const FAST_THRESHOLD = 12;

/** ORB ignores a border of the image, so one is added. */
const BORDER_WIDTH = 16;

/** The package's type declarations omit this setter. */
type TunableOrb = ORB & { setFastThreshold(threshold: number): void };

export interface Keypoints {
  /** The x, y, diameter and angle in radians of each keypoint. */
  geometry: Float32Array;
  /** 32 bytes for each keypoint. */
  descriptors: Uint8Array;
}

export async function detectKeypoints(image: RgbImage, maxCount: number): Promise<Keypoints> {
  const cv = await loadOpenCv();
  const colour = cv.matFromArray(image.height, image.width, cv.CV_8UC3, image.pixels);
  const [grey, padded, mask, descriptors] = [
    new cv.Mat(),
    new cv.Mat(),
    new cv.Mat(),
    new cv.Mat(),
  ];
  const keypoints = new cv.KeyPointVector();
  const detector = new cv.ORB(maxCount, PYRAMID_SCALE, PYRAMID_LEVEL_COUNT, EDGE_THRESHOLD);
  try {
    cv.cvtColor(colour, grey, cv.COLOR_RGB2GRAY);
    const border = [BORDER_WIDTH, BORDER_WIDTH, BORDER_WIDTH, BORDER_WIDTH] as const;
    cv.copyMakeBorder(grey, padded, ...border, cv.BORDER_REPLICATE);
    (detector as TunableOrb).setFastThreshold(FAST_THRESHOLD);
    detector.detectAndCompute(padded, mask, keypoints, descriptors);
    const geometry = Array.from({ length: keypoints.size() }, (_, index) => {
      const { pt, size, angle } = keypoints.get(index);
      return [pt.x - BORDER_WIDTH, pt.y - BORDER_WIDTH, size, (angle * Math.PI) / 180];
    });
    return { geometry: Float32Array.from(geometry.flat()), descriptors: descriptors.data.slice() };
  } finally {
    for (const object of [colour, grey, padded, mask, descriptors, keypoints, detector]) {
      object.delete();
    }
  }
}
