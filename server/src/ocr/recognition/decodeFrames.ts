import { computeSum } from '../statistics';
import { ALPHABET, BLANK_INDEX } from './alphabet';

const SPACE_INDEX = ALPHABET.indexOf(' ');
const MIN_SPACE_PROBABILITY = 0.05;

export interface LineReading {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
}

/** Decodes rows of probabilities over `ALPHABET` by the best CTC path. */
export function decodeFrames(probabilities: Float32Array): LineReading {
  let text = '';
  const confidences: number[] = [];
  let previousIndex = BLANK_INDEX;
  for (let offset = 0; offset < probabilities.length; offset += ALPHABET.length) {
    const row = probabilities.subarray(offset, offset + ALPHABET.length);
    const probability = Math.max(...row);
    let index = row.indexOf(probability);
    if (index === BLANK_INDEX && row[SPACE_INDEX]! > MIN_SPACE_PROBABILITY) index = SPACE_INDEX;
    if (index !== previousIndex) {
      text += ALPHABET[index];
      if (index !== BLANK_INDEX && index !== SPACE_INDEX) confidences.push(probability);
    }
    previousIndex = index;
  }
  return {
    text: text.replace(/ +/g, ' ').trim(),
    confidence: computeSum(confidences) / Math.max(1, confidences.length),
  };
}
