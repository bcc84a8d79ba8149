import sharp from 'sharp';

import { drawPack, PACK_SIDE } from './drawing/drawPack';
import { MOTIFS } from './drawing/motifs';
import { drawRect, fillPath, renderSvg, repeat, strokePath, transform } from './drawing/svg';
import { PICTURE_SIZE } from './drawing/table';
import type { ProductDefinition } from './products/productDefinition';

const PACK_PIXELS = 1040;
const PACK_TOP = 200;
const CHANNEL_COUNT = 4;

/** How much wider the top of the pack appears than its centre, as when seen from above. */
const KEYSTONE = 0.1;

const FRUIT_BOWL =
  transform(MOTIFS.apple, -70, -30, -14, 1.1) +
  transform(MOTIFS.orange, 70, -30, 10, 1.3) +
  fillPath('M-190 0H190C180 110 110 150 60 156H-60C-110 150-180 110-190 0Z', '#d9683c') +
  strokePath('M-168 46H168', '#fbe8d0', 8);

const POTTED_HERB =
  repeat(5, (index) =>
    transform(MOTIFS.leaves, (index - 2) * 52, -110 - (index % 2) * 90, (index - 2) * 20, 1.3),
  ) +
  fillPath('M-110-30H110L84 190H-84Z', '#f0e6d2') +
  drawRect({ x: -120, y: -44, width: 240, height: 46 }, '#e2d4b8', 8);

const JAR_COLOURS = ['#c9772f', '#7c3b2a', '#d9b54a', '#5c7d45', '#b8452f', '#e3c9a0'];

function drawShelfJar(colour: string, index: number): string {
  const height = 130 + (index % 3) * 34;
  const body = { x: 40 + index * 176, y: 250 - height, width: 120, height };
  const lid = { x: body.x + 10, y: body.y - 20, width: 100, height: 24 };
  return drawRect(body, colour, 18) + drawRect(lid, '#4a4039', 6);
}

const KITCHEN =
  drawRect({ x: 0, y: 0, ...PICTURE_SIZE }, '#f3efe6') +
  repeat(72, (index) => {
    const row = Math.floor(index / 6);
    const tile = { x: (index % 6) * 204 - (row % 2) * 102, y: row * 84, width: 198, height: 78 };
    return drawRect(tile, index % 5 === 0 ? '#cfdcd2' : '#dbe5dc', 6);
  }) +
  JAR_COLOURS.map(drawShelfJar).join('') +
  drawRect({ x: 0, y: 250, width: PICTURE_SIZE.width, height: 30 }, '#a9784a') +
  drawRect({ x: 0, y: 960, width: PICTURE_SIZE.width, height: 480 }, '#cfa26d') +
  repeat(9, (index) =>
    strokePath(`M0 ${975 + index * index * 7}q270 10 540 0t540 0`, '#7a4a1c22', 3),
  ) +
  transform(POTTED_HERB, 140, 830) +
  transform(FRUIT_BOWL, 960, 890) +
  transform(MOTIFS.cookie, 150, 1290, 0, 1.1) +
  transform(MOTIFS.blueberries, 920, 1290, 20, 0.9);

/** Applies a projective transform to square RGBA `pixels`, so that vertical edges converge. */
function applyPerspective(pixels: Buffer): Buffer {
  const warpedPixels = Buffer.alloc(pixels.length);
  const half = PACK_PIXELS / 2;
  for (let y = 0; y < PACK_PIXELS; y += 1) {
    const magnification = 1 - (KEYSTONE * (y - half)) / half;
    const sourceY = Math.round(half + (y - half) / magnification);
    for (let x = 0; x < PACK_PIXELS; x += 1) {
      const sourceX = Math.round(half + (x - half) / magnification);
      if (Math.min(sourceX, sourceY) < 0 || Math.max(sourceX, sourceY) >= PACK_PIXELS) continue;
      const pixel = pixels.readUInt32LE((sourceY * PACK_PIXELS + sourceX) * CHANNEL_COUNT);
      warpedPixels.writeUInt32LE(pixel, (y * PACK_PIXELS + x) * CHANNEL_COUNT);
    }
  }
  return warpedPixels;
}

/** Draws a JPEG of a product's pack in perspective on a kitchen counter. */
export async function drawProductPhoto(product: ProductDefinition): Promise<Buffer> {
  const raw = { width: PACK_PIXELS, height: PACK_PIXELS, channels: CHANNEL_COUNT } as const;
  const scaledPack = transform(drawPack(product), 0, 0, 0, PACK_PIXELS / PACK_SIDE);
  const packPixels = applyPerspective(await renderSvg(scaledPack, raw).raw().toBuffer());
  const smoothedPack = await sharp(packPixels, { raw }).blur(0.7).raw().toBuffer();
  const left = (PICTURE_SIZE.width - PACK_PIXELS) / 2;
  return renderSvg(KITCHEN, PICTURE_SIZE)
    .blur(4)
    .composite([{ input: smoothedPack, raw, left, top: PACK_TOP }])
    .jpeg({ quality: 90 })
    .toBuffer();
}
