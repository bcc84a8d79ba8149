import type { CoinColour } from '@siskin/contract';

import { FACE_SAMPLE_COUNT, getLogIntensity } from './coinFeatures';

/** Log ratios of the colour channels. A change of illuminant adds a constant to each. */
export interface Chroma {
  redGreen: number;
  greenBlue: number;
}

/** The typical `measureChroma` of each kind of coin under white light. */
export const METAL_CHROMA: Record<CoinColour, Chroma> = {
  silver: { redGreen: 0.02, greenBlue: 0.04 },
  copper: { redGreen: 0.33, greenBlue: 0.25 },
  gold: { redGreen: 0.13, greenBlue: 0.42 },
  'bimetal-gold-ring': { redGreen: 0.06, greenBlue: 0.15 },
  'bimetal-silver-ring': { redGreen: 0.09, greenBlue: 0.28 },
};

/** Returns the mean chroma of a coin's face from RGB `samples` on `FEATURE_GRID`. */
export function measureChroma(samples: Float32Array): Chroma {
  let redGreen = 0;
  let greenBlue = 0;
  for (let index = 0; index < FACE_SAMPLE_COUNT * 3; index += 3) {
    const green = getLogIntensity(samples[index + 1]!);
    redGreen += getLogIntensity(samples[index]!) - green;
    greenBlue += green - getLogIntensity(samples[index + 2]!);
  }
  return { redGreen: redGreen / FACE_SAMPLE_COUNT, greenBlue: greenBlue / FACE_SAMPLE_COUNT };
}
