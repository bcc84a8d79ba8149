import type { PolarGrid } from './samplePolar';

/** The classifier sees a coin unrolled, so that rotating the coin only shifts the angle axis. */
export const FEATURE_GRID: PolarGrid = {
  ringCount: 32,
  angleCount: 96,
  firstRadius: 0.05,
  radiusStep: 0.034,
};
export const FEATURE_CHANNEL_COUNT = 4;

const { ringCount: RING_COUNT, angleCount: ANGLE_COUNT } = FEATURE_GRID;
const SAMPLE_COUNT = RING_COUNT * ANGLE_COUNT;
export const FEATURE_LENGTH = SAMPLE_COUNT * FEATURE_CHANNEL_COUNT;

/** The samples from this index on may lie outside the rim, so statistics exclude them. */
export const FACE_SAMPLE_COUNT = 26 * ANGLE_COUNT;

/** Added before a logarithm, so that sensor noise in dark pixels is not amplified. */
const BLACK_OFFSET = 12;
const MIN_DEVIATION = 0.02;
const CHROMA_GAIN = 3;
const BLUR_RADIUS = 2;

const LOG_TABLE = Float32Array.from({ length: 256 }, (_, value) => Math.log(value + BLACK_OFFSET));

export function getLogIntensity(value: number): number {
  return LOG_TABLE[Math.min(255, value + 0.5) | 0]!;
}

function subtractLocalMean(plane: Float32Array): Float32Array {
  const blurredByAngle = new Float32Array(SAMPLE_COUNT);
  const highPass = new Float32Array(SAMPLE_COUNT);
  for (let ringStart = 0; ringStart < SAMPLE_COUNT; ringStart += ANGLE_COUNT) {
    for (let angle = 0; angle < ANGLE_COUNT; angle++) {
      let sum = 0;
      for (let offset = -BLUR_RADIUS; offset <= BLUR_RADIUS; offset++) {
        sum += plane[ringStart + ((angle + offset + ANGLE_COUNT) % ANGLE_COUNT)]!;
      }
      blurredByAngle[ringStart + angle] = sum;
    }
  }
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    let sum = 0;
    for (let offset = -BLUR_RADIUS; offset <= BLUR_RADIUS; offset++) {
      const neighbour = index + offset * ANGLE_COUNT;
      sum += blurredByAngle[neighbour >= 0 && neighbour < SAMPLE_COUNT ? neighbour : index]!;
    }
    highPass[index] = plane[index]! - sum / (2 * BLUR_RADIUS + 1) ** 2;
  }
  return highPass;
}

/** Writes `plane` into one channel of `features`, standardised and softly limited to ±4. */
function writeStandardised(plane: Float32Array, features: Float32Array, channel: number): void {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < FACE_SAMPLE_COUNT; index++) {
    sum += plane[index]!;
    squareSum += plane[index]! ** 2;
  }
  const mean = sum / FACE_SAMPLE_COUNT;
  const deviation = Math.sqrt(squareSum / FACE_SAMPLE_COUNT - mean ** 2 + MIN_DEVIATION ** 2);
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const value = (plane[index]! - mean) / deviation;
    features[index * FEATURE_CHANNEL_COUNT + channel] = value / (1 + Math.abs(value) / 4);
  }
}

/**
 * Converts RGB `samples` on `FEATURE_GRID` to the classifier's input channels: log luminance, its
 * high-pass (the relief), log red/green and log green/blue.
 */
export function computeFeatures(samples: Float32Array): Float32Array {
  const features = new Float32Array(FEATURE_LENGTH);
  const luminance = new Float32Array(SAMPLE_COUNT);
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const red = getLogIntensity(samples[index * 3]!);
    const green = getLogIntensity(samples[index * 3 + 1]!);
    const blue = getLogIntensity(samples[index * 3 + 2]!);
    luminance[index] = 0.3 * red + 0.6 * green + 0.1 * blue;
    features[index * FEATURE_CHANNEL_COUNT + 2] = CHROMA_GAIN * (red - green);
    features[index * FEATURE_CHANNEL_COUNT + 3] = CHROMA_GAIN * (green - blue);
  }
  writeStandardised(luminance, features, 0);
  writeStandardised(subtractLocalMean(luminance), features, 1);
  return features;
}
