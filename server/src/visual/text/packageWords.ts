import { foldText } from '../../catalogue/search/foldText';

const MIN_WORD_LENGTH = 3;

export interface PackageWord {
  text: string;
  /** From 0 to 1: higher for large, central and confidently read text. */
  prominence: number;
}

/** Returns the distinct folded words of `text`, without short words and numbers such as prices. */
export function splitWords(text: string): string[] {
  const words = foldText(text).split(' ');
  return [...new Set(words)].filter(
    (word) => word.length >= MIN_WORD_LENGTH && /\p{L}{2}/u.test(word),
  );
}
