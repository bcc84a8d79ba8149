import type { RgbImage } from '../images/decodeImage';

/** Edge pixels, as consecutive groups of `EDGE_STRIDE` values: x, y, normalX, normalY, weight. */
export type Edges = Float32Array;
export const EDGE_STRIDE = 5;

/** In Sobel units, where a step of one grey level measures 4. */
const MIN_MAGNITUDE = 12;
const HALF_WEIGHT_MAGNITUDE = 30;

interface Gradients {
  horizontal: Int16Array;
  vertical: Int16Array;
  squaredMagnitudes: Int32Array;
}

/** Computes the Sobel gradient of each pixel, in the colour channel where it is strongest. */
function computeGradients({ pixels, width, height }: RgbImage): Gradients {
  const horizontal = new Int16Array(width * height);
  const vertical = new Int16Array(width * height);
  const squaredMagnitudes = new Int32Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      for (let centre = index * 3; centre < index * 3 + 3; centre++) {
        const above = centre - width * 3;
        const below = centre + width * 3;
        const falling = pixels[below + 3]! - pixels[above - 3]!;
        const rising = pixels[above + 3]! - pixels[below - 3]!;
        const deltaX = falling + rising + 2 * (pixels[centre + 3]! - pixels[centre - 3]!);
        const deltaY = falling - rising + 2 * (pixels[below]! - pixels[above]!);
        const squaredMagnitude = deltaX * deltaX + deltaY * deltaY;
        if (squaredMagnitude <= squaredMagnitudes[index]!) continue;
        horizontal[index] = deltaX;
        vertical[index] = deltaY;
        squaredMagnitudes[index] = squaredMagnitude;
      }
    }
  }
  return { horizontal, vertical, squaredMagnitudes };
}

/** Finds the pixels where the gradient peaks. Weights saturate, so that a faint rim counts too. */
export function findEdges(image: RgbImage): Edges {
  const { width } = image;
  const { horizontal, vertical, squaredMagnitudes } = computeGradients(image);
  const edges = new Float32Array(squaredMagnitudes.length * EDGE_STRIDE);
  let length = 0;
  for (let index = 0; index < squaredMagnitudes.length; index++) {
    const squaredMagnitude = squaredMagnitudes[index]!;
    if (squaredMagnitude < MIN_MAGNITUDE ** 2) continue;
    const step = Math.abs(horizontal[index]!) > Math.abs(vertical[index]!) ? 1 : width;
    if (squaredMagnitude < squaredMagnitudes[index - step]!) continue;
    if (squaredMagnitude <= squaredMagnitudes[index + step]!) continue;
    const magnitude = Math.sqrt(squaredMagnitude);
    edges[length++] = (index % width) + 0.5;
    edges[length++] = Math.floor(index / width) + 0.5;
    edges[length++] = horizontal[index]! / magnitude;
    edges[length++] = vertical[index]! / magnitude;
    edges[length++] = magnitude / (magnitude + HALF_WEIGHT_MAGNITUDE);
  }
  return edges.subarray(0, length);
}
