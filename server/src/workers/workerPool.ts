/**
 * The default export of a task module. It runs in a worker, one task at a time, and may keep
 * loaded models in module scope. It calls `await checkCancellation()` between expensive steps.
 */
export type WorkerTask<Input, Output> = (
  input: Input,
  checkCancellation: () => Promise<void>,
) => Promise<Output>;

export interface WorkerPool {
  /**
   * Runs the `WorkerTask` that the module at `moduleUrl` exports. `input` and the result are
   * structured-cloned. A `RequestError` thrown by the task is rethrown with its code.
   */
  runTask<Input, Output>(moduleUrl: URL, input: Input, signal: AbortSignal): Promise<Output>;
}
