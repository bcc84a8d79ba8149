import type { TFunction } from 'i18next';

import { languages } from './en/languages';

function isNamedLanguage(languageCode: string): languageCode is keyof typeof languages {
  return languageCode in languages;
}

export function getLanguageName(t: TFunction, languageCode: string): string {
  return isNamedLanguage(languageCode)
    ? t(`languages.${languageCode}`)
    : languageCode.toUpperCase();
}
