import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';

import type { Database } from '../../database/connectDatabase';
import type { ImportInput } from '../import/importOptions';
import { ImportError, type ChangeCounts } from '../import/importReport';
import { selectProduct } from '../productRepository';
import { parseBarcode } from '../values/barcode';
import { encodeImage } from './encodeImage';
import { deleteImageIfUnused, setPendingImage, setProductImage } from './imageRepository';

async function listFileNames(directory: string): Promise<string[]> {
  try {
    return (await readdir(directory)).filter((name) => !name.startsWith('.')).sort();
  } catch {
    throw new ImportError(`${directory} must be a readable directory of <barcode>.jpg files.`);
  }
}

/** Sets the image of each product that a file `<barcode>.<extension>` names, in one transaction. */
export async function importImageDirectory(
  database: Database,
  { path, report }: ImportInput,
  dataSource: string | null,
): Promise<Partial<ChangeCounts>> {
  const fileNames = await listFileNames(path);
  let addedCount = 0;
  const importedGtins = new Set<string>();
  const replacedImageIds: string[] = [];

  await database.transaction().execute(async (transaction) => {
    for (const [index, fileName] of fileNames.entries()) {
      report.reportFrequentProgress(`Resizing image ${index + 1} of ${fileNames.length}`);
      const gtin = report.parseRow(fileName, () => parseBarcode(parse(fileName).name));
      if (gtin === null) continue;
      if (importedGtins.has(gtin)) {
        report.skipRow('an earlier file has the same barcode', fileName);
        continue;
      }
      const image = await encodeImage(join(path, fileName)).catch(() => null);
      if (image === null) {
        report.skipRow('the file is not a complete image', fileName);
        continue;
      }

      importedGtins.add(gtin);
      const product = await selectProduct(database, gtin);
      let previousId = product?.image_id ?? null;
      if (product === null) {
        report.addWarning('no product has the barcode yet; the image is kept for it', fileName);
        previousId = await setPendingImage(transaction, gtin, image, dataSource);
      } else {
        await setProductImage(transaction, gtin, image, dataSource);
      }
      if (previousId === null) addedCount += 1;
      else if (previousId !== image.id) replacedImageIds.push(previousId);
    }
  });
  if (importedGtins.size === 0) throw report.createNoValidRowsError();

  for (const imageId of replacedImageIds) await deleteImageIfUnused(database, imageId);
  const updatedCount = replacedImageIds.length;
  return {
    addedCount,
    updatedCount,
    unchangedCount: importedGtins.size - addedCount - updatedCount,
  };
}
