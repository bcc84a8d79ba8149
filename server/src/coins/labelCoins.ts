import { type CoinCurrency, coinCurrencySchema } from '@siskin/contract';

import type { Candidate } from './classifyRims';
import { COIN_CLASSES, NOT_A_COIN_INDEX } from './coinClasses';
import type { Ellipse } from './ellipse';
import { fitScene } from './fitScene';
import type { ImageSize } from './imagePyramid';
import { observeCandidates } from './observeCandidates';

export interface LabelledCoin {
  ellipse: Ellipse;
  /** Null if the coin is not of the chosen currency. */
  valueMinor: number | null;
}

/** The log odds in favour of the chosen currency. The classifier's errors add up over the coins. */
const CHOSEN_CURRENCY_BONUS = 4;
const CHOSEN_CURRENCY_BONUS_PER_COIN = 0.7;

/** Sizes confirm a doubtful coin only if some object with this probability sets the scale. */
const MIN_ANCHOR_COIN_PROBABILITY = 0.75;

/**
 * Names all `candidates` together, since they share one scale and one light, and drops those that
 * are not coins. If another currency explains the picture much better, its coins are unrecognised.
 */
export function labelCoins(
  candidates: Candidate[],
  currency: CoinCurrency,
  imageSize: ImageSize,
): LabelledCoin[] {
  if (candidates.length === 0) return [];
  const { observations, tiltSlope } = observeCandidates(candidates, imageSize);
  const hasConfidentCoin = observations.some(
    ({ appearance }) => 1 - appearance[NOT_A_COIN_INDEX]! >= MIN_ANCHOR_COIN_PROBABILITY,
  );
  if (!hasConfidentCoin) return [];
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
