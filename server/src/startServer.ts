import type { ServerConfig } from './config';
import { createBackend } from './createBackend';
import { listen, type RunningServer } from './http/listen';
import { createLogger } from './logger';

export async function startServer(config: ServerConfig): Promise<RunningServer> {
  const logger = createLogger(config.logLevel);
  const backend = await createBackend(config, logger);
  const httpServer = await listen(backend.app, config).catch(async (error: unknown) => {
    await backend.close();
    throw error;
  });
  logger.info({ url: httpServer.url }, 'Listening.');

  return {
    url: httpServer.url,
    async close() {
      logger.info('Draining.');
      await httpServer.close();
      await backend.close();
      logger.info('Stopped.');
    },
  };
}
