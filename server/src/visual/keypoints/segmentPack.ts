import type { Region } from 'sharp';

import type { RgbImage } from '../../images/decodeImage';
import { transformImage } from '../../images/transformImage';

const PACK_LONG_EDGE = 320;
const MIN_BACKGROUND_LEVEL = 236;

/** A catalogue image without its white margin. */
export interface Pack extends RgbImage {
  /** 1 for each pixel of the item, and 0 for each pixel of the background. */
  mask: Uint8Array;
}

interface RowSpan {
  y: number;
  startX: number;
  endX: number;
}

/** Spans each row between its outermost non-white pixels, which keeps white parts of the pack. */
function findItemSpans({ pixels, width, height }: RgbImage): RowSpan[] {
  const spans: RowSpan[] = [];
  for (let y = 0; y < height; y += 1) {
    const row = pixels.subarray(y * width * 3, (y + 1) * width * 3);
    const first = row.findIndex((level) => level < MIN_BACKGROUND_LEVEL);
    if (first < 0) continue;
    const last = row.findLastIndex((level) => level < MIN_BACKGROUND_LEVEL);
    spans.push({ y, startX: Math.floor(first / 3), endX: Math.floor(last / 3) + 1 });
  }
  return spans;
}

function findItemRegion(image: RgbImage): Region {
  const spans = findItemSpans(image);
  if (spans.length === 0) return { left: 0, top: 0, width: image.width, height: image.height };
  const left = Math.min(...spans.map(({ startX }) => startX));
  const right = Math.max(...spans.map(({ endX }) => endX));
  const top = spans[0]!.y;
  return { left, top, width: right - left, height: spans.at(-1)!.y + 1 - top };
}

export async function segmentPack(catalogueImage: RgbImage): Promise<Pack> {
  const image = await transformImage(catalogueImage, (pipeline) =>
    pipeline
      .extract(findItemRegion(catalogueImage))
      .resize(PACK_LONG_EDGE, PACK_LONG_EDGE, { fit: 'inside' }),
  );
  const mask = new Uint8Array(image.width * image.height);
  for (const { y, startX, endX } of findItemSpans(image)) {
    mask.fill(1, y * image.width + startX, y * image.width + endX);
  }
  return { ...image, mask };
}
