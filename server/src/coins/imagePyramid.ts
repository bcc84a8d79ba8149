import type { RgbImage } from '../images/decodeImage';

/** Level 0 is the image; each further level has half the width and height of the previous one. */
export type ImagePyramid = readonly RgbImage[];

export type ImageSize = Pick<RgbImage, 'width' | 'height'>;

const MIN_LEVEL_SIZE = 16;

function halveImage({ pixels, width, height }: RgbImage): RgbImage {
  const halfWidth = width >> 1;
  const halfHeight = height >> 1;
  const output = new Uint8Array(halfWidth * halfHeight * 3);
  for (let y = 0, outputIndex = 0; y < halfHeight; y++) {
    for (let x = 0; x < halfWidth; x++) {
      for (let channel = 0; channel < 3; channel++) {
        const upper = (y * width + x) * 6 + channel;
        const lower = upper + width * 3;
        output[outputIndex++] =
          (pixels[upper]! + pixels[upper + 3]! + pixels[lower]! + pixels[lower + 3]! + 2) >> 2;
      }
    }
  }
  return { pixels: output, width: halfWidth, height: halfHeight };
}

export function buildPyramid(image: RgbImage): ImagePyramid {
  if (Math.min(image.width, image.height) < 2 * MIN_LEVEL_SIZE) return [image];
  return [image, ...buildPyramid(halveImage(image))];
}
