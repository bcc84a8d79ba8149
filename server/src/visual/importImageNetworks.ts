import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from 'npyjs';

import { installDirectory } from '../models/installDirectory';
import {
  createDirectorySource,
  createUrlSource,
  verifyChecksum,
  type ModelSource,
} from '../models/modelSource';
import { assembleNetwork, type FloatTensor } from './networks/assembleNetwork';
import {
  getNetworkDirectory,
  listLayerFiles,
  NETWORK_DEFINITIONS,
  type NetworkDefinition,
} from './networks/networkDefinitions';

const PUBLISHED_BASE_URL =
  'https://raw.githubusercontent.com/webmachinelearning/test-data/0495fc5b5e4ccf77f745b747aa43e12a71a30cff/models';

interface NetworkImportOptions {
  /** A copy of the published weight directories. Without it, they are read from `baseUrl`. */
  sourceDirectory: string | undefined;
  modelDirectory: string;
  baseUrl?: string;
  networks?: NetworkDefinition[];
}

async function buildModel(source: ModelSource, network: NetworkDefinition): Promise<Uint8Array> {
  const files = new Map<string, Buffer>();
  for (const fileName of listLayerFiles(network)) {
    files.set(fileName, await source.readFile(`${network.weightDirectory}/${fileName}.npy`));
  }
  verifyChecksum(Buffer.concat([...files.values()]), network.weightChecksum, network.name);

  return assembleNetwork(network, (fileName): FloatTensor => {
    const { data, shape } = parse(new Uint8Array(files.get(fileName) ?? []).buffer);
    return { values: data as Float32Array, shape };
  });
}

/** Installs the image networks in `modelDirectory` as ONNX models, and returns their names. */
export async function importImageNetworks({
  sourceDirectory,
  modelDirectory,
  baseUrl = PUBLISHED_BASE_URL,
  networks = NETWORK_DEFINITIONS,
}: NetworkImportOptions): Promise<string[]> {
  const source =
    sourceDirectory === undefined
      ? createUrlSource(baseUrl)
      : createDirectorySource(sourceDirectory);
  await installDirectory(getNetworkDirectory(modelDirectory), async (stagingDirectory) => {
    for (const network of networks) {
      const model = await buildModel(source, network);
      await writeFile(join(stagingDirectory, `${network.name}.onnx`), model);
    }
  });
  return networks.map(({ name }) => name);
}
