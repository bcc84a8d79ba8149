import { importCatalogue, type ImportOptions } from '../../server/src/catalogue/importCatalogue';
import type { ServerConfig } from '../../server/src/config';
import { withDatabase } from '../../server/src/database/connectDatabase';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import type { RunningServer } from '../../server/src/http/listen';
import { startServer } from '../../server/src/startServer';
import { SAMPLE_DATA_SOURCE } from '../sampleData/sampleProducts';
import type { SampleCatalogue } from '../sampleData/writeSampleCatalogue';

type SampleImport = Pick<ImportOptions, 'format' | 'path' | 'retailer'>;

/** Migrates the database, imports `catalogue` with the real importer, and starts the server. */
export async function startSampleBackend(
  config: ServerConfig,
  catalogue: SampleCatalogue,
): Promise<RunningServer> {
  const imports: SampleImport[] = [
    { format: 'off-jsonl', path: catalogue.productsPath },
    ...catalogue.feeds.map((feed): SampleImport => ({ format: 'merchant', ...feed })),
    { format: 'product-images', path: catalogue.imageDirectory },
  ];

  await withDatabase(config.databaseUrl, async (database) => {
    await migrateDatabase(database);
    for (const sampleImport of imports) {
      const { modelDirectory } = config;
      await importCatalogue({
        ...sampleImport,
        database,
        modelDirectory,
        dataSource: SAMPLE_DATA_SOURCE,
      });
    }
  });
  return startServer(config);
}
