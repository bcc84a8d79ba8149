const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
const LOWER_CASE_LETTERS = 'àáâãäçèéêëìíîïñòóôõöùúûüœß';
const UPPER_CASE_LETTERS = 'ÀÁÂÃÄÇÈÉÊÌÍÎÑÒÓÔÕÖÙÚÜŒ';
const SYMBOLS = '€£¥¢¿¡«»°ºª§©®•—×';

export const BLANK_INDEX = 0;

/** The output classes of the recogniser. The first is the CTC blank. */
export const ALPHABET: readonly string[] = [
  '',
  ...PRINTABLE_ASCII,
  ...LOWER_CASE_LETTERS,
  ...UPPER_CASE_LETTERS,
  ...SYMBOLS,
];
