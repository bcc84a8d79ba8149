import { type LineBox, sortByCentreY } from './lineBox';

/** Limits for two boxes in one row, in multiples of the smaller height. */
const MAX_VERTICAL_OFFSET = 0.5;
const MAX_HORIZONTAL_OVERLAP = 1.5;

/** A box can only belong to one of the latest rows, because boxes are added from the top down. */
const CANDIDATE_ROW_COUNT = 3;

function measureGap(first: LineBox, second: LineBox): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** Compares the ends that face each other, which stay level where a page curves. */
export function measureRowOffset(first: LineBox, second: LineBox): number {
  const [left, right] = first.left < second.left ? [first, second] : [second, first];
  return Math.abs(left.rightY - right.leftY) / Math.min(left.height, right.height);
}

function measureOffsetFromRow(box: LineBox, row: readonly LineBox[]): number {
  const neighbour = row.reduce((nearest, other) =>
    measureGap(box, other) < measureGap(box, nearest) ? other : nearest,
  );
  const height = Math.min(box.height, neighbour.height);
  return measureGap(box, neighbour) < -MAX_HORIZONTAL_OVERLAP * height
    ? Infinity
    : measureRowOffset(box, neighbour);
}

/** Groups `boxes` into rows from top to bottom, each ordered from left to right. */
export function groupRows<Box extends LineBox>(boxes: readonly Box[]): Box[][] {
  const rows: Box[][] = [];
  for (const box of sortByCentreY(boxes)) {
    const candidateRows = rows.slice(-CANDIDATE_ROW_COUNT);
    const offsets = candidateRows.map((row) => measureOffsetFromRow(box, row));
    const minOffset = Math.min(...offsets);
    if (minOffset <= MAX_VERTICAL_OFFSET) candidateRows[offsets.indexOf(minOffset)]!.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}
