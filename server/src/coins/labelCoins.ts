import { type CoinCurrency, coinCurrencySchema } from '@siskin/contract';

import { COIN_CLASSES, NOT_A_COIN_INDEX } from './coinClasses';
import type { Candidate } from './findCandidates';
import { type Ellipse, getAxisRatio, getMeanRadius } from './ellipse';
import { fitScene } from './fitScene';
import type { Observation } from './sceneModel';

export interface LabelledCoin {
  ellipse: Ellipse;
  /** Null if the coin is not of the chosen currency. */
  valueMinor: number | null;
}

/** Below 1, because the classifier is overconfident on pictures unlike its training data. */
const APPEARANCE_WEIGHT = 0.8;

/** The log odds in favour of the chosen currency. The classifier's errors add up over the coins. */
const CHOSEN_CURRENCY_BONUS = 4;
const CHOSEN_CURRENCY_BONUS_PER_COIN = 0.7;

/** The focal length of a typical phone camera, in long edges of the picture. */
const FOCAL_LENGTH = 0.8;

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the median shape of `ellipses`, with mean radius 1, at their centroid. */
function computeTypicalEllipse(ellipses: Ellipse[]): Ellipse {
  const computeMedianShare = (key: 'xx' | 'xy'): number => {
    const shares = ellipses.map((ellipse) => ellipse[key] / getMeanRadius(ellipse));
    return shares.sort((left, right) => left - right)[shares.length >> 1]!;
  };
  const xx = computeMedianShare('xx');
  return {
    x: computeMean(ellipses.map(({ x }) => x)),
    y: computeMean(ellipses.map(({ y }) => y)),
    xx,
    xy: computeMedianShare('xy'),
    yy: 2 - xx,
  };
}

function createObservation(candidate: Candidate, typical: Ellipse, longEdge: number): Observation {
  const { ellipse, chroma, logProbabilities } = candidate;
  const majorAxisAngle = Math.atan2(2 * typical.xy, typical.xx - typical.yy) / 2;
  const x = (ellipse.x - typical.x) / longEdge;
  const y = (ellipse.y - typical.y) / longEdge;
  return {
    logDiameter: Math.log(2 * getMeanRadius(ellipse)),
    along: y * Math.cos(majorAxisAngle) - x * Math.sin(majorAxisAngle),
    across: x * Math.cos(majorAxisAngle) + y * Math.sin(majorAxisAngle),
    chroma,
    appearance: Array.from(logProbabilities, (value) => Math.exp(APPEARANCE_WEIGHT * value)),
  };
}

/**
 * Names all `candidates` together, since they share one scale and one light, and drops those that
 * are not coins. If another currency explains the picture much better, its coins are unrecognised.
 */
export function labelCoins(
  candidates: Candidate[],
  currency: CoinCurrency,
  longEdge: number,
): LabelledCoin[] {
  if (candidates.length === 0) return [];
  const typical = computeTypicalEllipse(candidates.map(({ ellipse }) => ellipse));
  const tiltSlope = Math.tan(Math.acos(Math.min(1, getAxisRatio(typical)))) / FOCAL_LENGTH;
  const observations = candidates.map((candidate) =>
    createObservation(candidate, typical, longEdge),
  );
  const bonus = CHOSEN_CURRENCY_BONUS + CHOSEN_CURRENCY_BONUS_PER_COIN * candidates.length;

  const { classIndexes } = coinCurrencySchema.options
    .map((sceneCurrency) => {
      const fit = fitScene(observations, sceneCurrency, tiltSlope);
      return { ...fit, score: fit.logProbability + (sceneCurrency === currency ? bonus : 0) };
    })
    .reduce((best, fit) => (fit.score > best.score ? fit : best));

  return classIndexes.flatMap((classIndex, index) => {
    if (classIndex === NOT_A_COIN_INDEX) return [];
    const coinClass = COIN_CLASSES[classIndex];
    const valueMinor = coinClass?.currency === currency ? coinClass.valueMinor : null;
    return [{ ellipse: candidates[index]!.ellipse, valueMinor }];
  });
}
