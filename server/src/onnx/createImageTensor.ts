import type { RgbImage } from '../images/decodeImage';
import { loadOnnxRuntime, type Tensor } from './loadOnnxRuntime';

/** The input format of a model. The statistics are on a scale of 0 to 1, in `channelOrder`. */
export interface Normalisation {
  channelOrder: 'rgb' | 'bgr';
  mean: readonly number[];
  deviation: readonly number[];
}

/** Converts `image` to a tensor of the dimensions [1, 3, height, width]. */
export async function createImageTensor(
  { pixels, width, height }: RgbImage,
  { channelOrder, mean, deviation }: Normalisation,
): Promise<Tensor> {
  const pixelCount = width * height;
  const values = new Float32Array(3 * pixelCount);
  for (let plane = 0; plane < 3; plane++) {
    const channel = channelOrder === 'rgb' ? plane : 2 - plane;
    const scale = 1 / (255 * deviation[plane]!);
    const offset = mean[plane]! / deviation[plane]!;
    for (let index = 0; index < pixelCount; index++) {
      values[plane * pixelCount + index] = pixels[3 * index + channel]! * scale - offset;
    }
  }
  const onnxRuntime = await loadOnnxRuntime();
  return new onnxRuntime.Tensor('float32', values, [1, 3, height, width]);
}
