const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Product data and offers are fresh for 24 hours. A time in the future counts as expired. */
export function isCacheFresh(fetchedAt: string, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(fetchedAt);
  return ageMs >= 0 && ageMs < CACHE_LIFETIME_MS;
}
