import type { Point } from '../../math/geometry';

export interface ProbabilityMap {
  probabilities: Float32Array;
  width: number;
  height: number;
}

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_PIXEL_COUNT = 10;

/** Returns the pixel centres of each 4-connected area that is probably text. */
export function findComponents({ probabilities, width }: ProbabilityMap): Point[][] {
  const isVisited = new Uint8Array(probabilities.length);
  const components: Point[][] = [];
  const stack: number[] = [];

  const visitPixel = (index: number): void => {
    if (isVisited[index] !== 0 || probabilities[index]! < MIN_PIXEL_PROBABILITY) return;
    isVisited[index] = 1;
    stack.push(index);
  };

  for (let seedIndex = 0; seedIndex < probabilities.length; seedIndex++) {
    visitPixel(seedIndex);
    if (stack.length === 0) continue;

    const points: Point[] = [];
    let probabilitySum = 0;
    while (stack.length > 0) {
      const index = stack.pop()!;
      const column = index % width;
      points.push({ x: column + 0.5, y: (index - column) / width + 0.5 });
      probabilitySum += probabilities[index]!;
      if (column > 0) visitPixel(index - 1);
      if (column < width - 1) visitPixel(index + 1);
      if (index >= width) visitPixel(index - width);
      if (index + width < probabilities.length) visitPixel(index + width);
    }
    if (
      points.length >= MIN_PIXEL_COUNT &&
      probabilitySum / points.length >= MIN_MEAN_PROBABILITY
    ) {
      components.push(points);
    }
  }
  return components;
}
