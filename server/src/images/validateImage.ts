import sharp from 'sharp';

import { RequestError } from '../requestError';

/** The app uploads at most 4.2 megapixels. This admits a 24-megapixel photo that was not reduced. */
export const MAX_IMAGE_PIXELS = 25_000_000;

/** The leading bytes of JPEG, PNG and WebP, in hexadecimal. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_LENGTH = 12;

/**
 * Checks the type and pixel count of an upload from its header, without decoding it. The
 * signature is checked first, so that no other parser of libvips, such as SVG's, sees an upload.
 */
export async function validateImage(imageBytes: Uint8Array): Promise<void> {
  if (imageBytes.length === 0) throw new RequestError('invalid_input', 'The image is empty.');

  const signature = Buffer.from(imageBytes.subarray(0, SIGNATURE_LENGTH)).toString('hex');
  if (!SUPPORTED_SIGNATURE.test(signature)) {
    throw new RequestError('unsupported_image', 'The image must be a JPEG, PNG or WebP file.');
  }

  const { width, height } = await sharp(imageBytes, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new RequestError('unsupported_image', 'The image header is truncated or corrupt.');
    });
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new RequestError('too_large', `The image has more than ${MAX_IMAGE_PIXELS} pixels.`);
  }
}
