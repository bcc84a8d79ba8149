import { createHash } from 'node:crypto';

import type { RgbImage } from '../../images/decodeImage';
import type { Pack } from '../keypoints/segmentPack';

const VIEW_SIZE = 320;
const CLUTTER_COLUMN_COUNT = 10;
const CLUTTER_TINT = 0.25;

interface ViewPose {
  angle: number;
  /** For the pack's x and y axes. */
  scale: [number, number];
  /** For red, green and blue. */
  lighting: [number, number, number];
  /** Repeats the pack sideways, as on a shelf. */
  isRow?: boolean;
}

const POSES: ViewPose[] = [
  { angle: 0.35, scale: [0.9, 0.75], lighting: [0.8, 0.72, 0.6] },
  { angle: -0.4, scale: [1.1, 0.9], lighting: [0.68, 0.62, 0.52] },
  { angle: 0, scale: [1.15, 1.05], lighting: [0.95, 0.92, 0.88] },
  { angle: -0.12, scale: [0.8, 0.8], lighting: [0.82, 0.78, 0.72] },
  { angle: 0.05, scale: [0.55, 0.55], lighting: [0.72, 0.68, 0.6], isRow: true },
  { angle: -0.15, scale: [0.85, 0.8], lighting: [0.85, 0.8, 0.68], isRow: true },
  { angle: 0.2, scale: [0.6, 0.7], lighting: [0.6, 0.56, 0.5], isRow: true },
  { angle: 0.1, scale: [1.5, 1.3], lighting: [0.75, 0.7, 0.62] },
];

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
  return POSES.map(({ angle, scale, lighting, isRow }, poseIndex) => {
    const pixels = (backgrounds[poseIndex] ??= renderClutter(poseIndex)).slice();
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    for (let pixel = 0; pixel < VIEW_SIZE * VIEW_SIZE; pixel += 1) {
      const x = (pixel % VIEW_SIZE) - VIEW_SIZE / 2;
      const y = Math.floor(pixel / VIEW_SIZE) - VIEW_SIZE / 2;
      const rowX = Math.floor((cosine * x + sine * y) / scale[0] + pack.width / 2);
      const packX = isRow ? rowX - Math.floor(rowX / pack.width) * pack.width : rowX;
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
