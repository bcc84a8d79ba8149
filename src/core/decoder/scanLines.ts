export interface RgbaImage {
  /** Four bytes for each pixel, row by row. */
  data: Uint8Array;
  width: number;
  height: number;
}

const BYTES_PER_PIXEL = 4;
const LINES_PER_LONG_EDGE = 80;

/** Lines closer than this would share pixels, and their agreement would prove less. */
const MIN_LINE_SPACING = 3;

/**
 * Yields the luminance (0 to 255) along parallel lines at `angleDegrees` to the horizontal. A line
 * takes one sample from each column, or from each row if it is steep, so it never interpolates
 * across bars. Each sample averages three pixels along the bars to reduce noise.
 */
export function* sampleScanLines(image: RgbaImage, angleDegrees: number): Generator<Float32Array> {
  const { data, width, height } = image;
  const tangent = Math.tan((angleDegrees * Math.PI) / 180);
  const isSteep = Math.abs(tangent) > 1;
  const slope = isSteep ? 1 / tangent : tangent;
  const [length, breadth] = isSteep ? [height, width] : [width, height];
  const rowStride = width * BYTES_PER_PIXEL;
  const [alongStride, acrossStride] = isSteep
    ? [rowStride, BYTES_PER_PIXEL]
    : [BYTES_PER_PIXEL, rowStride];
  const neighbourOffset = acrossStride - Math.round(slope) * alongStride;

  const spacing = Math.max(MIN_LINE_SPACING, Math.max(width, height) / LINES_PER_LONG_EDGE);
  const rise = slope * length;
  for (
    let intercept = Math.min(0, -rise);
    intercept < breadth - Math.min(0, rise);
    intercept += spacing
  ) {
    const profile = new Float32Array(length);
    let sampleCount = 0;
    for (let along = 1; along < length - 1; along += 1) {
      const across = (intercept + slope * along + 0.5) | 0;
      if (across < 1 || across >= breadth - 1) continue;
      const offset = along * alongStride + across * acrossStride;
      // The green channel of the neighbours stands for their luminance.
      const centre = data[offset]! + data[offset + 1]! + data[offset + 2]!;
      const neighbours = data[offset + 1 - neighbourOffset]! + data[offset + 1 + neighbourOffset]!;
      profile[sampleCount] = (centre / 3 + neighbours) / 3;
      sampleCount += 1;
    }
    yield profile.subarray(0, sampleCount);
  }
}
