import { UPLOAD_LONG_EDGE_PIXELS } from '@siskin/contract';
import sharp from 'sharp';

import { RequestError } from '../requestError';

/** Interleaved 8-bit sRGB pixels, three channels, in row-major order. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Decodes `imageBytes` upright, flattened onto white and reduced to at most `maxLongEdge`. */
export async function decodeImage(
  imageBytes: Uint8Array,
  maxLongEdge: number = UPLOAD_LONG_EDGE_PIXELS,
): Promise<RgbImage> {
  try {
    const { data, info } = await sharp(imageBytes, { autoOrient: true, failOn: 'truncated' })
      .resize(maxLongEdge, maxLongEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch {
    throw new RequestError('unsupported_image', 'The image is truncated or cannot be decoded.');
  }
}
