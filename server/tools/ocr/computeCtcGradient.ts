import { ALPHABET, BLANK_INDEX } from '../../src/ocr/recognition/alphabet';

/**
 * The CTC forward recursion. For each frame and state, it returns the probability of all paths
 * that reach the state, before the frame's own emission.
 */
function computePathProbabilities(rows: Float32Array[], states: number[]): Float64Array[] {
  let previous = new Float64Array(states.length);
  return rows.map((row, frame) => {
    const arriving = new Float64Array(states.length);
    const leaving = new Float64Array(states.length);
    if (frame === 0) arriving.fill(1, 0, 2);
    for (let state = 0; state < states.length; state++) {
      const canSkipBlank = state >= 2 && states[state] !== states[state - 2];
      arriving[state]! +=
        previous[state]! +
        (state >= 1 ? previous[state - 1]! : 0) +
        (canSkipBlank ? previous[state - 2]! : 0);
      leaving[state] = arriving[state]! * row[states[state]!]!;
    }
    previous = leaving;
    return arriving;
  });
}

/**
 * Returns the CTC loss of `text` and its gradient with respect to the logits, one row for each
 * character. Returns null if `text` does not fit the frames of `probabilities`.
 */
export function computeCtcGradient(
  probabilities: Float32Array,
  text: string,
): { loss: number; gradient: Float32Array } | null {
  const classCount = ALPHABET.length;
  const frameCount = probabilities.length / classCount;
  const rows = Array.from({ length: frameCount }, (_, frame) =>
    probabilities.subarray(frame * classCount, (frame + 1) * classCount),
  );
  const states = [
    BLANK_INDEX,
    ...[...text].flatMap((character) => [ALPHABET.indexOf(character), BLANK_INDEX]),
  ];
  const forward = computePathProbabilities(rows, states);
  const backward = computePathProbabilities(rows.toReversed(), states.toReversed()).reverse();
  const computeOccupancy = (frame: number, state: number): number =>
    forward[frame]![state]! *
    rows[frame]![states[state]!]! *
    backward[frame]![states.length - 1 - state]!;

  const likelihood = computeOccupancy(0, 0) + computeOccupancy(0, 1);
  if (!(likelihood > 0)) return null;

  const gradient = new Float32Array(probabilities.length);
  rows.forEach((row, frame) => {
    for (let index = 0; index < classCount; index++)
      gradient[index * frameCount + frame] = row[index]!;
    for (let state = 0; state < states.length; state++) {
      gradient[states[state]! * frameCount + frame]! -= computeOccupancy(frame, state) / likelihood;
    }
  });
  return { loss: -Math.log(likelihood), gradient };
}
