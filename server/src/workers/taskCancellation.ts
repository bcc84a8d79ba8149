import type { TinypoolChannel } from 'tinypool';

import { CANCEL_MESSAGE, type TaskStartedMessage } from './workerProtocol';

/**
 * Cancels one task in the cheapest way that its state allows. A queued task is removed from the
 * queue. A running task is asked to stop, so that its worker keeps its loaded models, and the
 * worker is killed only if the task is still running `gracePeriodMs` later.
 */
export class TaskCancellation {
  private readonly dequeueController = new AbortController();
  private sendToWorker?: (message: unknown) => void;
  private workerProcessId?: number;
  private isCancelled = false;
  private killTimer?: NodeJS.Timeout;

  /** Tinypool kills the worker of an aborted task, so this aborts only while the task is queued. */
  readonly dequeueSignal = this.dequeueController.signal;

  /** Tinypool calls `onMessage` when it assigns a worker, and `postMessage` when that one sends. */
  readonly channel: TinypoolChannel = {
    onMessage: (sendToWorker) => {
      this.sendToWorker = sendToWorker;
    },
    postMessage: ({ processId }: TaskStartedMessage) => {
      this.workerProcessId = processId;
      if (this.isCancelled) this.interruptTask();
    },
  };

  constructor(
    private readonly gracePeriodMs: number,
    private readonly killWorker: (processId: number) => void,
  ) {}

  cancel(): void {
    this.isCancelled = true;
    if (this.sendToWorker === undefined) this.dequeueController.abort();
    else this.interruptTask();
  }

  /** Must be called when the task has settled. */
  dispose(): void {
    clearTimeout(this.killTimer);
  }

  private interruptTask(): void {
    if (this.workerProcessId === undefined) return;
    this.sendToWorker?.(CANCEL_MESSAGE);
    this.killTimer = setTimeout(this.killWorker, this.gracePeriodMs, this.workerProcessId);
  }
}
