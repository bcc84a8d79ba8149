import sharp, { type ResizeOptions } from 'sharp';

import type { RgbImage } from '../images/decodeImage';

/** Reduces or enlarges `image` to a square of `size` pixels, in the way that `fit` names. */
export async function resizeImage(
  { pixels, width, height }: RgbImage,
  size: number,
  fit: ResizeOptions['fit'] = 'inside',
): Promise<RgbImage> {
  const { data, info } = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .resize(size, size, { fit })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
