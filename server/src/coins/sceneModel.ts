import type { CoinCurrency } from '@siskin/contract';

import { CLASS_COUNT, COIN_CLASSES, NOT_A_COIN_INDEX, OTHER_COIN_INDEX } from './coinClasses';
import { type Chroma, METAL_CHROMA } from './coinColour';

/** The measurements of one round object. */
export interface Observation {
  logDiameter: number;
  /** The position along and across the camera's tilt, from the objects' centroid, in long edges. */
  along: number;
  across: number;
  chroma: Chroma;
  /** The likelihood of the object's appearance under each class. */
  appearance: number[];
}

/** What the coins of a picture have in common. */
export interface Scene {
  /** The log of pixels per millimetre is a plane over the picture, because of perspective. */
  logScale: number;
  slopeAlong: number;
  slopeAcross: number;
  /** The colour cast of the light, which adds to the chroma of each metal. */
  redGreen: number;
  greenBlue: number;
}

export const SIZE_DEVIATION = 0.016;
export const RED_GREEN_DEVIATION = 0.06;
export const GREEN_BLUE_DEVIATION = 0.11;
const DEGREES_OF_FREEDOM = 4;

/** The size and colour of an object that is in no denomination table. */
const UNKNOWN_LOG_DIAMETER = Math.log(23);
const OTHER_COIN_SIZE_DEVIATION = 0.2;
const NON_COIN_SIZE_DEVIATION = 0.6;
const UNKNOWN_COLOUR_DENSITY = 2;

const RARE_COIN_WEIGHT = 0.1;
const FOREIGN_COIN_PRIOR = 0.01;
const NON_COIN_PRIOR = 0.03;

const LOG_DIAMETERS = COIN_CLASSES.map(({ diameterMm }) => Math.log(diameterMm));

/** Student's t density. Its heavy tails keep one bad measurement from deciding the scene. */
function computeDensity(residual: number, deviation: number): number {
  const base = 1 + (residual / deviation) ** 2 / DEGREES_OF_FREEDOM;
  return 0.375 / (deviation * base * base * Math.sqrt(base));
}

/** The weight of `residual` in a least-squares step that maximises `computeDensity`. */
export function computePrecision(residual: number, deviation: number): number {
  return (DEGREES_OF_FREEDOM + 1) / (DEGREES_OF_FREEDOM * deviation ** 2 + residual ** 2);
}

/** Returns the probability of each class among change that is mostly of `currency`. */
export function computeClassPriors(currency: CoinCurrency): number[] {
  const weights = COIN_CLASSES.map((coinClass) => (coinClass.isRare ? RARE_COIN_WEIGHT : 1));
  const isDomestic = (index: number): boolean => COIN_CLASSES[index]?.currency === currency;
  const domesticWeight = weights.reduce(
    (sum, weight, index) => sum + (isDomestic(index) ? weight : 0),
    0,
  );
  return Array.from({ length: CLASS_COUNT }, (_, index) => {
    if (index === NOT_A_COIN_INDEX) return NON_COIN_PRIOR;
    if (index === OTHER_COIN_INDEX) return FOREIGN_COIN_PRIOR;
    return (
      weights[index]! * (isDomestic(index) ? 1 / domesticWeight : FOREIGN_COIN_PRIOR / CLASS_COUNT)
    );
  });
}

function getLogDiameterMm({ logDiameter, along, across }: Observation, scene: Scene): number {
  return logDiameter - scene.logScale - scene.slopeAlong * along - scene.slopeAcross * across;
}

/** Returns how far `observation` is from a coin of class `classIndex` in `scene`. */
export function computeResiduals(
  observation: Observation,
  scene: Scene,
  classIndex: number,
): Chroma & { size: number } {
  const metal = METAL_CHROMA[COIN_CLASSES[classIndex]!.colour];
  return {
    size: getLogDiameterMm(observation, scene) - LOG_DIAMETERS[classIndex]!,
    redGreen: observation.chroma.redGreen - scene.redGreen - metal.redGreen,
    greenBlue: observation.chroma.greenBlue - scene.greenBlue - metal.greenBlue,
  };
}

function computeMeasurementDensity(
  observation: Observation,
  scene: Scene,
  classIndex: number,
): number {
  if (classIndex >= OTHER_COIN_INDEX) {
    const deviation =
      classIndex === OTHER_COIN_INDEX ? OTHER_COIN_SIZE_DEVIATION : NON_COIN_SIZE_DEVIATION;
    const size = getLogDiameterMm(observation, scene) - UNKNOWN_LOG_DIAMETER;
    return computeDensity(size, deviation) * UNKNOWN_COLOUR_DENSITY;
  }
  const { size, redGreen, greenBlue } = computeResiduals(observation, scene, classIndex);
  return (
    computeDensity(size, SIZE_DEVIATION) *
    computeDensity(redGreen, RED_GREEN_DEVIATION) *
    computeDensity(greenBlue, GREEN_BLUE_DEVIATION)
  );
}

/** Returns the joint probability density of `observation` and each class. */
export function scoreClasses(observation: Observation, scene: Scene, priors: number[]): number[] {
  return priors.map(
    (prior, index) =>
      prior * observation.appearance[index]! * computeMeasurementDensity(observation, scene, index),
  );
}
