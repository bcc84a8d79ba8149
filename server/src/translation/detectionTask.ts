import { eld } from 'eld/small';

import { detectLanguage } from '../language/detectLanguage';
import type { WorkerTask } from '../workers/workerPool';
import { SUPPORTED_LANGUAGES, type Language } from './engine';
import { PROTECTED_TOKENS } from './text/protectedTokens';

/** Priors for short text: English is the most common source, and Catalan is rare. */
const LANGUAGE_WEIGHTS: Partial<Record<Language, number>> = { en: 1.05, ca: 0.9 };

/** A language without a route is selected, and the request refused, only by a clear margin. */
const UNROUTABLE_LANGUAGE_WEIGHT = 0.8;

export interface DetectionInput {
  text: string;
  /** The languages that have a route to the target, and the target itself. */
  candidates: string[];
  to: string;
}

/** Keeps words in other scripts, which are evidence of an unsupported language. */
function removeAddressesAndNumbers(text: string): string {
  return text.replace(PROTECTED_TOKENS, (token) => (/[\d@./]/.test(token) ? ' ' : token));
}

function estimateLanguage(words: string, candidates: string[]): Language | undefined {
  const scores = eld.detect(words).getScores();
  return SUPPORTED_LANGUAGES.map((language) => {
    const routeWeight = candidates.includes(language) ? 1 : UNROUTABLE_LANGUAGE_WEIGHT;
    const score = (scores[language] ?? 0) * (LANGUAGE_WEIGHTS[language] ?? 1) * routeWeight;
    return { language, score };
  })
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)[0]?.language;
}

/**
 * Resolves with the language of `text`, which may be unsupported, or with null. Text that is too
 * short for reliable detection, such as a sign, gets the most likely supported language.
 */
const detectSourceLanguage: WorkerTask<DetectionInput, string | null> = async ({
  text,
  candidates,
  to,
}) => {
  const words = removeAddressesAndNumbers(text);
  // The detector has no n-gram for some short words, such as "exit" and "push".
  const canBeEnglish = to !== 'en' && /[a-z]{2}/i.test(words);
  return (
    detectLanguage(words) ?? estimateLanguage(words, candidates) ?? (canBeEnglish ? 'en' : null)
  );
};

export default detectSourceLanguage;
