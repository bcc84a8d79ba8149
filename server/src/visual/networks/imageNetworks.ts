import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { RgbImage } from '../../images/decodeImage';
import { resizeImage } from '../../images/transformImage';
import { createImageTensor } from '../../onnx/createImageTensor';
import { createOnnxSession, type InferenceSession, type Tensor } from '../../onnx/loadOnnxRuntime';
import { computeCentreWeights } from '../appearance/centreWeights';
import { computeDotProduct } from '../matrix';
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
  { inputSize, normalisation }: NetworkDefinition,
  image: RgbImage,
): Promise<NetworkOutput> {
  const input = await createImageTensor(
    await resizeImage(image, inputSize, 'cover'),
    normalisation,
  );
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
