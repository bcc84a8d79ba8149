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

/** Such text needs no Unicode normalisation, which is the slow step. */
const ASCII_WITHOUT_APOSTROPHE = /^[ -&(-~]*$/;

/** Returns `text` in lower case, without accents, apostrophes and trademark signs. */
export function foldLetters(text: string): string {
  if (ASCII_WITHOUT_APOSTROPHE.test(text)) return text.toLowerCase();
  return text
    .replace(/['’´™®©]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđðþłıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
