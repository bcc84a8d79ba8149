/** The smallest luminance difference, out of 255, between a bar and a space. */
const MIN_CONTRAST = 16;

const BLOCK_LENGTH = 16;

/** An edge extends as far as its gradient stays above this share of its steepest gradient. */
const EDGE_GRADIENT_SHARE = 0.25;

const SHARPENING_AMOUNT = 0.75;

/** An edge's threshold keeps this share of the edge's height away from both of its ends. */
const THRESHOLD_MARGIN_SHARE = 0.2;

interface Envelope {
  minimum: number;
  maximum: number;
}

/** Returns, for each block of `profile`, the extreme values of that block and its neighbours. */
function measureEnvelopes(profile: Float32Array): Envelope[] {
  const blocks: Envelope[] = [];
  for (let start = 0; start < profile.length; start += BLOCK_LENGTH) {
    const end = Math.min(profile.length, start + BLOCK_LENGTH);
    let minimum = Infinity;
    let maximum = -Infinity;
    for (let index = start; index < end; index += 1) {
      const value = profile[index]!;
      if (value < minimum) minimum = value;
      if (value > maximum) maximum = value;
    }
    blocks.push({ minimum, maximum });
  }
  return blocks.map((block, index) => {
    const previous = blocks[index - 1] ?? block;
    const next = blocks[index + 1] ?? block;
    return {
      minimum: Math.min(previous.minimum, block.minimum, next.minimum),
      maximum: Math.max(previous.maximum, block.maximum, next.maximum),
    };
  });
}

/** Finds alternating peaks and valleys, a peak first, that differ by their block's contrast. */
function findExtrema(profile: Float32Array, blockContrasts: readonly number[]): number[] {
  const extrema: number[] = [];
  // 1 while following a rise to a peak, -1 while following a fall to a valley.
  let direction = 1;
  let candidateIndex = 0;
  let candidateValue = profile[0] ?? 0;
  for (let index = 1, length = profile.length; index < length; index += 1) {
    const value = profile[index]!;
    const change = (value - candidateValue) * direction;
    if (change <= 0) {
      if (-change < blockContrasts[(index / BLOCK_LENGTH) | 0]!) continue;
      extrema.push(candidateIndex);
      direction = -direction;
    }
    candidateIndex = index;
    candidateValue = value;
  }
  extrema.push(candidateIndex);
  return extrema;
}

/**
 * Returns the sub-pixel position at which an edge crosses the middle of `envelope`. Blur can keep
 * a narrow bar from reaching that level, so the threshold is limited to the edge's own height.
 */
function findCrossing(
  profile: Float32Array,
  startIndex: number,
  endIndex: number,
  envelope: Envelope,
): number {
  const low = Math.min(profile[startIndex]!, profile[endIndex]!);
  const high = Math.max(profile[startIndex]!, profile[endIndex]!);
  const margin = (high - low) * THRESHOLD_MARGIN_SHARE;
  const middle = (envelope.minimum + envelope.maximum) / 2;
  const level = Math.max(low + margin, Math.min(high - margin, middle));
  const sign = Math.sign(level - profile[startIndex]!);
  let index = startIndex + 1;
  while (index < endIndex && (level - profile[index]!) * sign > 0) index += 1;
  return index - (profile[index]! - level) / (profile[index]! - profile[index - 1]!);
}

/** Locates the steepest edge between two adjacent extrema, and ignores slow changes of light. */
function locateEdge(
  profile: Float32Array,
  startIndex: number,
  endIndex: number,
  envelopes: readonly Envelope[],
): number {
  const sign = profile[endIndex]! > profile[startIndex]! ? 1 : -1;
  let steepestIndex = startIndex;
  let steepestGradient = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const gradient = (profile[index + 1]! - profile[index]!) * sign;
    if (gradient > steepestGradient) {
      steepestGradient = gradient;
      steepestIndex = index;
    }
  }

  const minGradient = steepestGradient * EDGE_GRADIENT_SHARE;
  let first = steepestIndex;
  let last = steepestIndex + 1;
  while (first > startIndex && (profile[first + 1]! - profile[first]!) * sign > minGradient)
    first -= 1;
  while (last < endIndex && (profile[last]! - profile[last - 1]!) * sign > minGradient) last += 1;
  return findCrossing(profile, first, last, envelopes[Math.floor(first / BLOCK_LENGTH)]!);
}

/**
 * Measures the widths of the alternating spaces and bars along a scan line. Each edge has its own
 * threshold, so shadows and blur do not erase narrow bars. A change of less than `minRangeShare`
 * of the local luminance range is noise. The first and last runs are spaces of infinite width,
 * because a tightly cropped picture has no quiet zone.
 */
export function measureRunWidths(profile: Float32Array, minRangeShare: number): number[] {
  const envelopes = measureEnvelopes(profile);
  const blockContrasts = envelopes.map(({ minimum, maximum }) =>
    Math.max(MIN_CONTRAST, (maximum - minimum) * minRangeShare),
  );
  const extrema = findExtrema(profile, blockContrasts);
  const lastPeakIndex = extrema.length - (extrema.length % 2 === 0 ? 2 : 1);
  const widths: number[] = [];
  let previousEdge = -Infinity;
  for (let index = 0; index < lastPeakIndex; index += 1) {
    const edge = locateEdge(profile, extrema[index]!, extrema[index + 1]!, envelopes);
    widths.push(edge - previousEdge);
    previousEdge = edge;
  }
  widths.push(Infinity);
  return widths;
}

/** Applies an unsharp mask, which restores the contrast that narrow bars lose in a blur. */
export function sharpenProfile(profile: Float32Array, radius: number): Float32Array {
  const sharpened = profile.slice();
  for (let index = radius, end = profile.length - radius; index < end; index += 1) {
    const value = profile[index]!;
    const curvature = 2 * value - profile[index - radius]! - profile[index + radius]!;
    sharpened[index] = value + SHARPENING_AMOUNT * curvature;
  }
  return sharpened;
}
