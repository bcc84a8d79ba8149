import { truncateText } from '@siskin/contract';

/** Where a chunk may end, the most preferable first: paragraph, sentence, line and word. */
const BOUNDARY_PATTERNS = [/\n\s*\n/g, /[.!?…]\s/g, /\n/g, /\s/g];

function findChunkEnd(prefix: string): number {
  for (const pattern of BOUNDARY_PATTERNS) {
    const lastMatch = [...prefix.matchAll(pattern)].at(-1);
    const end = lastMatch === undefined ? 0 : lastMatch.index + lastMatch[0].length;
    if (end > prefix.length / 2) return end;
  }
  return prefix.length;
}

/** Splits `text` into chunks of at most `maxLength` (2 or more) whose concatenation is `text`. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainingText = text;
  while (remainingText.length > maxLength) {
    const chunkEnd = findChunkEnd(truncateText(remainingText, maxLength));
    chunks.push(remainingText.slice(0, chunkEnd));
    remainingText = remainingText.slice(chunkEnd);
  }
  return [...chunks, remainingText];
}

/** Returns `replacement` between the leading and trailing whitespace of `chunk`. */
export function replaceChunkContent(chunk: string, replacement: string): string {
  const leadingLength = chunk.length - chunk.trimStart().length;
  const contentEnd = leadingLength + chunk.trim().length;
  return chunk.slice(0, leadingLength) + replacement + chunk.slice(contentEnd);
}
