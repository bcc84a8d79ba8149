import { eld } from 'eld/small';

import { detectLanguage } from '../language/detectLanguage';
import { SUPPORTED_LANGUAGES } from './engine';
import { PROTECTED_TOKENS } from './text/protectedTokens';

/**
 * Detects the language of `text`, which may be an unsupported one. For text that is too short to
 * detect reliably, such as a sign, it returns the most likely supported language, or null.
 */
export function detectSourceLanguage(text: string): string | null {
  const words = text.replace(PROTECTED_TOKENS, (token) => (/[\d@./]/.test(token) ? ' ' : token));
  const detectedLanguage = detectLanguage(words);
  if (detectedLanguage !== null) return detectedLanguage;

  const scores = eld.detect(words).getScores();
  const candidates = SUPPORTED_LANGUAGES.map((language) => ({
    language,
    score: scores[language] ?? 0,
  })).filter(({ score }) => score > 0);
  return candidates.toSorted((left, right) => right.score - left.score)[0]?.language ?? null;
}
