export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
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
