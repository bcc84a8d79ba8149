import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import { SERVER_DEADLINE_MS } from '@siskin/contract';
import type { Logger } from 'pino';
import { kQueueOptions, Tinypool } from 'tinypool';

import { RequestError } from '../requestError';
import { FollowUpFirstQueue, type QueueOptions } from './followUpFirstQueue';
import { TaskCancellation } from './taskCancellation';
import type { WorkerPool } from './workerPool';
import type { TaskRequest, TaskResponse, WarmUpPlan, WorkerOptions } from './workerProtocol';

const WORKER_MODULE_URL = new URL('./workerProcess.ts', import.meta.url);
const TSX_LOADER_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));

/** About as many tasks as one worker completes within the request deadline. */
export const QUEUED_TASKS_PER_WORKER = 4;
/** A replacement must load every model again, so only a step longer than a request is killed. */
const DEFAULT_CANCELLATION_GRACE_MS = SERVER_DEADLINE_MS;
const RESTART_DELAY_MS = 2_000;

interface ProcessPoolOptions {
  workerCount: number;
  onnxThreadCount?: number;
  warmUpPlan: WarmUpPlan;
  logger: Logger;
  cancellationGraceMs?: number;
}

export interface ProcessPool extends WorkerPool {
  /** True once the workers have warmed up without a failure, while at least one is alive. */
  isReady(): boolean;
  close(): Promise<void>;
}

/**
 * Runs tasks in child processes. Threads would not do: terminating a thread inside onnxruntime
 * aborts the whole process, as does any crash in native code.
 */
export function createProcessPool({
  workerCount,
  onnxThreadCount = 1,
  warmUpPlan,
  logger,
  cancellationGraceMs = DEFAULT_CANCELLATION_GRACE_MS,
}: ProcessPoolOptions): ProcessPool {
  const pool = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    filename: WORKER_MODULE_URL.href,
    execArgv: ['--expose-gc', '--import', TSX_LOADER_URL.href],
    argv: [JSON.stringify({ warmUpPlan, onnxThreadCount } satisfies WorkerOptions)],
    env: process.env as Record<string, string>,
    minThreads: workerCount,
    maxThreads: workerCount,
    taskQueue: new FollowUpFirstQueue(),
  });
  /** A signal identifies a request. Refusing its next task would waste the work already done. */
  const signalsWithCompletedTask = new WeakSet<AbortSignal>();
  let isWarm = false;
  let isClosed = false;
  let restartTimer: NodeJS.Timeout | undefined;

  function listWorkerIds(): number[] {
    return pool.threads.map((worker) => worker.threadId);
  }

  /** Also starts missing workers, since Tinypool starts one for a task that finds none idle. */
  async function awaitWarmUp(): Promise<void> {
    try {
      const reports: string[][] = await Promise.all(
        Array.from({ length: workerCount }, () => pool.run({}, { name: 'listWarmUpFailures' })),
      );
      const failures = [...new Set(reports.flat())];
      isWarm = failures.length === 0;
      if (isWarm) logger.info({ workerIds: listWorkerIds() }, 'Workers are ready.');
      else logger.error({ failures }, 'An engine failed to load.');
    } catch {
      handleWorkerExit();
    }
  }

  // Tinypool replaces a worker at once, but stops doing so after one has died during warm-up.
  function handleWorkerExit(): void {
    if (isClosed) return;
    logger.warn({ workerIds: listWorkerIds() }, 'A worker process exited.');
    if (isWarm && pool.threads.length === workerCount) return;
    clearTimeout(restartTimer);
    restartTimer = setTimeout(awaitWarmUp, RESTART_DELAY_MS);
  }

  function killStalledWorker(workerId: number): void {
    logger.warn({ workerId }, 'Killing a worker whose task did not stop after cancellation.');
    process.kill(workerId, 'SIGKILL');
  }

  async function submitTask(request: TaskRequest, signal: AbortSignal): Promise<TaskResponse> {
    const cancellation = new TaskCancellation(cancellationGraceMs, killStalledWorker);
    const cancelTask = (): void => cancellation.cancel();
    signal.addEventListener('abort', cancelTask);
    try {
      const { channel, dequeueSignal } = cancellation;
      return await pool.run(request, { name: 'runTask', channel, signal: dequeueSignal });
    } catch (error) {
      // Errors thrown by a task arrive as plain objects; an `Error` comes from Tinypool itself.
      const hasWorkerExited = error instanceof Error && !cancellation.dequeueSignal.aborted;
      if (hasWorkerExited) handleWorkerExit();
      signal.throwIfAborted();
      if (hasWorkerExited) throw new RequestError('unavailable', 'The worker process exited.');
      throw Object.assign(new Error(), error);
    } finally {
      signal.removeEventListener('abort', cancelTask);
      cancellation.dispose();
    }
  }

  pool.on('error', handleWorkerExit);
  void awaitWarmUp();

  return {
    async runTask<Input, Output>(moduleUrl: URL, input: Input, signal: AbortSignal) {
      signal.throwIfAborted();
      const isFollowUp = signalsWithCompletedTask.has(signal);
      if (!isFollowUp && pool.queueSize >= workerCount * QUEUED_TASKS_PER_WORKER) {
        throw new RequestError('queue_full', 'The task queue is full.');
      }
      const queueOptions: QueueOptions = { isFollowUp };
      const request = { moduleUrl: moduleUrl.href, input, [kQueueOptions]: queueOptions };
      const response = await submitTask(request, signal);
      signalsWithCompletedTask.add(signal);
      if ('errorCode' in response) throw new RequestError(response.errorCode, response.message);
      return response.output as Output;
    },

    isReady: () => isWarm && pool.threads.length > 0,

    async close() {
      isClosed = true;
      clearTimeout(restartTimer);
      const workerIds = listWorkerIds();
      const destruction = pool.destroy();
      // Workers ignore the SIGTERM that Tinypool sends.
      for (const workerId of workerIds) process.kill(workerId, 'SIGKILL');
      await destruction;
    },
  };
}
