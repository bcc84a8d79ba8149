import { computeSoftmax } from '../../math/statistics';
import { GENERIC_NAMES } from './genericNames';

const MAX_NAME_COUNT = 4;
const MIN_PROBABILITY = 0.02;

export interface GenericName {
  name: string;
  /** The geometric mean over the networks, so it is high only where they agree. */
  probability: number;
}

/** Lists the most probable names, given the ImageNet logits of each network. */
export function rankGenericNames(networkLogits: Float32Array[]): GenericName[] {
  if (networkLogits.length === 0) return [];
  const distributions = networkLogits.map((logits) => computeSoftmax([...logits]));
  return Object.entries(GENERIC_NAMES)
    .map(([name, classIndexes]) => {
      const product = distributions
        .map((distribution) => classIndexes.reduce((sum, index) => sum + distribution[index]!, 0))
        .reduce((left, right) => left * right);
      return { name, probability: product ** (1 / distributions.length) };
    })
    .filter(({ probability }) => probability >= MIN_PROBABILITY)
    .sort((left, right) => right.probability - left.probability)
    .slice(0, MAX_NAME_COUNT);
}
