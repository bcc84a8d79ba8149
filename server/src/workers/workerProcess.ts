// The entry module of a worker process. Tinypool calls its exports.
import { readdirSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';
import { setImmediate } from 'node:timers/promises';

import { pino } from 'pino';
import sharp from 'sharp';

import { redactError } from '../logger';
import { setOnnxThreadCount } from '../onnx/loadOnnxRuntime';
import { RequestError } from '../requestError';
import type { WorkerTask } from './workerPool';
import {
  CANCEL_MESSAGE,
  type TaskRequest,
  type TaskResponse,
  type TaskStartedMessage,
  type WarmUpPlan,
  type WorkerOptions,
} from './workerProtocol';

interface TaskModule {
  default: WorkerTask<unknown, unknown>;
  warmUp?: (options: { modelDirectory: string }) => Promise<void>;
}

const NICENESS_INCREMENT = 10;
const GARBAGE_COLLECTION_INTERVAL_MS = 20_000;

let isCancelled = false;

/** Lets the HTTP process and PostgreSQL take the CPU from this process whenever they need it. */
function lowerPriority(): void {
  const { PRIORITY_LOW } = constants.priority;
  const niceness = Math.min(getPriority() + NICENESS_INCREMENT, PRIORITY_LOW);
  // Linux keeps a niceness for each thread, and libuv's threads are already running.
  const ids = process.platform === 'linux' ? readdirSync('/proc/self/task') : [process.pid];
  for (const id of ids) setPriority(Number(id), niceness);
}

/** `process.exit` would wait for native work in progress. */
function killSelf(): void {
  process.kill(process.pid, 'SIGKILL');
}

/** Precedes the handlers of Node.js and Emscripten, which print the error's message. */
function handleUncaughtError(error: unknown): void {
  const logger = pino(pino.destination({ sync: true }));
  logger.fatal({ error: redactError(error) }, 'Uncaught error in a worker.');
  killSelf();
}

/** A worker lives exactly as long as the server, which may be draining after a group signal. */
function bindLifetimeToServer(): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.on('disconnect', killSelf);
  if (!process.connected) killSelf();
}

async function warmUpModules({ moduleUrls, modelDirectory }: WarmUpPlan): Promise<string[]> {
  const failures: string[] = [];
  for (const moduleUrl of moduleUrls) {
    try {
      const taskModule: TaskModule = await import(moduleUrl);
      await taskModule.warmUp?.({ modelDirectory });
    } catch (error) {
      failures.push(`${moduleUrl}: ${String(error)}`);
    }
  }
  return failures;
}

async function checkCancellation(): Promise<void> {
  // The event loop always polls the IPC channel between two consecutive immediates.
  await setImmediate();
  await setImmediate();
  if (isCancelled) throw new Error('The task was cancelled.');
}

process.on('uncaughtException', handleUncaughtError).on('unhandledRejection', handleUncaughtError);
bindLifetimeToServer();
lowerPriority();
const { warmUpPlan, onnxThreadCount }: WorkerOptions = JSON.parse(process.argv[2] ?? '');
setOnnxThreadCount(onnxThreadCount);
sharp.concurrency(1);
sharp.cache(false);
// V8 does not see the native memory that dead tensors hold, and so collects them too rarely.
setInterval(() => globalThis.gc?.(), GARBAGE_COLLECTION_INTERVAL_MS).unref();
process.on('message', (message) => {
  if (message === CANCEL_MESSAGE) isCancelled = true;
});

// Tinypool gives a replacement worker no task until this module has been evaluated.
const warmUpFailures = await warmUpModules(warmUpPlan);

export function listWarmUpFailures(): string[] {
  return warmUpFailures;
}

export async function runTask({ moduleUrl, input }: TaskRequest): Promise<TaskResponse> {
  isCancelled = false;
  process.send?.({ processId: process.pid } satisfies TaskStartedMessage);
  try {
    const taskModule: TaskModule = await import(moduleUrl);
    return { output: await taskModule.default(input, checkCancellation) };
  } catch (error) {
    if (error instanceof RequestError) return { errorCode: error.code, message: error.message };
    throw error;
  }
}
