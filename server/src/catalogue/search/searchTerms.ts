import { foldLetters } from '@siskin/contract';

import { MAX_FOLDED_LENGTH } from './foldText';
import { extractQuantities, type Quantity } from './quantities';

/** Function words of the languages that the app reads. */
const STOP_WORDS = new Set(
  `a an and for in of the to with au aux avec de des du en et la le les pour con del el para y
  der die das fur mit und di e il per com da do`.split(/\s+/),
);

const MIN_PLURAL_LENGTH = 4;

/** A label or a title, prepared for comparison. */
export interface ParsedName {
  /** The runs of letters and digits in order, singular: "KX-TG93 phones" → kx, tg93, phone. */
  words: string[];
  /**
   * The distinct units of meaning, without stop words. A model number is one token whatever its
   * punctuation: kxtg93, phone.
   */
  tokens: string[];
  /** Hyphenated words without their hyphens: "Coca-Cola" → cocacola. */
  compounds: string[];
  quantities: Quantity[];
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

/** Gives singular and plural one form, which need not be a word: "berry", "berries" → "berri". */
function stemWord(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH || STOP_WORDS.has(word)) return word;
  return word.replace(/(?<=ch|sh|ss|x|o|i)es?$|(?<!s)s$/, '').replace(/y$/, 'i');
}

export function parseName(text: string): ParsedName {
  const { quantities, rest } = extractQuantities(foldLetters(text).slice(0, MAX_FOLDED_LENGTH));
  const words: string[] = [];
  const compounds: string[] = [];
  const tokens = new Set<string>();
  for (const chunk of rest.split(' ')) {
    const parts = chunk.match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
    if (hasDigit(chunk)) {
      words.push(...parts);
      tokens.add(parts.join(''));
      continue;
    }
    if (parts.length > 1) compounds.push(stemWord(parts.join('')));
    for (const word of parts.map(stemWord)) {
      words.push(word);
      if (!STOP_WORDS.has(word)) tokens.add(word);
    }
  }
  return { words, tokens: [...tokens], compounds, quantities };
}

/**
 * Lists the index terms of a name. Retailers add letters to a model number (SN667B, NNSN667BK),
 * so its digits are also a term.
 */
export function listTerms({ tokens, compounds, quantities }: ParsedName): string[] {
  const digitRuns = tokens.flatMap((token) => token.match(/\d{3,}/g) ?? []);
  const sizes = quantities.map(({ dimension, value }) => `${Math.round(value)}_${dimension}`);
  return [...new Set([...tokens, ...compounds, ...digitRuns, ...sizes])];
}

/** Lists the lexemes of `offers.search_vector`. They need no quoting in a tsvector or tsquery. */
export function extractOfferTerms(title: string, brand: string | null): string[] {
  return listTerms(parseName(brand === null ? title : `${brand} ${title}`));
}
