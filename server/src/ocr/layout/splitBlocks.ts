import { computeMedian } from '../../math/statistics';
import { groupRows, measureRowOffset } from './groupRows';
import { type LineBox, measureWidth, sortByCentreY } from './lineBox';

/** A column of prose has at least this many full lines, each this many times wider than tall. */
const MIN_FULL_LINE_COUNT = 3;
const MIN_FULL_LINE_ASPECT_RATIO = 7;
const MIN_FULL_LINE_FRACTION = 0.5;

/** A line is full if its width is within this ratio of the width of the line above or below. */
const MIN_FULL_WIDTH_RATIO = 0.8;

/** In a table, most cells are level with a cell on the other side of the gap. */
const MAX_LEVEL_OFFSET = 0.25;
const MIN_LEVEL_FRACTION = 0.7;

/** Boxes include a margin of about this many heights at each end, which a gutter may overlap. */
const BOX_MARGIN = 0.3;

/** The spaces in a headline this much taller than the body text can be as wide as a gutter. */
const MIN_HEADLINE_HEIGHT_RATIO = 2;

const MAX_DETACHED_BOX_COUNT = 3;

/** A vertical strip without text that separates two columns, and what lies around it. */
interface ColumnSplit<Box> {
  above: Box[];
  left: Box[];
  right: Box[];
  below: Box[];
}

function isProse(boxes: readonly LineBox[]): boolean {
  const isWide = (box: LineBox): boolean =>
    measureWidth(box) >= MIN_FULL_LINE_ASPECT_RATIO * box.height;
  const wideBoxes = boxes.filter(isWide);
  const minFullWidth = MIN_FULL_WIDTH_RATIO * computeMedian(wideBoxes.map(measureWidth));
  const fullLineCount = wideBoxes.filter((box) => measureWidth(box) >= minFullWidth).length;
  return fullLineCount >= Math.max(MIN_FULL_LINE_COUNT, MIN_FULL_LINE_FRACTION * boxes.length);
}

function isTable(left: readonly LineBox[], right: readonly LineBox[]): boolean {
  const [fewerBoxes, moreBoxes] = left.length < right.length ? [left, right] : [right, left];
  const levelBoxes = fewerBoxes.filter((box) =>
    moreBoxes.some((other) => measureRowOffset(box, other) <= MAX_LEVEL_OFFSET),
  );
  return levelBoxes.length >= MIN_LEVEL_FRACTION * fewerBoxes.length;
}

/** Both lists are ordered from top to bottom. */
function areColumns(left: readonly LineBox[], right: readonly LineBox[]): boolean {
  if (left.length === 0 || right.length === 0) return false;
  const areSideBySide =
    left[0]!.centreY < right.at(-1)!.centreY && right[0]!.centreY < left.at(-1)!.centreY;
  if (!areSideBySide) return false;
  const [isLeftProse, isRightProse] = [isProse(left), isProse(right)];
  return (isLeftProse && isRightProse) || ((isLeftProse || isRightProse) && !isTable(left, right));
}

/** Returns `boxes` with the horizontal extents that a gutter must not cross. */
function createObstacles(boxes: readonly LineBox[], bodyHeight: number): LineBox[] {
  const headlines = boxes.filter(({ height }) => height > MIN_HEADLINE_HEIGHT_RATIO * bodyHeight);
  return boxes.map((box) => {
    const nextWord = headlines.includes(box)
      ? headlines.find(
          (other) =>
            Math.abs(other.left - box.right) < box.height &&
            measureRowOffset(box, other) <= MAX_LEVEL_OFFSET,
        )
      : undefined;
    const margin = BOX_MARGIN * box.height;
    return { ...box, left: box.left + margin, right: (nextWord ?? box).right - margin };
  });
}

/** Returns the index ranges of `boxes`, ordered from top to bottom, in which none crosses `x`. */
function findUncrossedRanges(boxes: readonly LineBox[], x: number): [number, number][] {
  const ranges: [number, number][] = [];
  let startIndex = 0;
  boxes.forEach(({ left, right }, index) => {
    if (left >= x || right <= x) return;
    ranges.push([startIndex, index]);
    startIndex = index + 1;
  });
  return [...ranges, [startIndex, boxes.length]];
}

/**
 * Counts the boxes at the start of `boxes` that are not in `otherColumn` and that a gap sets apart,
 * such as a short title or a page number. Those do not belong between the two columns.
 */
function countDetachedBoxes(boxes: readonly LineBox[], otherColumn: readonly LineBox[]): number {
  const count = boxes.findIndex((box) => otherColumn.includes(box));
  const gapIndex = boxes.slice(0, count).findLastIndex((box, index) => {
    const nextBox = boxes[index + 1]!;
    return Math.abs(nextBox.centreY - box.centreY) > box.height + nextBox.height;
  });
  return gapIndex < MAX_DETACHED_BOX_COUNT ? gapIndex + 1 : 0;
}

function detachHeaderAndFooter<Box extends LineBox>({
  above,
  left,
  right,
  below,
}: ColumnSplit<Box>): ColumnSplit<Box> {
  const band = sortByCentreY([...left, ...right]);
  const headerCount = countDetachedBoxes(band, left);
  const footerIndex = left.length - countDetachedBoxes(band.toReversed(), right);
  return {
    above: [...above, ...right.slice(0, headerCount)],
    left: left.slice(0, footerIndex),
    right: right.slice(headerCount),
    below: [...left.slice(footerIndex), ...below],
  };
}

/** Finds the gutter that separates the most lines. `boxes` are ordered from top to bottom. */
function findColumnSplit<Box extends LineBox>(boxes: readonly Box[]): ColumnSplit<Box> | undefined {
  const bodyHeight = computeMedian(boxes.map(({ height }) => height));
  const obstacles = createObstacles(boxes, bodyHeight);
  const step = BOX_MARGIN * bodyHeight;
  const gutterPositions = new Set(obstacles.map(({ left }) => Math.floor(left / step) * step));
  let bestSplit: ColumnSplit<Box> | undefined;
  let bestLineCount = 0;
  for (const x of [...gutterPositions].sort((first, second) => first - second)) {
    for (const [startIndex, endIndex] of findUncrossedRanges(obstacles, x)) {
      if (endIndex - startIndex <= bestLineCount) continue;
      const band = boxes.slice(startIndex, endIndex);
      const left = band.filter((box) => box.left + box.right < 2 * x);
      const right = band.filter((box) => box.left + box.right >= 2 * x);
      if (!areColumns(left, right)) continue;
      bestSplit = { above: boxes.slice(0, startIndex), left, right, below: boxes.slice(endIndex) };
      bestLineCount = band.length;
    }
  }
  return bestSplit && detachHeaderAndFooter(bestSplit);
}

/**
 * Splits a page into blocks in reading order, each a list of rows. Columns of prose become separate
 * blocks, while the cells of a table or receipt stay in their rows.
 */
export function splitBlocks<Box extends LineBox>(boxes: readonly Box[]): Box[][][] {
  if (boxes.length === 0) return [];
  const split = findColumnSplit(sortByCentreY(boxes));
  if (split === undefined) return [groupRows(boxes)];
  return [split.above, split.left, split.right, split.below].flatMap((part) => splitBlocks(part));
}
