import type { RgbImage } from '../../images/decodeImage';
import { measureRegionAspectRatio, type TextRegion } from '../detection/textRegion';
import { interpolatePoint, measureAngle } from '../geometry';

/** The input height of the recognition model. */
export const LINE_IMAGE_HEIGHT = 48;

const MIN_LINE_IMAGE_WIDTH = 16;
const MAX_SUPERSAMPLING_FACTOR = 4;

/** Adds the bilinear sample of `image` at (`x`, `y`), clamped to its edges, to `sums`. */
function addSample(
  { pixels, width, height }: RgbImage,
  x: number,
  y: number,
  sums: Float32Array,
  sumIndex: number,
): void {
  const clampedX = Math.min(Math.max(x - 0.5, 0), width - 1);
  const clampedY = Math.min(Math.max(y - 0.5, 0), height - 1);
  const left = Math.floor(clampedX);
  const top = Math.floor(clampedY);
  const fractionX = clampedX - left;
  const fractionY = clampedY - top;
  const rightOffset = left < width - 1 ? 3 : 0;
  const bottomOffset = top < height - 1 ? 3 * width : 0;
  for (let channel = 0; channel < 3; channel++) {
    const upperIndex = 3 * (top * width + left) + channel;
    const lowerIndex = upperIndex + bottomOffset;
    const upper =
      pixels[upperIndex]! * (1 - fractionX) + pixels[upperIndex + rightOffset]! * fractionX;
    const lower =
      pixels[lowerIndex]! * (1 - fractionX) + pixels[lowerIndex + rightOffset]! * fractionX;
    sums[sumIndex + channel]! += upper * (1 - fractionY) + lower * fractionY;
  }
}

function measureLineImageWidth(region: TextRegion): number {
  const width = LINE_IMAGE_HEIGHT * measureRegionAspectRatio(region);
  return Math.max(MIN_LINE_IMAGE_WIDTH, Math.round(width));
}

/** Resamples `region` along its centre line, so that a slanted or curved line comes out straight. */
export function sampleLineImage(image: RgbImage, region: TextRegion): RgbImage {
  const { centreLine } = region;
  const width = measureLineImageWidth(region);
  const factor = Math.min(Math.ceil(region.height / LINE_IMAGE_HEIGHT), MAX_SUPERSAMPLING_FACTOR);
  const sums = new Float32Array(3 * width * LINE_IMAGE_HEIGHT);

  for (let column = 0; column < width * factor; column++) {
    const position = ((column + 0.5) / (width * factor)) * (centreLine.length - 1);
    const segmentIndex = Math.floor(position);
    const [start, end] = [centreLine[segmentIndex]!, centreLine[segmentIndex + 1]!];
    const centre = interpolatePoint(start, end, position - segmentIndex);
    const angle = measureAngle(start, end);
    const [normalX, normalY] = [-Math.sin(angle), Math.cos(angle)];
    for (let row = 0; row < LINE_IMAGE_HEIGHT * factor; row++) {
      const offset = ((row + 0.5) / (LINE_IMAGE_HEIGHT * factor) - 0.5) * region.height;
      const sumIndex = 3 * (Math.floor(row / factor) * width + Math.floor(column / factor));
      addSample(image, centre.x + offset * normalX, centre.y + offset * normalY, sums, sumIndex);
    }
  }

  const pixels = new Uint8Array(sums.length);
  for (let index = 0; index < sums.length; index++)
    pixels[index] = sums[index]! / factor ** 2 + 0.5;
  return { pixels, width, height: LINE_IMAGE_HEIGHT };
}
