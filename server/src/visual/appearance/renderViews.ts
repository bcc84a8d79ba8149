import { createHash } from 'node:crypto';

import type { RgbImage } from '../../images/decodeImage';
import type { Pack } from '../keypoints/cutOutPack';

const VIEW_SIZE = 320;
const CLUTTER_COLUMN_COUNT = 10;
const CLUTTER_TINT = 0.25;

/** `scale` applies to the pack's x and y axes, and `lighting` to red, green and blue. */
const POSES = [
  { angle: 0.35, scale: [0.9, 0.75], lighting: [0.8, 0.72, 0.6] },
  { angle: -0.4, scale: [1.1, 0.9], lighting: [0.68, 0.62, 0.52] },
  { angle: 0, scale: [1.15, 1.05], lighting: [0.95, 0.92, 0.88] },
  { angle: -0.12, scale: [0.8, 0.8], lighting: [0.82, 0.78, 0.72] },
] as const;

/** Returns tiles of muted pseudo-random colours. They depend only on `seed`. */
function renderClutter(seed: number): Uint8Array {
  const tileSize = VIEW_SIZE / CLUTTER_COLUMN_COUNT;
  const noise = createHash('shake128', { outputLength: 4 * CLUTTER_COLUMN_COUNT ** 2 })
    .update(String(seed))
    .digest();
  const pixels = new Uint8Array(VIEW_SIZE * VIEW_SIZE * 3);
  for (let offset = 0; offset < pixels.length; offset += 1) {
    const pixel = Math.floor(offset / 3);
    const tileRow = Math.floor(pixel / VIEW_SIZE / tileSize);
    const tile = tileRow * CLUTTER_COLUMN_COUNT + Math.floor((pixel % VIEW_SIZE) / tileSize);
    const tint = noise[4 * tile + 1 + (offset % 3)]!;
    pixels[offset] = (1 - CLUTTER_TINT) * noise[4 * tile]! + CLUTTER_TINT * tint;
  }
  return pixels;
}

const backgrounds: Uint8Array[] = [];

/** Renders `pack` as a shopper might photograph it: tilted, in shop light, against clutter. */
export function renderViews(pack: Pack): RgbImage[] {
  return POSES.map(({ angle, scale, lighting }, poseIndex) => {
    const pixels = (backgrounds[poseIndex] ??= renderClutter(poseIndex)).slice();
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    for (let pixel = 0; pixel < VIEW_SIZE * VIEW_SIZE; pixel += 1) {
      const x = (pixel % VIEW_SIZE) - VIEW_SIZE / 2;
      const y = Math.floor(pixel / VIEW_SIZE) - VIEW_SIZE / 2;
      const packX = Math.floor((cosine * x + sine * y) / scale[0] + pack.width / 2);
      const packY = Math.floor((cosine * y - sine * x) / scale[1] + pack.height / 2);
      const packPixel = packY * pack.width + packX;
      const isPack = packX >= 0 && packX < pack.width && pack.mask[packPixel] === 1;
      for (let channel = 0; channel < 3; channel += 1) {
        const level = isPack ? pack.pixels[packPixel * 3 + channel] : pixels[pixel * 3 + channel];
        pixels[pixel * 3 + channel] = level! * lighting[channel]!;
      }
    }
    return { pixels, width: VIEW_SIZE, height: VIEW_SIZE };
  });
}
