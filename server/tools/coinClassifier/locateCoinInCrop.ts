import { createCircle, type Ellipse, getAxisRatio, getMeanRadius } from '../../src/coins/ellipse';
import { fitRim } from '../../src/coins/fitRim';
import type { ImagePyramid } from '../../src/coins/imagePyramid';

/** Initial radii, as fractions of the crop's width. Sources frame their coins differently. */
const START_RADII = [0.3, 0.38, 0.46];
const TYPICAL_RADIUS = 0.46;
const SIZE_ERROR_WEIGHT = 1.5;

/** Returns the outline of the one coin near the centre of a square crop. */
export function locateCoinInCrop(pyramid: ImagePyramid): Ellipse {
  const { width } = pyramid[0]!;
  const fits = START_RADII.map((radius) => {
    const start = createCircle(width / 2, width / 2, radius * width);
    const { ellipse, edgeScore } = fitRim(pyramid, fitRim(pyramid, start).ellipse);
    const sizeError = Math.abs(getMeanRadius(ellipse) / width - TYPICAL_RADIUS);
    return { ellipse, score: edgeScore - SIZE_ERROR_WEIGHT * sizeError + getAxisRatio(ellipse) };
  });
  return fits.reduce((best, fit) => (fit.score > best.score ? fit : best)).ellipse;
}
