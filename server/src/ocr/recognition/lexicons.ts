import { dictionary as german } from '@zxcvbn-ts/language-de';
import { dictionary as english } from '@zxcvbn-ts/language-en';
import { dictionary as spanish } from '@zxcvbn-ts/language-es-es';
import { dictionary as french } from '@zxcvbn-ts/language-fr';
import { dictionary as italian } from '@zxcvbn-ts/language-it';
import { dictionary as portuguese } from '@zxcvbn-ts/language-pt-br';

/** Maps a lower-case word to its frequency rank, from 1. */
export type Lexicon = ReadonlyMap<string, number>;

/** Each word list is ordered by falling frequency. They omit the words in `oneLetterWords`. */
function createLexicon(oneLetterWords: string, ...wordLists: string[][]): Lexicon {
  const ranks = new Map<string, number>();
  for (const words of [[...oneLetterWords], ...wordLists]) {
    words.forEach((word, index) =>
      ranks.set(word, Math.min(index + 1, ranks.get(word) ?? Infinity)),
    );
  }
  return ranks;
}

export const LEXICONS: readonly Lexicon[] = [
  createLexicon('ai', english['commonWords-en'], english['wikipedia-en']),
  createLexicon('yao', spanish['commonWords-es-es'], spanish['wikipedia-es-es']),
  createLexicon('àay', french['commonWords-fr'], french['wikipedia-fr']),
  createLexicon('', german['commonWords-de'], german['wikipedia-de']),
  createLexicon('aoeéà', portuguese['commonWords-pt-br'], portuguese['wikipedia-pt-br']),
  createLexicon('eaèoi', italian.commonWords, italian.wikipedia),
];
