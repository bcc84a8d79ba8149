import type { CoinCurrency } from '@siskin/contract';

import { CLASS_COUNT, COIN_CLASSES } from '../../src/coins/coinClasses';
import type { Classifier } from '../../src/coins/loadClassifier';

const NEGLIGIBLE_LOG_PROBABILITY = -20;

/** Rates every denomination of `currency` alike, which leaves the choice to size and colour. */
export function createNeutralClassifier(currency: CoinCurrency): Classifier {
  const logProbabilities = Float32Array.from({ length: CLASS_COUNT }, (_, index) =>
    COIN_CLASSES[index]?.currency === currency ? 0 : NEGLIGIBLE_LOG_PROBABILITY,
  );
  return async () => logProbabilities;
}
