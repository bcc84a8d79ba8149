/** The `KEY:value;KEY:value;;` syntax of Wi-Fi, MECARD, MEBKM and MATMSG codes. */

import { splitOnce } from './uri';

export interface KeyValueField {
  /** Upper case. */
  key: string;
  escapedValue: string;
}

/**
 * Matches an escape sequence or a separator. Many generators do not escape values, so a semicolon
 * is a separator only before another `KEY:` or the end of the code.
 */
const ESCAPE_OR_SEPARATOR = /\\[\s\S]|;[;\s]*(?=[a-z][\w-]*:|$)/gi;

/** Matches a semicolon that was escaped twice, or escaped ASCII punctuation. */
const ESCAPE_SEQUENCE = /\\\\(;)|\\([ -/:-@[-`{-~])/g;

/** Splits `body`, the part of a code after its prefix, into fields. */
export function splitFields(body: string): KeyValueField[] {
  const segments: string[] = [];
  let segmentStart = 0;
  for (const match of body.matchAll(ESCAPE_OR_SEPARATOR)) {
    if (match[0].startsWith(';')) {
      segments.push(body.slice(segmentStart, match.index));
      segmentStart = match.index + match[0].length;
    }
  }
  segments.push(body.slice(segmentStart));

  return segments
    .filter((segment) => segment !== '')
    .map((segment) => splitOnce(segment, ':'))
    .map(([key, escapedValue]) => ({ key: key.trim().toUpperCase(), escapedValue }));
}

export function escapeFieldValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** A backslash before a letter or digit is not an escape, and stays in the value. */
export function unescapeFieldValue(escapedValue: string): string {
  return escapedValue.replace(ESCAPE_SEQUENCE, '$1$2');
}

/** Returns the first non-empty value of `key`, still escaped, or an empty string. */
export function getEscapedFieldValue(fields: readonly KeyValueField[], key: string): string {
  return fields.find((field) => field.key === key && field.escapedValue !== '')?.escapedValue ?? '';
}

export function getFieldValue(fields: readonly KeyValueField[], key: string): string | null {
  return unescapeFieldValue(getEscapedFieldValue(fields, key)) || null;
}

export function listFieldValues(fields: readonly KeyValueField[], key: string): string[] {
  return fields
    .filter((field) => field.key === key)
    .map((field) => unescapeFieldValue(field.escapedValue));
}
