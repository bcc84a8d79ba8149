import sharp, { type ResizeOptions, type Sharp } from 'sharp';

import type { RgbImage } from './decodeImage';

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

/** Reduces or enlarges `image` to a square of `size` pixels, in the way that `fit` names. */
export function resizeImage(
  image: RgbImage,
  size: number,
  fit: ResizeOptions['fit'] = 'inside',
): Promise<RgbImage> {
  return transformImage(image, (pipeline) => pipeline.resize(size, size, { fit }));
}
