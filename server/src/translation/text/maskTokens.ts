import { PROTECTED_TOKENS } from './protectedTokens';

/** Both engines copy `X1` as they would a name. Such a word in the input is itself masked. */
const PLACEHOLDER = /( ?)X(\d+)( ?)/gi;
const SHORT_NUMBER = /^\d{1,4}(?:[.,:]\d{1,3})?$/;
const PLACEHOLDER_OR_NUMBER = /X\d+|\d+(?:[.,:]\d+)*/gi;

interface MaskedToken {
  text: string;
  /** Whether a space was inserted to separate the placeholder from an adjacent word. */
  isPaddedBefore: boolean;
  isPaddedAfter: boolean;
}

export interface MaskedSegment {
  text: string;
  /** Returns null if `translation` dropped, repeated or altered a placeholder or a number. */
  unmask(translation: string): string | null;
}

function isAlphanumeric(character: string | undefined): boolean {
  return /[\p{L}\p{N}]/u.test(character ?? '');
}

/** Bergamot localises separators: it writes 1.5 as 1,5. */
function restoreSeparators(translation: string, sourceValues: string[]): string {
  const normaliseValue = (value: string) => value.replaceAll(',', '.');
  return translation.replace(
    PLACEHOLDER_OR_NUMBER,
    (value) =>
      sourceValues.find((sourceValue) => normaliseValue(sourceValue) === normaliseValue(value)) ??
      value,
  );
}

function containsAll(values: string[], expectedValues: string[]): boolean {
  const countValue = (list: string[], value: string) =>
    list.filter((item) => item === value).length;
  return expectedValues.every(
    (value) => countValue(values, value) === countValue(expectedValues, value),
  );
}

/**
 * Replaces the protected tokens of `segment` with placeholders. Short numbers govern plurals, dates
 * and times, so the translation is better if `shouldMaskNumbers` is false.
 */
export function maskTokens(segment: string, shouldMaskNumbers: boolean): MaskedSegment {
  const tokens: MaskedToken[] = [];
  const expectedValues: string[] = [];
  const text = segment.replace(PROTECTED_TOKENS, (token: string, _, offset: number) => {
    if (!shouldMaskNumbers && SHORT_NUMBER.test(token)) {
      expectedValues.push(token);
      return token;
    }
    const isPaddedBefore = isAlphanumeric(segment[offset - 1]);
    const isPaddedAfter = isAlphanumeric(segment[offset + token.length]);
    tokens.push({ text: token, isPaddedBefore, isPaddedAfter });
    const placeholder = `X${tokens.length}`;
    expectedValues.push(placeholder);
    return `${isPaddedBefore ? ' ' : ''}${placeholder}${isPaddedAfter ? ' ' : ''}`;
  });

  function unmask(rawTranslation: string): string | null {
    const translation = restoreSeparators(rawTranslation, expectedValues);
    const values = translation.toUpperCase().match(PLACEHOLDER_OR_NUMBER) ?? [];
    const placeholderCount = values.filter((value) => value.startsWith('X')).length;
    if (placeholderCount !== tokens.length || !containsAll(values, expectedValues)) return null;
    return translation.replace(PLACEHOLDER, (match, spaceBefore, number, spaceAfter) => {
      const token = tokens[Number(number) - 1];
      if (!token) return match;
      return (
        (token.isPaddedBefore ? '' : spaceBefore) +
        token.text +
        (token.isPaddedAfter ? '' : spaceAfter)
      );
    });
  }

  return { text, unmask };
}
