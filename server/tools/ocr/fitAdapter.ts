import { ALPHABET } from '../../src/ocr/recognition/alphabet';
import { computeProbabilities } from '../../src/ocr/recognition/computeProbabilities';
import { FEATURE_COUNT, type PaddleFrames } from '../../src/ocr/recognition/runPaddleRecogniser';
import { createOnnxSession, loadOnnxRuntime, type Tensor } from '../../src/onnx/loadOnnxRuntime';
import type { Random } from '../support/random';
import {
  buildBackwardModel,
  buildForwardModel,
  buildServerModel,
  CONTEXT_OFFSETS,
  type FeatureStatistics,
  WEIGHT_NAMES,
  WEIGHT_SHAPES,
} from './adapterNetwork';
import { computeCtcGradient } from './computeCtcGradient';

const STATISTICS_SAMPLE_COUNT = 1000;
const BATCH_SIZE = 16;
const PEAK_LEARNING_RATE = 0.0015;
const WARM_UP_STEP_COUNT = 100;
const WEIGHT_DECAY = 0.1;
const FEATURE_DROPOUT_RATE = 0.25;
const ADAM = { momentumDecay: 0.9, varianceDecay: 0.99, epsilon: 1e-8 };

/** A line with a higher loss for each character is illegible, and would teach guessing. */
const MAX_LOSS_PER_CHARACTER = 3;

/** Zero frames between the lines of a batch keep each line out of its neighbour's context. */
const GAP_FRAME_COUNT = Math.max(...CONTEXT_OFFSETS);

export interface Sample extends PaddleFrames {
  text: string;
}

interface Parameter {
  values: Float32Array;
  momentum: Float32Array;
  variance: Float32Array;
}

function measureFeatures(samples: readonly Sample[]): FeatureStatistics {
  const sums = new Float64Array(FEATURE_COUNT);
  const squareSums = new Float64Array(FEATURE_COUNT);
  let totalFrameCount = 0;
  for (const { features, frameCount } of samples) {
    totalFrameCount += frameCount;
    for (let index = 0; index < features.length; index++) {
      const row = Math.floor(index / frameCount);
      sums[row]! += features[index]!;
      squareSums[row]! += features[index]! ** 2;
    }
  }
  const means = Float32Array.from(sums, (sum) => sum / totalFrameCount);
  const deviations = Float32Array.from(squareSums, (sum, row) =>
    Math.sqrt(sum / totalFrameCount - means[row]! ** 2 + 1e-6),
  );
  return { means, deviations };
}

/** Standardises the features of `batch`, drops some, and joins the lines along the frame axis. */
function joinFeatures(
  batch: readonly Sample[],
  { means, deviations }: FeatureStatistics,
  random: Random,
): { features: Float32Array; startFrames: number[] } {
  let totalFrameCount = 0;
  const startFrames = batch.map(({ frameCount }) => {
    totalFrameCount += frameCount + GAP_FRAME_COUNT;
    return totalFrameCount - frameCount;
  });
  const features = new Float32Array(FEATURE_COUNT * totalFrameCount);
  batch.forEach((sample, index) => {
    for (let row = 0; row < FEATURE_COUNT; row++) {
      if (random.chance(FEATURE_DROPOUT_RATE)) continue;
      const scale = 1 / (deviations[row]! * (1 - FEATURE_DROPOUT_RATE));
      const offset = row * totalFrameCount + startFrames[index]!;
      for (let frame = 0; frame < sample.frameCount; frame++) {
        features[offset + frame] =
          (sample.features[row * sample.frameCount + frame]! - means[row]!) * scale;
      }
    }
  });
  return { features, startFrames };
}

/** Returns the summed loss of `batch`, and its gradient in the layout of `corrections`. */
function computeBatchGradient(
  batch: readonly Sample[],
  startFrames: readonly number[],
  corrections: Float32Array,
): { loss: number; gradient: Float32Array } {
  const totalFrameCount = corrections.length / ALPHABET.length;
  const gradient = new Float32Array(corrections.length);
  let loss = 0;
  batch.forEach(({ frameCount, probabilities, text }, index) => {
    const rowOffsets = ALPHABET.map((_, row) => row * totalFrameCount + startFrames[index]!);
    const lineCorrections = new Float32Array(probabilities.length);
    rowOffsets.forEach((offset, row) =>
      lineCorrections.set(corrections.subarray(offset, offset + frameCount), row * frameCount),
    );
    const result = computeCtcGradient(computeProbabilities(probabilities, lineCorrections), text);
    if (result === null || result.loss > MAX_LOSS_PER_CHARACTER * (text.length + 5)) return;
    loss += result.loss;
    rowOffsets.forEach((offset, row) =>
      gradient.set(result.gradient.subarray(row * frameCount, (row + 1) * frameCount), offset),
    );
  });
  return { loss, gradient };
}

function applyAdamWStep(
  { values, momentum, variance }: Parameter,
  gradient: Float32Array,
  learningRate: number,
): void {
  const { momentumDecay, varianceDecay, epsilon } = ADAM;
  for (let index = 0; index < values.length; index++) {
    const slope = gradient[index]!;
    momentum[index] = momentumDecay * momentum[index]! + (1 - momentumDecay) * slope;
    variance[index] =
      varianceDecay * variance[index]! + (1 - varianceDecay) * slope * slope + epsilon;
    const step = momentum[index]! / Math.sqrt(variance[index]!) + WEIGHT_DECAY * values[index]!;
    values[index]! -= learningRate * step;
  }
}

/** Trains the adapter on `samples` with the CTC loss, and returns the model for the server. */
export async function fitAdapter(
  samples: readonly Sample[],
  epochCount: number,
  random: Random,
): Promise<Uint8Array> {
  const onnxRuntime = await loadOnnxRuntime();
  const createMatrix = (values: Float32Array, rowCount: number): Tensor =>
    new onnxRuntime.Tensor('float32', values, [rowCount, values.length / rowCount]);
  const forwardSession = await createOnnxSession(buildForwardModel());
  const backwardSession = await createOnnxSession(buildBackwardModel());
  const statistics = measureFeatures(samples.slice(0, STATISTICS_SAMPLE_COUNT));
  const parameters = WEIGHT_SHAPES.map(([rowCount, columnCount]): Parameter => {
    const length = rowCount * columnCount;
    return {
      values: Float32Array.from({ length }, () => random.normal(Math.sqrt(1 / columnCount))),
      momentum: new Float32Array(length),
      variance: new Float32Array(length),
    };
  });
  const weights = Object.fromEntries(
    parameters.map(({ values }, layer) => [
      WEIGHT_NAMES[layer],
      createMatrix(values, WEIGHT_SHAPES[layer]![0]),
    ]),
  );

  const stepsPerEpoch = Math.ceil(samples.length / BATCH_SIZE);
  const stepCount = epochCount * stepsPerEpoch;
  let epochLoss = 0;
  for (let step = 1; step <= stepCount; step++) {
    const batch = Array.from({ length: BATCH_SIZE }, () => random.pick(samples));
    const { features, startFrames } = joinFeatures(batch, statistics, random);
    const inputs = { ...weights, features: createMatrix(features, FEATURE_COUNT) };
    const { corrections, ...activations } = await forwardSession.run(inputs);
    const { loss, gradient } = computeBatchGradient(
      batch,
      startFrames,
      corrections!.data as Float32Array,
    );
    const gradients = await backwardSession.run({
      ...inputs,
      ...activations,
      gradient: createMatrix(gradient, ALPHABET.length),
    });

    const learningRate =
      PEAK_LEARNING_RATE * Math.min(step / WARM_UP_STEP_COUNT, 1 - step / stepCount);
    parameters.forEach((parameter, layer) =>
      applyAdamWStep(
        parameter,
        gradients[`${WEIGHT_NAMES[layer]}Gradient`]!.data as Float32Array,
        learningRate,
      ),
    );

    epochLoss += loss;
    if (step % stepsPerEpoch === 0) {
      console.log(
        `Epoch ${step / stepsPerEpoch}: mean loss ${(epochLoss / samples.length).toFixed(3)}`,
      );
      epochLoss = 0;
    }
  }
  return buildServerModel(
    parameters.map(({ values }) => values),
    statistics,
  );
}
