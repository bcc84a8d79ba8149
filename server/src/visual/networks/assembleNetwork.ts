import { OnnxGraph } from '../../onnx/onnxGraph';
import type { LayerFiles, NetworkDefinition } from './networkDefinitions';

const ACTIVATION_LIMIT = 6;

export interface FloatTensor {
  values: Float32Array;
  shape: number[];
}

/**
 * Assembles the ONNX model of `network`. Its input is a 1×3×H×W image. Its outputs are the class
 * logits, followed by the feature maps of `network.featureBlocks` and of the head.
 */
export function assembleNetwork(
  network: NetworkDefinition,
  getTensor: (fileName: string) => FloatTensor,
): Uint8Array {
  const graph = new OnnxGraph();
  const activationBounds = [graph.addScalar(0), graph.addScalar(ACTIVATION_LIMIT)];

  function addParameters({ weights, bias }: LayerFiles): string[] {
    return [weights, bias]
      .map(getTensor)
      .map(({ values, shape }) => graph.addConstant(values, shape));
  }

  function addConvolution(input: string, layer: LayerFiles, stride = 1): string {
    const [outputChannels = 0, inputChannels, kernelSize = 0] = getTensor(layer.weights).shape;
    const endPadding = Math.floor(kernelSize / 2);
    const startPadding = stride === 2 && network.hasTensorFlowPadding ? endPadding - 1 : endPadding;
    return graph.addNode('Conv', [input, ...addParameters(layer)], {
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
    const flattened = graph.addNode('Flatten', [pooled]);
    return graph.addNode('Gemm', [flattened, ...addParameters(network.classifier)]);
  }

  const featureMaps: string[] = [];
  let blockInput = graph.addInput('image');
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
  graph.addOutput('logits', addClassifier(head));
  [...featureMaps, head].forEach((value, index) => graph.addOutput(`features${index}`, value));
  return graph.serialise();
}
