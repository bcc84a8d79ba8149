import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';

import { createCatalogue } from './catalogue/createCatalogue';
import { createCoinCounter } from './coins/createCoinCounter';
import type { ServerConfig } from './config';
import { connectDatabase, withDatabase } from './database/connectDatabase';
import { listPendingMigrations } from './database/migrateDatabase';
import { pingDatabase } from './database/pingDatabase';
import type { BackendServices } from './http/backendServices';
import { createHttpApp } from './http/createHttpApp';
import { createTextRecogniser } from './ocr/createTextRecogniser';
import { createTranslator } from './translation/createTranslator';
import { createVisualSearch } from './visual/createVisualSearch';
import { createProcessPool } from './workers/createProcessPool';

const TASK_MODULE_URLS = [
  './ocr/ocrTask.ts',
  './translation/translationTask.ts',
  './visual/visualTask.ts',
  './coins/coinsTask.ts',
].map((path) => new URL(path, import.meta.url).href);

export interface Backend {
  app: OpenAPIHono;
  close(): Promise<void>;
}

/** The server never migrates: that is a deliberate step, which can need a more privileged role. */
async function assertMigrated(databaseUrl: string): Promise<void> {
  const pendingMigrations = await withDatabase(databaseUrl, listPendingMigrations);
  if (pendingMigrations.length > 0) {
    const names = pendingMigrations.join(', ');
    throw new Error(`The database has pending migrations (${names}). Run \`npm run db:migrate\`.`);
  }
}

/** Wires the HTTP application to PostgreSQL and the engines, without waiting for warm-up. */
export async function createBackend(config: ServerConfig, logger: Logger): Promise<Backend> {
  const { databaseUrl, modelDirectory, offerMaxAgeDays, workerCount } = config;
  await assertMigrated(databaseUrl);

  const database = connectDatabase(databaseUrl);
  const moduleUrls = config.warmUpWorkers ? TASK_MODULE_URLS : [];
  const pool = createProcessPool({
    workerCount,
    onnxThreadCount: config.workerThreadCount,
    warmUpPlan: { moduleUrls, modelDirectory },
    logger,
  });
  const closePools = (): Promise<unknown> => Promise.all([pool.close(), database.destroy()]);
  const [translator, visualSearch] = await Promise.all([
    createTranslator({ pool, modelDirectory, logger }),
    createVisualSearch({ pool, database, modelDirectory, logger }),
  ]).catch(async (error: unknown) => {
    await closePools();
    throw error;
  });

  const services: BackendServices = {
    catalogue: createCatalogue({ database, offerMaxAgeDays }),
    textRecogniser: createTextRecogniser({ pool }),
    translator,
    visualSearch,
    coinCounter: createCoinCounter({ pool }),
    checkHealth: async () => ({
      database: await pingDatabase(database).then(
        () => true,
        () => false,
      ),
      engines: pool.isReady(),
    }),
  };

  const { rateLimitPerMinute, trustedProxies } = config;
  return {
    app: createHttpApp({ services, logger, rateLimitPerMinute, trustedProxies }),
    async close() {
      await visualSearch.close();
      await closePools();
    },
  };
}
