import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { RgbImage } from '../../images/decodeImage';
import {
  createOnnxSession,
  loadOnnxRuntime,
  type InferenceSession,
  type Tensor,
} from '../../onnx/loadOnnxRuntime';
import { computeCentreWeights } from '../appearance/centreWeights';
import { computeDotProduct } from '../matrix';
import { resizeImage } from '../resizeImage';
import {
  getNetworkDirectory,
  hasImageNetworks,
  NETWORK_DEFINITIONS,
  type NetworkDefinition,
} from './networkDefinitions';

const POOLING_DEVIATION = 0.25;

export interface NetworkOutput {
  classLogits: Float32Array;
  /** One centre-weighted mean per channel of each feature map. */
  pooledLayers: Float32Array[];
}

export interface ImageNetworks {
  /** The SHA-256 of the model files. */
  checksum: string;
  runNetworks(image: RgbImage): Promise<NetworkOutput[]>;
}

const networksByDirectory = new Map<string, Promise<ImageNetworks>>();

function poolFeatureMap({ data, dims }: Tensor): Float32Array {
  const [, channelCount = 0, size = 0] = dims;
  const weights = computeCentreWeights(size, POOLING_DEVIATION);
  return new Float32Array(channelCount).map((_, channel) =>
    computeDotProduct(weights, (data as Float32Array).subarray(channel * weights.length)),
  );
}

async function runNetwork(
  session: InferenceSession,
  { inputSize, channelMeans, channelDeviations }: NetworkDefinition,
  image: RgbImage,
): Promise<NetworkOutput> {
  const { pixels } = await resizeImage(image, inputSize, 'cover');
  const pixelCount = inputSize * inputSize;
  const planes = new Float32Array(pixels.length);
  for (let channel = 0; channel < 3; channel += 1) {
    for (let pixel = 0; pixel < pixelCount; pixel += 1) {
      planes[channel * pixelCount + pixel] =
        (pixels[pixel * 3 + channel]! - channelMeans[channel]!) / channelDeviations[channel]!;
    }
  }
  const runtime = await loadOnnxRuntime();
  const input = new runtime.Tensor(planes, [1, 3, inputSize, inputSize]);
  const outputs = await session.run({ image: input });
  const [logits, ...featureMaps] = session.outputNames.map((name) => outputs[name]!);
  return {
    classLogits: logits!.data as Float32Array,
    pooledLayers: featureMaps.map(poolFeatureMap),
  };
}

async function createImageNetworks(directory: string): Promise<ImageNetworks> {
  const hash = createHash('sha256');
  const sessions: InferenceSession[] = [];
  for (const { name } of NETWORK_DEFINITIONS) {
    try {
      const model = await readFile(join(directory, `${name}.onnx`));
      hash.update(model);
      sessions.push(await createOnnxSession(model));
    } catch (cause) {
      throw new Error(`Cannot load ${name} from ${directory}. Run models:import again.`, { cause });
    }
  }
  return {
    checksum: hash.digest('hex'),
    runNetworks: (image) =>
      Promise.all(
        sessions.map((session, index) => runNetwork(session, NETWORK_DEFINITIONS[index]!, image)),
      ),
  };
}

/** Loads the networks once per process. Returns null while `modelDirectory` has none. */
export async function loadImageNetworks(modelDirectory: string): Promise<ImageNetworks | null> {
  if (!hasImageNetworks(modelDirectory)) return null;
  const directory = getNetworkDirectory(modelDirectory);
  const networks = networksByDirectory.get(directory) ?? createImageNetworks(directory);
  networksByDirectory.set(directory, networks);
  return networks;
}
