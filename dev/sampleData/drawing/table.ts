/** A wooden table seen from above, which is the background of the sample pictures. */

import type { Sharp } from 'sharp';

import { MOTIFS } from './motifs';
import {
  drawCircle,
  drawRect,
  drawShadow,
  renderSvg,
  repeat,
  strokePath,
  transform,
  type Size,
} from './svg';

export const PICTURE_SIZE: Size = { width: 1080, height: 1440 };
export const PICTURE_CENTRE = { x: PICTURE_SIZE.width / 2, y: PICTURE_SIZE.height / 2 };

const PLANK_COLOURS = ['#c99b66', '#d2a672', '#c5955f', '#cfa26d', '#c89963'];
const PLANK_WIDTH = PICTURE_SIZE.width / PLANK_COLOURS.length;

function drawPlank(colour: string, plankIndex: number): string {
  const grain = repeat(9, (index) => {
    const bend = 16 * Math.sin(plankIndex * 2.3 + index * 0.7);
    const x = 14 + index * 23 + 6 * Math.sin(plankIndex + index * 2.9);
    return strokePath(
      `M${x} 0q${bend} 240 0 480t0 480t0 480`,
      '#7a4a1c14',
      1.5 + (index % 3) * 1.5,
    );
  });
  const board = drawRect({ x: 0, y: 0, width: PLANK_WIDTH, height: PICTURE_SIZE.height }, colour);
  const joint = strokePath(`M0 0V${PICTURE_SIZE.height}`, '#6b3f1650', 4);
  return transform(board + grain + joint, plankIndex * PLANK_WIDTH, 0);
}

const TABLE = PLANK_COLOURS.map(drawPlank).join('');

function drawSaucer(radius: number, colour: string): string {
  const bounds = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  return (
    drawShadow(bounds, radius) +
    drawCircle(0, 0, radius, colour) +
    drawCircle(0, 0, radius * 0.78, '#0000000d')
  );
}

const COFFEE_CUP =
  drawSaucer(150, '#f4f1ea') +
  drawCircle(5, 9, 102, '#0000001c') +
  drawRect({ x: 80, y: -18, width: 76, height: 36 }, '#fff', 18) +
  drawCircle(0, 0, 100, '#fff') +
  drawCircle(0, 0, 84, '#8a5429') +
  drawCircle(2, 3, 76, '#b57b43') +
  '<path d="M0 48C-70 0-40-58 0-24C40-58 70 0 0 48Z" fill="#f6e7cf"/>';

const NAPKIN_BOUNDS = { x: -230, y: -230, width: 460, height: 460 };
const NAPKIN =
  drawShadow(NAPKIN_BOUNDS, 8) +
  drawRect(NAPKIN_BOUNDS, '#47695c', 8) +
  repeat(3, (index) => {
    const offset = 160 + index * 18;
    return strokePath(`M${offset} -228V228M-228 ${-offset}H228`, '#f4f1ea70', 5);
  });

/** Objects at the edges of the picture, clear of the subject. */
export const TABLE_PROPS =
  transform(NAPKIN, 70, 1390, 18) +
  transform(drawSaucer(140, '#f4f1ea') + transform(MOTIFS.lemon, 0, 0, 20, 1.1), 130, 1330) +
  transform(COFFEE_CUP, 930, 110, 130) +
  transform(MOTIFS.leaves, 90, 130, 130, 1.5) +
  transform(MOTIFS.almonds, 960, 1330, 30, 0.7);

/** Renders `content` on the table. */
export function renderOnTable(content: string): Sharp {
  return renderSvg(TABLE + content, PICTURE_SIZE);
}
