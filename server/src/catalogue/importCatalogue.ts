import type { Database } from '../database/connectDatabase';
import { withImportSession, type ImportSession } from '../database/importSession';
import { readAwinFeed } from './formats/awin';
import { readMerchantFeed } from './formats/merchant';
import { readOffCsv, readOffJsonl } from './formats/openFoodFacts';
import { readUsdaDirectory } from './formats/usda';
import type { DownloadPolicy } from './images/downloadImage';
import { downloadMissingImages } from './images/downloadMissingImages';
import { assignPendingImages } from './images/imageRepository';
import { importImageDirectory } from './images/importImageDirectory';
import type { ImportInput, InputOptions } from './import/importOptions';
import { importOffers, importProducts } from './import/importRecords';
import { ImportReport, type ChangeCounts, type ImportSummary } from './import/importReport';
import { optimiseCatalogue, streamMissingImageUrls } from './import/stagingRepository';

const PRODUCT_SOURCES = {
  'off-jsonl': { readRecords: readOffJsonl, dataSource: 'Open Food Facts' },
  'off-csv': { readRecords: readOffCsv, dataSource: 'Open Food Facts' },
  usda: { readRecords: readUsdaDirectory, dataSource: 'USDA FoodData Central' },
};
const FEED_READERS = { merchant: readMerchantFeed, awin: readAwinFeed };

export const IMPORT_FORMATS = [
  'off-jsonl',
  'off-csv',
  'usda',
  'merchant',
  'awin',
  'product-images',
  'reference-photos',
] as const;

type RecordFormat = keyof typeof PRODUCT_SOURCES | keyof typeof FEED_READERS;

export interface ImportOptions extends InputOptions {
  database: Database;
  format: (typeof IMPORT_FORMATS)[number];
  /** The models with which new images are indexed for visual search. */
  modelDirectory: string;
  /** The credit for imported products or images, in place of the format's own. */
  dataSource?: string;
  /** If set, the image URLs in the input are downloaded for products that have no image. */
  downloadPolicy?: DownloadPolicy;
  onProgress?: (message: string) => void;
}

type ImportJob = ImportOptions & ImportInput;

// The visual search modules are loaded on demand. Their libraries triple the live heap, and the
// garbage collector lets a long import grow to a multiple of that.
async function indexNewImages({ database, modelDirectory, onProgress }: ImportJob): Promise<void> {
  const { updateVisualIndex } = await import('../visual/updateVisualIndex');
  await updateVisualIndex({ database, modelDirectory, onProgress });
}

async function importRecordFile(
  session: ImportSession,
  format: RecordFormat,
  job: ImportJob,
): Promise<Partial<ChangeCounts>> {
  const { database, downloadPolicy, report } = job;
  const isFeed = format === 'merchant' || format === 'awin';
  let counts: Partial<ChangeCounts>;
  if (isFeed) {
    counts = await importOffers(session, FEED_READERS[format](job), report);
  } else {
    const { readRecords, dataSource } = PRODUCT_SOURCES[format];
    const records = readRecords(job, session);
    counts = await importProducts(session, records, job.dataSource ?? dataSource, report);
  }
  await optimiseCatalogue(session);

  let imageCount = await assignPendingImages(database);
  if (downloadPolicy !== undefined) {
    const imageUrls = streamMissingImageUrls(session, isFeed ? 'staged_offers' : 'staged_products');
    imageCount += await downloadMissingImages(database, imageUrls, downloadPolicy, report);
  }
  if (imageCount > 0 || downloadPolicy !== undefined) {
    report.reportProgress(`Added ${imageCount} images`);
    await indexNewImages(job);
  }
  return counts;
}

/**
 * Imports one file or directory. If this throws before the merge commits, or the process is
 * killed, the catalogue is as it was. An `ImportError` says what to correct in the input.
 */
export async function importCatalogue(options: ImportOptions): Promise<ImportSummary> {
  const { database, format } = options;
  const report = new ImportReport(options.onProgress);
  const job = { ...options, report };

  if (format === 'product-images' || format === 'reference-photos') {
    const importImages =
      format === 'product-images'
        ? importImageDirectory
        : (await import('../visual/importReferencePhotos')).importReferencePhotos;
    const counts = await importImages(database, job, options.dataSource ?? null);
    await indexNewImages(job);
    return report.createSummary(counts);
  }
  return report.createSummary(
    await withImportSession(database, (session) => importRecordFile(session, format, job)),
  );
}
