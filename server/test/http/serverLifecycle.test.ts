import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, describe, it, type TestContext } from 'node:test';

import { sql } from 'kysely';

import { buildImageUpload } from '../support/imageUpload';
import { type ServerProcess, spawnServer, waitUntilHealthy } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';
import { waitUntil } from '../support/waitUntil';
import { startDatabaseRelay } from './databaseRelay';
import { BARCODE, createBlankImage } from './stubApp';

const testDatabase = await createTestDatabase();
after(testDatabase.close);
const imageBytes = await createBlankImage().jpeg().toBuffer();

function spawnTestServer(test: TestContext, environment = {}): ServerProcess {
  const server = spawnServer({
    DATABASE_URL: testDatabase.databaseUrl,
    WORKER_COUNT: '1',
    WARM_UP_WORKERS: 'false',
    ...environment,
  });
  test.after(server.close);
  return server;
}

async function startHealthyServer(test: TestContext) {
  const server = spawnTestServer(test);
  const url = await server.waitForUrl();
  await waitUntilHealthy(url);
  const workerId = await waitUntil('the worker is logged', () => server.listWorkerIds()[0]);
  return { ...server, url, workerId };
}

/** Resolves when the server has accepted the request. The result sends the body. */
async function beginUpload(url: string): Promise<() => Promise<number>> {
  const encodedForm = new Response(buildImageUpload(imageBytes).body);
  const headers = { ...Object.fromEntries(encodedForm.headers), Expect: '100-continue' };
  const request = http.request(url, { method: 'POST', headers });
  await once(request, 'continue');
  return async () => {
    request.end(Buffer.from(await encodedForm.arrayBuffer()));
    const [response] = await once(request, 'response');
    return response.resume().statusCode;
  };
}

function isRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

describe('start-up', () => {
  async function assertOneLineFailure(server: ServerProcess, advice: RegExp): Promise<void> {
    assert.equal(await server.exit, 1);
    assert.match(server.readOutput(), /^.+\n$/);
    assert.match(server.readOutput(), advice);
  }

  it('says what to set when DATABASE_URL is missing', async (test) => {
    await assertOneLineFailure(
      spawnTestServer(test, { DATABASE_URL: '' }),
      /DATABASE_URL must be set/,
    );
  });

  it('says what to do when PostgreSQL is unreachable', async (test) => {
    const relay = await startDatabaseRelay(testDatabase.databaseUrl);
    await relay.stop();
    const server = spawnTestServer(test, { DATABASE_URL: relay.databaseUrl });
    await assertOneLineFailure(server, /PostgreSQL is not reachable/);
  });

  it('names the command to run when migrations are pending', async (test) => {
    const { database, databaseUrl, close } = await createTestDatabase();
    test.after(close);
    await sql`DELETE FROM kysely_migration`.execute(database);
    const server = spawnTestServer(test, { DATABASE_URL: databaseUrl });
    await assertOneLineFailure(server, /npm run db:migrate/);
  });
});

describe('shutdown', () => {
  for (const signal of ['SIGTERM', 'SIGINT'] as const) {
    it(`answers the request in progress when ${signal} reaches every process`, async (test) => {
      const server = await startHealthyServer(test);
      const finishUpload = await beginUpload(`${server.url}/ocr`);
      process.kill(server.processId, signal);
      process.kill(server.workerId, signal);
      await waitUntil('the server drains', () => server.readOutput().includes('Draining'));
      assert.equal(await finishUpload(), 200);
      assert.equal(await server.exit, 0);
    });
  }

  it('leaves no worker running after SIGTERM', async (test) => {
    const server = await startHealthyServer(test);
    await server.close();
    assert.equal(isRunning(server.workerId), false);
  });

  it('leaves no worker running after SIGKILL', async (test) => {
    const server = await startHealthyServer(test);
    process.kill(server.processId, 'SIGKILL');
    assert.ok(await waitUntil('the worker exits', () => !isRunning(server.workerId)));
  });
});

it('recognises text again after its worker is killed', async (test) => {
  const server = await startHealthyServer(test);
  process.kill(server.workerId, 'SIGKILL');
  await waitUntil('the worker is replaced', () => server.listWorkerIds()[0] !== server.workerId);
  assert.equal((await fetch(`${server.url}/ocr`, buildImageUpload(imageBytes))).status, 200);
});

it('answers lookups while its worker is unresponsive', async (test) => {
  const server = await startHealthyServer(test);
  process.kill(server.workerId, 'SIGSTOP');
  assert.equal((await fetch(`${server.url}/product/${BARCODE}`)).status, 200);
});
