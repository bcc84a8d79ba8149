import { TensorProto_DataType as DataType } from 'onnx-buf';

import {
  createOnnxSession,
  type InferenceSession,
  loadOnnxRuntime,
} from '../../onnx/loadOnnxRuntime';
import { OnnxGraph } from '../../onnx/onnxGraph';

const DESCRIPTOR_BIT_COUNT = 256;

export interface NearestDescriptor {
  index: number;
  hammingDistance: number;
}

let sessionPromise: Promise<InferenceSession> | undefined;

/**
 * Unpacks each bit to 0 or 2, which is ±1 at a zero point of 1, so that one matrix product gives
 * all Hamming distances.
 */
export function unpackBits(descriptors: Uint8Array): Uint8Array {
  const bits = new Uint8Array(descriptors.length * 8);
  for (let bit = 0; bit < bits.length; bit += 1) {
    bits[bit] = ((descriptors[bit >> 3]! >> (bit & 7)) & 1) * 2;
  }
  return bits;
}

/** `candidates` is int8 because `MatMulInteger` is fastest on x86 for uint8 × int8. */
function createSearchSession(): Promise<InferenceSession> {
  const graph = new OnnxGraph();
  const queries = graph.addInput('queries', DataType.UINT8);
  const candidates = graph.addNode('Transpose', [graph.addInput('candidates', DataType.INT8)]);
  const zeroPoints = [Uint8Array.of(1), Int8Array.of(1)].map((one) => graph.addConstant(one, []));
  const products = graph.addNode('MatMulInteger', [queries, candidates, ...zeroPoints]);
  const indexes = graph.addNode('ArgMax', [products], { axis: 1 });
  const maxima = graph.addNode('GatherElements', [products, indexes], { axis: 1 });
  graph.addOutput('indexes', indexes, DataType.INT64);
  graph.addOutput('maxima', maxima, DataType.INT32);
  return createOnnxSession(graph.serialise());
}

/** Returns the nearest candidate for each query. Both arguments come from `unpackBits`. */
export async function findNearestDescriptors(
  queryBits: Uint8Array,
  candidateBits: Uint8Array,
): Promise<NearestDescriptor[]> {
  if (queryBits.length === 0 || candidateBits.length === 0) return [];
  const session = await (sessionPromise ??= createSearchSession());
  const { Tensor } = await loadOnnxRuntime();
  const [queries, candidates] = [queryBits, new Int8Array(candidateBits)].map(
    (bits) => new Tensor(bits, [bits.length / DESCRIPTOR_BIT_COUNT, DESCRIPTOR_BIT_COUNT]),
  );
  const { indexes, maxima } = await session.run({ queries: queries!, candidates: candidates! });
  return Array.from(maxima!.data as Int32Array, (product, queryIndex) => ({
    index: Number(indexes!.data[queryIndex]),
    hammingDistance: (DESCRIPTOR_BIT_COUNT - product) / 2,
  }));
}
