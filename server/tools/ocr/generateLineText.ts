import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { ALPHABET } from '../../src/ocr/recognition/alphabet';
import type { Random } from '../support/random';

const WORD_LIST_NAMES = {
  en: 'british-english',
  es: 'spanish',
  fr: 'french',
  de: 'ngerman',
  pt: 'portuguese',
  it: 'italian',
};

interface LanguageCorpus {
  /** Running text, in order. */
  proseWords: string[];
  dictionaryWords: string[];
}

export interface Corpus {
  languages: LanguageCorpus[];
  /** For each letter outside ASCII, the words that contain it. */
  wordsByAccentedLetter: string[][];
}

const ALPHABET_SET = new Set(ALPHABET);

function isInAlphabet(text: string): boolean {
  return [...text].every((character) => ALPHABET_SET.has(character));
}

/** Reads the Debian Reference and the word list of each language under `shareDirectory`. */
export async function loadCorpus(shareDirectory: string): Promise<Corpus> {
  const languages: LanguageCorpus[] = [];
  for (const [code, wordListName] of Object.entries(WORD_LIST_NAMES)) {
    const prosePath = join(shareDirectory, `debian-reference/debian-reference.${code}.txt.gz`);
    const proseLines = gunzipSync(await readFile(prosePath))
      .toString()
      .replace(/[‘’]/g, "'")
      .replace(/[“”„]/g, '"')
      .split('\n')
      .filter((line) => line.length > 50 && !/[|/_=$#*]|--|\.\.\./.test(line));
    const wordList = await readFile(join(shareDirectory, 'dict', wordListName), 'utf8');
    languages.push({
      proseWords: proseLines.join(' ').split(/\s+/).filter(isInAlphabet),
      dictionaryWords: wordList.replaceAll('oeu', 'œu').split('\n').filter(isInAlphabet),
    });
  }
  const allWords = languages.flatMap((language) => language.dictionaryWords);
  const wordsByAccentedLetter = ALPHABET.filter((character) => /[ß-œ]/.test(character))
    .map((letter) => allWords.filter((word) => word.includes(letter)))
    .filter((words) => words.length > 0);
  return { languages, wordsByAccentedLetter };
}

function capitaliseFirstLetter(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function generateFromPattern(pattern: string, random: Random): string {
  return pattern
    .replace(/9/g, () => random.pick([...'000112345678899']))
    .replace(/A/g, () => random.pick([...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']));
}

/** In these patterns, 9 stands for a digit and A for a capital letter. */
const AMOUNT_PATTERNS = ['9.99', '99.99', '9,99', '99,99', '999.99', '9', '99', '9,999.99', '999'];
const CODE_PATTERNS = [
  ...['99/99/9999', '99:99', '99:99:99', '99-99-99', '99.99.9999', '9%', '99%', '9999', '9', '99'],
  ...['999999999', '(999999-A)', 'AA9', 'A999', 'AA99999', '#999', '99-9999 9999', '9 x', '9×9'],
  ...['99°C', 'Nº 9', '9ª', '9º', '§ 99', '© 9999', '9.', '(9)', '-9.99', '9 @', '99¢', '999g'],
  ...['*', '***', '&', '-', ':', '=', '+', '/', '—', 'A', 'A.', 'AA', 'AAA', 'I', 'II.', '[9]'],
];

function generatePrice(random: Random): string {
  const amount = generateFromPattern(random.pick(AMOUNT_PATTERNS), random);
  const sign = random.pick([...'€€€€€££££$$¥']);
  const separator = random.chance(0.3) ? ' ' : '';
  if (random.chance(0.25)) return amount;
  return sign === '€' && random.chance(0.6) ? amount + separator + sign : sign + separator + amount;
}

/** In these patterns, _ stands for the word. */
const PUNCTUATION_PATTERNS = [
  ...['_,', '_,', '_.', '_.', '_:', '_;', '_!', '_?', '¿_', '¿_?', '¡_', '¡_!', '(_)', '"_', '_"'],
  ...['«_»', '« _ »', '_-', '_—', '• _', '_®', '_."', '_,"', "l'_", "L'_", "d'_", "'_'", '_ à'],
  ...['è _', 'é _', 'È _', 'À _', 'É _', '_.com', 'www._', '_@'],
];

function sampleWord(corpus: Corpus, language: LanguageCorpus, random: Random): string {
  const word = random.chance(0.55)
    ? random.pick(random.pick(corpus.wordsByAccentedLetter))
    : random.pick(random.chance(0.5) ? language.dictionaryWords : language.proseWords);
  const casedWord = random.chance(0.25) ? capitaliseFirstLetter(word) : word;
  return random.chance(0.25)
    ? random.pick(PUNCTUATION_PATTERNS).replace('_', () => casedWord)
    : casedWord;
}

/** In these patterns, W stands for a word. Without them, the adapter would unlearn rare symbols. */
const ADDRESS_PATTERNS = [
  ...['W@W.com', 'W.W@W.org', 'W@W.co.uk', 'W_W@W.net', '@W', '#W', 'www.W.com/W', 'W & W', 'W/W'],
  ...[
    'https://W.org/?W=W&W',
    '<W>',
    '{W}',
    '[W]',
    'W | W',
    'W\\W',
    '~W',
    'W^W',
    '`W`',
    'W+W',
    'W*',
  ],
];

function generateAddress(corpus: Corpus, random: Random): string {
  const englishWords = corpus.languages[0]!.proseWords;
  return random
    .pick(ADDRESS_PATTERNS)
    .replace(/W/g, () => random.pick(englishWords).replace(/\W/g, ''));
}

/** Returns a line of prose, of words that are rich in accents, or of a receipt. */
export function generateLineText(corpus: Corpus, random: Random): string {
  const language = random.pick(corpus.languages);
  const kind = random.pick([
    'prose',
    'prose',
    'words',
    'words',
    'words',
    'receipt',
    'receipt',
  ] as const);
  let words: string[];
  if (kind === 'prose') {
    const startIndex = Math.floor(random.uniform(0, language.proseWords.length));
    words = language.proseWords.slice(startIndex, startIndex + Math.floor(random.uniform(2, 11)));
  } else {
    words = Array.from({ length: Math.floor(random.uniform(1, 5)) }, () => {
      if (random.chance(0.08)) return generateAddress(corpus, random);
      if (kind === 'words' || random.chance(0.3)) return sampleWord(corpus, language, random);
      return random.chance(0.5)
        ? generatePrice(random)
        : generateFromPattern(random.pick(CODE_PATTERNS), random);
    });
  }
  const text = words.join(' ').replace(/ +/g, ' ').trim();
  const casedText = random.chance(kind === 'prose' ? 0.12 : 0.35) ? text.toUpperCase() : text;
  return casedText !== '' && isInAlphabet(casedText) ? casedText : generateLineText(corpus, random);
}
