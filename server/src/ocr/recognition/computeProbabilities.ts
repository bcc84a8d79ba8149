import { ALPHABET } from './alphabet';

/** Bounds how strongly the adapter has to contradict PP-OCRv4 to select a character. */
const MIN_PRIOR = 1e-4;

/** For each character, the index of the same character without its diacritic. */
const BASE_INDEXES = ALPHABET.map((character) =>
  ALPHABET.indexOf(character.normalize('NFD').charAt(0)),
);

/**
 * Combines the probabilities of PP-OCRv4, one row for each frame, with the Latin adapter's logit
 * `corrections`, one row for each character. Returns one row of probabilities for each frame.
 */
export function computeProbabilities(
  paddleProbabilities: Float32Array,
  corrections: Float32Array,
): Float32Array {
  const classCount = ALPHABET.length;
  const frameCount = paddleProbabilities.length / classCount;
  const probabilities = new Float32Array(paddleProbabilities.length);
  const priors = new Float32Array(classCount);
  for (let frame = 0; frame < frameCount; frame++) {
    const offset = frame * classCount;
    // PP-OCRv4 reads an accented letter as its base letter, so the two share a prior.
    priors.fill(MIN_PRIOR);
    for (let index = 0; index < classCount; index++) {
      priors[BASE_INDEXES[index]!]! += paddleProbabilities[offset + index]!;
    }
    let sum = 0;
    for (let index = 0; index < classCount; index++) {
      const weight =
        priors[BASE_INDEXES[index]!]! * Math.exp(corrections[index * frameCount + frame]!);
      probabilities[offset + index] = weight;
      sum += weight;
    }
    for (let index = 0; index < classCount; index++) probabilities[offset + index]! /= sum;
  }
  return probabilities;
}
