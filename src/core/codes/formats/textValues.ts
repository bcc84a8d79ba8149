/** Trims each value, and drops empty and repeated values. */
export function listDistinctValues(values: readonly string[]): string[] {
  return [...new Set(values.map((value) => value.trim()))].filter((value) => value !== '');
}

/** Joins the non-empty `parts`. Returns null if there are none. */
export function joinParts(
  parts: readonly (string | undefined)[],
  separator: string,
): string | null {
  const trimmedParts = parts.map((part) => part?.trim() ?? '');
  return trimmedParts.filter((part) => part !== '').join(separator) || null;
}
