/** Decomposition can lengthen a text, and an index entry is limited to about 2,700 bytes. */
export const MAX_FOLDED_LENGTH = 600;

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Returns `text` in lower case, without accents, apostrophes and trademark signs. */
export function foldLetters(text: string): string {
  if (/^[ -&(-~]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(/['’´™®©]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđðþłıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Returns the folded words of `text`, separated by single spaces: "Crème-Brûlée!" → "creme brulee". */
export function foldText(text: string): string {
  return foldLetters(text)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .slice(0, MAX_FOLDED_LENGTH)
    .trim();
}
