import { fileURLToPath } from 'node:url';

import { createOnnxSession, loadOnnxRuntime } from '../onnx/loadOnnxRuntime';
import { computeFeatures } from './coinFeatures';

export const CLASSIFIER_PATH = fileURLToPath(new URL('./coinClassifier.onnx', import.meta.url));

/** Maps RGB samples on `FEATURE_GRID` to a log probability for each class of coinClasses.ts. */
export type Classifier = (samples: Float32Array) => Promise<Float32Array>;

/** Loads `model`, a file path or serialised model written by tools/trainCoinClassifier.ts. */
export async function loadClassifier(
  model: string | Uint8Array = CLASSIFIER_PATH,
): Promise<Classifier> {
  const { Tensor } = await loadOnnxRuntime();
  const session = await createOnnxSession(model);
  return async (samples) => {
    const features = computeFeatures(samples);
    const outputs = await session.run({ features: new Tensor(features, [1, features.length]) });
    return outputs.logProbabilities!.data as Float32Array;
  };
}
