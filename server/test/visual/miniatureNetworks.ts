import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { dump } from 'npyjs';

import { importImageNetworks } from '../../src/visual/importImageNetworks';
import {
  NETWORK_DEFINITIONS,
  type LayerFiles,
  type NetworkDefinition,
} from '../../src/visual/networks/networkDefinitions';
import { withTemporaryDirectory } from '../support/temporaryDirectory';

const CHANNEL_COUNT = 8;
const CLASS_COUNT = 1000;

export interface NetworkSource {
  networks: NetworkDefinition[];
  /** The `.npy` files by their path in the source. */
  files: Map<string, Buffer>;
}

function encodeTensor(shape: number[], getValue: (index: number) => number): Buffer {
  const length = shape.reduce((product, size) => product * size);
  const values = Float32Array.from({ length }, (_, index) => getValue(index));
  return Buffer.from(dump(values, shape));
}

function encodeLayers(network: NetworkDefinition, classIndex: number): [string, Buffer][] {
  function encodeLayer(layer: LayerFiles, inputCount: number, size: number): [string, Buffer][] {
    const shape = [CHANNEL_COUNT, inputCount, size, size];
    return [
      [layer.weights, encodeTensor(shape, (index) => Math.sin(index * index) / 2)],
      [layer.bias, encodeTensor([CHANNEL_COUNT], () => 0.1)],
    ];
  }
  const { weights, bias } = network.classifier;
  const isDense = weights.startsWith('dense');
  const classifierShape = isDense
    ? [CHANNEL_COUNT, CLASS_COUNT]
    : [CLASS_COUNT, CHANNEL_COUNT, 1, 1];
  return [
    ...network.blocks.flatMap(([expansion, depthwise, projection], blockIndex) => [
      ...(blockIndex === 0
        ? encodeLayer(expansion, 3, 3)
        : encodeLayer(expansion, CHANNEL_COUNT, 1)),
      ...encodeLayer(depthwise, 1, 3),
      ...encodeLayer(projection, CHANNEL_COUNT, 1),
    ]),
    ...encodeLayer(network.head, CHANNEL_COUNT, 1),
    [weights, encodeTensor(classifierShape, () => 0)],
    [bias, encodeTensor([CLASS_COUNT], (index) => (index === classIndex ? 12 : 0))],
  ];
}

/**
 * Creates weights for the real architectures with eight channels a layer. The networks predict
 * `classIndex` for any image, or all classes equally if it is -1.
 */
export function createNetworkSource(classIndex = -1): NetworkSource {
  const files = new Map<string, Buffer>();
  const networks = NETWORK_DEFINITIONS.map((network) => {
    const hash = createHash('sha256');
    for (const [name, bytes] of encodeLayers(network, classIndex)) {
      files.set(`${network.weightDirectory}/${name}.npy`, bytes);
      hash.update(bytes);
    }
    return { ...network, weightChecksum: hash.digest('hex') };
  });
  return { networks, files };
}

export function installNetworks(
  modelDirectory: string,
  { networks, files }: NetworkSource,
): Promise<string[]> {
  return withTemporaryDirectory(async (sourceDirectory) => {
    for (const [path, bytes] of files) {
      await mkdir(dirname(join(sourceDirectory, path)), { recursive: true });
      await writeFile(join(sourceDirectory, path), bytes);
    }
    return importImageNetworks({ sourceDirectory, modelDirectory, networks });
  });
}
