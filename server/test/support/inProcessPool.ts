import type { WorkerPool } from '../../src/workers/workerPool';

/** Runs each task in the calling process. */
export const inProcessPool: WorkerPool = {
  async runTask(moduleUrl, input, signal) {
    const taskModule = await import(moduleUrl.href);
    return taskModule.default(input, async () => signal.throwIfAborted());
  },
};
