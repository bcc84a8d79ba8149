/**
 * Returns Gaussian weights that sum to 1 for a square grid, in row-major order. `deviation` is a
 * fraction of the side. The item is usually near the centre, and the shelf around it.
 */
export function computeCentreWeights(size: number, deviation: number): Float32Array {
  const weights = new Float32Array(size * size).map((_, index) => {
    const x = ((index % size) + 0.5) / size - 0.5;
    const y = (Math.floor(index / size) + 0.5) / size - 0.5;
    return Math.exp(-(x * x + y * y) / (2 * deviation * deviation));
  });
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / total);
}
