import { importCatalogue, type ImportOptions } from '../../server/src/catalogue/importCatalogue';
import { withDatabase } from '../../server/src/database/connectDatabase';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { SAMPLE_DATA_SOURCE } from '../sampleData/sampleProducts';
import type { SampleCatalogue } from '../sampleData/writeSampleCatalogue';

type SampleImport = Pick<ImportOptions, 'format' | 'path' | 'retailer'>;

/** Migrates the database, and imports `catalogue` with the real importer. */
export async function importSampleCatalogue(
  catalogue: SampleCatalogue,
  { databaseUrl, modelDirectory }: { databaseUrl: string; modelDirectory: string },
): Promise<void> {
  const imports: SampleImport[] = [
    { format: 'off-jsonl', path: catalogue.productsPath },
    ...catalogue.feeds.map((feed): SampleImport => ({ format: 'merchant', ...feed })),
    { format: 'product-images', path: catalogue.imageDirectory },
  ];
  await withDatabase(databaseUrl, async (database) => {
    await migrateDatabase(database);
    for (const sampleImport of imports) {
      await importCatalogue({
        ...sampleImport,
        database,
        modelDirectory,
        dataSource: SAMPLE_DATA_SOURCE,
      });
    }
  });
}
