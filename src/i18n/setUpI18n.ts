// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { code } from './en/code';
import { coins } from './en/coins';
import { common, failures, recovery } from './en/common';
import { history } from './en/history';
import { languages } from './en/languages';
import { offers, product, visual } from './en/product';
import { scanner } from './en/scanner';
import { licences, settings } from './en/settings';
import { pdf, photo, text, translation } from './en/text';

const english = {
  code,
  coins,
  common,
  failures,
  history,
  languages,
  licences,
  offers,
  pdf,
  photo,
  product,
  recovery,
  scanner,
  settings,
  text,
  translation,
  visual,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});
