// A task module whose behaviour each test selects through its input.
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { getPriority } from 'node:os';
import { join } from 'node:path';

import { RequestError } from '../../src/requestError';
import type { WorkerTask } from '../../src/workers/workerPool';

export type Probe =
  | { action: 'echo'; value: unknown }
  | { action: 'describeWorker' }
  | { action: 'refuse' }
  | { action: 'throw' }
  | { action: 'crash' }
  | { action: 'throwUncaught'; message: string }
  | { action: 'spin'; startedPath: string; isCooperative: boolean };

export interface WorkerDescription {
  processId: number;
  warmedUpWith: string | null;
  lowestNiceness: number;
}

let warmedUpWith: string | null = null;

/** A file named `throw` or `crash` in `modelDirectory` makes the warm-up fail in that way. */
export async function warmUp({ modelDirectory }: { modelDirectory: string }): Promise<void> {
  if (existsSync(join(modelDirectory, 'throw'))) throw new Error('Corrupt model');
  if (existsSync(join(modelDirectory, 'crash'))) process.kill(process.pid, 'SIGKILL');
  warmedUpWith = modelDirectory;
}

function describeWorker(): WorkerDescription {
  const ids = process.platform === 'linux' ? readdirSync('/proc/self/task') : [process.pid];
  const lowestNiceness = Math.min(...ids.map((id) => getPriority(Number(id))));
  return { processId: process.pid, warmedUpWith, lowestNiceness };
}

const runProbe: WorkerTask<Probe, unknown> = async (probe, checkCancellation) => {
  switch (probe.action) {
    case 'echo':
      return probe.value;
    case 'describeWorker':
      return describeWorker();
    case 'refuse':
      throw new RequestError('unsupported_image', 'Refused.');
    case 'throw':
      throw new RangeError('Out of range');
    case 'crash':
      return process.kill(process.pid, 'SIGKILL');
    case 'throwUncaught':
      return new Promise(() => void Promise.reject(new TypeError(probe.message)));
    case 'spin':
      writeFileSync(probe.startedPath, '');
      for (;;) if (probe.isCooperative) await checkCancellation();
  }
};

export default runProbe;
