import { CLASS_COUNT } from '../../src/coins/coinClasses';
import { FEATURE_LENGTH } from '../../src/coins/coinFeatures';
import { createOnnxSession, loadOnnxRuntime, type Tensor } from '../../src/onnx/loadOnnxRuntime';
import { addNetwork, type Parameter } from './network';
import { OnnxGraph, type Value } from '../../src/onnx/onnxGraph';
import type { Random } from '../support/random';

const MOMENTUM = 0.9;
const WEIGHT_DECAY = 0.05;
const BIAS_LEARNING_RATE_FACTOR = 0.3;
const NEWTON_SCHULZ_STEP_COUNT = 5;
const NEWTON_SCHULZ_COEFFICIENTS = [3.4445, -4.775, 2.0315] as const;

export interface Batch {
  features: Float32Array;
  /** The expected probability of each class for each sample. */
  targets: Float32Array;
}

export interface Trainer {
  /** Updates the weights, and returns the mean cross-entropy of `batch` before the update. */
  trainBatch(batch: Batch, learningRate: number): Promise<number>;
  /** Returns the model that the server loads, with its weights quantised to 8 bits. */
  exportModel(): Uint8Array;
}

/** Brings the singular values of `matrix` near 1, by the Newton-Schulz iteration. */
function addOrthogonalisation(graph: OnnxGraph, matrix: Value): Value {
  const [linear, cubic, quintic] = NEWTON_SCHULZ_COEFFICIENTS;
  let result = addNormalisation(graph, matrix);
  for (let step = 0; step < NEWTON_SCHULZ_STEP_COUNT; step++) {
    const gram = graph.addNode('Gemm', [result, result], { transA: 1 });
    const polynomial = graph.addNode('Add', [
      graph.addScaling(gram, cubic),
      graph.addScaling(graph.addNode('Gemm', [gram, gram]), quintic),
    ]);
    result = graph.addNode('Gemm', [result, polynomial, graph.addScaling(result, linear)]);
  }
  return result;
}

function addNormalisation(graph: OnnxGraph, matrix: Value): Value {
  const norm = graph.addNode('Add', [graph.addNode('ReduceL2', [matrix]), graph.addScalar(1e-9)]);
  return graph.addNode('Div', [matrix, norm]);
}

/** Adds a step of the Muon optimiser: Nesterov momentum, orthogonalised for each weight matrix. */
function addUpdate(graph: OnnxGraph, { name, dims }: Parameter, gradient: Value): void {
  const accumulate = (momentum: Value): Value =>
    graph.addNode('Add', [graph.addScaling(momentum, MOMENTUM), gradient]);
  const momentum = accumulate(graph.addInput(`${name}Momentum`));
  const lookahead = accumulate(momentum);
  const direction =
    dims[0] === 1
      ? graph.addScaling(addNormalisation(graph, lookahead), BIAS_LEARNING_RATE_FACTOR)
      : addOrthogonalisation(graph, lookahead);
  const decayed = graph.addNode('Add', [direction, graph.addScaling(name, WEIGHT_DECAY)]);
  const step = graph.addNode('Mul', [decayed, 'learningRate']);
  graph.addOutput(`next.${name}`, graph.addNode('Sub', [name, step]));
  graph.addOutput(`next.${name}Momentum`, momentum);
}

/** Builds one training step as an ONNX model, so that it runs on ONNX Runtime's native kernels. */
function buildTrainingStep(): { model: Uint8Array; parameters: Parameter[] } {
  const graph = new OnnxGraph();
  const parameters: Parameter[] = [];
  graph.addInput('learningRate');
  const targets = graph.addInput('targets');
  const network = addNetwork(
    {
      graph,
      addParameter(parameter) {
        parameters.push(parameter);
        return graph.addInput(parameter.name);
      },
      onGradient: (parameter, gradient) => addUpdate(graph, parameter, gradient),
    },
    graph.addInput('features'),
  );
  const logProbabilities = graph.addNode('LogSoftmax', [network.output]);
  const logLikelihoods = graph.addNode('Mul', [logProbabilities, targets]);
  graph.addOutput('logLikelihood', graph.addNode('ReduceSum', [logLikelihoods]));
  network.addBackward(graph.addNode('Sub', [graph.addNode('Exp', [logProbabilities]), targets]));
  return { model: graph.serialise(), parameters };
}

function addQuantisedConstant(graph: OnnxGraph, values: Float32Array, dims: number[]): Value {
  const scale = values.reduce((max, value) => Math.max(max, Math.abs(value)), 1e-9) / 127;
  const quantised = Int8Array.from(values, (value) => Math.round(value / scale));
  const restored = graph.addNode('Cast', [graph.addConstant(quantised, dims)], { to: 1 });
  return graph.addScaling(restored, scale);
}

export async function createTrainer(random: Random): Promise<Trainer> {
  const { Tensor: OnnxTensor } = await loadOnnxRuntime();
  const { model, parameters } = buildTrainingStep();
  const session = await createOnnxSession(model);
  const state: Record<string, Tensor> = {};
  for (const { name, dims } of parameters) {
    const zeros = new Float32Array(dims[0] * dims[1]);
    const deviation = dims[0] === 1 ? 0 : Math.sqrt(2 / dims[0]);
    const initialValues = zeros.map(() => random.normal(deviation));
    state[name] = new OnnxTensor(initialValues, dims);
    state[`${name}Momentum`] = new OnnxTensor(zeros, dims);
  }

  return {
    async trainBatch({ features, targets }, learningRate) {
      const sampleCount = targets.length / CLASS_COUNT;
      const outputs = await session.run({
        ...state,
        features: new OnnxTensor(features, [sampleCount, FEATURE_LENGTH]),
        targets: new OnnxTensor(targets, [sampleCount, CLASS_COUNT]),
        learningRate: new OnnxTensor(Float32Array.of(learningRate), []),
      });
      for (const name of Object.keys(state)) state[name] = outputs[`next.${name}`]!;
      return -Number(outputs.logLikelihood!.data[0]) / sampleCount;
    },
    exportModel() {
      const graph = new OnnxGraph();
      const addParameter = ({ name, dims }: Parameter): Value =>
        addQuantisedConstant(graph, state[name]!.data as Float32Array, dims);
      const { output } = addNetwork({ graph, addParameter }, graph.addInput('features'));
      graph.addOutput('logProbabilities', graph.addNode('LogSoftmax', [output]));
      return graph.serialise();
    },
  };
}
