import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  uniform(min: number, max: number): number;
  /** Returns a normally distributed value with mean 0. */
  normal(deviation: number): number;
  /** Returns true with the given probability. */
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const source = randomLcg(seed);
  const standardNormal = randomNormal.source(source)();
  return {
    uniform: (min, max) => min + (max - min) * source(),
    normal: (deviation) => deviation * standardNormal(),
    chance: (probability) => source() < probability,
    pick: (items) => items[Math.floor(source() * items.length)]!,
  };
}
