/** Letters that every model's vocabulary has: those of the supported languages. */
const KNOWN_LETTERS = String.raw`A-Za-zÀ-ÖØ-öø-ÿŒœªº\u0300-\u036f`;
const KNOWN_PUNCTUATION = String.raw`.,;:!?¿¡'"‘’“”„«»()\-–—\/&…·`;
const WORD_CHARACTER = String.raw`[\p{Script=Latin}\d_]`;
const WORD_START = `(?<!${WORD_CHARACTER})`;
const URL_TAIL = String.raw`(?:\S*[^\s.,;:!?)"'’”»])`;
const ORDINAL_OR_DECADE = String.raw`\d+(?:st|nd|rd|th|er|re|e|ème|\.?[ºª]|(?<=0)s)(?!\p{L})`;

const TOKEN_PATTERNS = {
  url: String.raw`${WORD_START}(?:[A-Za-z]{2,10}:\/\/|www\.|WWW\.)${URL_TAIL}`,
  emailAddress: String.raw`[\p{L}\d._%+\-]{1,64}@[\p{L}\d\-]+(?:\.[\p{L}\d\-]+)+`,
  domainOrFileName: String.raw`${WORD_START}(?:[\w\-]{1,63}\.){1,8}(?:[a-z]{2,6}|COM|ORG|NET)(?!\p{L})(?:\/${URL_TAIL}?)?`,
  handleOrHashtag: String.raw`[@#]${WORD_CHARACTER}+`,
  markupTag: String.raw`<\/?\w+\/?>`,
  overlongWord: String.raw`(?<!\S)\S{40,}`,
  identifier: String.raw`${WORD_START}\p{Script=Latin}+[\d_]${WORD_CHARACTER}*`,
  wordWithUnknownLetter: String.raw`${WORD_START}[${KNOWN_LETTERS}]*(?![${KNOWN_LETTERS}])\p{Script=Latin}+`,
  currencyWithCountry: String.raw`${WORD_START}[A-Z]{1,2}\$`,
  number: String.raw`(?:(?<!\S)-)?(?<!\d)(?!${ORDINAL_OR_DECADE})\d+(?:[.,:\/\-]\d+)*(?:°[CF]|${WORD_CHARACTER}*)`,
  // Emoji, currency signs, other scripts and control characters.
  unknownCharacter: String.raw`[^${KNOWN_LETTERS}${KNOWN_PUNCTUATION}\d\s]`,
};

const TOKEN = `(?:${Object.values(TOKEN_PATTERNS).join('|')})`;

/**
 * Matches text that an engine would drop or alter. Adjacent tokens, such as a currency sign and
 * an amount or the groups of a phone number, are one match, which is the only capturing group.
 */
export const PROTECTED_TOKENS = new RegExp(String.raw`(${TOKEN}(?:\s?${TOKEN})*)`, 'gu');
