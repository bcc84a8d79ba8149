/** Finds the indexes of alternating peaks and valleys that differ by at least `minContrast`. */
function findExtrema(profile: Float32Array, minContrast: number): number[] {
  const extrema: number[] = [];
  // 1 while following a rise to a peak, -1 while following a fall to a valley.
  let direction = 1;
  let candidateIndex = 0;
  let candidateValue = profile[0] ?? 0;
  for (let index = 1; index < profile.length; index += 1) {
    const value = profile[index]!;
    const change = (value - candidateValue) * direction;
    if (change <= 0 && change > -minContrast) continue;
    if (change < 0) {
      extrema.push(candidateIndex);
      direction = -direction;
    }
    candidateIndex = index;
    candidateValue = value;
  }
  extrema.push(candidateIndex);
  return extrema;
}

/** Returns the sub-pixel position at which `profile` is midway between two adjacent extrema. */
function locateEdge(profile: Float32Array, startIndex: number, endIndex: number): number {
  const level = (profile[startIndex]! + profile[endIndex]!) / 2;
  const startsAbove = profile[startIndex]! > level;
  let index = startIndex + 1;
  while (index < endIndex && profile[index]! > level === startsAbove) index += 1;
  return index - (profile[index]! - level) / (profile[index]! - profile[index - 1]!);
}

/**
 * Measures the widths of the alternating spaces and bars along a scan line. Each edge has its own
 * threshold, so shadows and blur do not erase narrow bars. The first and last runs are spaces of
 * infinite width, because a tightly cropped picture has no quiet zone.
 */
export function measureRunWidths(profile: Float32Array, minContrast: number): number[] {
  const extrema = findExtrema(profile, minContrast);
  // An odd number of extrema ends on a peak.
  const edgeCount = extrema.length - (extrema.length % 2 === 0 ? 2 : 1);
  const widths: number[] = [];
  let previousEdge = -Infinity;
  for (let index = 0; index < edgeCount; index += 1) {
    const edge = locateEdge(profile, extrema[index]!, extrema[index + 1]!);
    widths.push(edge - previousEdge);
    previousEdge = edge;
  }
  widths.push(Infinity);
  return widths;
}

/** Applies an unsharp mask, which restores the contrast that narrow bars lose in a blur. */
export function sharpenProfile(profile: Float32Array, radius: number): Float32Array {
  const sharpened = profile.slice();
  for (let index = radius; index < profile.length - radius; index += 1) {
    sharpened[index] =
      2.5 * profile[index]! - 0.75 * (profile[index - radius]! + profile[index + radius]!);
  }
  return sharpened;
}
