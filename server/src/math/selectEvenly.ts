/** Selects at most `maxCount` evenly spaced items, in their order. */
export function selectEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const count = Math.min(items.length, maxCount);
  return Array.from(
    { length: count },
    (_, step) => items[Math.floor((step * items.length) / count)]!,
  );
}
