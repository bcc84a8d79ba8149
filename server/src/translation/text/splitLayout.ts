/** A shorter line is a heading, a list item or a line of a sign, not wrapped prose. */
const MIN_WRAPPED_LINE_LENGTH = 40;

const PRICE = String.raw`(?:\p{Sc} ?\d[\d.,]*|\d[\d.,]* ?\p{Sc}|\d[\d.,]*[.,]\d\d)`;
const EMOJI = String.raw`[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{RI}\u200d\ufe0f]`;
const LOWER_CASE_WORD = String.raw`[\p{Ll}'’-]+[.,;:!?]?(?:\s|$)`;
const LIST_MARKER = String.raw`(?:[•·▪◦‣☐✓]|(?:[-–—*>]|#+|\d[\d.]{0,7}[.)]|[a-z][.)])(?= ))`;

/** A line break inside a sentence: a long unfinished line, then a lower-case word. */
const SOFT_LINE_BREAK = new RegExp(
  String.raw`(?<=.{${MIN_WRAPPED_LINE_LENGTH}}[\p{Ll},]) ?\r?\n(?!${LIST_MARKER})(?=${LOWER_CASE_WORD})`,
  'gu',
);

const SEPARATOR_PATTERNS = [
  // Indentation, list markers and emoji at the start of a line.
  String.raw`^(?:\s|${LIST_MARKER}|${EMOJI})+`,
  // A price or emoji at the end of a line.
  String.raw`[ \t]+${PRICE}(?: [A-Z*])?[ \t]*$`,
  String.raw`(?:[ \t]|${EMOJI})+$`,
  // Line breaks, column gaps and dot leaders.
  String.raw`[\n\r\u2028\u2029]|[ \t]{2,}|\t| ?\.{4,} ?`,
  // A sentence boundary. Four letters before a full stop exclude most abbreviations.
  String.raw`(?<=\p{L}{4}\.|[!?]) (?=[¿¡]?\p{Lu})`,
  // The space after an upper-case label, as in "WARNING: keep away".
  String.raw`(?<=^\p{Lu}{4,20}:) (?=\p{L}\p{Ll})`,
];
const SEPARATOR = new RegExp(`(${SEPARATOR_PATTERNS.join('|')})`, 'mu');

export interface TextPart {
  text: string;
  isTranslatable: boolean;
}

/** Splits `text` at the matches of `pattern`, whose only capturing group is the whole match. */
export function splitAtPattern(text: string, pattern: RegExp): TextPart[] {
  return text.split(pattern).map((part, index) => ({
    text: part,
    isTranslatable: index % 2 === 0 && /\p{Script=Latin}/u.test(part),
  }));
}

/**
 * Splits `text` into single-line segments to translate and the layout between them. The parts
 * concatenate to `text`, except that the lines of wrapped prose are joined.
 */
export function splitLayout(text: string): TextPart[] {
  return splitAtPattern(text.replace(SOFT_LINE_BREAK, ' '), SEPARATOR);
}
