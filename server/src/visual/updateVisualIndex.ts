import { ImportReport } from '../catalogue/import/importReport';
import type { Database } from '../database/connectDatabase';
import { buildIndex } from './index/buildIndex';
import { extractDescriptors, extractPackTemplates } from './index/extractFeatures';
import { selectIndexableProducts } from './index/featureRepository';
import { withIndexLock } from './index/indexRepository';
import { VIEW_KINDS } from './index/visualTables';
import { loadImageNetworks } from './networks/imageNetworks';

interface IndexingOptions {
  database: Database;
  modelDirectory: string;
  onProgress?: (message: string) => void;
}

/**
 * Brings the index up to date with the catalogue's images and with the networks in
 * `modelDirectory`. Features are stored image by image, so an interrupted run resumes.
 */
export async function updateVisualIndex(options: IndexingOptions): Promise<void> {
  const report = new ImportReport(options.onProgress);
  const networks = await loadImageNetworks(options.modelDirectory);
  await withIndexLock(options.database, async (database) => {
    const products = await selectIndexableProducts(database);
    const reportProgress = (message: string): void => report.reportFrequentProgress(message);
    const job = { database, networks, products, reportProgress };
    await extractPackTemplates(job);
    for (const viewKind of VIEW_KINDS) await extractDescriptors(job, viewKind);
    await buildIndex(job);
    report.reportProgress(
      `Indexed ${products.length} products for visual search, ` +
        `${networks === null ? 'without' : 'with'} the image networks`,
    );
  });
}
