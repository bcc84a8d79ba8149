import { MAX_LABEL_LENGTH, truncateText } from '@siskin/contract';

const MAX_URL_LENGTH = 2_000;

/**
 * Returns `value` as one trimmed line that is short enough to search by, or null if it is blank
 * or not a string.
 */
export function parseText(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  const line = value.replace(/\p{Cc}+/gu, ' ').trim();
  return truncateText(line, MAX_LABEL_LENGTH).trimEnd() || null;
}

/** Returns the normalised URL, or null unless `value` is an http(s) URL without credentials. */
export function parseHttpUrl(value: unknown): string | null {
  if (typeof value !== 'string' || !/^https?:\/\//i.test(value)) return null;
  const url = URL.parse(value);
  if (url === null || url.username !== '' || url.password !== '') return null;
  return url.href.length <= MAX_URL_LENGTH ? url.href : null;
}
