import { type CoinCurrency, DENOMINATIONS } from '@siskin/contract';

import { OTHER_COIN_INDEX } from './coinClasses';
import {
  computeClassPriors,
  computePrecision,
  computeResiduals,
  GREEN_BLUE_DEVIATION,
  type Observation,
  RED_GREEN_DEVIATION,
  type Scene,
  scoreClasses,
  SIZE_DEVIATION,
} from './sceneModel';

export interface SceneFit {
  logProbability: number;
  /** The most probable class of each observation. */
  classIndexes: number[];
}

/** The prior standard deviation of each scene parameter around zero. */
type SceneDeviations = Record<keyof Scene, number>;

const UNTILTED_SLOPE_DEVIATION = 0.07;
const ILLUMINANT_DEVIATION = 0.12;
const ITERATION_COUNT = 6;
const TOLERANCE = 0.01;
const ANCHOR_COUNT = 3;

function findMaxIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** How the measurements depend on each scene parameter. */
const PARAMETERS = [
  { name: 'logScale', residual: 'size', deviation: SIZE_DEVIATION },
  { name: 'slopeAlong', residual: 'size', deviation: SIZE_DEVIATION, factor: 'along' },
  { name: 'slopeAcross', residual: 'size', deviation: SIZE_DEVIATION, factor: 'across' },
  { name: 'redGreen', residual: 'redGreen', deviation: RED_GREEN_DEVIATION },
  { name: 'greenBlue', residual: 'greenBlue', deviation: GREEN_BLUE_DEVIATION },
] as const;

/** Moves each parameter in turn to its robust least-squares estimate, given the classes. */
function updateScene(
  start: Scene,
  observations: Observation[],
  classIndexes: number[],
  deviations: SceneDeviations,
): Scene {
  const scene = { ...start };
  for (const parameter of PARAMETERS) {
    let curvature = deviations[parameter.name] ** -2;
    let gradient = -scene[parameter.name] * curvature;
    for (const [index, observation] of observations.entries()) {
      if (classIndexes[index]! >= OTHER_COIN_INDEX) continue;
      const residual = computeResiduals(observation, scene, classIndexes[index]!)[
        parameter.residual
      ];
      const factor = 'factor' in parameter ? observation[parameter.factor] : 1;
      const precision = computePrecision(residual, parameter.deviation);
      gradient += precision * factor * residual;
      curvature += precision * factor ** 2;
    }
    scene[parameter.name] += gradient / curvature;
  }
  return scene;
}

/** Alternates between choosing the classes and estimating the scene. */
function refineScene(
  start: Scene,
  observations: Observation[],
  priors: number[],
  deviations: SceneDeviations,
): SceneFit {
  let scene = start;
  let scores = observations.map((observation) => scoreClasses(observation, scene, priors));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const previous = scene;
    scene = updateScene(scene, observations, scores.map(findMaxIndex), deviations);
    scores = observations.map((observation) => scoreClasses(observation, scene, priors));
    if (PARAMETERS.every(({ name }) => Math.abs(scene[name] - previous[name]) < TOLERANCE)) break;
  }
  const logLikelihood = sumValues(scores.map((classScores) => Math.log(sumValues(classScores))));
  const logPrior =
    -sumValues(PARAMETERS.map(({ name }) => (scene[name] / deviations[name]) ** 2)) / 2;
  return { logProbability: logLikelihood + logPrior, classIndexes: scores.map(findMaxIndex) };
}

/** Lists the scenes in which one of a few coins of different sizes has each denomination. */
function listInitialScenes(
  observations: Observation[],
  currency: CoinCurrency,
  tiltSlope: number,
): Scene[] {
  const bySize = observations.toSorted((left, right) => left.logDiameter - right.logDiameter);
  const anchors = new Set(
    Array.from(
      { length: ANCHOR_COUNT },
      (_, index) => bySize[Math.floor(((index + 0.5) * bySize.length) / ANCHOR_COUNT)]!,
    ),
  );
  const slopes = tiltSlope > UNTILTED_SLOPE_DEVIATION ? [0, tiltSlope, -tiltSlope] : [0];
  return [...anchors].flatMap(({ logDiameter, along }) =>
    DENOMINATIONS[currency].flatMap(({ diameterMm }) =>
      slopes.map((slopeAlong) => ({
        logScale: logDiameter - Math.log(diameterMm) - slopeAlong * along,
        slopeAlong,
        slopeAcross: 0,
        redGreen: 0,
        greenBlue: 0,
      })),
    ),
  );
}

/**
 * Finds the scale, perspective, illuminant and classes that best explain `observations` (at least
 * one) as change of `currency`. `tiltSlope` is the expected magnitude of `Scene.slopeAlong`.
 */
export function fitScene(
  observations: Observation[],
  currency: CoinCurrency,
  tiltSlope: number,
): SceneFit {
  const priors = computeClassPriors(currency);
  const deviations: SceneDeviations = {
    logScale: 100,
    slopeAlong: Math.hypot(UNTILTED_SLOPE_DEVIATION, tiltSlope),
    slopeAcross: Math.hypot(UNTILTED_SLOPE_DEVIATION, tiltSlope / 4),
    redGreen: ILLUMINANT_DEVIATION,
    greenBlue: ILLUMINANT_DEVIATION * 1.5,
  };
  return listInitialScenes(observations, currency, tiltSlope)
    .map((scene) => refineScene(scene, observations, priors, deviations))
    .reduce((best, fit) => (fit.logProbability > best.logProbability ? fit : best));
}
