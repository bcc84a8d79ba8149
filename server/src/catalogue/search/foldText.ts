import { foldLetters } from '@siskin/contract';

/** Decomposition can lengthen a text, and an index entry is limited to about 2,700 bytes. */
export const MAX_FOLDED_LENGTH = 600;

/** Returns the folded words of `text`, separated by single spaces: "Crème-Brûlée!" → "creme brulee". */
export function foldText(text: string): string {
  return foldLetters(text)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .slice(0, MAX_FOLDED_LENGTH)
    .trim();
}
