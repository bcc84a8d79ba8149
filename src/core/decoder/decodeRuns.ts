import type { ScannedCode } from '../codes/codePayload';
import { matchDigit, MODULES_PER_DIGIT, RUNS_PER_DIGIT, type DigitMatch } from './matchDigit';
import { MIN_RUN_COUNT, SYMBOL_LAYOUTS, type SymbolLayout } from './symbolLayouts';

/** The standard asks for 7 or more, but real labels are often cut closer. */
const MIN_QUIET_ZONE_MODULES = 3;

/** The largest error of the width of a guard's bar and space together, which is 2 modules. */
const MAX_GUARD_ERROR_MODULES = 0.8;

/** Perspective and curved packs change the width gradually from one digit to the next. */
const MAX_DIGIT_WIDTH_RATIO = 1.3;

const MAX_DIGIT_ERROR = 0.6;

/**
 * The check digit detects any one wrong digit, so a misread needs two. The margins of the two least
 * certain digits must add up to this.
 */
const MIN_TWO_DIGIT_MARGIN = 0.5;

function measureModuleWidth(runs: readonly number[], digitIndex: number): number {
  let width = 0;
  for (let offset = 0; offset < RUNS_PER_DIGIT; offset += 1) width += runs[digitIndex + offset]!;
  return width / MODULES_PER_DIGIT;
}

function hasQuietZone(runs: readonly number[], spaceIndex: number, digitIndex: number): boolean {
  return runs[spaceIndex]! >= MIN_QUIET_ZONE_MODULES * measureModuleWidth(runs, digitIndex);
}

/** Returns how many modules wider than nominal the guard bars are, or null if a guard is invalid. */
function measureInkSpread(
  runs: readonly number[],
  start: number,
  layout: SymbolLayout,
): number | null {
  let spreadSum = 0;
  let pairCount = 0;
  for (const { offset, runCount, digitOffset } of layout.guards) {
    const moduleWidth = measureModuleWidth(runs, start + digitOffset);
    for (let pairOffset = offset; pairOffset < offset + runCount - 1; pairOffset += 1) {
      const first = runs[start + pairOffset]! / moduleWidth;
      const second = runs[start + pairOffset + 1]! / moduleWidth;
      if (Math.abs(first + second - 2) > MAX_GUARD_ERROR_MODULES) return null;
      spreadSum += (pairOffset % 2 === 0 ? first - second : second - first) / 2;
      pairCount += 1;
    }
  }
  return spreadSum / pairCount;
}

function hasEvenDigitWidths(runs: readonly number[], start: number, layout: SymbolLayout): boolean {
  const widths = layout.digitOffsets.map((offset) => measureModuleWidth(runs, start + offset));
  return widths.every((width, index) => {
    const ratio = width / (widths[index - 1] ?? width);
    return Math.max(ratio, 1 / ratio) <= MAX_DIGIT_WIDTH_RATIO;
  });
}

function isUnambiguous(matches: readonly DigitMatch[]): boolean {
  const [lowest = 0, secondLowest = 0] = matches
    .map(({ margin }) => margin)
    .sort((left, right) => left - right);
  return (
    lowest + secondLowest >= MIN_TWO_DIGIT_MARGIN &&
    matches.every(({ error }) => error <= MAX_DIGIT_ERROR)
  );
}

/** Decodes a symbol whose first bar is `runs[start]`. */
function decodeSymbol(
  runs: readonly number[],
  start: number,
  layout: SymbolLayout,
): ScannedCode | null {
  const end = start + layout.runCount;
  if (end >= runs.length || !hasQuietZone(runs, end, start + layout.digitOffsets.at(-1)!))
    return null;
  const inkSpread = measureInkSpread(runs, start, layout);
  if (inkSpread === null || !hasEvenDigitWidths(runs, start, layout)) return null;

  const matches = layout.digitOffsets.map((offset) =>
    matchDigit(runs, start + offset, offset % 2 === 0 ? inkSpread : -inkSpread),
  );
  if (!isUnambiguous(matches)) return null;
  return layout.createCode(
    matches.map(({ digit }) => digit).join(''),
    matches.map(({ parity }) => parity).join(''),
  );
}

function decodeForwards(runs: readonly number[]): ScannedCode[] {
  const startGuardRunCount = 3;
  const codes: ScannedCode[] = [];
  for (let start = 1; start + MIN_RUN_COUNT < runs.length; start += 2) {
    if (!hasQuietZone(runs, start - 1, start + startGuardRunCount)) continue;
    for (const layout of SYMBOL_LAYOUTS) {
      const code = decodeSymbol(runs, start, layout);
      if (code !== null) codes.push(code);
    }
  }
  return codes;
}

/** Finds the symbols, in either direction, among run widths that start and end with a space. */
export function decodeRuns(runs: readonly number[]): ScannedCode[] {
  return [...decodeForwards(runs), ...decodeForwards([...runs].reverse())];
}
