import type { PackageWord } from './packageWords';

function listTrigrams(word: string): string[] {
  const padded = ` ${word} `;
  return Array.from({ length: word.length }, (_, start) => padded.slice(start, start + 3));
}

/** Finds word lists by the trigrams that they share with a photo, which tolerates misreadings. */
export class TrigramIndex {
  private readonly postings = new Map<string, number[]>();

  constructor(private readonly wordLists: string[][]) {
    wordLists.forEach((words, listIndex) => {
      for (const trigram of new Set(words.flatMap(listTrigrams))) {
        const listIndexes = this.postings.get(trigram) ?? [];
        listIndexes.push(listIndex);
        this.postings.set(trigram, listIndexes);
      }
    });
  }

  /** Returns a score for each word list: its shared trigrams, weighted by their rarity. */
  scoreWordLists(photoWords: PackageWord[]): Float32Array {
    const scores = new Float32Array(this.wordLists.length);
    const seenTrigrams = new Set<string>();
    for (const { text, prominence } of photoWords) {
      for (const trigram of listTrigrams(text).filter((item) => !seenTrigrams.has(item))) {
        seenTrigrams.add(trigram);
        const listIndexes = this.postings.get(trigram) ?? [];
        const weight = prominence * Math.log(1 + scores.length / listIndexes.length);
        for (const listIndex of listIndexes) scores[listIndex]! += weight;
      }
    }
    return scores;
  }
}
