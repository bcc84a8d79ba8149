import { createReadStream } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { json } from 'node:stream/consumers';

import pg from 'pg';
import { z } from 'zod';

import { deleteImageIfUnused, storeImage } from '../catalogue/images/imageRepository';
import type { ImportInput } from '../catalogue/import/importOptions';
import { ImportError, RowError, type ChangeCounts } from '../catalogue/import/importReport';
import { parseBarcode } from '../catalogue/values/barcode';
import { parseText } from '../catalogue/values/text';
import type { Database, QueryExecutor } from '../database/connectDatabase';
import { upsertReferenceProduct, type ReferenceProduct } from './index/referenceRepository';

export const MANIFEST_FILE_NAME = 'catalogue.json';

type Input = Pick<ImportInput, 'path' | 'report'>;

const requiredTextSchema = z.string().transform(parseText).pipe(z.string());
const optionalTextSchema = z.string().nullish().transform(parseText);
const entrySchema = z.object({
  id: requiredTextSchema,
  name: requiredTextSchema,
  brand: optionalTextSchema,
  retailerTitle: optionalTextSchema,
  barcode: optionalTextSchema,
  image: z.string().nullish(),
  references: z.array(z.string()).default([]),
});

type Entry = z.infer<typeof entrySchema> & { gtin: string | null };

async function readManifest(directory: string): Promise<unknown[]> {
  const path = join(directory, MANIFEST_FILE_NAME);
  try {
    return z.array(z.unknown()).parse(await json(createReadStream(path)));
  } catch {
    throw new ImportError(`${path} must be a readable file that holds a JSON array of products.`);
  }
}

function parseEntry(value: unknown): Entry {
  const { data, error } = entrySchema.safeParse(value);
  if (error) throw new RowError(`no valid ${String(error.issues[0]?.path[0] ?? 'product')}`);
  return { ...data, gtin: data.barcode === null ? null : parseBarcode(data.barcode) };
}

/** Stores the image at `relativePath` and returns its id, or adds a warning and returns null. */
async function storeImageFile(
  database: QueryExecutor,
  { path, report }: Input,
  relativePath: string,
): Promise<string | null> {
  const imagePath = resolve(path, relativePath);
  if (!imagePath.startsWith(resolve(path) + sep)) {
    report.addWarning('the image is outside the directory', relativePath);
    return null;
  }
  return storeImage(database, imagePath).catch((error: unknown) => {
    if (error instanceof pg.DatabaseError) throw error;
    report.addWarning('the file is missing or not a complete image', relativePath);
    return null;
  });
}

async function storeEntryImages(
  database: QueryExecutor,
  input: Input,
  { image, references }: Entry,
): Promise<Pick<ReferenceProduct, 'imageId' | 'photoIds'>> {
  const photoIds: string[] = [];
  for (const reference of references) {
    const photoId = await storeImageFile(database, input, reference);
    if (photoId !== null) photoIds.push(photoId);
  }
  return { imageId: image ? await storeImageFile(database, input, image) : null, photoIds };
}

/** Imports the products and photos that `catalogue.json` lists, in one transaction. */
export async function importReferencePhotos(
  database: Database,
  input: Input,
  dataSource: string | null,
): Promise<Partial<ChangeCounts>> {
  const { report } = input;
  const manifest = await readManifest(input.path);
  const importedKeys = new Set<string>();
  const replacedImageIds: string[] = [];
  let addedCount = 0;

  await database.transaction().execute(async (transaction) => {
    for (const [index, value] of manifest.entries()) {
      const location = `product ${index + 1}`;
      report.reportFrequentProgress(`Storing the photos of ${location} of ${manifest.length}`);
      const entry = report.parseRow(location, () => parseEntry(value));
      if (entry === null) continue;
      if (importedKeys.has(entry.gtin ?? entry.id)) {
        report.skipRow('an earlier product has the same barcode or id', location);
        continue;
      }
      const images = await storeEntryImages(transaction, input, entry);
      if (entry.references.length > 0 && images.photoIds.length === 0) {
        report.skipRow('none of the reference photos is readable', location);
        continue;
      }

      importedKeys.add(entry.gtin ?? entry.id);
      const product = {
        ...entry,
        ...images,
        referenceKey: entry.id,
        packageTitle: entry.retailerTitle,
      };
      const change = await upsertReferenceProduct(transaction, product, dataSource);
      if (change.isNewProduct) addedCount += 1;
      const retainedImageIds = [images.imageId, ...images.photoIds];
      replacedImageIds.push(
        ...change.previousImageIds.filter((id) => !retainedImageIds.includes(id)),
      );
    }
    if (importedKeys.size === 0) throw report.createNoValidRowsError();
  });

  for (const imageId of replacedImageIds) await deleteImageIfUnused(database, imageId);
  return { addedCount, updatedCount: importedKeys.size - addedCount };
}
