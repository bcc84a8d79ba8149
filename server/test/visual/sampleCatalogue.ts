import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { drawPack, PACK_SIDE } from '../../../dev/sampleData/drawing/drawPack';
import { renderSvg } from '../../../dev/sampleData/drawing/svg';
import type { ProductDefinition } from '../../../dev/sampleData/products/productDefinition';
import { PRODUCT_DEFINITIONS } from '../../../dev/sampleData/products/productDefinitions';
import type { ImportSummary } from '../../src/catalogue/import/importReport';
import { importCatalogue } from '../../src/catalogue/importCatalogue';
import type { Database } from '../../src/database/connectDatabase';
import { withTemporaryDirectory } from '../support/temporaryDirectory';

export interface ImportTarget {
  database: Database;
  modelDirectory: string;
  onProgress?: (message: string) => void;
}

export function findSampleProduct(name: string): ProductDefinition {
  const product = PRODUCT_DEFINITIONS.find((definition) => definition.name === name);
  if (product === undefined) throw new Error(`No sample product has the name ${name}.`);
  return product;
}

export function drawCatalogueImage(product: ProductDefinition): Promise<Buffer> {
  const image = renderSvg(drawPack(product), { width: PACK_SIDE, height: PACK_SIDE });
  return image.flatten({ background: 'white' }).jpeg().toBuffer();
}

/** Imports a `reference-photos` directory that holds `manifest` and `files`. */
export function importManifest(
  { database, modelDirectory, onProgress }: ImportTarget,
  manifest: unknown,
  files: Record<string, Buffer> = {},
): Promise<ImportSummary> {
  return withTemporaryDirectory(async (path) => {
    await writeFile(join(path, 'catalogue.json'), JSON.stringify(manifest));
    for (const [name, bytes] of Object.entries(files)) await writeFile(join(path, name), bytes);
    const format = 'reference-photos';
    return importCatalogue({ database, modelDirectory, onProgress, format, path });
  });
}

export async function importSampleProducts(
  target: ImportTarget,
  names: string[],
  { hasImages = true } = {},
): Promise<void> {
  const products = names.map(findSampleProduct);
  const files: Record<string, Buffer> = {};
  for (const product of products) files[product.barcode] = await drawCatalogueImage(product);
  const manifest = products.map(({ barcode, name, brand }) => {
    return { id: barcode, barcode, name, brand, image: hasImages ? barcode : null };
  });
  await importManifest(target, manifest, files);
}

export const LOOSE_GOODS = {
  Tomato: '#d62718',
  Lime: '#5fae28',
  Lemon: '#f2dc30',
  Plum: '#5a2468',
  Orange: '#f58a12',
  Blueberry: '#2c4aa0',
};

/** Draws a crate of round fruit. Each `variant` has another arrangement and fruit size. */
export function drawLooseGoods(name: keyof typeof LOOSE_GOODS, variant: number): Promise<Buffer> {
  const circles = Array.from({ length: 36 }, (_, index) => {
    const x = (index % 6) * 60 + ((index * variant * 7) % 31);
    const y = Math.floor(index / 6) * 60 + ((index * variant * 11) % 29);
    return `<circle cx="${x}" cy="${y}" r="${26 + variant}" fill="${LOOSE_GOODS[name]}" stroke="#222"/>`;
  });
  const crate = `<rect width="320" height="320" fill="#3a3028"/>${circles.join('')}`;
  return renderSvg(crate, { width: 320, height: 320 }).jpeg().toBuffer();
}

export async function importLooseGoods(target: ImportTarget): Promise<void> {
  const names = Object.keys(LOOSE_GOODS) as (keyof typeof LOOSE_GOODS)[];
  const variants = [1, 2, 3, 4];
  const files: Record<string, Buffer> = {};
  for (const name of names) {
    for (const variant of variants) files[name + variant] = await drawLooseGoods(name, variant);
  }
  const manifest = names.map((name) => {
    return { id: name, name, references: variants.map((variant) => name + variant) };
  });
  await importManifest(target, manifest, files);
}
