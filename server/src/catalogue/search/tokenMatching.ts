import { hasDigit, type ParsedName } from './searchTerms';

const MAX_JOINED_WORD_COUNT = 4;
const MIN_SHARED_NUMBER_LENGTH = 3;
const MIN_ABBREVIATION_LENGTH = 4;
const ABBREVIATION_CREDIT = 0.7;
/** The credit for a number that matches in part rises in this range with the shared length. */
const MIN_PARTIAL_CREDIT = 0.3;
const MAX_PARTIAL_CREDIT = 0.9;

/** Letters with digits, or a long number, but not a specification such as 1080p or 120hz. */
const MODEL_NUMBER_PATTERN =
  /^(?!\d+(?:p|k|x|w|v|m|mm|cm|in|mp|mah|[mg]?hz)$)(?:\d{5,}|(?=.*\d)(?=.*\D).{3,})$/;

/** A name with the forms in which another name's token can occur in it. */
export interface MatchTarget extends ParsedName {
  /** The tokens, the words and the concatenations of adjacent words: "KX TG93" has "kxtg93". */
  spellings: Set<string>;
}

export function createMatchTarget(name: ParsedName): MatchTarget {
  const spellings = new Set(name.tokens);
  for (const start of name.words.keys()) {
    let joinedWords = '';
    for (const word of name.words.slice(start, start + MAX_JOINED_WORD_COUNT)) {
      joinedWords += word;
      spellings.add(joinedWords);
    }
  }
  return { ...name, spellings };
}

export function isModelNumber(token: string): boolean {
  return MODEL_NUMBER_PATTERN.test(token);
}

/** Returns whether `part` is in `whole` without splitting a number: a300 in dslra300k, not a3000. */
function containsNumber(whole: string, part: string): boolean {
  const start = whole.indexOf(part);
  if (start === -1 || part.length < MIN_SHARED_NUMBER_LENGTH || !hasDigit(part)) return false;
  const splitsNumber = (index: number): boolean => /^\d\d$/.test(whole.slice(index - 1, index + 1));
  return !splitsNumber(start) && !splitsNumber(start + part.length);
}

/** Retailers add a series prefix or a colour suffix to a model number, or leave them out. */
function matchNumber(token: string, target: MatchTarget): number {
  const stem = token.replace(/\D+$/, '');
  let sharedRatio = 0;
  for (const spelling of target.spellings) {
    if (containsNumber(token, spelling))
      sharedRatio = Math.max(sharedRatio, spelling.length / token.length);
  }
  for (const other of target.tokens) {
    const sharedPart = [token, stem].find((part) => containsNumber(other, part)) ?? '';
    sharedRatio = Math.max(sharedRatio, sharedPart.length / Math.max(other.length, token.length));
  }
  if (sharedRatio === 0) return 0;
  return MIN_PARTIAL_CREDIT + (MAX_PARTIAL_CREDIT - MIN_PARTIAL_CREDIT) * sharedRatio;
}

function isAbbreviation(shortWord: string, word: string): boolean {
  return shortWord.length >= MIN_ABBREVIATION_LENGTH && word.startsWith(shortWord);
}

/** Returns how fully `token`, a token of `source`, occurs in `target`, from 0 to 1. */
export function matchToken(token: string, source: MatchTarget, target: MatchTarget): number {
  if (target.spellings.has(token)) return 1;
  const isPartOfCompound = target.tokens.some(
    (other) =>
      other.includes(token) && source.spellings.has(other) && !source.tokens.includes(other),
  );
  if (isPartOfCompound) return 1;
  if (hasDigit(token)) return matchNumber(token, target);
  const isAbbreviated = target.tokens.some(
    (other) => isAbbreviation(other, token) || isAbbreviation(token, other),
  );
  return isAbbreviated ? ABBREVIATION_CREDIT : 0;
}

/** Two numbers of one kind, such as 14 and 15 or ln26a450 and ln22a650, name different products. */
export function areConflictingNumbers(left: string, right: string): boolean {
  if (!hasDigit(left) || !hasDigit(right)) return false;
  const getLetterPrefix = (token: string): string => token.replace(/\d.*/, '').slice(0, 2);
  return (
    getLetterPrefix(left) === getLetterPrefix(right) && isModelNumber(left) === isModelNumber(right)
  );
}
