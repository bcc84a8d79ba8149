import { DENOMINATIONS } from '@siskin/contract';
import sharp from 'sharp';

const WIDTH = 1080;
const HEIGHT = 1440;
const PIXELS_PER_MM = 10.5;

/** Coin faces use coordinates in which the coin has radius 100 around the origin. */
interface CoinDesign {
  valueMinor: number;
  relief: string;
}

function drawText(text: string, x: number, y: number, size: number): string {
  return `<text x="${x}" y="${y}" font-size="${size}">${text}</text>`;
}

/** Sets `text` along the rim. A negative `stepDegrees` sets it upright at the bottom. */
function drawArcText(text: string, centreDegrees: number, stepDegrees: number, size = 17): string {
  const baseline = stepDegrees > 0 ? -87 + 0.73 * size : 87;
  const letters = [...text].map((letter, index) => {
    const angle = centreDegrees + (index - (text.length - 1) / 2) * stepDegrees;
    return `<g transform="rotate(${angle})">${drawText(letter, 0, baseline, size)}</g>`;
  });
  return letters.join('');
}

function drawEngraving(outline: string): string {
  return `<path d="${outline}" fill="none" stroke="black" stroke-opacity="0.4" stroke-width="2.2"/>`;
}

const FACE_LINES = 'M-37-21q7-4 14 0M-35-15h9M-44 4q5 2 8-3M-40 14h10M-27 34q20-2 28-20';

const QUARTER: CoinDesign = {
  valueMinor: 25,
  relief: [
    `<path d="M-30-50C-16-68 20-68 34-46C44-32 50-14 47 4C46 12 42 16 40 20L54 22L52 32L60 48L50 54
      L38 32L32 34L38 54C14 54-6 60-24 68C-24 58-16 50-18 40C-24 38-34 40-39 35C-43 30-38 24-40 20
      L-42 13L-40 7L-49 2L-39-19C-41-28-37-42-30-50Z"/>`,
    drawEngraving(FACE_LINES),
    drawEngraving(`M-24-50q14 10 12 26q8 10 6 26M-12-54q24 0 36 20M-4-40q24 4 38 22M2-20q18-6 34 8
      M2-8q18-6 38 8M4 4q16-4 32 8M38 22l8 10`),
    drawArcText('LIBERTY', 0, 15, 21),
    drawArcText('1996', 0, -11, 19),
    drawText('IN GOD', -62, 32, 8),
    drawText('WE TRUST', -52, 47, 8),
  ].join(''),
};

const DIME: CoinDesign = {
  valueMinor: 10,
  relief: [
    `<g transform="translate(6 0) scale(1.15)">
      <path d="M-32-48C-22-68 20-72 40-52C54-38 54-12 42 6C36 16 36 28 42 42C24 44 6 54-10 66
        C-12 56-14 48-18 40C-24 38-34 40-39 35C-43 30-38 24-40 20L-42 13L-40 7L-49 2L-39-19
        C-40-28-37-40-32-48Z"/>
      ${drawEngraving(FACE_LINES)}
      ${drawEngraving(`M-26-50q18 2 18 18l10 14M-12-58q30-2 48 16M0-44q26 0 42 18M12-26q18 2 28 16
        M8-12q12-10 14 4q-2 14-12 14`)}
    </g>`,
    drawArcText('LIBERTY', -68, 14, 21),
    drawText('IN GOD', -47, 56, 8),
    drawText('WE TRUST', -32, 68, 8),
    drawText('2004', 42, 70, 14),
  ].join(''),
};

const COINS = [
  { design: QUARTER, x: 390, y: 470, degrees: -14 },
  { design: QUARTER, x: 700, y: 690, degrees: 24 },
  { design: QUARTER, x: 420, y: 1000, degrees: 8 },
  { design: DIME, x: 380, y: 735, degrees: 31 },
  { design: DIME, x: 700, y: 970, degrees: -22 },
];

/** The brightness of a shape is its height, which the filter lights from the upper left. */
const DEFINITIONS = `
  <filter id="emboss" color-interpolation-filters="sRGB">
    <feColorMatrix type="luminanceToAlpha"/>
    <feGaussianBlur stdDeviation="1.3"/>
    <feDiffuseLighting surfaceScale="5" diffuseConstant="1.05" lighting-color="#dcdad5">
      <feDistantLight azimuth="235" elevation="48"/>
    </feDiffuseLighting>
    <feComposite operator="in" in2="SourceAlpha"/>
  </filter>
  <filter id="shadow"><feGaussianBlur stdDeviation="3"/></filter>
  <linearGradient id="sheen" x2="1" y2="1">
    <stop stop-color="white" stop-opacity="0.3"/>
    <stop offset="1" stop-color="black" stop-opacity="0.2"/>
  </linearGradient>
  <radialGradient id="surface" r="0.8">
    <stop stop-color="#3d5560"/><stop offset="1" stop-color="#263840"/>
  </radialGradient>`;

function drawCoin({ design, x, y, degrees }: (typeof COINS)[number]): string {
  const denomination = DENOMINATIONS.USD.find(({ valueMinor }) => valueMinor === design.valueMinor);
  const scale = (denomination!.diameterMm * PIXELS_PER_MM) / 200;
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <circle cx="3" cy="5" r="100" opacity="0.5" filter="url(#shadow)"/>
    <g filter="url(#emboss)">
      <circle r="96.5" stroke="white" stroke-width="7"/>
      <g transform="rotate(${degrees})" fill="white" font-family="serif" font-weight="bold"
        text-anchor="middle">${design.relief}</g>
    </g>
    <circle r="100" fill="url(#sheen)"/>
  </g>`;
}

/** Returns a JPEG of three quarters and two dimes, $0.95, at their true relative diameters. */
export function drawCoinPicture(): Promise<Buffer> {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}">
    <defs>${DEFINITIONS}</defs>
    <rect width="100%" height="100%" fill="url(#surface)"/>
    ${COINS.map(drawCoin).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
