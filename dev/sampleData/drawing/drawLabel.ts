import type { PackDesign, PackPattern, ProductDefinition } from '../products/productDefinition';
import { MOTIFS } from './motifs';
import { clip, drawCircle, drawRect, fillPath, repeat, transform, type Size } from './svg';
import { drawText, measureText, type TextStyle } from './text';

const MOTIF_RADIUS = 100;
const PLATE_COLOUR = '#fffdf6';

/** Each pattern surrounds a motif at the origin, and stays below the text at y = -110. */
const PATTERNS: Record<PackPattern, (colour: string) => string> = {
  arch: (colour) =>
    fillPath('M-136 400V26A136 136 0 0 1 136 26V400Z', `${colour}55`) +
    fillPath('M-116 400V20A116 116 0 0 1 116 20V400Z', colour),
  checks: (colour) =>
    repeat(13, (index) =>
      drawRect({ x: index * 48 - 300, y: -24, width: 24, height: 400 }, `${colour}99`),
    ) +
    repeat(6, (index) =>
      drawRect({ x: -300, y: index * 48 - 24, width: 600, height: 24 }, `${colour}99`),
    ),
  dots: (colour) =>
    repeat(160, (index) => {
      const row = Math.floor(index / 16);
      return drawCircle(
        (index % 16) * 36 - 288 + (row % 2) * 18,
        row * 30 - 70,
        4 + row * 1.3,
        colour,
      );
    }),
  hills: (colour) =>
    fillPath('M-300-10Q-150-90 0-20T300-50V400H-300Z', `${colour}66`) +
    fillPath('M-300 70Q-140-10 20 40T300 0V400H-300Z', colour),
  rays: (colour) =>
    repeat(11, (index) => transform(fillPath('M0 0L-34 500H34Z', colour), 0, 0, (index - 5) * 20)),
  stripes: (colour) =>
    repeat(17, (index) => fillPath(`M${index * 44 - 260}-30h22l-220 300h-22Z`, colour)),
  waves: (colour) =>
    repeat(4, (index) =>
      fillPath(
        `M${-320 - index * 22} ${index * 40 - 30}q22-20 44 0${'t44 0'.repeat(16)}V400H-400Z`,
        `${colour}77`,
      ),
    ),
};

/** Splits `title` into the two lines that are closest in length. */
function balanceLines(title: string): string[] {
  const words = title.split(' ');
  const splits = words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')]);
  const getLongestLength = (lines: string[]): number =>
    Math.max(...lines.map((line) => line.length));
  return (
    splits.sort((left, right) => getLongestLength(left) - getLongestLength(right))[0] ?? [title]
  );
}

function drawTitle(title: string, colour: string, { width, height }: Size): string {
  const lines = balanceLines(title);
  const unitStyle: TextStyle = { size: 1, colour, weight: 'extraBold', letterSpacing: -0.02 };
  const unitWidth = Math.max(...lines.map((line) => measureText(line, unitStyle)));
  const size = Math.min((width * 0.82) / unitWidth, (height * 0.25) / lines.length);
  const firstBaselineY = height * 0.29 + size * (0.85 - lines.length / 2);
  return lines
    .map((line, index) =>
      drawText(line, width / 2, firstBaselineY + index * size, { ...unitStyle, size }),
    )
    .join('');
}

/** Draws the front label of a pack, with its top left corner at the origin. */
export function drawLabel(product: ProductDefinition, design: PackDesign, size: Size): string {
  const { width, height } = size;
  const [backgroundColour, textColour, patternColour] = design.colours;
  const motifScale = Math.min(width * 0.37, height * 0.205) / MOTIF_RADIUS;
  const illustration =
    PATTERNS[design.pattern](patternColour) +
    drawCircle(0, 0, MOTIF_RADIUS, PLATE_COLOUR) +
    transform(MOTIFS[design.motif], 0, 0, 0, 0.94);
  const footer = { x: 0, y: height * 0.91, width, height: height * 0.09 };
  const content = [
    drawRect({ x: 0, y: 0, width, height }, backgroundColour),
    transform(illustration, width / 2, height * 0.675, 0, motifScale),
    drawText(product.brand.toUpperCase(), width / 2, height * 0.115, {
      size: Math.max(22, height * 0.058),
      colour: textColour,
      weight: 'extraBold',
      letterSpacing: 0.09,
      maxWidth: width * 0.78,
    }),
    drawTitle(design.title ?? product.name, textColour, size),
    drawRect(footer, textColour),
    drawText(product.netContent, width / 2, height * 0.972, {
      size: height * 0.05,
      colour: backgroundColour,
      weight: 'semiBold',
    }),
  ];
  return clip(content.join(''), `label-${product.barcode}`, `M0 0H${width}V${height}H0Z`);
}
