import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import sharp from 'sharp';

import { decodeImage, type RgbImage } from '../../src/images/decodeImage';
import { sampleLineImage } from '../../src/ocr/recognition/sampleLineImage';
import type { Random } from '../support/random';

const FONT_SIZE = 44;
const MARGIN = 24;
const PANGO_UNITS_PER_PIXEL = 1024;

export interface Font {
  path: string;
  family: string;
  style: string;
}

/** How much of each pixel the glyphs cover, from 0 to 255. */
interface Coverage {
  values: Uint8Array;
  width: number;
  height: number;
}

/** Returns the fonts under `shareDirectory` that cover French, grouped by family. */
export function listFontFamilies(shareDirectory: string): Font[][] {
  const format = '%{file}\t%{family[0]}\t%{style[0]}\t%{lang}\n';
  const fonts = execFileSync('fc-scan', ['--format', format, join(shareDirectory, 'fonts')])
    .toString()
    .split('\n')
    .map((row) => row.split('\t') as [string, string, string, string])
    .filter(([path, , , languages]) => /\.[ot]tf$/.test(path) && languages.includes('|fr|'))
    .filter(([path]) => !/Thin|Hairline|ExtraLight|SC|Monoisome/.test(path))
    .map(([path, family, style]) => ({ path, family, style }));
  const families = new Set(fonts.map(({ family }) => family));
  return [...families].sort().map((family) => fonts.filter((font) => font.family === family));
}

async function renderGlyphs(text: string, font: Font, random: Random): Promise<Coverage> {
  const typographicText = random.chance(0.5)
    ? text
        .replace(/(^| )"/g, '$1“')
        .replaceAll('"', '”')
        .replaceAll("'", '’')
    : text;
  const wordGap = random.pick([' ', ' ', ' ', ' ', ' ', '  ']);
  const markup = typographicText
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)
    .replaceAll(' ', wordGap);
  const letterSpacing = random.chance(0.25) ? random.uniform(-1.5, 5) : 0;
  const { data, info } = await sharp({
    text: {
      text: `<span letter_spacing="${Math.round(letterSpacing * PANGO_UNITS_PER_PIXEL)}">${markup}</span>`,
      font: `${font.family}, ${font.style.replace(/Regular|Roman|Book/, '')} ${FONT_SIZE}`,
      fontfile: font.path,
    },
  })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { values: data, width: info.width, height: info.height };
}

/** Adds a margin that, as on a page, may show the edges of the lines above and below. */
function addMargin({ values, width, height }: Coverage, random: Random): Coverage {
  const [paddedWidth, paddedHeight] = [width + 2 * MARGIN, height + 2 * MARGIN];
  const paddedValues = new Uint8Array(paddedWidth * paddedHeight);
  const linePitch = Math.round(Math.max(height + 1, FONT_SIZE * random.uniform(1, 1.4)));
  for (const lineOffset of random.chance(0.5) ? [-linePitch, 0, linePitch] : [0]) {
    const shift = lineOffset === 0 ? 0 : Math.floor(random.uniform(0, width));
    for (let row = 0; row < height; row++) {
      const paddedRow = MARGIN + lineOffset + row;
      if (paddedRow < 0 || paddedRow >= paddedHeight) continue;
      for (let column = 0; column < width; column++) {
        paddedValues[paddedRow * paddedWidth + MARGIN + column] =
          values[row * width + ((column + shift) % width)]!;
      }
    }
  }
  return { values: paddedValues, width: paddedWidth, height: paddedHeight };
}

/** Imitates a receipt printer, whose dots are either on or off. */
function applyDotMatrix({ values, width }: Coverage, random: Random): void {
  const dotSize = random.uniform(1.8, 3);
  const source = values.slice();
  const snapToDot = (position: number): number =>
    Math.floor(Math.floor(position / dotSize) * dotSize);
  for (let index = 0; index < values.length; index++) {
    const dotIndex = snapToDot(Math.floor(index / width)) * width + snapToDot(index % width);
    values[index] = source[dotIndex]! > 60 ? 255 : 0;
  }
}

/** Imitates worn print: faded patches, dead printer dots and specks. */
function degradePrint({ values, width, height }: Coverage, random: Random): void {
  const grainSize = Math.floor(random.uniform(2, 5));
  const dropoutRate = random.chance(0.25) ? random.uniform(0.05, 0.3) : 0;
  const speckRate = random.chance(0.15) ? random.uniform(0, 0.004) : 0;
  const deadColumnRate = random.chance(0.1) ? 0.06 : 0;
  for (let left = 0; left < width; left += grainSize) {
    const isDeadColumn = random.chance(deadColumnRate);
    for (let top = 0; top < height; top += grainSize) {
      const isFaded = isDeadColumn || random.chance(dropoutRate);
      const isSpeck = random.chance(speckRate);
      if (!isFaded && !isSpeck) continue;
      for (let row = top; row < Math.min(top + grainSize, height); row++) {
        for (let column = left; column < Math.min(left + grainSize, width); column++) {
          values[row * width + column] = isSpeck ? 255 : values[row * width + column]! / 4;
        }
      }
    }
  }
}

function sampleColours(random: Random): { foreground: number[]; background: number[] } {
  const tintRange = random.chance(0.25) ? 70 : 10;
  const sampleColour = (level: number): number[] =>
    [0, 1, 2].map(() => level + random.uniform(-tintRange, tintRange));
  const lightLevel = random.chance(0.3) ? 255 : random.uniform(110, 250);
  const [light, dark] = [
    sampleColour(lightLevel),
    sampleColour(lightLevel * random.uniform(0, 0.5)),
  ];
  return random.chance(0.15)
    ? { foreground: light, background: dark }
    : { foreground: dark, background: light };
}

/** Imitates a camera or scanner: resolution, blur, lighting, noise and JPEG compression. */
async function simulateCapture(coverage: Coverage, random: Random): Promise<RgbImage> {
  const scale = random.chance(0.5) ? random.uniform(0.27, 0.5) : random.uniform(0.5, 1);
  const stretch = random.chance(0.35) ? random.uniform(0.6, 1.25) : 1;
  const width = Math.round(coverage.width * scale * stretch);
  const height = Math.round(coverage.height * scale);
  const maxBlur = FONT_SIZE * scale * Math.min(stretch, 1) * (random.chance(0.25) ? 0.08 : 0.04);
  const blurredValues = await sharp(coverage.values, { raw: { ...coverage, channels: 1 } })
    .resize(width, height, { fit: 'fill' })
    .blur({
      sigma: Math.max(0.3, maxBlur * random.uniform(0.3, 1)),
      minAmplitude: 0.02,
      precision: 'float',
    })
    .extractChannel(0)
    .raw()
    .toBuffer();

  const { foreground, background } = sampleColours(random);
  const isBinarised = scale > 0.45 && random.chance(0.2);
  const threshold = random.uniform(0.2, 0.45);
  const gamma = random.uniform(0.6, 1.3);
  const noise = random.uniform(0, 12);
  const shadowDepth = random.chance(0.5) ? random.uniform(-0.1, 0.4) : 0;
  const pixels = new Uint8ClampedArray(3 * width * height);
  blurredValues.forEach((value, index) => {
    const opacity = isBinarised ? Number(value / 255 > threshold) : (value / 255) ** gamma;
    const illumination = 1 - (shadowDepth * (index % width)) / width;
    const offset = random.uniform(-noise, noise);
    for (let channel = 0; channel < 3; channel++) {
      const level = opacity * foreground[channel]! + (1 - opacity) * background[channel]!;
      pixels[3 * index + channel] = level * illumination + offset;
    }
  });
  const jpeg = sharp(pixels, { raw: { width, height, channels: 3 } }).jpeg({
    quality: Math.floor(random.uniform(50, 95)),
  });
  return decodeImage(await jpeg.toBuffer(), width + height);
}

/** Renders `text` as the recogniser would receive it from a photo, with the detector's inaccuracy. */
export async function renderLineImage(text: string, font: Font, random: Random): Promise<RgbImage> {
  const glyphs = await renderGlyphs(text, font, random);
  const coverage = addMargin(glyphs, random);
  if (random.chance(0.15)) applyDotMatrix(coverage, random);
  degradePrint(coverage, random);
  const photo = await simulateCapture(coverage, random);

  const [scaleX, scaleY] = [photo.width / coverage.width, photo.height / coverage.height];
  const regionHeight = Math.max(glyphs.height, 0.7 * FONT_SIZE) * random.uniform(1, 1.55);
  const maxOffset = Math.max(0, regionHeight - glyphs.height) / 3 + 1;
  const samplePoint = (x: number): { x: number; y: number } => ({
    x: x * scaleX,
    y: (coverage.height / 2 + random.uniform(-maxOffset, maxOffset)) * scaleY,
  });
  return sampleLineImage(photo, {
    centreLine: [
      samplePoint(random.uniform(0, MARGIN)),
      samplePoint(coverage.width - random.uniform(0, MARGIN)),
    ],
    height: regionHeight * scaleY,
  });
}
