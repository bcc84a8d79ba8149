import type { LayerFiles, NetworkDefinition } from './networkDefinitions';
import { OnnxGraph, type FloatTensor } from './onnxGraph';

export const NETWORK_INPUT_NAME = 'image';

const ACTIVATION_LIMIT = 6;

/**
 * Assembles the ONNX model of `network`. Its input is a 1×3×H×W image. Its outputs are the class
 * logits, followed by the feature maps of `network.featureBlocks` and of the head.
 */
export function assembleNetwork(
  network: NetworkDefinition,
  getTensor: (fileName: string) => FloatTensor,
): Uint8Array {
  const graph = new OnnxGraph();
  const activationBounds = [0, ACTIVATION_LIMIT].map((bound) =>
    graph.addConstant({ values: Float32Array.of(bound), shape: [] }),
  );

  function addConvolution(input: string, layer: LayerFiles, stride = 1): string {
    const weights = getTensor(layer.weights);
    const [outputChannels = 0, inputChannels, kernelSize = 0] = weights.shape;
    const endPadding = Math.floor(kernelSize / 2);
    const startPadding = stride === 2 && network.hasTensorFlowPadding ? endPadding - 1 : endPadding;
    const constants = [weights, getTensor(layer.bias)].map((tensor) => graph.addConstant(tensor));
    return graph.addNode('Conv', [input, ...constants], {
      strides: [stride, stride],
      pads: [startPadding, startPadding, endPadding, endPadding],
      group: inputChannels === 1 ? outputChannels : 1,
    });
  }

  function addActivatedConvolution(input: string, layer: LayerFiles, stride = 1): string {
    return graph.addNode('Clip', [addConvolution(input, layer, stride), ...activationBounds]);
  }

  function addClassifier(head: string): string {
    const pooled = graph.addNode('GlobalAveragePool', [head]);
    const weights = getTensor(network.classifier.weights);
    if (weights.shape.length === 4) return addConvolution(pooled, network.classifier);
    const constants = [weights, getTensor(network.classifier.bias)].map((tensor) =>
      graph.addConstant(tensor),
    );
    return graph.addNode('Gemm', [graph.addNode('Flatten', [pooled]), ...constants]);
  }

  const featureMaps: string[] = [];
  let blockInput = NETWORK_INPUT_NAME;
  network.blocks.forEach(([expansion, depthwise, projection], blockIndex) => {
    const stride = network.strideTwoBlocks.includes(blockIndex) ? 2 : 1;
    const expanded = addActivatedConvolution(blockInput, expansion, blockIndex === 0 ? 2 : 1);
    const filtered = addActivatedConvolution(expanded, depthwise, stride);
    const projected = addConvolution(filtered, projection);
    if (network.featureBlocks.includes(blockIndex)) featureMaps.push(filtered);

    const inputChannels = getTensor(expansion.weights).shape[1];
    const outputChannels = getTensor(projection.weights).shape[0];
    const isResidual = stride === 1 && inputChannels === outputChannels;
    blockInput = isResidual ? graph.addNode('Add', [blockInput, projected]) : projected;
  });
  const head = addActivatedConvolution(blockInput, network.head);
  return graph.serialise([NETWORK_INPUT_NAME], [addClassifier(head), ...featureMaps, head]);
}
