import type { RgbImage } from '../images/decodeImage';
import { loadOnnxRuntime, type Tensor } from '../onnx/loadOnnxRuntime';

/** Per-channel statistics on a scale of 0 to 1, in blue, green, red order. */
export interface Normalisation {
  mean: readonly number[];
  deviation: readonly number[];
}

/** Converts `image` to the planar BGR tensor that the PaddleOCR models take. */
export async function createImageTensor(
  { pixels, width, height }: RgbImage,
  { mean, deviation }: Normalisation,
): Promise<Tensor> {
  const pixelCount = width * height;
  const values = new Float32Array(3 * pixelCount);
  for (let plane = 0; plane < 3; plane++) {
    const scale = 1 / (255 * deviation[plane]!);
    const offset = mean[plane]! / deviation[plane]!;
    for (let index = 0; index < pixelCount; index++) {
      values[plane * pixelCount + index] = pixels[3 * index + 2 - plane]! * scale - offset;
    }
  }
  const onnxRuntime = await loadOnnxRuntime();
  return new onnxRuntime.Tensor('float32', values, [1, 3, height, width]);
}
