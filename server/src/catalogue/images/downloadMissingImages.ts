import type { Database } from '../../database/connectDatabase';
import { RowError, type ImportReport } from '../import/importReport';
import type { StagedImageUrl } from '../import/stagingRepository';
import { downloadImage, type DownloadPolicy } from './downloadImage';
import { encodeImage } from './encodeImage';
import { setProductImage } from './imageRepository';

/**
 * Downloads and stores each image, and returns how many were stored. Each is committed on its
 * own, so an interrupted run resumes where it stopped. A failed download is a warning.
 */
export async function downloadMissingImages(
  database: Database,
  imageUrls: AsyncGenerator<StagedImageUrl>,
  policy: DownloadPolicy,
  report: ImportReport,
): Promise<number> {
  let storedCount = 0;

  // The loops share one generator, which hands each URL to one of them.
  async function runDownloadLoop(): Promise<void> {
    for await (const { gtin, url, lineNumber, dataSource } of imageUrls) {
      try {
        const image = await encodeImage(await downloadImage(url, policy)).catch(() => {
          throw new RowError('the download is not a complete image');
        });
        await setProductImage(database, gtin, image, dataSource);
        storedCount += 1;
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        report.addWarning(error.reason, lineNumber, url);
      }
      report.reportFrequentProgress(`Downloaded ${storedCount} images`);
    }
  }

  await Promise.all(Array.from({ length: policy.concurrency }, runDownloadLoop));
  return storedCount;
}
