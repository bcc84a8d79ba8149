import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it, type TestContext } from 'node:test';

import { createApertiumEngine } from '../../src/translation/apertium/createApertiumEngine';
import { startPipeline } from '../../src/translation/apertium/startPipeline';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { waitUntil } from '../support/waitUntil';

const TIMEOUT_MS = 60_000;

/** Reports its process ID, then ignores its input as a hung stage would. */
const HUNG_STAGE = String.raw`bash -c 'printf "%s\0" $$; exec sleep 600'`;

/** Responds to each message with its process ID. */
const PROCESS_ID_STAGE = String.raw`while read -r -d '' _; do printf '%s[]\0' $$; done`;

function isProcessRunning(processId: string | undefined): boolean {
  return execFileSync('ps', ['-A', '-o', 'pid=,stat='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .some(([id, state]) => id === processId && !state?.startsWith('Z'));
}

/** Writes an Apertium mode whose only stage is the Bash `script`. */
async function writeMode(context: TestContext, script: string): Promise<string> {
  const directory = await createTemporaryDirectory(context);
  await writeFile(join(directory, 'stage'), `#!/usr/bin/env bash\n${script}`, { mode: 0o755 });
  await writeFile(join(directory, 'test.mode'), join(directory, 'stage'));
  return join(directory, 'test.mode');
}

it('returns one response for each message', async () => {
  const pipeline = startPipeline('cat | cat', []);
  const messages = ['uno', 'ñ'.repeat(100_000), ''];
  assert.deepEqual(await pipeline.exchangeMessages(messages, TIMEOUT_MS), messages);
});

it('rejects when a pipeline does not respond before the timeout', async () => {
  const pipeline = startPipeline('sleep 600', []);
  await assert.rejects(pipeline.exchangeMessages(['uno'], 50), /within 50 ms/);
});

it('rejects when a stage exits', async () => {
  const pipeline = startPipeline('cat | false', []);
  await assert.rejects(pipeline.exchangeMessages(['uno'], TIMEOUT_MS), /exited|closed/i);
});

it('terminates a hung stage on stop', async () => {
  const pipeline = startPipeline(HUNG_STAGE, []);
  const [processId] = await pipeline.exchangeMessages([''], TIMEOUT_MS);
  assert.ok(isProcessRunning(processId));
  pipeline.stop();
  await waitUntil('the stage exits', () => !isProcessRunning(processId));
});

it('terminates a hung stage when its worker is killed', async () => {
  const moduleUrl = new URL('../../src/translation/apertium/startPipeline.ts', import.meta.url);
  const script = `
    const { startPipeline } = await import(${JSON.stringify(moduleUrl)});
    const pipeline = startPipeline(${JSON.stringify(HUNG_STAGE)}, []);
    process.stdout.write((await pipeline.exchangeMessages([''], ${TIMEOUT_MS}))[0]);
    setTimeout(() => {}, ${TIMEOUT_MS});`;
  const worker = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script]);
  const processId = String(await once(worker.stdout, 'data'));
  assert.ok(isProcessRunning(processId));
  worker.kill('SIGKILL');
  await waitUntil('the stage exits', () => !isProcessRunning(processId));
});

it('reuses the pipeline of a mode', async (context) => {
  const engine = createApertiumEngine();
  const modePath = await writeMode(context, PROCESS_ID_STAGE);
  const processIds = await engine.translateSegments(modePath, ['uno']);
  assert.deepEqual(await engine.translateSegments(modePath, ['dos']), processIds);
});

it('stops the least recently used pipeline when a fourth starts', async (context) => {
  const engine = createApertiumEngine();
  const processIds: string[] = [];
  for (let count = 0; count < 4; count += 1) {
    const modePath = await writeMode(context, PROCESS_ID_STAGE);
    processIds.push(...(await engine.translateSegments(modePath, ['uno'])));
  }
  await waitUntil('the first stage exits', () => !isProcessRunning(processIds[0]));
  assert.ok(processIds.slice(1).every(isProcessRunning));
});

it('starts a new pipeline after a failure', async (context) => {
  const engine = createApertiumEngine();
  const modePath = await writeMode(context, PROCESS_ID_STAGE);
  const [processId] = await engine.translateSegments(modePath, ['uno']);
  process.kill(Number(processId), 'SIGKILL');
  await assert.rejects(engine.translateSegments(modePath, ['dos']), /Apertium failed/);
  const [newProcessId] = await engine.translateSegments(modePath, ['tres']);
  assert.ok(isProcessRunning(newProcessId));
});

it('rejects a truncated response', async (context) => {
  const modePath = await writeMode(context, String.raw`printf 'partial\0'; cat > /dev/null`);
  await assert.rejects(createApertiumEngine().translateSegments(modePath, ['uno']), {
    cause: new Error('The response is truncated.'),
  });
});
