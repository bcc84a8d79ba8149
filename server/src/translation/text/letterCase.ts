import type { Language } from '../engine';

/** The models know the words of a label this short better in lower case: "bread", not "Bread". */
const MAX_LABEL_WORD_COUNT = 2;

const PLACEHOLDER = /X\d+/g;

function isUpperCase(segment: string): boolean {
  const words = segment.replace(PLACEHOLDER, '');
  return /\p{Lu}{2}/u.test(words) && !/\p{Ll}/u.test(words.replaceAll('ß', ''));
}

function isLabel(segment: string): boolean {
  return segment.split(' ').length <= MAX_LABEL_WORD_COUNT && !/[.!?]$/.test(segment);
}

function convertToLowerCase(segment: string): string {
  return segment.toLowerCase().replace(/x(?=\d)/g, 'X');
}

/** Matches the first letter of the first word, unless that word is a number or a placeholder. */
const INITIAL_LETTER = /(?<=^[^\p{L}\d]*)\p{L}(?!\d)/u;

function capitaliseFirstLetter(segment: string): string {
  return segment.replace(INITIAL_LETTER, (letter) => letter.toUpperCase());
}

/** Converts a masked `segment` to the letter case that the engines translate best. */
export function normaliseCase(segment: string, language: Language): string {
  const lowerCaseSegment = convertToLowerCase(segment);
  // German capitalises every noun.
  const prefersLowerCase = isLabel(segment) && language !== 'de';
  if (isUpperCase(segment)) {
    if (prefersLowerCase) return lowerCaseSegment;
    const sentence = capitaliseFirstLetter(lowerCaseSegment);
    return language === 'en' ? sentence.replace(/\bi(?=[ '’])/g, 'I') : sentence;
  }
  return prefersLowerCase && segment === capitaliseFirstLetter(lowerCaseSegment)
    ? lowerCaseSegment
    : segment;
}

/** Gives `translation` the letter case of the masked `segment` that it was translated from. */
export function restoreCase(translation: string, segment: string): string {
  if (isUpperCase(segment)) return translation.toUpperCase();
  return segment === capitaliseFirstLetter(segment) && INITIAL_LETTER.test(segment)
    ? capitaliseFirstLetter(translation)
    : translation;
}
