import { createHash } from 'node:crypto';

import sharp from 'sharp';

const MAX_LONG_EDGE_PIXELS = 640;
const MAX_INPUT_PIXELS = 50_000_000;
const WEBP_QUALITY = 82;
const IMAGE_ID_LENGTH = 32;
const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff']);

export interface EncodedImage {
  id: string;
  contentType: string;
  bytes: Buffer;
}

/**
 * Converts an image file, given by path or content, to the catalogue's size and format, without
 * metadata. Throws if `source` is not a complete raster image.
 */
export async function encodeImage(source: string | Uint8Array): Promise<EncodedImage> {
  const image = sharp(source, {
    autoOrient: true,
    failOn: 'truncated',
    limitInputPixels: MAX_INPUT_PIXELS,
  });
  const { format } = await image.metadata();
  if (!ACCEPTED_FORMATS.has(format)) throw new Error(`Unsupported image format: ${format}.`);

  const bytes = await image
    .resize(MAX_LONG_EDGE_PIXELS, MAX_LONG_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
  const id = createHash('sha256').update(bytes).digest('hex').slice(0, IMAGE_ID_LENGTH);
  return { id, contentType: 'image/webp', bytes };
}
