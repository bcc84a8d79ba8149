import { fileURLToPath } from 'node:url';

import sharp, { type Sharp } from 'sharp';

const FONT_URL = import.meta
  .resolve('@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf');
const MARGIN_PIXELS = 80;
const EXIF_ROTATE_90_CLOCKWISE = 6;

/** Renders black `text` on a transparent black background, as PNG. */
export function renderTransparentText(text: string): Promise<Buffer> {
  const font = { font: 'Atkinson Hyperlegible Next 12', fontfile: fileURLToPath(FONT_URL) };
  return sharp({ text: { text, ...font, dpi: 300, rgba: true } })
    .extend({
      top: MARGIN_PIXELS,
      bottom: MARGIN_PIXELS,
      left: MARGIN_PIXELS,
      right: MARGIN_PIXELS,
      background: { r: 0, g: 0, b: 0, alpha: 0 },
    })
    .png()
    .toBuffer();
}

function flattenOntoWhite(png: Buffer): Sharp {
  return sharp(png).flatten({ background: 'white' });
}

export function encodeJpeg(png: Buffer): Promise<Buffer> {
  return flattenOntoWhite(png).jpeg({ quality: 95 }).toBuffer();
}

/** Valid encodings that the app does not produce. Each shows the same picture as `encodeJpeg`. */
export const UNUSUAL_ENCODERS: Record<string, (png: Buffer) => Promise<Buffer>> = {
  'a CMYK JPEG': (png) =>
    flattenOntoWhite(png).toColourspace('cmyk').jpeg({ quality: 95 }).toBuffer(),
  'a greyscale JPEG': (png) =>
    flattenOntoWhite(png).toColourspace('b-w').jpeg({ quality: 95 }).toBuffer(),
  'a JPEG rotated by EXIF': (png) =>
    flattenOntoWhite(png)
      .rotate(-90)
      .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE })
      .jpeg({ quality: 95 })
      .toBuffer(),
  'a transparent PNG': async (png) => png,
  'a transparent greyscale PNG': (png) => sharp(png).toColourspace('b-w').png().toBuffer(),
  'a transparent 16-bit PNG': (png) => sharp(png).toColourspace('rgb16').png().toBuffer(),
};
