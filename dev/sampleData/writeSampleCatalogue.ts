import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { drawPack, PACK_SIDE } from './drawing/drawPack';
import { renderSvg } from './drawing/svg';
import type { ProductDefinition } from './products/productDefinition';
import { PRODUCT_DEFINITIONS } from './products/productDefinitions';
import { createSampleOffer, SAMPLE_SHOPS, type SampleShop } from './sampleProducts';

export interface SampleCatalogue {
  /** In the `off-jsonl` format. */
  productsPath: string;
  /** In the `product-images` format. */
  imageDirectory: string;
  /** In the `merchant` format. */
  feeds: { retailer: string; path: string }[];
}

const FEED_COLUMNS = [
  'id',
  'title',
  'link',
  'gtin',
  'brand',
  'condition',
  'price',
  'availability',
  'shipping(country:price)',
];

function formatProductRecord(definition: ProductDefinition): string {
  const { barcode, name, brand, netContent, serving, nutrition } = definition;
  const [calories, fatG, carbsG, sugarG, proteinG, sodiumMg] = nutrition ?? [];
  return JSON.stringify({
    code: barcode,
    product_name: name,
    brands: brand,
    quantity: netContent,
    serving_size: serving.join(' '),
    serving_quantity: serving[0],
    serving_quantity_unit: serving[1],
    nutriments: {
      'energy-kcal_100g': calories,
      fat_100g: fatG,
      carbohydrates_100g: carbsG,
      sugars_100g: sugarG,
      proteins_100g: proteinG,
      sodium_100g: sodiumMg === undefined ? undefined : sodiumMg / 1000,
    },
  });
}

function formatPrice(cents: number): string {
  return `${(cents / 100).toFixed(2)} USD`;
}

function formatFeed(shop: SampleShop): string {
  const rows = PRODUCT_DEFINITIONS.flatMap((definition) => {
    const offer = createSampleOffer(definition, shop);
    if (offer === null) return [];
    const availability = offer.inStock ? 'in_stock' : 'out_of_stock';
    const shipping = offer.shippingMinor === null ? '' : `US:${formatPrice(offer.shippingMinor)}`;
    const { barcode, brand } = definition;
    const price = formatPrice(offer.priceMinor);
    return [
      [offer.id, offer.title, offer.url, barcode, brand, 'new', price, availability, shipping],
    ];
  });
  return [FEED_COLUMNS, ...rows].map((row) => `${row.join('\t')}\n`).join('');
}

async function writePackImage(definition: ProductDefinition, directory: string): Promise<void> {
  await renderSvg(drawPack(definition), { width: PACK_SIDE, height: PACK_SIDE })
    .flatten({ background: '#fff' })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toFile(join(directory, `${definition.barcode}.jpg`));
}

/** Writes the sample catalogue in the formats that the catalogue importer reads. */
export async function writeSampleCatalogue(outputDirectory: string): Promise<SampleCatalogue> {
  const productsPath = join(outputDirectory, 'products.jsonl');
  const imageDirectory = join(outputDirectory, 'images');
  await mkdir(imageDirectory, { recursive: true });

  await writeFile(productsPath, `${PRODUCT_DEFINITIONS.map(formatProductRecord).join('\n')}\n`);
  const picturedProducts = PRODUCT_DEFINITIONS.filter(({ pack }) => pack !== null);
  await Promise.all(picturedProducts.map((product) => writePackImage(product, imageDirectory)));
  const feeds = await Promise.all(
    SAMPLE_SHOPS.map(async (shop) => {
      const path = join(outputDirectory, `${shop.id}-offers.txt`);
      await writeFile(path, formatFeed(shop));
      return { retailer: shop.name, path };
    }),
  );
  return { productsPath, imageDirectory, feeds };
}
