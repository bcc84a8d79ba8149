import { readFile } from 'node:fs/promises';

import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, ValueInfoProtoSchema } from 'onnx-buf';

import { createOnnxSession, type InferenceSession } from '../onnx/loadOnnxRuntime';
import { fuseElementwiseNodes } from './fuseElementwiseNodes';

const ERROR_SEVERITY_LEVEL = 3;

/** Loads a PP-OCRv4 model. `extraOutputNames` are intermediate tensors that `run` also returns. */
export async function loadPaddleModel(
  modelPath: string,
  extraOutputNames: readonly string[] = [],
): Promise<InferenceSession> {
  const model = fromBinary(ModelProtoSchema, await readFile(modelPath));
  const graph = model.graph!;
  fuseElementwiseNodes(graph);
  graph.output.push(...extraOutputNames.map((name) => create(ValueInfoProtoSchema, { name })));
  return createOnnxSession(toBinary(ModelProtoSchema, model), {
    logSeverityLevel: ERROR_SEVERITY_LEVEL,
    // A memory pattern is kept for each input shape, and shapes rarely repeat.
    enableMemPattern: false,
  });
}
