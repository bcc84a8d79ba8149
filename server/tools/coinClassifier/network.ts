import { CLASS_COUNT } from '../../src/coins/coinClasses';
import { FEATURE_CHANNEL_COUNT, FEATURE_GRID } from '../../src/coins/coinFeatures';
import type { OnnxGraph, Value } from '../../src/onnx/onnxGraph';

/** Convolutions wrap around the angle axis and are unpadded along the ring axis. */
const CONVOLUTIONS = [
  { kernelRings: 4, kernelAngles: 4, ringStride: 2, angleStride: 2, channelCount: 24 },
  { kernelRings: 3, kernelAngles: 3, ringStride: 2, angleStride: 2, channelCount: 48 },
  { kernelRings: 3, kernelAngles: 3, ringStride: 1, angleStride: 1, channelCount: 64 },
  { kernelRings: 3, kernelAngles: 3, ringStride: 1, angleStride: 2, channelCount: 96 },
  { kernelRings: 3, kernelAngles: 3, ringStride: 1, angleStride: 1, channelCount: 160 },
  { kernelRings: 1, kernelAngles: 3, ringStride: 1, angleStride: 1, channelCount: 256 },
];

type Convolution = (typeof CONVOLUTIONS)[number];

/** Activations have the dimensions [sample, ringCount × angleCount, channelCount]. */
interface Shape {
  ringCount: number;
  angleCount: number;
  channelCount: number;
}

/** A trainable matrix. A bias has one row. */
export interface Parameter {
  name: string;
  dims: [number, number];
}

/** A forward computation, and the function that adds its backward computation to the graph. */
interface Differentiable {
  output: Value;
  addBackward(outputGradient: Value): Value;
}

export interface NetworkBuilder {
  graph: OnnxGraph;
  addParameter(parameter: Parameter): Value;
  /** Receives each parameter's gradient when the backward computation is added. */
  onGradient?(parameter: Parameter, gradient: Value): void;
}

function addDense(
  builder: NetworkBuilder,
  name: string,
  input: Value,
  dims: [number, number],
): Differentiable {
  const { graph } = builder;
  const weights: Parameter = { name: `${name}Weights`, dims };
  const bias: Parameter = { name: `${name}Bias`, dims: [1, dims[1]] };
  const weightsValue = builder.addParameter(weights);
  return {
    output: graph.addNode('Gemm', [input, weightsValue, builder.addParameter(bias)]),
    addBackward(gradient) {
      builder.onGradient?.(weights, graph.addNode('Gemm', [input, gradient], { transA: 1 }));
      builder.onGradient?.(bias, graph.addNode('ReduceSum', [gradient, graph.addIntegers([0])]));
      return graph.addNode('Gemm', [gradient, weightsValue], { transB: 1 });
    },
  };
}

/** Lists, for each output position and kernel element in turn, the input position that it reads. */
function listPatchPositions(input: Shape, output: Shape, convolution: Convolution): number[] {
  const { kernelRings, kernelAngles, ringStride, angleStride } = convolution;
  const kernelSize = kernelRings * kernelAngles;
  return Array.from({ length: output.ringCount * output.angleCount * kernelSize }, (_, index) => {
    const position = Math.floor(index / kernelSize);
    const element = index % kernelSize;
    const ring =
      Math.floor(position / output.angleCount) * ringStride + Math.floor(element / kernelAngles);
    const angle = (position % output.angleCount) * angleStride + (element % kernelAngles);
    return ring * input.angleCount + (angle % input.angleCount);
  });
}

/** Gathers one patch per row, which turns a convolution into a matrix product. */
function addPatches(
  graph: OnnxGraph,
  input: Value,
  { ringCount, angleCount, channelCount }: Shape,
  positions: number[],
  patchLength: number,
): Differentiable {
  const positionTable = graph.addConstant(Int32Array.from(positions));
  const patches = graph.addNode('Gather', [input, positionTable], { axis: 1 });
  return {
    output: graph.addReshape(patches, [-1, patchLength]),
    // An input position sums the gradients of its copies. Unused slots read an appended zero row.
    addBackward(gradient) {
      const copies = Array.from({ length: ringCount * angleCount }, (): number[] => []);
      positions.forEach((position, index) => copies[position]!.push(index));
      const slotCount = Math.max(...copies.map(({ length }) => length));
      const slots = Array.from({ length: slotCount }, (_, slot) =>
        copies.map((indexes) => indexes[slot] ?? positions.length),
      );
      const rows = graph.addReshape(gradient, [-1, positions.length * channelCount]);
      const padded = graph.addNode('Pad', [rows, graph.addIntegers([0, 0, 0, channelCount])]);
      const source = graph.addReshape(padded, [0, -1, channelCount]);
      const slotTable = graph.addConstant(Int32Array.from(slots.flat()));
      const gathered = graph.addNode('Gather', [source, slotTable], { axis: 1 });
      const bySlot = graph.addReshape(gathered, [0, slotCount, -1]);
      const sums = graph.addNode('ReduceSum', [bySlot, graph.addIntegers([1])]);
      return graph.addReshape(sums, [-1, channelCount]);
    },
  };
}

function addRelu(graph: OnnxGraph, input: Value): Differentiable {
  const output = graph.addNode('Relu', [input]);
  return {
    output,
    addBackward: (gradient) => graph.addNode('Mul', [gradient, graph.addNode('Sign', [output])]),
  };
}

/** Averages over the angle axis, which makes the result independent of the coin's rotation. */
function addAngleMean(graph: OnnxGraph, input: Value, shape: Shape): Differentiable {
  const { angleCount, channelCount } = shape;
  return {
    output: graph.addNode('ReduceMean', [input], { axes: [1], keepdims: 0 }),
    addBackward(gradient) {
      const share = graph.addScaling(gradient, 1 / angleCount);
      const repeated = graph.addNode('Tile', [share, graph.addIntegers([1, angleCount])]);
      return graph.addReshape(repeated, [-1, channelCount]);
    },
  };
}

/** Adds the network from `features`, of dimensions [sample, FEATURE_LENGTH], to class logits. */
export function addNetwork(builder: NetworkBuilder, features: Value): Differentiable {
  const { graph } = builder;
  const operations: Differentiable[] = [];
  let shape: Shape = { ...FEATURE_GRID, channelCount: FEATURE_CHANNEL_COUNT };
  let activations = graph.addReshape(features, [0, -1, FEATURE_CHANNEL_COUNT]);

  for (const [index, convolution] of CONVOLUTIONS.entries()) {
    const { kernelRings, kernelAngles, ringStride, angleStride, channelCount } = convolution;
    const ringCount = (shape.ringCount - kernelRings) / ringStride + 1;
    const outputShape = { ringCount, angleCount: shape.angleCount / angleStride, channelCount };
    const positions = listPatchPositions(shape, outputShape, convolution);
    const patchLength = kernelRings * kernelAngles * shape.channelCount;
    const patches = addPatches(graph, activations, shape, positions, patchLength);
    const dense = addDense(builder, `layer${index}`, patches.output, [patchLength, channelCount]);
    const relu = addRelu(graph, dense.output);
    operations.push(patches, dense, relu);
    shape = outputShape;
    activations = graph.addReshape(relu.output, [-1, ringCount * shape.angleCount, channelCount]);
  }

  const mean = addAngleMean(graph, activations, shape);
  const logits = addDense(builder, 'output', mean.output, [shape.channelCount, CLASS_COUNT]);
  operations.push(mean, logits);
  return {
    output: logits.output,
    addBackward: (logitGradient) =>
      operations.reduceRight((gradient, { addBackward }) => addBackward(gradient), logitGradient),
  };
}
