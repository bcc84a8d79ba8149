import { createOnnxSession, loadOnnxRuntime, type InferenceSession } from '../onnx/loadOnnxRuntime';
import { OnnxGraph } from '../onnx/onnxGraph';

/** A dense matrix in row-major order. */
export interface Matrix {
  values: Float32Array;
  rowCount: number;
  columnCount: number;
}

const productSessions = new Map<boolean, Promise<InferenceSession>>();

export function stackRows(rows: Float32Array[]): Matrix {
  const columnCount = rows[0]?.length ?? 0;
  const values = new Float32Array(rows.length * columnCount);
  rows.forEach((row, index) => values.set(row, index * columnCount));
  return { values, rowCount: rows.length, columnCount };
}

/** Returns views of the rows, which share memory with `matrix`. */
export function listRows({ values, rowCount, columnCount }: Matrix): Float32Array[] {
  return Array.from({ length: rowCount }, (_, row) =>
    values.subarray(row * columnCount, (row + 1) * columnCount),
  );
}

export function computeDotProduct(left: Float32Array, right: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) sum += left[index]! * right[index]!;
  return sum;
}

/** Adds `factor` × `addend` to `vector` in place. */
export function addScaledVector(vector: Float32Array, addend: Float32Array, factor: number): void {
  for (let index = 0; index < vector.length; index += 1) vector[index]! += factor * addend[index]!;
}

/** Scales `vector` to unit length in place. A zero vector is unchanged. */
export function normaliseVector(vector: Float32Array): void {
  const length = Math.sqrt(computeDotProduct(vector, vector));
  if (length > 0) addScaledVector(vector, vector, 1 / length - 1);
}

export function computeMeanVector(vectors: Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) addScaledVector(mean, vector, 1 / vectors.length);
  return mean;
}

function createProductSession(transposeRight: boolean): Promise<InferenceSession> {
  const graph = new OnnxGraph();
  const operands = [graph.addInput('left'), graph.addInput('right')];
  graph.addOutput('product', graph.addNode('Gemm', operands, { transB: Number(transposeRight) }));
  return createOnnxSession(graph.serialise(), { enableCpuMemArena: false });
}

/** Multiplies with ONNX Runtime's vectorised kernel, which is many times faster than a loop. */
export async function multiplyMatrices(
  left: Matrix,
  right: Matrix,
  { transposeRight = false } = {},
): Promise<Matrix> {
  const sessionPromise =
    productSessions.get(transposeRight) ?? createProductSession(transposeRight);
  productSessions.set(transposeRight, sessionPromise);
  const [session, { Tensor }] = await Promise.all([sessionPromise, loadOnnxRuntime()]);
  const outputs = await session.run({
    left: new Tensor(left.values, [left.rowCount, left.columnCount]),
    right: new Tensor(right.values, [right.rowCount, right.columnCount]),
  });
  const { data, dims } = outputs.product!;
  return { values: data as Float32Array, rowCount: dims[0]!, columnCount: dims[1]! };
}
