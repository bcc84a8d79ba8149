import type { ErrorCode } from '@siskin/contract';

export interface WarmUpPlan {
  /** The task modules whose `warmUp` export runs when a worker starts. */
  moduleUrls: string[];
  modelDirectory: string;
}

/** Passed to each worker process as its only argument, in JSON. */
export interface WorkerOptions {
  warmUpPlan: WarmUpPlan;
  onnxThreadCount: number;
}

export interface TaskRequest {
  moduleUrl: string;
  input: unknown;
}

/** A `RequestError` is returned as data, because its class does not survive serialisation. */
export type TaskResponse = { output: unknown } | { errorCode: ErrorCode; message: string };

/** Sent by a worker when it begins a task. From then on it accepts `CANCEL_MESSAGE`. */
export interface TaskStartedMessage {
  processId: number;
}

export const CANCEL_MESSAGE = 'cancel';
