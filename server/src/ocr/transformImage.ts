import sharp, { type Sharp } from 'sharp';

import type { RgbImage } from '../images/decodeImage';

/** Applies the sharp operations of `transform` to `image`. */
export async function transformImage(
  { pixels, width, height }: RgbImage,
  transform: (pipeline: Sharp) => Sharp,
): Promise<RgbImage> {
  const { data, info } = await transform(sharp(pixels, { raw: { width, height, channels: 3 } }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
