import { type Ellipse, getMeanRadius } from './ellipse';
import type { ImagePyramid } from './imagePyramid';

/** Concentric rings of samples. Radii are in units where the sampled ellipse is at 1. */
export interface PolarGrid {
  ringCount: number;
  angleCount: number;
  firstRadius: number;
  radiusStep: number;
}

/** Faster than `Math.min` and `Math.max`, which also handle NaN and negative zero. */
function clamp(value: number, max: number): number {
  if (value < 0) return 0;
  return value > max ? max : value;
}

/**
 * Unrolls the surroundings of `ellipse` into RGB samples, indexed [ring][angle][channel]. It reads
 * the pyramid level whose pixels match the ring spacing, and repeats the border of the image.
 */
export function samplePolar(
  pyramid: ImagePyramid,
  ellipse: Ellipse,
  { ringCount, angleCount, firstRadius, radiusStep }: PolarGrid,
  startAngle = 0,
): Float32Array {
  const idealLevel = Math.round(Math.log2(getMeanRadius(ellipse) * radiusStep));
  const level = Math.max(0, Math.min(pyramid.length - 1, idealLevel));
  const { pixels, width, height } = pyramid[level]!;
  const scale = 2 ** -level;
  const centreX = ellipse.x * scale - 0.5;
  const centreY = ellipse.y * scale - 0.5;
  const samples = new Float32Array(ringCount * angleCount * 3);

  for (let angleIndex = 0; angleIndex < angleCount; angleIndex++) {
    const angle = startAngle + (2 * Math.PI * angleIndex) / angleCount;
    const rayX = (ellipse.xx * Math.cos(angle) + ellipse.xy * Math.sin(angle)) * scale;
    const rayY = (ellipse.xy * Math.cos(angle) + ellipse.yy * Math.sin(angle)) * scale;
    for (let ring = 0; ring < ringCount; ring++) {
      const radius = firstRadius + ring * radiusStep;
      const x = clamp(centreX + rayX * radius, width - 1.001);
      const y = clamp(centreY + rayY * radius, height - 1.001);
      const fractionX = x - (x | 0);
      const fractionY = y - (y | 0);
      const pixelIndex = ((y | 0) * width + (x | 0)) * 3;
      const sampleIndex = (ring * angleCount + angleIndex) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const upper = pixelIndex + channel;
        const lower = upper + width * 3;
        const top = pixels[upper]! + (pixels[upper + 3]! - pixels[upper]!) * fractionX;
        const bottom = pixels[lower]! + (pixels[lower + 3]! - pixels[lower]!) * fractionX;
        samples[sampleIndex + channel] = top + (bottom - top) * fractionY;
      }
    }
  }
  return samples;
}
