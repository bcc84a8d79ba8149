import { readDatabaseUrl, readModelDirectory } from '../config';
import { withDatabase } from '../database/connectDatabase';
import { migrateDatabase } from '../database/migrateDatabase';
import { updateVisualIndex } from '../visual/updateVisualIndex';
import { runCommand } from './runCommand';

await runCommand(() =>
  withDatabase(readDatabaseUrl(process.env), async (database) => {
    await migrateDatabase(database);
    const modelDirectory = readModelDirectory(process.env);
    await updateVisualIndex({ database, modelDirectory, onProgress: console.error });
  }),
);
