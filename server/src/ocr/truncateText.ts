import { MAX_TEXT_LENGTH } from '@siskin/contract';

/** Cuts `text` to at most `MAX_TEXT_LENGTH` code units, without splitting a surrogate pair. */
export function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return text.slice(0, MAX_TEXT_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}
