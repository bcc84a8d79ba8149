/** Text is drawn as outlines of the app's typeface, so that no installed font affects it. */

import { readFileSync } from 'node:fs';

import opentype, { type Font } from 'opentype.js';

import { fillPath, transform } from './svg';

function loadFont(weightName: string): Font {
  const path = require.resolve(
    `@expo-google-fonts/atkinson-hyperlegible-next/${weightName}/AtkinsonHyperlegibleNext_${weightName}.ttf`,
  );
  return opentype.parse(new Uint8Array(readFileSync(path)).buffer);
}

const FONTS = {
  regular: loadFont('400Regular'),
  semiBold: loadFont('600SemiBold'),
  extraBold: loadFont('800ExtraBold'),
};

export interface TextStyle {
  size: number;
  colour: string;
  weight: keyof typeof FONTS;
  /** In ems. */
  letterSpacing?: number;
  /** The text is centred on `x` by default. */
  align?: 'start' | 'end';
  /** The size is reduced until the text fits. */
  maxWidth?: number;
}

export function measureText(text: string, { size, weight, letterSpacing }: TextStyle): number {
  return FONTS[weight].getAdvanceWidth(text, size, { letterSpacing });
}

export function drawText(text: string, x: number, baselineY: number, style: TextStyle): string {
  const { size, colour, weight, letterSpacing, align, maxWidth = Infinity } = style;
  const naturalWidth = measureText(text, style);
  const width = Math.min(naturalWidth, maxWidth);
  const left = x - width * (align === undefined ? 0.5 : { start: 0, end: 1 }[align]);
  const font = FONTS[weight];
  // Glyphs are serialised in font units: opentype.js writes NaN for some fractional coordinates.
  let glyphs = '';
  font.forEachGlyph(text, 0, 0, font.unitsPerEm, { letterSpacing }, (glyph, glyphX) => {
    const pathData = glyph.getPath(0, 0, font.unitsPerEm).toPathData(1);
    glyphs += transform(fillPath(pathData, colour), glyphX, 0);
  });
  return transform(glyphs, left, baselineY, 0, (size * width) / naturalWidth / font.unitsPerEm);
}

export function wrapText(text: string, maxWidth: number, style: TextStyle): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && measureText(extendedLine, style) <= maxWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}
