import type { RgbImage } from '../../images/decodeImage';
import { interpolatePoint, measureAngle } from '../../math/geometry';
import { clamp } from '../../math/statistics';
import { measureRegionAspectRatio, type TextRegion } from '../detection/textRegion';

/** The input height of the recognition model. */
export const LINE_IMAGE_HEIGHT = 48;

const MIN_LINE_IMAGE_WIDTH = 16;
const MAX_SUPERSAMPLING_FACTOR = 4;

/** Body text is scaled to two frames a character. Fewer lose letters, and more only cost time. */
const TARGET_CHARACTER_ASPECT_RATIO = 16 / LINE_IMAGE_HEIGHT;
const MIN_HORIZONTAL_SCALE = 0.7;
const MAX_HORIZONTAL_SCALE = 1.4;
const MIN_BODY_LINE_ASPECT_RATIO = 10;

/** Adds the bilinear sample of `image` at (`x`, `y`), clamped to its edges, to `sums`. */
function addSample(
  { pixels, width, height }: RgbImage,
  x: number,
  y: number,
  sums: Float32Array,
  sumIndex: number,
): void {
  const clampedX = clamp(x - 0.5, 0, width - 1);
  const clampedY = clamp(y - 0.5, 0, height - 1);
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

function selectLineImageWidth(region: TextRegion, characterAspectRatio: number): number {
  const aspectRatio = measureRegionAspectRatio(region);
  const scale =
    aspectRatio >= MIN_BODY_LINE_ASPECT_RATIO && characterAspectRatio > 0
      ? clamp(
          TARGET_CHARACTER_ASPECT_RATIO / characterAspectRatio,
          MIN_HORIZONTAL_SCALE,
          MAX_HORIZONTAL_SCALE,
        )
      : 1;
  return Math.max(MIN_LINE_IMAGE_WIDTH, Math.round(LINE_IMAGE_HEIGHT * aspectRatio * scale));
}

/**
 * Resamples `region` along its centre line, so that a slanted or curved line comes out straight.
 * `characterAspectRatio` describes the page's body text, if it is known.
 */
export function sampleLineImage(
  image: RgbImage,
  region: TextRegion,
  characterAspectRatio = 0,
): RgbImage {
  const { centreLine } = region;
  const width = selectLineImageWidth(region, characterAspectRatio);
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
