import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { constants, getPriority, tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, it } from 'node:test';

import {
  createProcessPool,
  type ProcessPool,
  QUEUED_TASKS_PER_WORKER,
} from '../../src/workers/createProcessPool';
import { createMemoryLogger } from '../support/memoryLogger';
import { waitUntil } from '../support/waitUntil';
import type { Probe, WorkerDescription } from './probeTask';

const PROBE_URL = new URL('./probeTask.ts', import.meta.url);
const UNREACHED_GRACE_MS = 600_000;

let directory: string;
let pool: ProcessPool;
let logLines: string[];

function startPool(cancellationGraceMs = UNREACHED_GRACE_MS): void {
  const { logger, lines } = createMemoryLogger();
  const warmUpPlan = { moduleUrls: [PROBE_URL.href], modelDirectory: directory };
  pool = createProcessPool({ workerCount: 1, warmUpPlan, logger, cancellationGraceMs });
  logLines = lines;
}

function runProbe(probe: Probe, signal = new AbortController().signal): Promise<unknown> {
  return pool.runTask(PROBE_URL, probe, signal);
}

function describeWorker(): Promise<WorkerDescription> {
  return runProbe({ action: 'describeWorker' }) as Promise<WorkerDescription>;
}

/** Starts an endless task, and returns a function that cancels it and waits for it to stop. */
async function occupyWorker({ isCooperative = true } = {}): Promise<() => Promise<void>> {
  const controller = new AbortController();
  const startedPath = join(directory, 'started');
  const task = runProbe({ action: 'spin', startedPath, isCooperative }, controller.signal);
  await waitUntil('the task starts', () => existsSync(startedPath));
  return () => {
    controller.abort();
    return assert.rejects(task, { name: 'AbortError' });
  };
}

function fillQueue(signal?: AbortSignal): Promise<unknown>[] {
  return Array.from({ length: QUEUED_TASKS_PER_WORKER }, (_, value) =>
    runProbe({ action: 'echo', value }, signal),
  );
}

function countLogLines(text: string): number {
  return logLines.filter((line) => line.includes(text)).length;
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'siskin-pool-'));
});

afterEach(async () => {
  await pool.close();
  rmSync(directory, { recursive: true });
});

describe('running a task', () => {
  beforeEach(() => startPool());

  it('preserves typed arrays and maps in both directions', async () => {
    const value = new Map([['scores', new Float32Array([0.5, -2])]]);
    assert.deepEqual(await runProbe({ action: 'echo', value }), value);
  });

  it('rethrows a RequestError with its code', async () => {
    await assert.rejects(runProbe({ action: 'refuse' }), {
      name: 'RequestError',
      code: 'unsupported_image',
    });
  });

  it('rethrows any other error with its name and stack', async () => {
    await assert.rejects(runProbe({ action: 'throw' }), { name: 'RangeError', stack: /probeTask/ });
  });

  it('runs every thread of a worker at a lower priority than the server', async () => {
    const { lowestNiceness } = await describeWorker();
    assert.ok(lowestNiceness >= Math.min(getPriority() + 1, constants.priority.PRIORITY_LOW));
  });
});

describe('the queue', () => {
  beforeEach(() => startPool());

  it('refuses a task when it is full, and completes the queued ones', async () => {
    const releaseWorker = await occupyWorker();
    const queuedTasks = fillQueue();
    await assert.rejects(describeWorker(), { code: 'queue_full' });
    await releaseWorker();
    assert.deepEqual(await Promise.all(queuedTasks), [...queuedTasks.keys()]);
  });

  it('runs the second task of a request before new requests, even when it is full', async () => {
    const { signal } = new AbortController();
    await runProbe({ action: 'echo', value: 'first step' }, signal);
    const releaseWorker = await occupyWorker();
    const tasks = [...fillQueue(), runProbe({ action: 'echo', value: 'second step' }, signal)];
    const firstOutput = Promise.race(tasks);
    await Promise.all([releaseWorker(), ...tasks]);
    assert.equal(await firstOutput, 'second step');
  });

  it('frees the slots of cancelled tasks while the worker is still busy', async () => {
    const releaseWorker = await occupyWorker();
    const controller = new AbortController();
    const cancelledTasks = Promise.allSettled(fillQueue(controller.signal));
    controller.abort();
    await cancelledTasks;
    const nextTask = runProbe({ action: 'echo', value: 'accepted' });
    await releaseWorker();
    assert.equal(await nextTask, 'accepted');
  });
});

describe('cancellation', () => {
  it('keeps the worker of a task that checks for cancellation', async () => {
    startPool();
    const { processId } = await describeWorker();
    const cancelTask = await occupyWorker();
    await cancelTask();
    assert.equal((await describeWorker()).processId, processId);
  });

  it('replaces the worker of a task that outlasts the grace period', async () => {
    startPool(10);
    const { processId } = await describeWorker();
    const cancelTask = await occupyWorker({ isCooperative: false });
    await cancelTask();
    assert.notEqual((await describeWorker()).processId, processId);
  });

  it('reaches a task that is cancelled before the worker has received it', async () => {
    startPool();
    await describeWorker();
    const controller = new AbortController();
    const startedPath = join(directory, 'started');
    const task = runProbe({ action: 'spin', startedPath, isCooperative: true }, controller.signal);
    controller.abort();
    await assert.rejects(task, { name: 'AbortError' });
  });
});

describe('a crashed worker', () => {
  beforeEach(() => startPool());

  it('fails its own task as unavailable', async () => {
    await assert.rejects(runProbe({ action: 'crash' }), { code: 'unavailable' });
  });

  it('reports an uncaught error without its message', async ({ mock }) => {
    const { mock: writes } = mock.method(process.stdout, 'write');
    await assert.rejects(runProbe({ action: 'throwUncaught', message: 'Private text' }));
    const report = await waitUntil('the report is written', () =>
      writes.calls
        .map((call) => String(call.arguments[0]))
        .find((text) => text.includes('"level"')),
    );
    assert.match(report, /TypeError/);
    assert.doesNotMatch(report, /Private text/);
  });

  it('leaves the queued tasks to a warmed-up replacement', async () => {
    const [, queuedTask] = await Promise.allSettled([
      runProbe({ action: 'crash' }),
      describeWorker(),
    ]);
    assert.equal(queuedTask.status === 'fulfilled' && queuedTask.value.warmedUpWith, directory);
  });

  it('is replaced when it was idle, without failing a task', async () => {
    const { processId } = await describeWorker();
    process.kill(processId, 'SIGKILL');
    await waitUntil('the exit is logged', () => countLogLines('exited'));
    assert.notEqual((await describeWorker()).processId, processId);
  });
});

describe('readiness', () => {
  it('is false until the workers have warmed up', async () => {
    startPool();
    assert.equal(pool.isReady(), false);
    assert.ok(await waitUntil('the pool is ready', pool.isReady));
  });

  it('stays false when an engine fails to load, and the cause is logged', async () => {
    writeFileSync(join(directory, 'throw'), '');
    startPool();
    await waitUntil('the failure is logged', () => countLogLines('Corrupt model'));
    assert.equal(pool.isReady(), false);
  });

  it('returns without a request after workers have crashed during warm-up', async () => {
    writeFileSync(join(directory, 'crash'), '');
    startPool();
    await waitUntil('the replacement has crashed too', () => countLogLines('exited') >= 2);
    rmSync(join(directory, 'crash'));
    assert.ok(await waitUntil('the pool is ready', pool.isReady));
  });
});
