import { type Chroma, measureChroma } from '../../src/coins/coinColour';
import { FACE_SAMPLE_COUNT, FEATURE_GRID } from '../../src/coins/coinFeatures';
import { createCircle, type Ellipse } from '../../src/coins/ellipse';
import type { Random } from '../support/random';

const { ringCount, angleCount, firstRadius, radiusStep } = FEATURE_GRID;
const SAMPLE_COUNT = ringCount * angleCount;

function listCoordinates(project: (angle: number) => number): Float32Array {
  return Float32Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const radius = firstRadius + Math.floor(index / angleCount) * radiusStep;
    return radius * project((2 * Math.PI * index) / angleCount);
  });
}

const SAMPLE_X = listCoordinates(Math.cos);
const SAMPLE_Y = listCoordinates(Math.sin);

/** Replaces `samples` by `replacement` on one side of `circle`, with a soft edge. */
export function blendAcrossCircle(
  samples: Float32Array,
  replacement: Float32Array,
  circle: Ellipse,
  replacedSide: 'inside' | 'outside',
): void {
  const slope = (replacedSide === 'outside' ? 1 : -1) / radiusStep;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const deltaX = SAMPLE_X[index]! - circle.x;
    const deltaY = SAMPLE_Y[index]! - circle.y;
    const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY) - circle.xx;
    const weight = Math.min(1, 0.5 + slope * distance);
    if (weight <= 0) continue;
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      samples[offset]! += weight * (replacement[offset]! - samples[offset]!);
    }
  }
}

export function sampleCircleAtDistance(random: Random, distance: number, radius: number): Ellipse {
  const angle = random.uniform(0, 2 * Math.PI);
  return createCircle(distance * Math.cos(angle), distance * Math.sin(angle), radius);
}

function scaleChannels(samples: Float32Array, { redGreen, greenBlue }: Chroma): void {
  const redGain = Math.exp(redGreen);
  const blueGain = Math.exp(-greenBlue);
  for (let offset = 0; offset < samples.length; offset += 3) {
    samples[offset]! *= redGain;
    samples[offset + 2]! *= blueGain;
  }
}

/** Removes the colour cast of the source, by moving the mean chroma of `samples` to `chroma`. */
export function applyChroma(samples: Float32Array, chroma: Chroma): void {
  const { redGreen, greenBlue } = measureChroma(samples);
  scaleChannels(samples, {
    redGreen: chroma.redGreen - redGreen,
    greenBlue: chroma.greenBlue - greenBlue,
  });
}

function measureBrightness(samples: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < FACE_SAMPLE_COUNT; index++) sum += samples[index * 3 + 1]!;
  return sum / FACE_SAMPLE_COUNT + 1;
}

/** Scales the contrast of the relief. A negative `factor` imitates light from the opposite side. */
export function scaleContrast(samples: Float32Array, factor: number): void {
  const brightness = measureBrightness(samples);
  for (let offset = 0; offset < samples.length; offset += 3) {
    const luminance = (samples[offset]! + samples[offset + 1]! + samples[offset + 2]!) / 3 + 8;
    const gain = Math.max(8, brightness + factor * (luminance - brightness)) / luminance;
    for (let channel = 0; channel < 3; channel++) samples[offset + channel]! *= gain;
  }
}

/**
 * Imitates another direction of light on the relief, by adding the slope between `samples` and the
 * same picture `shifted` slightly. On polished metal, a slope of either sign glints or darkens.
 */
export function applyEmbossing(samples: Float32Array, shifted: Float32Array, random: Random): void {
  const slopeGain = random.uniform(0, 1.5);
  const glintGain = random.normal(0.7);
  for (let offset = 0; offset < samples.length; offset += 3) {
    const slope = (samples[offset + 1]! - shifted[offset + 1]!) / (samples[offset + 1]! + 40);
    const gain = Math.max(0.2, 1 + slopeGain * slope + glintGain * Math.abs(slope));
    for (let channel = 0; channel < 3; channel++) samples[offset + channel]! *= gain;
  }
}

/** Multiplies `samples` by the pattern of `texture`, which imitates tarnish and reflections. */
export function applyTarnish(samples: Float32Array, texture: Float32Array, strength: number): void {
  const brightness = measureBrightness(texture);
  for (let offset = 0; offset < samples.length; offset += 3) {
    const gain = 1 + (strength * (texture[offset + 1]! - brightness)) / (brightness + 30);
    for (let channel = 0; channel < 3; channel++) samples[offset + channel]! *= gain;
  }
}

/** Applies a random illuminant, exposure, shading, glare, saturation and sensor noise. */
export function applyLighting(samples: Float32Array, random: Random): void {
  const warmth = random.normal(random.chance(0.8) ? 0.11 : 0.25);
  scaleChannels(samples, {
    redGreen: 0.8 * warmth + random.normal(0.04),
    greenBlue: 1.2 * warmth + random.normal(0.04),
  });
  const exposure = random.uniform(45, 215) / measureBrightness(samples);
  const saturation = Math.exp(random.normal(0.25));
  const slopeX = random.normal(0.18);
  const slopeY = random.normal(0.18);
  const glare = sampleCircleAtDistance(random, random.uniform(0, 1), random.uniform(0.2, 0.7));
  const glareGain = random.chance(0.4) ? random.uniform(-0.6, 1.2) : 0;
  const noise = random.uniform(0, 3) ** 2;

  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const x = SAMPLE_X[index]!;
    const y = SAMPLE_Y[index]!;
    const glareDistance = ((x - glare.x) ** 2 + (y - glare.y) ** 2) / glare.xx ** 2;
    const shading = 1 + slopeX * x + slopeY * y + glareGain / (1 + glareDistance ** 2);
    const gain = exposure * Math.max(0.2, shading);
    const offset = index * 3;
    const grey = (samples[offset]! + samples[offset + 1]! + samples[offset + 2]!) / 3;
    const sensorNoise = random.uniform(-noise, noise);
    for (let channel = 0; channel < 3; channel++) {
      const value = gain * (grey + saturation * (samples[offset + channel]! - grey)) + sensorNoise;
      samples[offset + channel] = Math.max(0, Math.min(255, value));
    }
  }
}
