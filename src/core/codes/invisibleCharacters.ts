/** Control characters, the soft hyphen, zero-width spaces and bidirectional formatting. */
const INVISIBLE_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export function hasInvisibleCharacters(text: string): boolean {
  return text.search(INVISIBLE_CHARACTERS) >= 0;
}

/** Collapses `text` to one line whose characters are displayed in their stored order. */
export function formatSingleLine(text: string): string {
  return text.replace(/\s/g, ' ').replace(INVISIBLE_CHARACTERS, '').replace(/ +/g, ' ').trim();
}
