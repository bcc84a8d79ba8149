import sharp from 'sharp';

import type { RgbImage } from '../../images/decodeImage';
import { resizeImage } from '../resizeImage';

const PACK_LONG_EDGE = 320;
const MIN_BACKGROUND_LEVEL = 240;
const TRIM_THRESHOLD = 20;
/** Sharp cannot trim an image with a shorter side. */
const MIN_TRIMMABLE_SIDE = 3;

/** A catalogue image without its white margin. */
export interface Pack extends RgbImage {
  /** 1 for each pixel of the item, and 0 for each pixel of the background. */
  mask: Uint8Array;
}

async function trimMargin(image: RgbImage): Promise<RgbImage> {
  const { pixels, width, height } = image;
  if (Math.min(width, height) < MIN_TRIMMABLE_SIDE) return image;
  const { data, info } = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .trim({ background: 'white', threshold: TRIM_THRESHOLD })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Masks each row between its outermost non-white samples, which keeps white parts of the pack. */
function maskItem({ pixels, width, height }: RgbImage): Uint8Array {
  const mask = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    const row = pixels.subarray(y * width * 3, (y + 1) * width * 3);
    const first = row.findIndex((level) => level < MIN_BACKGROUND_LEVEL);
    const last = row.findLastIndex((level) => level < MIN_BACKGROUND_LEVEL);
    if (first >= 0) mask.fill(1, y * width + first / 3, y * width + last / 3 + 1);
  }
  return mask;
}

export async function cutOutPack(catalogueImage: RgbImage): Promise<Pack> {
  const image = await resizeImage(await trimMargin(catalogueImage), PACK_LONG_EDGE);
  return { ...image, mask: maskItem(image) };
}
