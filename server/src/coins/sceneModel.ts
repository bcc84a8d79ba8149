import type { CoinCurrency } from '@siskin/contract';

import { computeSum } from '../math/statistics';
import { CLASS_COUNT, COIN_CLASSES, NOT_A_COIN_INDEX, OTHER_COIN_INDEX } from './coinClasses';
import { type Chroma, METAL_CHROMA } from './coinColour';

/** Quantities whose errors are roughly independent. */
export interface Measurements {
  /** The log of the diameter: in pixels for an observation, in millimetres for a class. */
  size: number;
  /** From silver towards the coloured metals. Reflections and tarnish vary it the most. */
  warmth: number;
  /** From gold towards copper. */
  redness: number;
}

/** One round object. */
export interface Observation extends Measurements {
  /** The position along and across the camera's tilt, from the objects' centroid, in long edges. */
  along: number;
  across: number;
  /** The standard deviation that an imperfect outline adds to `size`. */
  sizeError: number;
  /** The likelihood of the object's appearance under each class. */
  appearance: number[];
}

/** What the coins of a picture have in common. */
export interface Scene {
  /** The log of pixels per millimetre is a plane over the picture, because of perspective. */
  logScale: number;
  slopeAlong: number;
  slopeAcross: number;
  /** The colour cast of the light, which adds to the colour of each metal. */
  warmth: number;
  redness: number;
}

interface ClassModel {
  mean: Measurements;
  deviation: Measurements;
}

const SIZE_DEVIATION = 0.005;
const WARMTH_DEVIATION = 0.08;
const REDNESS_DEVIATION = 0.06;

/** Copper and gold vary this many times more in colour than silver does. */
const COLOURED_METAL_SPREAD = 1.7;

/** The change of log red/green that accompanies a unit change of log green/blue on one metal. */
const WARMTH_SLOPE = 0.5;

/** A shadow enlarges an outline, so only this share of `sizeError` applies to one that is too small. */
const UNDERSIZE_ERROR_SHARE = 0.4;

const RARE_COIN_WEIGHT = 0.1;
const FOREIGN_COIN_PRIOR = 0.04;
const NON_COIN_PRIOR = 0.01;

export function createMeasurements(diameter: number, chroma: Chroma): Measurements {
  return {
    size: Math.log(diameter),
    warmth: chroma.greenBlue,
    redness: chroma.redGreen - WARMTH_SLOPE * chroma.greenBlue,
  };
}

const UNKNOWN_OBJECT = { size: Math.log(23), warmth: 0.15, redness: 0.05 };

/** The denominations, followed by a coin of another currency and by an object that is no coin. */
export const CLASS_MODELS: readonly ClassModel[] = [
  ...COIN_CLASSES.map(({ diameterMm, colour }) => {
    const spread = colour === 'silver' ? 1 : COLOURED_METAL_SPREAD;
    return {
      mean: createMeasurements(diameterMm, METAL_CHROMA[colour]),
      deviation: {
        size: SIZE_DEVIATION,
        warmth: spread * WARMTH_DEVIATION,
        redness: spread * REDNESS_DEVIATION,
      },
    };
  }),
  { mean: UNKNOWN_OBJECT, deviation: { size: 0.2, warmth: 0.25, redness: 0.12 } },
  { mean: UNKNOWN_OBJECT, deviation: { size: 0.6, warmth: 0.3, redness: 0.15 } },
];

/**
 * The density of Student's t distribution with four degrees of freedom, up to a constant factor.
 * Its heavy tails keep one bad measurement from deciding the scene.
 */
function computeDensity(residual: number, deviation: number): number {
  const base = 1 + (residual * residual) / (4 * deviation * deviation);
  return 1 / (deviation * base * base * Math.sqrt(base));
}

function computeSizeDensity(residual: number, deviation: number, sizeError: number): number {
  const oversizeDeviation = deviation + sizeError;
  const undersizeDeviation = deviation + UNDERSIZE_ERROR_SHARE * sizeError;
  const stretch = residual < 0 ? oversizeDeviation / undersizeDeviation : 1;
  return computeDensity(stretch * residual, oversizeDeviation);
}

/** The weight of `residual` in a least-squares step that maximises `computeDensity`. */
export function computePrecision(residual: number, deviation: number): number {
  return 5 / (4 * deviation * deviation + residual * residual);
}

/** Returns the probability of each class among change that is mostly of `currency`. */
export function computeClassPriors(currency: CoinCurrency): number[] {
  const getWeight = ({ isRare }: { isRare?: boolean }): number => (isRare ? RARE_COIN_WEIGHT : 1);
  const domesticClasses = COIN_CLASSES.filter((coinClass) => coinClass.currency === currency);
  const domesticWeight = computeSum(domesticClasses.map(getWeight));
  const priors = COIN_CLASSES.map((coinClass) =>
    coinClass.currency === currency
      ? getWeight(coinClass) / domesticWeight
      : (getWeight(coinClass) * FOREIGN_COIN_PRIOR) / CLASS_COUNT,
  );
  priors[OTHER_COIN_INDEX] = FOREIGN_COIN_PRIOR;
  priors[NOT_A_COIN_INDEX] = NON_COIN_PRIOR;
  return priors;
}

/** Removes the scale, perspective and colour cast of `scene` from `observation`. */
export function correctMeasurements(observation: Observation, scene: Scene): Measurements {
  const { size, along, across } = observation;
  return {
    size: size - scene.logScale - scene.slopeAlong * along - scene.slopeAcross * across,
    warmth: observation.warmth - scene.warmth,
    redness: observation.redness - scene.redness,
  };
}

/** Returns the joint probability density of `observation` and each class. */
export function scoreClasses(observation: Observation, scene: Scene, priors: number[]): number[] {
  const { size, warmth, redness } = correctMeasurements(observation, scene);
  return CLASS_MODELS.map(
    ({ mean, deviation }, index) =>
      priors[index]! *
      observation.appearance[index]! *
      computeSizeDensity(size - mean.size, deviation.size, observation.sizeError) *
      computeDensity(warmth - mean.warmth, deviation.warmth) *
      computeDensity(redness - mean.redness, deviation.redness),
  );
}
