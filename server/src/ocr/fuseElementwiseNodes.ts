import { create } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType,
  type GraphProto,
  type NodeProto,
  NodeProtoSchema,
  TensorProto_DataType,
  TensorProtoSchema,
  type TensorProto,
} from 'onnx-buf';

const AFFINE_OPERATORS = ['Mul', 'Add'];
const HARD_SWISH_OPERATORS = ['Add', 'Clip', 'Mul', 'Div'];

/** Moves the values of the Constant nodes into `graph.initializer`, and returns them by name. */
function extractConstants(graph: GraphProto): Map<string, TensorProto> {
  for (const { opType, attribute, output } of graph.node) {
    const tensor = attribute[0]?.t;
    if (opType !== 'Constant' || !tensor) continue;
    tensor.name = output[0]!;
    graph.initializer.push(tensor);
  }
  graph.node = graph.node.filter(({ opType }) => opType !== 'Constant');
  return new Map(graph.initializer.map((tensor) => [tensor.name, tensor]));
}

function readScalar(tensor: TensorProto | undefined): number | undefined {
  return tensor?.rawData.length === Float32Array.BYTES_PER_ELEMENT
    ? Buffer.from(tensor.rawData).readFloatLE()
    : undefined;
}

/** Returns `x * scale + offset` as a BatchNormalization, and adds its parameters to `graph`. */
function createAffineNode(
  graph: GraphProto,
  [multiply, add]: NodeProto[],
  { scale, offset, channelCount }: { scale: number; offset: number; channelCount: number },
): NodeProto {
  const parameters = Object.entries({ scale, offset, mean: 0, variance: 1 }).map(([name, value]) =>
    create(TensorProtoSchema, {
      name: `${add!.output[0]}.${name}`,
      dataType: TensorProto_DataType.FLOAT,
      dims: [BigInt(channelCount)],
      floatData: new Array<number>(channelCount).fill(value),
    }),
  );
  const input = multiply!.input.find(
    (name) => !graph.initializer.some((tensor) => tensor.name === name),
  )!;
  graph.initializer.push(...parameters);
  return create(NodeProtoSchema, {
    opType: 'BatchNormalization',
    input: [input, ...parameters.map(({ name }) => name)],
    output: add!.output,
    attribute: [{ name: 'epsilon', type: AttributeProto_AttributeType.FLOAT, f: 0 }],
  });
}

/** Makes a 1×1 convolution compute what it would for an input of `x * scale + offset`. */
function foldAffine(
  weights: TensorProto,
  biases: TensorProto,
  scale: number,
  offset: number,
): void {
  const weightValues = new Float32Array(new Uint8Array(weights.rawData).buffer);
  const biasValues = new Float32Array(new Uint8Array(biases.rawData).buffer);
  const inputCount = weightValues.length / biasValues.length;
  weightValues.forEach((weight, index) => {
    biasValues[Math.floor(index / inputCount)]! += weight * offset;
    weightValues[index] = weight * scale;
  });
  weights.rawData = new Uint8Array(weightValues.buffer);
  biases.rawData = new Uint8Array(biasValues.buffer);
}

/** Returns `x * clip(x + 3, 0, 6) / 6` as `x * hardSigmoid(x)`. */
function createHardSwishNodes([add, clip, , divide]: NodeProto[]): NodeProto[] {
  const input = add!.input[0]!;
  return [
    create(NodeProtoSchema, {
      opType: 'HardSigmoid',
      input: [input],
      output: clip!.output,
      attribute: [{ name: 'alpha', type: AttributeProto_AttributeType.FLOAT, f: 1 / 6 }],
    }),
    create(NodeProtoSchema, {
      opType: 'Mul',
      input: [input, clip!.output[0]!],
      output: divide!.output,
    }),
  ];
}

/**
 * PP-OCRv4 was exported with eight element-wise nodes after each convolution, and they take longer
 * than the convolutions. This replaces them with equivalent nodes that ONNX Runtime fuses, or
 * folds them into the next convolution.
 */
export function fuseElementwiseNodes(graph: GraphProto): void {
  const constants = extractConstants(graph);
  const findScalar = (node: NodeProto | undefined): number | undefined =>
    node?.input.map((name) => readScalar(constants.get(name))).find((value) => value !== undefined);

  const pendingNodes = graph.node;
  const startsWith = (operators: string[]): boolean =>
    operators.every((operator, index) => pendingNodes[index]?.opType === operator);

  graph.node = [];
  let channelCount = 0;
  while (pendingNodes.length > 0) {
    const [scale, offset] = [findScalar(pendingNodes[0]), findScalar(pendingNodes[1])];
    if (startsWith(HARD_SWISH_OPERATORS)) {
      graph.node.push(...createHardSwishNodes(pendingNodes.splice(0, HARD_SWISH_OPERATORS.length)));
    } else if (startsWith(AFFINE_OPERATORS) && scale !== undefined && offset !== undefined) {
      const nodes = pendingNodes.splice(0, AFFINE_OPERATORS.length);
      const affine = createAffineNode(graph, nodes, { scale, offset, channelCount });
      const [consumer, ...otherConsumers] = pendingNodes.filter(({ input }) =>
        input.includes(affine.output[0]!),
      );
      const [, weights, biases] = consumer!.input.map((name) => constants.get(name));
      const isPointwise =
        consumer!.opType === 'Conv' && weights!.dims.slice(2).every((size) => size === 1n);
      if (isPointwise && biases && otherConsumers.length === 0) {
        foldAffine(weights!, biases, scale, offset);
        consumer!.input[0] = affine.input[0]!;
      } else {
        graph.node.push(affine);
      }
    } else {
      const node = pendingNodes.shift()!;
      if (node.opType === 'Conv') channelCount = Number(constants.get(node.input[1]!)!.dims[0]);
      graph.node.push(node);
    }
  }
}
