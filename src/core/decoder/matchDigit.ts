export const RUNS_PER_DIGIT = 4;
export const MODULES_PER_DIGIT = 7;

/** The run widths of the digits 0 to 9 in number sets A and C. Set B has them reversed. */
const DIGIT_WIDTHS = [
  '3211',
  '2221',
  '2122',
  '1411',
  '1132',
  '1231',
  '1114',
  '1312',
  '1213',
  '3112',
];

/** Bar widths suffer from blur and ink spread; they only separate 1 from 7 and 2 from 8. */
const BAR_WIDTH_WEIGHT = 0.25;

type Parity = 'A' | 'B';

export interface DigitMatch {
  digit: number;
  parity: Parity;
  /** The squared distance to the digit's pattern, in modules. */
  error: number;
  /** How much larger the error of the second-best digit is. */
  margin: number;
}

function createPattern(widths: string[], digit: number, parity: Parity) {
  const [first = 0, second = 0, third = 0] = widths.map(Number);
  return {
    digit,
    parity,
    firstPair: first + second,
    secondPair: second + third,
    alternateRuns: first + third,
  };
}

const PATTERNS = DIGIT_WIDTHS.flatMap((widths, digit) => [
  createPattern([...widths], digit, 'A'),
  createPattern([...widths].reverse(), digit, 'B'),
]);

/**
 * Finds the digit closest to the four runs from `index`. It compares the distances between edges
 * of the same direction, which ink spread does not change. `excessModules` is how much wider than
 * nominal the runs of the first run's colour are.
 */
export function matchDigit(
  runs: readonly number[],
  index: number,
  excessModules: number,
): DigitMatch {
  const first = runs[index]!;
  const second = runs[index + 1]!;
  const third = runs[index + 2]!;
  const scale = MODULES_PER_DIGIT / (first + second + third + runs[index + 3]!);
  const firstPair = (first + second) * scale;
  const secondPair = (second + third) * scale;
  const alternateRuns = (first + third) * scale - 2 * excessModules;

  let best: DigitMatch = { digit: 0, parity: 'A', error: Infinity, margin: Infinity };
  for (const pattern of PATTERNS) {
    const error =
      (firstPair - pattern.firstPair) ** 2 +
      (secondPair - pattern.secondPair) ** 2 +
      BAR_WIDTH_WEIGHT * (alternateRuns - pattern.alternateRuns) ** 2;
    if (error < best.error) {
      best = { digit: pattern.digit, parity: pattern.parity, error, margin: best.error - error };
    } else {
      best.margin = Math.min(best.margin, error - best.error);
    }
  }
  return best;
}
