/** Illustrations for pack labels. Each fits a circle of radius 100 around the origin. */

import type { PackMotif } from '../products/productDefinition';
import { drawCircle, drawRect, fillPath, repeat, strokePath, transform } from './svg';

const HIGHLIGHT = '#ffffff8c';

/** Grows upwards from the origin. */
function drawLeaf(colour: string): string {
  return (
    fillPath('M0 0C-30-18-28-58 0-84C28-58 30-18 0 0Z', colour) +
    fillPath('M0 0C30-18 28-58 0-84Z', '#00000018') +
    strokePath('M0-4V-64M0-22l-11-12M0-22l11-12M0-40l-9-11M0-40l9-11', '#ffffff66', 2.2)
  );
}

const LEAF = drawLeaf('#3f9a4b');

function drawCitrus(peelColour: string, fleshColour: string): string {
  const segment = fillPath('M0-6L-13-40Q0-47 13-40Z', fleshColour);
  const slice =
    drawCircle(0, 0, 56, peelColour) +
    drawCircle(0, 0, 49, '#fff9e6') +
    repeat(9, (index) => transform(segment, 0, 0, index * 40));
  return (
    transform(LEAF, -20, -52, 62, 0.75) +
    drawCircle(-28, -6, 56, peelColour) +
    strokePath('M-68-14A42 42 0 0 1-42-46', HIGHLIGHT, 6) +
    drawCircle(28, 26, 58, '#00000018') +
    transform(slice, 32, 26)
  );
}

/** Draws three overlapping copies of `item`. */
function drawCluster(item: string): string {
  return transform(item, 4, -34, 12) + transform(item, -42, 26, -38) + transform(item, 42, 30, 44);
}

function drawBubble(x: number, y: number, radius: number): string {
  const bubble =
    '<circle r="40" fill="#a9dcf7" stroke="#3d9bd6" stroke-width="4"/>' +
    strokePath('M-26-6A27 27 0 0 1-6-26', '#fff', 6);
  return transform(bubble, x, y, 0, radius / 40);
}

const ALMOND =
  fillPath('M0-52C30-24 38 16 22 36C12 48-12 48-22 36C-38 16-30-24 0-52Z', '#a9622e') +
  strokePath('M0-34V36M-8-26Q-22 6-13 30M8-26Q22 6 13 30', '#d3955a', 3);

const HAZELNUT =
  fillPath('M0-46C26-34 42-14 40 10C38 50-38 50-40 10C-42-14-26-34 0-46Z', '#93501f') +
  fillPath('M-39 16Q-20 4 0 12Q20 4 39 16C32 50-32 50-39 16Z', '#dcae6e') +
  strokePath('M-12-28Q-24-18-26-4', '#ffffff66', 5);

const COFFEE_BEAN =
  '<ellipse rx="32" ry="45" fill="#56301b"/>' +
  strokePath('M2-41C-14-14 14 12-2 41', '#d9a874', 5) +
  strokePath('M-14-28Q-23-16-23-2', '#ffffff40', 4);

const BLUEBERRY =
  drawCircle(0, 0, 39, '#3b4aa3') +
  fillPath('M0-26l5 8 10-1-5 9 4 8-10-1-6 7-3-9-10-4 9-6Z', '#1e2460') +
  strokePath('M-28 4A29 29 0 0 0-10 26', '#ffffff55', 5);

const CHERRY =
  drawCircle(0, 0, 37, '#c4173a') + strokePath('M-24-4A25 25 0 0 1-10-22', HIGHLIGHT, 6);

const OLIVE =
  '<ellipse rx="25" ry="34" fill="#7f9427"/>' + strokePath('M-14-2Q-14-16-6-21', HIGHLIGHT, 5);

const GRAIN =
  fillPath('M0 0C-12-10-10-28 0-38C10-28 12-10 0 0Z', '#e7ab35') +
  fillPath('M0 0C12-10 10-28 0-38Z', '#c98a1f');

const GRAIN_EAR =
  strokePath('M0 0V-130', '#b47a1b', 4) +
  transform(GRAIN, 0, -136) +
  repeat(8, (index) =>
    transform(GRAIN, 0, -62 - 21 * Math.floor(index / 2), index % 2 ? 38 : -38, 0.88),
  );

const HONEY_CELL =
  '<path d="M0-31L27-15.5V15.5L0 31L-27 15.5V-15.5Z" fill="#f5a81c" stroke="#b9680c" stroke-width="6" stroke-linejoin="round"/>' +
  strokePath('M-16-2V-9L-3-17', HIGHLIGHT, 4);

const FARFALLA =
  fillPath(
    'M0-9L42-32l7 11-5 10 7 11-7 11 5 10-7 11L0 9L-42 32l-7-11 5-10-7-11 7-11-5-10 7-11Z',
    '#f2bd45',
  ) + strokePath('M8-4L30-14M8 4L30 14M-8-4L-30-14M-8 4L-30 14M0-7V7', '#cf8d1f', 3.5);

const CHOCOLATE_SQUARE =
  drawRect({ x: 0, y: 0, width: 42, height: 42 }, '#3f2013') +
  fillPath('M2 2H40L34 8H8V34L2 40Z', '#87502f') +
  drawRect({ x: 8, y: 8, width: 26, height: 26 }, '#62351f');

const CHILLI =
  fillPath('M-16-50C-26-10-8 34-48 80C14 62 34 0 20-48Q2-62-16-50Z', '#db2b1f') +
  fillPath('M-19-46Q0-72 23-44Q10-38 3-45Q-6-38-19-46Z', '#2f8239') +
  strokePath('M2-56Q0-76 16-82', '#2f8239', 8) +
  strokePath('M9-28Q11 4-2 30', HIGHLIGHT, 5);

const PEA = drawCircle(0, 0, 17, '#9bd84f') + drawCircle(-5, -6, 4.5, HIGHLIGHT);

const PEA_POD =
  fillPath('M-92-6C-50-44 50-44 92-6C60 46-60 46-92-6Z', '#3a9440') +
  fillPath('M-80-5C-44-30 44-30 80-5C48 28-48 28-80-5Z', '#1f6329') +
  repeat(4, (index) => transform(PEA, -48 + 32 * index, -2));

export const MOTIFS: Record<PackMotif, string> = {
  almonds: drawCluster(ALMOND),
  apple:
    strokePath('M0-38Q-2-62-12-74', '#5d3a1c', 7) +
    transform(drawLeaf('#5bb04e'), -2, -50, 58, 0.7) +
    fillPath(
      'M0-40C40-66 84-30 70 22C60 62 30 84 0 72C-30 84-60 62-70 22C-84-30-40-66 0-40Z',
      '#dd3a2c',
    ) +
    strokePath('M-54 4Q-56-22-36-30', HIGHLIGHT, 8),
  blueberries:
    transform(LEAF, 14, -18, 52) + transform(LEAF, -10, -14, -54, 0.9) + drawCluster(BLUEBERRY),
  bubbles:
    drawBubble(-22, 18, 52) +
    drawBubble(44, -30, 34) +
    drawBubble(52, 46, 21) +
    drawBubble(-26, -62, 17),
  cherries:
    strokePath('M-38 10Q-26-44 10-72Q18-24 40 20', '#4f7a2c', 6) +
    transform(LEAF, 10, -70, 104, 0.8) +
    transform(CHERRY, -40, 34) +
    transform(CHERRY, 38, 44),
  chilli: transform(CHILLI, -20, -4, 14) + transform(CHILLI, 40, 10, -4, 0.88),
  chocolate: transform(
    repeat(9, (index) =>
      transform(CHOCOLATE_SQUARE, (index % 3) * 42 - 63, Math.floor(index / 3) * 42 - 63),
    ),
    0,
    0,
    -14,
  ),
  coffee: drawCluster(COFFEE_BEAN),
  cookie:
    drawCircle(0, 3, 80, '#b87835') +
    drawCircle(-2, -1, 76, '#dda55c') +
    repeat(11, (index) =>
      transform(
        fillPath(`M${14 + index * 4.5}-9l13 2 3 12-11 6-9-8Z`, '#4b2816'),
        -2,
        0,
        index * 137.5,
      ),
    ),
  drop:
    fillPath('M0-84C24-46 58-10 58 24A58 58 0 0 1-58 24C-58-10-24-46 0-84Z', '#2f8fdb') +
    fillPath('M-58 24Q-28 6 0 26T58 24A58 58 0 0 1-58 24Z', '#1c6cb8') +
    strokePath('M-36 4Q-30-16-16-34', HIGHLIGHT, 8),
  fish:
    fillPath('M50 0L94-38Q82 0 94 38ZM-16-34L18-62L26-26ZM-4 34L22 54L26 26Z', '#17456e') +
    fillPath('M-94 0C-56-54 30-50 66 0C30 50-56 54-94 0Z', '#2a6ea6') +
    fillPath('M-92 3Q-10 16 64 3C28 50-56 52-92 3Z', '#dcebf2') +
    strokePath('M-44-24Q-30 0-44 26', '#17456e', 4) +
    drawCircle(-64, -8, 6, '#fff'),
  grain: repeat(3, (index) =>
    transform(GRAIN_EAR, 0, 86, (index - 1) * 26, index === 1 ? 1 : 0.88),
  ),
  hazelnuts:
    transform(LEAF, 16, -14, 56) + transform(LEAF, -10, -12, -56, 0.9) + drawCluster(HAZELNUT),
  honeycomb:
    HONEY_CELL +
    repeat(6, (index) =>
      transform(
        HONEY_CELL,
        54 * Math.cos((index * Math.PI) / 3),
        54 * Math.sin((index * Math.PI) / 3),
      ),
    ),
  leaves:
    transform(drawLeaf('#2d7d4c'), 0, 58, -52, 1.25) +
    transform(drawLeaf('#2d7d4c'), 0, 58, 52, 1.25) +
    transform(drawLeaf('#4aab5e'), 0, 62, 0, 1.75) +
    strokePath('M0 54V82', '#2d7d4c', 6),
  lemon: drawCitrus('#f7cb15', '#fbe05a'),
  olives:
    strokePath('M-78-22Q-10-52 74-40M-26-38V0M30-42V12', '#5d4a25', 5) +
    transform(drawLeaf('#53702f'), -34, -38, 34, 0.7) +
    transform(drawLeaf('#6c8a3e'), 18, -42, 62, 0.8) +
    transform(OLIVE, -30, 20, 12) +
    transform(OLIVE, 32, 34, -10),
  orange: drawCitrus('#f5821f', '#ffa630'),
  pasta:
    transform(FARFALLA, 0, -42, -12) +
    transform(FARFALLA, -42, 32, 40, 0.9) +
    transform(FARFALLA, 44, 28, -42, 0.9),
  peas: transform(PEA_POD, 0, -10, -24) + transform(PEA, 22, 52) + transform(PEA, 58, 36),
  strawberry:
    fillPath(
      'M0-48C40-66 76-40 64 2C54 40 22 76 0 84C-22 76-54 40-64 2C-76-40-40-66 0-48Z',
      '#e02a3c',
    ) +
    repeat(13, (index) =>
      transform(
        fillPath(`M${10 + index * 3}-4q5 4 0 8q-5-4 0-8Z`, '#ffe7a3'),
        0,
        10,
        index * 137.5,
      ),
    ) +
    repeat(5, (index) => transform(LEAF, 0, -54, 84 + index * 48, 0.52)) +
    strokePath('M0-54Q0-72 10-82', '#2f8239', 7),
  tomato:
    '<ellipse cy="10" rx="80" ry="68" fill="#e2391f"/>' +
    strokePath('M-60 8Q-58-18-40-30', HIGHLIGHT, 8) +
    repeat(5, (index) => transform(LEAF, 0, -48, 72 + index * 54, 0.5)) +
    strokePath('M0-48Q-2-68 10-76', '#2f8239', 8),
};
