import { computeMedian } from '../../math/statistics';
import { measureWidth, type RecognisedLine } from './lineBox';
import { splitBlocks } from './splitBlocks';

/** Distances in multiples of the line height. */
const MIN_CELL_GAP = 2;
const MIN_INDENT = 0.6;
const MIN_BLANK_LINE_PITCH = 2.1;
const MAX_PROSE_PITCH = 3;

/** A pitch this much larger than the pitches around it separates paragraphs. */
const MIN_PARAGRAPH_PITCH_RATIO = 1.35;
const MAX_HEIGHT_RATIO = 1.5;

/** Margins and pitch are taken from this many rows on each side, as text may flow round a picture. */
const NEIGHBOUR_ROW_COUNT = 2;

const MIN_PROSE_LINE_LENGTH = 18;
const MIN_PROSE_WORD_COUNT = 3;
const MAX_LIST_ITEM_LENGTH = 40;

/** Allows for the space, and for letters that are wider than average. */
const WORD_FIT_TOLERANCE = 3;

/** Full lines form a paragraph only if this share of their breaks falls inside a sentence. */
const MIN_CONTINUATION_FRACTION = 1 / 3;

const LIST_MARKER_PATTERN = /^(?:•|[-*—] |\(?(?:\d{1,2}|[a-z]|[ivx]{2,4})\) |\d{1,2}\. ?\p{L})/u;
const TRAILING_PRICE_PATTERN = /(?:\d[.,]\d\d|\d ?€|[€£$] ?\d+)(?: [A-Z])?$/;
const PROSE_PUNCTUATION_PATTERN = /^•|\p{L}[.,;!?]|\p{L}-$/u;
const HYPHENATED_END_PATTERN = /\p{L}-$/u;
const LOWER_CASE_START_PATTERN = /^\p{Ll}/u;

interface Row extends RecognisedLine {
  hasCells: boolean;
}

interface Paragraph {
  rows: Row[];
  isAfterGap: boolean;
}

function mergeRow(lines: readonly RecognisedLine[]): Row {
  const widestLine = lines.reduce((widest, line) =>
    measureWidth(line) > measureWidth(widest) ? line : widest,
  );
  const text = lines.map((line) => line.text).join(' ');
  const hasCells = lines
    .slice(1)
    .some((line, index) => line.left - lines[index]!.right > MIN_CELL_GAP * widestLine.height);
  return { ...widestLine, left: lines[0]!.left, right: lines.at(-1)!.right, text, hasCells };
}

function isProseRow({ text, hasCells }: Row): boolean {
  return (
    !hasCells &&
    text.length >= MIN_PROSE_LINE_LENGTH &&
    (HYPHENATED_END_PATTERN.test(text) || text.split(' ').length >= MIN_PROSE_WORD_COUNT) &&
    !TRAILING_PRICE_PATTERN.test(text)
  );
}

function continuesSentence(row: Row, nextRow: Row): boolean {
  return LOWER_CASE_START_PATTERN.test(nextRow.text) || /\p{Ll}[,-]$| \p{Ll}{1,3}$/u.test(row.text);
}

/** Returns the distance from the previous row to `rows[index]`. */
function measurePitch(rows: readonly Row[], index: number): number {
  return rows[index]!.centreY - rows[index - 1]!.centreY;
}

/** Whether the text of `rows[index - 1]` looks as if it had run out of room and wrapped. */
function isWrapped(rows: readonly Row[], index: number): boolean {
  const [previousRow, row, nextRow] = [rows[index - 1]!, rows[index]!, rows[index + 1]];
  if (!isProseRow(previousRow) || row.hasCells || LIST_MARKER_PATTERN.test(row.text)) return false;

  const heights = [previousRow.height, row.height];
  if (Math.max(...heights) > MAX_HEIGHT_RATIO * Math.min(...heights)) return false;

  const neighbours = rows.slice(
    Math.max(0, index - 1 - NEIGHBOUR_ROW_COUNT),
    index + NEIGHBOUR_ROW_COUNT,
  );
  const pitches = neighbours.slice(1).map((_, offset) => measurePitch(neighbours, offset + 1));
  const pitch = measurePitch(rows, index);
  const isLowerCase = LOWER_CASE_START_PATTERN.test(row.text);
  if (pitch > MIN_PARAGRAPH_PITCH_RATIO * Math.min(...pitches) && !isLowerCase) return false;
  if (pitch > MAX_PROSE_PITCH * row.height) return false;
  if (isLowerCase && HYPHENATED_END_PATTERN.test(previousRow.text)) return true;

  const isIndented = [previousRow, nextRow ?? previousRow].every(
    (other) => row.left - other.left > MIN_INDENT * row.height,
  );
  if (isIndented && /[.!?:"]$/.test(previousRow.text) && !isLowerCase) return false;

  // The margin narrows beside a picture, so mid-sentence the nearer adjacent edge is enough.
  const adjacentEdges = [row.right, rows[index - 2]?.right ?? Infinity];
  const rightMargin = isLowerCase
    ? Math.min(...adjacentEdges)
    : Math.max(row.right, computeMedian(neighbours.map(({ right }) => right)));
  const characterWidth = measureWidth(previousRow) / previousRow.text.length;
  const firstWordLength = row.text.split(' ')[0]!.length;
  return previousRow.right + (firstWordLength + WORD_FIT_TOLERANCE) * characterWidth > rightMargin;
}

/** Tells wrapped prose from a list whose items happen to be of similar length. */
function isProseParagraph(rows: readonly Row[]): boolean {
  const laterRows = rows.slice(1);
  const continuations = laterRows.filter((row, index) => continuesSentence(rows[index]!, row));
  return (
    continuations.length >= MIN_CONTINUATION_FRACTION * laterRows.length &&
    rows.some(
      ({ text }) => text.length > MAX_LIST_ITEM_LENGTH || PROSE_PUNCTUATION_PATTERN.test(text),
    )
  );
}

function groupParagraphs(rows: readonly Row[]): Paragraph[] {
  const candidates: Paragraph[] = [];
  rows.forEach((row, index) => {
    if (index > 0 && isWrapped(rows, index)) {
      candidates.at(-1)!.rows.push(row);
      return;
    }
    const isAfterGap =
      index === 0 ||
      measurePitch(rows, index) >
        MIN_BLANK_LINE_PITCH * Math.max(row.height, rows[index - 1]!.height);
    candidates.push({ rows: [row], isAfterGap });
  });

  return candidates.flatMap((paragraph) =>
    isProseParagraph(paragraph.rows)
      ? [paragraph]
      : paragraph.rows.map((row, index) => ({
          rows: [row],
          isAfterGap: index === 0 && paragraph.isAfterGap,
        })),
  );
}

function joinWrappedText(text: string, continuation: string): string {
  if (!HYPHENATED_END_PATTERN.test(text.slice(-2))) return `${text} ${continuation}`;
  return (LOWER_CASE_START_PATTERN.test(continuation) ? text.slice(0, -1) : text) + continuation;
}

function isWrappedProse({ rows }: Paragraph): boolean {
  return rows.length > 1 && !LIST_MARKER_PATTERN.test(rows[0]!.text);
}

/** Whether the sentence at the end of one column carries on at the top of the next. */
function continuesInNextBlock(paragraph: Paragraph, nextParagraph: Paragraph): boolean {
  const lastRow = paragraph.rows.at(-1)!;
  return (
    (isWrappedProse(paragraph) || isWrappedProse(nextParagraph)) &&
    isProseRow(lastRow) &&
    /[\p{L},-]$/u.test(lastRow.text) &&
    LOWER_CASE_START_PATTERN.test(nextParagraph.rows[0]!.text)
  );
}

/** Returns the text in reading order. Wrapped prose is joined, and other lines keep their breaks. */
export function composeText(lines: readonly RecognisedLine[]): string {
  const paragraphs: Paragraph[] = [];
  for (const block of splitBlocks(lines)) {
    const blockParagraphs = groupParagraphs(block.map(mergeRow));
    const lastParagraph = paragraphs.at(-1);
    if (lastParagraph && continuesInNextBlock(lastParagraph, blockParagraphs[0]!)) {
      lastParagraph.rows.push(...blockParagraphs.shift()!.rows);
    }
    paragraphs.push(...blockParagraphs);
  }

  return paragraphs
    .map((paragraph, index) => {
      const text = paragraph.rows.map((row) => row.text).reduce(joinWrappedText);
      if (index === 0) return text;
      const needsBlankLine =
        paragraph.isAfterGap || isWrappedProse(paragraph) || isWrappedProse(paragraphs[index - 1]!);
      return (needsBlankLine ? '\n\n' : '\n') + text;
    })
    .join('');
}
