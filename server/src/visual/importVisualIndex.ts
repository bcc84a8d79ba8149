import { ImportReport } from '../catalogue/import/importReport';
import { importReferencePhotos as importDirectory } from './importReferencePhotos';
import { updateVisualIndex } from './updateVisualIndex';

export { updateVisualIndex };

export async function importReferencePhotos(
  options: Parameters<typeof updateVisualIndex>[0] & { path: string },
): Promise<{ productCount: number; photoCount: number; skippedCount: number }> {
  const report = new ImportReport(options.onProgress);
  const counts = await importDirectory(options.database, { path: options.path, report }, null);
  await updateVisualIndex(options);
  const { addedCount, skippedCount } = report.createSummary(counts);
  return { productCount: addedCount, photoCount: 0, skippedCount };
}
