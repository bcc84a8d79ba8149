import { ALPHABET } from '../../src/ocr/recognition/alphabet';
import { FEATURE_COUNT } from '../../src/ocr/recognition/runPaddleRecogniser';
import { OnnxGraph, type Value } from '../../src/onnx/onnxGraph';

const HIDDEN_SIZE = 128;
const MAX_INT8 = 127;

/** The second layer sees the frames at these distances. */
export const CONTEXT_OFFSETS = [-2, -1, 0, 1, 2];

function getDiacritic(character: string): string {
  return character.normalize('NFD').slice(1);
}

/** The last layer scores each character and each diacritic, so that letters share what is learnt. */
const OUTPUT_UNITS = [...ALPHABET, ...new Set(ALPHABET.map(getDiacritic).filter(Boolean))];

/** The rows and columns of the weights of the three layers, which have no biases. */
export const WEIGHT_SHAPES: [number, number][] = [
  [HIDDEN_SIZE, FEATURE_COUNT],
  [HIDDEN_SIZE, HIDDEN_SIZE * CONTEXT_OFFSETS.length],
  [OUTPUT_UNITS.length, HIDDEN_SIZE],
];

export const WEIGHT_NAMES = WEIGHT_SHAPES.map((_, layer) => `weights${layer}`);

export interface FeatureStatistics {
  means: Float32Array;
  deviations: Float32Array;
}

/** Moves the columns of `value`, which are frames, `offset` to the right and fills with zeros. */
function addShift(graph: OnnxGraph, value: Value, offset: number): Value {
  // Padding before cropping also works for a line with fewer frames than `offset`.
  const [before, after] = [Math.max(offset, 0), Math.max(-offset, 0)];
  const padded = graph.addNode('Pad', [value, graph.addIntegers([0, before, 0, after])]);
  const [start, end] = [after, before > 0 ? -before : Number.MAX_SAFE_INTEGER];
  return graph.addNode('Slice', [
    padded,
    ...[start, end, 1].map((bound) => graph.addIntegers([bound])),
  ]);
}

/** Adds the matrix that sums the scores of a character and of its diacritic. */
function addOutputMapping(graph: OnnxGraph): Value {
  const entries = ALPHABET.flatMap((character, row) =>
    OUTPUT_UNITS.map((unit, column) =>
      Number(column < ALPHABET.length ? column === row : unit === getDiacritic(character)),
    ),
  );
  const mapping = graph.addConstant(Int8Array.from(entries), [
    ALPHABET.length,
    OUTPUT_UNITS.length,
  ]);
  return graph.addNode('DequantizeLinear', [mapping, graph.addScalar(1)]);
}

function addLayers(
  graph: OnnxGraph,
  features: Value,
  weights: Value[],
): Record<'embedding' | 'context' | 'hidden' | 'corrections', Value> {
  const embedding = graph.addNode('Relu', [graph.addNode('Gemm', [weights[0]!, features])]);
  const shiftedEmbeddings = CONTEXT_OFFSETS.map((offset) => addShift(graph, embedding, offset));
  const context = graph.addNode('Concat', shiftedEmbeddings, { axis: 0 });
  const hidden = graph.addNode('Relu', [graph.addNode('Gemm', [weights[1]!, context])]);
  const scores = graph.addNode('Gemm', [weights[2]!, hidden]);
  const corrections = graph.addNode('Gemm', [addOutputMapping(graph), scores]);
  return { embedding, context, hidden, corrections };
}

/** Builds the model from standardised `features` and the weights to each layer's output. */
export function buildForwardModel(): Uint8Array {
  const graph = new OnnxGraph();
  const weights = WEIGHT_NAMES.map((name) => graph.addInput(name));
  const layers = addLayers(graph, graph.addInput('features'), weights);
  for (const [name, value] of Object.entries(layers)) graph.addOutput(name, value);
  return graph.serialise();
}

/** Builds the model that back-propagates `gradient` to `<name>Gradient` for each weight name. */
export function buildBackwardModel(): Uint8Array {
  const graph = new OnnxGraph();
  const weights = WEIGHT_NAMES.map((name) => graph.addInput(name));
  const features = graph.addInput('features');
  const embedding = graph.addInput('embedding');
  const context = graph.addInput('context');
  const hidden = graph.addInput('hidden');
  const outputGradient = graph.addNode(
    'Gemm',
    [addOutputMapping(graph), graph.addInput('gradient')],
    { transA: 1 },
  );

  const addLayerGradient = (layer: number, gradient: Value, input: Value): Value => {
    const weightGradient = graph.addNode('Gemm', [gradient, input], { transB: 1 });
    graph.addOutput(`${WEIGHT_NAMES[layer]}Gradient`, weightGradient);
    return graph.addNode('Gemm', [weights[layer]!, gradient], { transA: 1 });
  };
  const addReluGradient = (gradient: Value, output: Value): Value =>
    graph.addNode('Mul', [gradient, graph.addNode('Sign', [output])]);

  const hiddenGradient = addReluGradient(addLayerGradient(2, outputGradient, hidden), hidden);
  const contextGradient = addLayerGradient(1, hiddenGradient, context);
  const shiftedGradients = CONTEXT_OFFSETS.map((offset, index) => {
    const bounds = [index, index + 1].map((block) => graph.addIntegers([block * HIDDEN_SIZE]));
    return addShift(graph, graph.addNode('Slice', [contextGradient, ...bounds]), -offset);
  });
  addLayerGradient(0, addReluGradient(graph.addNode('Sum', shiftedGradients), embedding), features);
  return graph.serialise();
}

/** Builds the model that the server loads, from raw `features` to `corrections`, in 8 bits. */
export function buildServerModel(
  weights: Float32Array[],
  { means, deviations }: FeatureStatistics,
): Uint8Array {
  const graph = new OnnxGraph();
  const constants = weights.map((values, layer) => {
    const step = values.reduce((max, value) => Math.max(max, Math.abs(value)), 0) / MAX_INT8;
    const integers = Int8Array.from(values, (value) => Math.round(value / step));
    const constant = graph.addConstant(integers, WEIGHT_SHAPES[layer]);
    return graph.addNode('DequantizeLinear', [constant, graph.addScalar(step)]);
  });
  const features = graph.addNode('Div', [
    graph.addNode('Sub', [
      graph.addInput('features'),
      graph.addConstant(means, [FEATURE_COUNT, 1]),
    ]),
    graph.addConstant(deviations, [FEATURE_COUNT, 1]),
  ]);
  graph.addOutput('corrections', addLayers(graph, features, constants).corrections);
  return graph.serialise();
}
