import { expandUpcE, padToGtin } from '@siskin/contract';

import type { ScannedCode } from '../codes/codePayload';
import { RUNS_PER_DIGIT } from './matchDigit';

export interface SymbolLayout {
  runCount: number;
  /** Offsets of the digits' first runs from the symbol's first bar. */
  digitOffsets: number[];
  /** The guard patterns, whose runs are all one module wide, and the digit beside each. */
  guards: { offset: number; runCount: number; digitOffset: number }[];
  /** Returns null unless `parities` and the check digit are valid. */
  createCode: (digits: string, parities: string) => ScannedCode | null;
}

/** The parities of an EAN-13's left half, indexed by the leading digit that they encode. */
const EAN_13_PARITIES =
  'AAAAAA AABABB AABBAB AABBBA ABAABB ABBAAB ABBBAA ABABAB ABABBA ABBABA'.split(' ');

/**
 * The parities of a UPC-E, indexed by its check digit. Number system 1 is left out: GS1 does not
 * assign it, and its parities are those of the left half of an EAN-13.
 */
const UPC_E_PARITIES =
  'BBBAAA BBABAA BBAABA BBAAAB BABBAA BAABBA BAAABB BABABA BABAAB BAABAB'.split(' ');

/** A symbol alternates guard patterns of `guardRunCounts` runs with groups of `groupSize` digits. */
function createLayout(
  guardRunCounts: number[],
  groupSize: number,
  createCode: SymbolLayout['createCode'],
): SymbolLayout {
  const layout: SymbolLayout = { runCount: 0, digitOffsets: [], guards: [], createCode };
  for (const [guardIndex, runCount] of guardRunCounts.entries()) {
    for (let index = 0; guardIndex > 0 && index < groupSize; index += 1) {
      layout.digitOffsets.push(layout.runCount);
      layout.runCount += RUNS_PER_DIGIT;
    }
    const digitOffset = layout.digitOffsets.at(-1) ?? runCount;
    layout.guards.push({ offset: layout.runCount, runCount, digitOffset });
    layout.runCount += runCount;
  }
  return layout;
}

function createEan13Code(digits: string, parities: string): ScannedCode | null {
  const leadingDigit = EAN_13_PARITIES.findIndex((leftHalf) => `${leftHalf}AAAAAA` === parities);
  if (leadingDigit < 0 || padToGtin(leadingDigit + digits) === null) return null;
  return leadingDigit === 0
    ? { symbology: 'upc_a', raw: digits }
    : { symbology: 'ean13', raw: leadingDigit + digits };
}

function createEan8Code(digits: string, parities: string): ScannedCode | null {
  return parities.includes('B') || padToGtin(digits) === null
    ? null
    : { symbology: 'ean8', raw: digits };
}

function createUpcECode(digits: string, parities: string): ScannedCode | null {
  const checkDigit = UPC_E_PARITIES.indexOf(parities);
  const raw = `0${digits}${checkDigit}`;
  return checkDigit < 0 || expandUpcE(raw) === null ? null : { symbology: 'upc_e', raw };
}

export const SYMBOL_LAYOUTS: readonly SymbolLayout[] = [
  createLayout([3, 5, 3], 6, createEan13Code),
  createLayout([3, 5, 3], 4, createEan8Code),
  createLayout([3, 6], 6, createUpcECode),
];

export const MIN_RUN_COUNT = Math.min(...SYMBOL_LAYOUTS.map((layout) => layout.runCount));
