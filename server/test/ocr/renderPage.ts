import { createRequire } from 'node:module';

import sharp from 'sharp';

/** The app's own font, which is the same on every machine and is not among the training fonts. */
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf',
);

export interface TextBlock {
  lines: string[];
  left: number;
  top: number;
  fontSize?: number;
}

export interface PageOptions {
  width?: number;
  height?: number;
}

/** Returns a PNG of a white page with `blocks` printed on it. */
export async function renderPage(
  blocks: TextBlock[],
  { width = 900, height = 400 }: PageOptions = {},
): Promise<Buffer> {
  const overlays = blocks.map(({ lines, left, top, fontSize = 30 }) => ({
    left,
    top,
    input: {
      text: {
        text: lines.join('\n'),
        font: `Atkinson Hyperlegible Next ${fontSize}`,
        fontfile: FONT_PATH,
        rgba: true,
      },
    },
  }));
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(overlays)
    .removeAlpha()
    .png()
    .toBuffer();
}

/** Bends `page` like an open book, by moving its middle down by `depth` pixels. */
export async function curvePage(page: Buffer, depth: number): Promise<Buffer> {
  const { data, info } = await sharp(page).greyscale().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const curvedPixels = data.map((_, index) => {
    const shift = Math.round(depth * Math.sin((Math.PI * (index % width)) / width));
    return data[index - shift * width] ?? 255;
  });
  return sharp(curvedPixels, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}
