import { type CoinCurrency, DENOMINATIONS } from '@siskin/contract';

import { computeSum, findMaxIndex } from '../math/statistics';
import {
  CLASS_MODELS,
  computeClassPriors,
  computePrecision,
  correctMeasurements,
  type Measurements,
  type Observation,
  type Scene,
  scoreClasses,
} from './sceneModel';

export interface SceneFit {
  logProbability: number;
  /** The most probable class of each observation. */
  classIndexes: number[];
}

interface SceneParameter {
  name: keyof Scene;
  /** The parameter adds to this measurement, multiplied by `coordinate` if there is one. */
  measurement: keyof Measurements;
  coordinate?: 'along' | 'across';
  /** The standard deviation of the parameter's prior, whose mean is zero. */
  deviation: number;
}

const UNTILTED_SLOPE_DEVIATION = 0.07;
const CAST_WARMTH_DEVIATION = 0.2;
const CAST_REDNESS_DEVIATION = 0.1;
const MAX_ITERATION_COUNT = 6;
const CONVERGENCE_TOLERANCE = 0.005;

/** The search starts from the coins at these quantiles of size. */
const ANCHOR_QUANTILES = [0.15, 0.5, 0.85];

function listParameters(tiltSlope: number): SceneParameter[] {
  const alongDeviation = Math.hypot(UNTILTED_SLOPE_DEVIATION, tiltSlope);
  const acrossDeviation = Math.hypot(UNTILTED_SLOPE_DEVIATION, tiltSlope / 4);
  return [
    { name: 'logScale', measurement: 'size', deviation: Infinity },
    { name: 'slopeAlong', measurement: 'size', coordinate: 'along', deviation: alongDeviation },
    { name: 'slopeAcross', measurement: 'size', coordinate: 'across', deviation: acrossDeviation },
    { name: 'warmth', measurement: 'warmth', deviation: CAST_WARMTH_DEVIATION },
    { name: 'redness', measurement: 'redness', deviation: CAST_REDNESS_DEVIATION },
  ];
}

/** Moves each parameter in turn to its robust least-squares estimate, given the classes. */
function updateScene(
  start: Scene,
  parameters: SceneParameter[],
  observations: Observation[],
  classIndexes: number[],
): Scene {
  const scene = { ...start };
  for (const { name, measurement, coordinate, deviation } of parameters) {
    let curvature = deviation ** -2;
    let gradient = -scene[name] * curvature;
    for (const [index, observation] of observations.entries()) {
      const model = CLASS_MODELS[classIndexes[index]!]!;
      const residual =
        correctMeasurements(observation, scene)[measurement] - model.mean[measurement];
      const extraError = measurement === 'size' ? observation.sizeError : 0;
      const precision = computePrecision(residual, model.deviation[measurement] + extraError);
      const factor = coordinate ? observation[coordinate] : 1;
      gradient += precision * factor * residual;
      curvature += precision * factor ** 2;
    }
    scene[name] += gradient / curvature;
  }
  return scene;
}

/** Alternates between choosing the classes and estimating the scene. */
function refineScene(
  start: Scene,
  parameters: SceneParameter[],
  observations: Observation[],
  priors: number[],
): SceneFit {
  let scene = start;
  let scores = observations.map((observation) => scoreClasses(observation, scene, priors));
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previous = scene;
    scene = updateScene(scene, parameters, observations, scores.map(findMaxIndex));
    scores = observations.map((observation) => scoreClasses(observation, scene, priors));
    const changes = parameters.map(({ name }) => Math.abs(scene[name] - previous[name]));
    if (Math.max(...changes) < CONVERGENCE_TOLERANCE) break;
  }
  const logLikelihoods = scores.map((classScores) => Math.log(computeSum(classScores)));
  const logPriors = parameters.map(({ name, deviation }) => -((scene[name] / deviation) ** 2) / 2);
  return {
    logProbability: computeSum(logLikelihoods) + computeSum(logPriors),
    classIndexes: scores.map(findMaxIndex),
  };
}

/** Lists the scenes in which an anchor coin has each denomination of `currency`. */
function listInitialScenes(
  observations: Observation[],
  currency: CoinCurrency,
  tiltSlope: number,
): Scene[] {
  const bySize = observations.toSorted((left, right) => left.size - right.size);
  const anchors = ANCHOR_QUANTILES.map((quantile) => bySize[Math.floor(quantile * bySize.length)]!);
  return [...new Set(anchors)].flatMap(({ size, along }) =>
    DENOMINATIONS[currency].flatMap(({ diameterMm }) =>
      [0, tiltSlope, -tiltSlope].map((slopeAlong) => ({
        logScale: size - Math.log(diameterMm) - slopeAlong * along,
        slopeAlong,
        slopeAcross: 0,
        warmth: 0,
        redness: 0,
      })),
    ),
  );
}

/**
 * Finds the scale, perspective, colour cast and classes that best explain `observations` (at least
 * one) as change of `currency`. `tiltSlope` is the expected magnitude of `Scene.slopeAlong`.
 */
export function fitScene(
  observations: Observation[],
  currency: CoinCurrency,
  tiltSlope: number,
): SceneFit {
  const priors = computeClassPriors(currency);
  const parameters = listParameters(tiltSlope);
  return listInitialScenes(observations, currency, tiltSlope)
    .map((scene) => refineScene(scene, parameters, observations, priors))
    .reduce((best, fit) => (fit.logProbability > best.logProbability ? fit : best));
}
