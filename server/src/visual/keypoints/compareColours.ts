import { computeMean } from '../../math/statistics';

export type Colour = [red: number, green: number, blue: number];

/** Keeps the chromaticity of dark pixels, which is mostly noise, near zero. */
const DARKNESS_OFFSET = 60;

export interface ColourAgreement {
  /** From -1 to 1. It does not depend on exposure or on a colour cast. */
  chromaCorrelation: number;
  /** The mean distance between the chromaticities. */
  chromaError: number;
}

function computeBrightness([red, green, blue]: Colour): number {
  return red + green + blue;
}

function computeRedness(colour: Colour): number {
  return (colour[0] - colour[1]) / (computeBrightness(colour) + DARKNESS_OFFSET);
}

function computeYellowness(colour: Colour): number {
  return ((colour[0] + colour[1]) / 2 - colour[2]) / (computeBrightness(colour) + DARKNESS_OFFSET);
}

function subtractMean(values: number[]): number[] {
  const mean = computeMean(values);
  return values.map((value) => value - mean);
}

function correlateChroma(left: Colour[], right: Colour[]): number {
  let [covariance, leftVariance, rightVariance] = [0, 0, 0];
  for (const channel of [computeRedness, computeYellowness]) {
    const rightValues = subtractMean(right.map(channel));
    subtractMean(left.map(channel)).forEach((leftValue, index) => {
      covariance += leftValue * rightValues[index]!;
      leftVariance += leftValue ** 2;
      rightVariance += rightValues[index]! ** 2;
    });
  }
  return covariance / Math.sqrt(leftVariance * rightVariance + Number.EPSILON);
}

/** Compares the colours at corresponding points of two images. */
export function compareColours(left: Colour[], right: Colour[]): ColourAgreement {
  const errors = left.map((colour, index) =>
    Math.hypot(
      computeRedness(colour) - computeRedness(right[index]!),
      computeYellowness(colour) - computeYellowness(right[index]!),
    ),
  );
  return {
    chromaCorrelation: correlateChroma(left, right),
    chromaError: computeMean(errors),
  };
}
