import { fileURLToPath } from 'node:url';

import type { RgbImage } from '../../images/decodeImage';
import { computeSum } from '../../math/statistics';
import {
  createOnnxSession,
  type InferenceSession,
  loadOnnxRuntime,
} from '../../onnx/loadOnnxRuntime';
import { computeProbabilities } from './computeProbabilities';
import { type DecodedLine, decodeFrames } from './decodeFrames';
import { FEATURE_COUNT, runPaddleRecogniser } from './runPaddleRecogniser';

/** Adds the accents, currency signs and spaces that PP-OCRv4 misses. Built by `server/tools/ocr`. */
export const LATIN_ADAPTER_PATH = fileURLToPath(new URL('./latinAdapter.onnx', import.meta.url));

/** The adapter has seen only rendered text, and is overconfident on real print. */
const ADAPTER_WEIGHT = 0.75;

const MIN_CONFIDENCE = 0.7;

/** Shapes and pictograms are often read as one or two characters. */
const MAX_SHORT_LINE_LENGTH = 2;
const MIN_SHORT_LINE_CONFIDENCE = 0.85;

let adapterPromise: Promise<InferenceSession> | undefined;

export async function recogniseLine(lineImage: RgbImage): Promise<DecodedLine> {
  const adapter = await (adapterPromise ??= createOnnxSession(LATIN_ADAPTER_PATH));
  const onnxRuntime = await loadOnnxRuntime();
  const { frameCount, features, probabilities } = await runPaddleRecogniser(lineImage);
  const { corrections } = await adapter.run({
    features: new onnxRuntime.Tensor('float32', features, [FEATURE_COUNT, frameCount]),
  });
  const weightedCorrections = (corrections!.data as Float32Array).map(
    (value) => ADAPTER_WEIGHT * value,
  );
  return decodeFrames(computeProbabilities(probabilities, weightedCorrections));
}

export function countCharacters({ words }: DecodedLine): number {
  return computeSum(words.map(([best]) => best!.text.length));
}

export function isLegible(line: DecodedLine): boolean {
  const isShort = countCharacters(line) <= MAX_SHORT_LINE_LENGTH;
  return line.confidence >= (isShort ? MIN_SHORT_LINE_CONFIDENCE : MIN_CONFIDENCE);
}
