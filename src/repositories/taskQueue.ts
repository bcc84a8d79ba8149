import { throwStorageError } from './storageError';

export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. Rejects with a `StorageError`. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = lastTask.then(task).catch(throwStorageError);
      // The caller of `enqueueTask` receives the error; later tasks run regardless.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
