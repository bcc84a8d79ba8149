import type { LanguagePair } from '@siskin/contract';

export interface TranslationTarget {
  language: string;
  isApproximate: boolean;
}

/** Lists the languages that `sourceLang` translates into; every target if the source is unknown. */
export function listTranslationTargets(
  pairs: readonly LanguagePair[],
  sourceLang: string | null,
): TranslationTarget[] {
  const sourcePairs = pairs.filter((pair) => sourceLang === null || pair.from === sourceLang);
  return [...new Set(sourcePairs.map((pair) => pair.to))].map((language) => ({
    language,
    isApproximate: sourcePairs.every((pair) => pair.to !== language || pair.isApproximate),
  }));
}
