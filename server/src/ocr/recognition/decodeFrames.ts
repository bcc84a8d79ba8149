import { computeSum, findMaxIndex } from '../../math/statistics';
import { ALPHABET, BLANK_INDEX } from './alphabet';

const SPACE_INDEX = ALPHABET.indexOf(' ');
const BEAM_WIDTH = 16;
const MIN_CHARACTER_PROBABILITY = 0.0005;

/** One way to read a word. It may contain punctuation, and a space that the best path missed. */
export interface WordCandidate {
  text: string;
  probability: number;
}

export interface DecodedLine {
  /** For each word, its candidates from the most to the least probable. */
  words: WordCandidate[][];
  /** The mean probability of the characters on the best path, from 0 to 1. */
  confidence: number;
}

/** The probability of the paths that spell a prefix, split by whether they end in a blank. */
interface PrefixPaths {
  blank: number;
  character: number;
}

/** CTC prefix beam search over the frames of one word. */
function searchCandidates(rows: readonly Float32Array[]): WordCandidate[] {
  let beam: [string, PrefixPaths][] = [['', { blank: 1, character: 0 }]];
  for (const row of rows) {
    const nextBeam = new Map<string, PrefixPaths>();
    const addPaths = (prefix: string, ending: keyof PrefixPaths, probability: number): void => {
      const paths = nextBeam.get(prefix) ?? { blank: 0, character: 0 };
      paths[ending] += probability;
      nextBeam.set(prefix, paths);
    };
    row.forEach((probability, index) => {
      if (probability < MIN_CHARACTER_PROBABILITY) return;
      const symbol = ALPHABET[index]!;
      for (const [prefix, { blank, character }] of beam) {
        if (index === BLANK_INDEX) {
          addPaths(prefix, 'blank', probability * (blank + character));
        } else if (prefix.endsWith(symbol)) {
          addPaths(prefix, 'character', probability * character);
          addPaths(prefix + symbol, 'character', probability * blank);
        } else {
          addPaths(prefix + symbol, 'character', probability * (blank + character));
        }
      }
    });
    beam = [...nextBeam]
      .sort(([, left], [, right]) => right.blank + right.character - left.blank - left.character)
      .slice(0, BEAM_WIDTH);
  }
  return beam.map(([text, { blank, character }]) => ({ text, probability: blank + character }));
}

/** Decodes rows of probabilities over `ALPHABET`. Words end where the best CTC path has a space. */
export function decodeFrames(probabilities: Float32Array): DecodedLine {
  const rowsByWord: Float32Array[][] = [[]];
  const confidences: number[] = [];
  let previousIndex = BLANK_INDEX;
  for (let offset = 0; offset < probabilities.length; offset += ALPHABET.length) {
    const row = probabilities.subarray(offset, offset + ALPHABET.length);
    const bestIndex = findMaxIndex(row);
    if (bestIndex === SPACE_INDEX) {
      rowsByWord.push([]);
    } else {
      rowsByWord.at(-1)!.push(row);
      if (bestIndex !== BLANK_INDEX && bestIndex !== previousIndex)
        confidences.push(row[bestIndex]!);
    }
    previousIndex = bestIndex;
  }
  return {
    words: rowsByWord.map(searchCandidates).filter(([best]) => best!.text.trim() !== ''),
    confidence: computeSum(confidences) / Math.max(1, confidences.length),
  };
}
