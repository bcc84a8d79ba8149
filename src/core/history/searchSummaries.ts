import { foldLetters } from '@siskin/contract';
import Fuse from 'fuse.js';

import type { ScanSummary } from '../scans/scanSummary';

const BATCH_SIZE = 50;
/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** Fuse splits a longer pattern and accepts a match of any part. */
const MAX_FUZZY_TERM_LENGTH = 32;

const foldedTitles = new WeakMap<ScanSummary, string>();

function getFoldedTitle(summary: ScanSummary): string {
  let title = foldedTitles.get(summary);
  if (title === undefined) {
    title = foldLetters(summary.title);
    foldedTitles.set(summary, title);
  }
  return title;
}

/** A term with a digit matches exactly, because a similar barcode or date is a different one. */
function getMaxEditCount(term: string): number {
  if (/\d/.test(term) || term.length > MAX_FUZZY_TERM_LENGTH) return 0;
  if (term.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  return term.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

/** Lists `term` with each pair of adjacent letters swapped, which Fuse counts as two edits. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

function splitEvenly(term: string, partCount: number): string[] {
  const partLength = term.length / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    term.slice(Math.round(index * partLength), Math.round((index + 1) * partLength)),
  );
}

function createTermMatcher(term: string): (title: string) => boolean {
  const maxEditCount = getMaxEditCount(term);
  if (maxEditCount === 0) return (title) => title.includes(term);

  const spellings = [term, ...listTranspositions(term)];
  const options = {
    threshold: maxEditCount / term.length,
    ignoreLocation: true,
    isCaseSensitive: true,
  };
  const resultsByWord = new Map<string, boolean>();
  const matchWord = (word: string): boolean => {
    const isMatch = resultsByWord.get(word) ?? Fuse.match(term, word, options).isMatch;
    resultsByWord.set(word, isMatch);
    return isMatch;
  };

  // N edits leave at least one of N + 1 parts intact, so only words with a part reach Fuse.
  const parts = splitEvenly(term, maxEditCount + 1);
  const isCandidate = (text: string): boolean =>
    text.length >= term.length - maxEditCount && parts.some((part) => text.includes(part));

  return (title) =>
    spellings.some((spelling) => title.includes(spelling)) ||
    (isCandidate(title) && title.split(' ').some((word) => isCandidate(word) && matchWord(word)));
}

/**
 * Returns the summaries whose title matches every word of `query`, in their given order. Case,
 * accents and small spelling errors are ignored. Rejects if `signal` is aborted.
 */
export async function searchSummaries(
  summaries: readonly ScanSummary[],
  query: string,
  signal: AbortSignal,
): Promise<ScanSummary[]> {
  const termMatchers = (foldLetters(query).match(/\S+/g) ?? []).map(createTermMatcher);
  const matches: ScanSummary[] = [];
  let sliceStartTime = Date.now();
  for (let start = 0; start < summaries.length; start += BATCH_SIZE) {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    if (signal.aborted) throw new Error('The search was aborted.');
    for (const summary of summaries.slice(start, start + BATCH_SIZE)) {
      const title = getFoldedTitle(summary);
      if (termMatchers.every((matchTerm) => matchTerm(title))) matches.push(summary);
    }
  }
  return matches;
}
