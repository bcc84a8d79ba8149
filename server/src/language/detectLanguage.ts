import { eld } from 'eld/small';

/** With fewer letters, the detector reports wrong languages as reliable. */
const MIN_LETTER_COUNT = 20;

/** Returns the ISO 639-1 code of `text`, or null if it is too short or ambiguous. */
export function detectLanguage(text: string): string | null {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  if (letterCount < MIN_LETTER_COUNT) return null;
  const result = eld.detect(text);
  return result.isReliable() ? result.language : null;
}
