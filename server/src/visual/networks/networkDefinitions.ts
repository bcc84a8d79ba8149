import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { Normalisation } from '../../onnx/createImageTensor';

/** The names of a layer's `.npy` files, without the extension. */
export interface LayerFiles {
  weights: string;
  bias: string;
}

type BlockFiles = [LayerFiles, LayerFiles, LayerFiles];

/** A network of inverted residual blocks, published as one `.npy` file per tensor. */
export interface NetworkDefinition {
  name: string;
  weightDirectory: string;
  /** The SHA-256 of the network's files, concatenated in the order of `listLayerFiles`. */
  weightChecksum: string;
  /** Block 0 is the stem. Each block has an expansion, a depthwise and a projection layer. */
  blocks: BlockFiles[];
  head: LayerFiles;
  classifier: LayerFiles;
  strideTwoBlocks: number[];
  /** TensorFlow pads a stride-2 convolution by one pixel less at the top and left. */
  hasTensorFlowPadding: boolean;
  /** The blocks whose depthwise output is a graph output, in addition to the head's. */
  featureBlocks: number[];
  inputSize: number;
  normalisation: Normalisation;
}

const EFFICIENTNET_BLOCK_COUNT = 30;
const MOBILENET_BLOCK_OFFSETS = [0, 5, 10, 16, 21, 27, 33, 38, 44, 50, 56, 61, 67, 73, 78, 84, 90];

function getEfficientNetLayerFiles(prefix: string): LayerFiles {
  return { weights: `${prefix}_w`, bias: `${prefix}_b` };
}

function getMobileNetLayerFiles(layerNumber: number): LayerFiles {
  return { weights: `w${layerNumber}`, bias: `b${layerNumber}` };
}

export const NETWORK_DEFINITIONS: NetworkDefinition[] = [
  {
    name: 'efficientnet-lite4',
    weightDirectory: 'efficientnet_fp16_nchw_optimized/weights',
    weightChecksum: '8666de31f019dd00a7a457a529d0b2893ea2405bba1b265c3dfcbeb59aab650d',
    blocks: Array.from({ length: EFFICIENTNET_BLOCK_COUNT }, (_, index) => [
      getEfficientNetLayerFiles(`block${index}_conv0`),
      getEfficientNetLayerFiles(`block${index}_conv1`),
      getEfficientNetLayerFiles(`block${index}_conv2`),
    ]),
    head: getEfficientNetLayerFiles('conv0'),
    classifier: getEfficientNetLayerFiles('dense0'),
    strideTwoBlocks: [1, 5, 9, 21],
    hasTensorFlowPadding: true,
    featureBlocks: [5, 9, 12, 15, 18, 21, 25, 29],
    inputSize: 256,
    normalisation: { channelOrder: 'rgb', mean: [0.5, 0.5, 0.5], deviation: [0.5, 0.5, 0.5] },
  },
  {
    name: 'mobilenet-v2',
    weightDirectory: 'mobilenetv2_fp16_nchw_optimized/weights',
    weightChecksum: '2d0441858e3cbb24fe23633d7624b1ed755ecf197f38143d7ddeada4cecb2fbe',
    blocks: MOBILENET_BLOCK_OFFSETS.map((offset) => [
      getMobileNetLayerFiles(offset),
      getMobileNetLayerFiles(offset + 2),
      getMobileNetLayerFiles(offset + 4),
    ]),
    head: getMobileNetLayerFiles(95),
    classifier: getMobileNetLayerFiles(104),
    strideTwoBlocks: [1, 3, 6, 13],
    hasTensorFlowPadding: false,
    featureBlocks: [3, 6, 8, 10, 13, 15, 16],
    inputSize: 224,
    normalisation: {
      channelOrder: 'rgb',
      mean: [0.485, 0.456, 0.406],
      deviation: [0.229, 0.224, 0.225],
    },
  },
];

export function listLayerFiles({ blocks, head, classifier }: NetworkDefinition): string[] {
  return [...blocks.flat(), head, classifier].flatMap(({ weights, bias }) => [weights, bias]);
}

export function getNetworkDirectory(modelDirectory: string): string {
  return join(modelDirectory, 'visual');
}

export function hasImageNetworks(modelDirectory: string): boolean {
  return existsSync(getNetworkDirectory(modelDirectory));
}
