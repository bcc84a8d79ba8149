export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the upper median, or 0 if `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  return values.toSorted((left, right) => left - right)[values.length >> 1] ?? 0;
}

/** Returns 0 if `items` is empty. */
export function computeWeightedMedian(items: readonly { value: number; weight: number }[]): number {
  let remainingWeight = computeSum(items.map(({ weight }) => weight)) / 2;
  for (const { value, weight } of items.toSorted((left, right) => left.value - right.value)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return 0;
}

/** Returns the index of the first largest value. */
export function findMaxIndex(values: ArrayLike<number>): number {
  let maximumIndex = 0;
  let maximum = -Infinity;
  for (let index = 0; index < values.length; index += 1) {
    if (values[index]! > maximum) {
      maximum = values[index]!;
      maximumIndex = index;
    }
  }
  return maximumIndex;
}

export function computeSoftmax(scores: number[]): number[] {
  const maximum = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maximum));
  const total = computeSum(exponentials);
  return exponentials.map((value) => value / total);
}
