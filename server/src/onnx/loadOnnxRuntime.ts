import type * as OnnxRuntime from 'onnxruntime-node';

export type { InferenceSession, Tensor } from 'onnxruntime-node';

let threadCount = 1;

/** Sets the number of threads for sessions that are created afterwards. */
export function setOnnxThreadCount(count: number): void {
  threadCount = count;
}

/**
 * Loads onnxruntime-node with its telemetry disabled. The native library reads
 * `ORT_DISABLE_TELEMETRY` when it loads, so no other module may import the package.
 */
export async function loadOnnxRuntime(): Promise<typeof OnnxRuntime> {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}

/** Creates a session from a file path or serialised model. */
export async function createOnnxSession(
  model: string | Uint8Array,
  options: OnnxRuntime.InferenceSession.SessionOptions = {},
): Promise<OnnxRuntime.InferenceSession> {
  const { InferenceSession } = await loadOnnxRuntime();
  const sessionOptions = {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    // Each session has its own threads, which would spin while another session needs the cores.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    ...options,
  };
  // The two overloads of `create` do not accept the union type.
  return typeof model === 'string'
    ? InferenceSession.create(model, sessionOptions)
    : InferenceSession.create(model, sessionOptions);
}
