import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In UTF-16 code units. */
const MAX_TITLE_LENGTH = 120;
const ELLIPSIS = '…';

/** Joins the words of `text` with single spaces, stopping once the result exceeds a title. */
function joinLeadingWords(text: string): string {
  let line = '';
  for (const [word] of text.matchAll(/[^\s\x00-\x1f\x7f-\x9f]+/g)) {
    line = line === '' ? word : `${line} ${word}`;
    if (line.length > MAX_TITLE_LENGTH) break;
  }
  return line;
}

/** Returns the start of `text` on one line, truncated at a grapheme cluster boundary. */
export function createScanTitle(text: string): string {
  const line = joinLeadingWords(text);
  if (line.length <= MAX_TITLE_LENGTH) return line;
  let title = '';
  for (const grapheme of splitGraphemes(line)) {
    if (title.length + grapheme.length + ELLIPSIS.length > MAX_TITLE_LENGTH) break;
    title += grapheme;
  }
  return title.trimEnd() + ELLIPSIS;
}
