import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import { createTestDatabase } from '../support/testDatabase';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { startDatabaseRelay } from './databaseRelay';
import { assertError, BARCODE } from './stubApp';

const testDatabase = await createTestDatabase();
const relay = await startDatabaseRelay(testDatabase.databaseUrl);
const server = await createTestServer({ databaseUrl: relay.databaseUrl, logLevel: 'silent' });
await waitUntil('the server is healthy', async () => (await server.app.request('/health')).ok);

after(async () => {
  await server.close();
  await relay.stop();
  await testDatabase.close();
});

async function requestDuringOutage(path: string): Promise<Response> {
  await relay.stop();
  const response = await server.app.request(path);
  await relay.start();
  return response;
}

describe('while PostgreSQL is down', () => {
  for (const path of ['/health', `/product/${BARCODE}`, '/offers?label=tea', '/images/abc']) {
    it(`answers ${path} with 503`, async () => {
      await assertError(await requestDuringOutage(path), 503, 'unavailable');
    });
  }

  it('still lists the languages', async () => {
    assert.equal((await requestDuringOutage('/languages')).status, 200);
  });
});

it('answers the first lookup after PostgreSQL is back', async () => {
  await requestDuringOutage(`/product/${BARCODE}`);
  assert.equal((await server.app.request(`/product/${BARCODE}`)).status, 200);
});
