import type { RgbImage } from '../../images/decodeImage';
import { resizeImage } from '../../images/transformImage';
import { computeCentreWeights } from './centreWeights';

const SAMPLE_SIZE = 64;
const HUE_BIN_COUNT = 32;
const SATURATION_BIN_COUNT = 6;
const VALUE_BIN_COUNT = 4;
const CENTRE_WEIGHTS = [0.12, 0.25].map((deviation) =>
  computeCentreWeights(SAMPLE_SIZE, deviation),
);

export const COLOUR_HISTOGRAM_COUNT = CENTRE_WEIGHTS.length;

/** Returns the hue as a fraction of the colour circle. */
function computeHue(red: number, green: number, blue: number, chroma: number): number {
  if (chroma === 0) return 0;
  if (red >= green && red >= blue) return ((green - blue) / chroma / 6 + 1) % 1;
  if (green >= blue) return (2 + (blue - red) / chroma) / 6;
  return (4 + (red - green) / chroma) / 6;
}

function findColourBin(red: number, green: number, blue: number): number {
  const value = Math.max(red, green, blue);
  const chroma = value - Math.min(red, green, blue);
  const hueBin = Math.floor(computeHue(red, green, blue, chroma) * HUE_BIN_COUNT);
  const saturationBin = Math.floor((chroma / (value + 1)) * SATURATION_BIN_COUNT);
  const valueBin = Math.floor((value / 256) * VALUE_BIN_COUNT);
  return (hueBin * SATURATION_BIN_COUNT + saturationBin) * VALUE_BIN_COUNT + valueBin;
}

/** Computes HSV histograms of a narrow and of a wide region around the centre of `image`. */
export async function computeColourHistograms(image: RgbImage): Promise<Float32Array[]> {
  const { pixels } = await resizeImage(image, SAMPLE_SIZE, 'fill');
  return CENTRE_WEIGHTS.map((weights) => {
    const histogram = new Float32Array(HUE_BIN_COUNT * SATURATION_BIN_COUNT * VALUE_BIN_COUNT);
    weights.forEach((weight, index) => {
      const offset = index * 3;
      histogram[findColourBin(pixels[offset]!, pixels[offset + 1]!, pixels[offset + 2]!)]! +=
        weight;
    });
    return histogram;
  });
}
