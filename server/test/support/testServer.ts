import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readServerConfig, type ServerConfig } from '../../src/config';
import { type Backend, createBackend } from '../../src/createBackend';
import { createLogger } from '../../src/logger';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export interface TestServer extends TestDatabase {
  app: Backend['app'];
  modelDirectory: string;
}

/**
 * Creates the real application on a temporary database and an empty model directory. An engine
 * loads on its first request, so a test pays only for the engines that it uses.
 */
export async function createTestServer(overrides: Partial<ServerConfig> = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const emptyModelDirectory = await mkdtemp(join(tmpdir(), 'siskin-models-'));
  const config: ServerConfig = {
    ...readServerConfig({ DATABASE_URL: testDatabase.databaseUrl }),
    modelDirectory: emptyModelDirectory,
    workerCount: 1,
    warmUpWorkers: false,
    logLevel: 'error',
    ...overrides,
  };
  const backend = await createBackend(config, createLogger(config.logLevel));
  return {
    ...testDatabase,
    app: backend.app,
    modelDirectory: config.modelDirectory,
    async close() {
      await backend.close();
      await testDatabase.close();
      await rm(emptyModelDirectory, { recursive: true });
    },
  };
}
