/** Plain data: the fake services import this module in the browser and in Jest. */

import type { Offer, Product } from '@siskin/contract';

import type { ProductDefinition, ShopId } from './products/productDefinition';
import { PRODUCT_DEFINITIONS } from './products/productDefinitions';

export interface SampleShop {
  id: ShopId;
  name: string;
  host: string;
  /** US cents; null if the shop states no delivery cost. */
  shippingMinor: number | null;
}

export interface SampleProduct {
  product: Product;
  offers: Offer[];
}

export const SAMPLE_DATA_SOURCE = 'Siskin sample catalogue';

export const SAMPLE_SHOPS: readonly SampleShop[] = [
  { id: 'harbor', name: 'Harbor Market', host: 'harbor-market.example.com', shippingMinor: 0 },
  { id: 'pantry', name: 'Pantry Lane', host: 'pantry-lane.example.com', shippingMinor: 99 },
  { id: 'corner', name: 'Corner Cart', host: 'corner-cart.example.com', shippingMinor: null },
  { id: 'maple', name: 'Maple & Main', host: 'maple-and-main.example.com', shippingMinor: 149 },
];

/** The EAN-13 of one product for each state of Product Detail. */
export const SAMPLE_BARCODES = {
  nutella: '3017620422003',
  cola: '5449000000996',
  /** Has an image, nutrition and four offers. Its lowest price is not its lowest total. */
  featured: '9524898001402',
  withoutNutrition: '9523470001045',
  withoutOffers: '9527994001680',
  withoutImage: '9529108002156',
  withLongName: '9529108001753',
  outOfStock: '9529310001275',
  /** Valid, and not in the catalogue. */
  unknown: '9521048736153',
} as const;

function createProduct({
  barcode,
  brand,
  name,
  serving,
  nutrition,
  pack,
}: ProductDefinition): Product {
  const [servingQty, servingUnit] = serving;
  const [
    calories = null,
    fatG = null,
    carbsG = null,
    sugarG = null,
    proteinG = null,
    sodiumMg = null,
  ] = (nutrition ?? []).map((amountPer100) => Math.round(amountPer100 * servingQty) / 100);
  return {
    barcode: barcode.padStart(14, '0'),
    name,
    brand,
    imageUrl: pack === null ? null : `/images/${barcode}.jpg`,
    servingQty,
    servingUnit,
    calories,
    fatG,
    carbsG,
    proteinG,
    sugarG,
    sodiumMg,
    dataSource: SAMPLE_DATA_SOURCE,
  };
}

/** Returns null if `shop` does not list the product. */
export function createSampleOffer(definition: ProductDefinition, shop: SampleShop): Offer | null {
  const { barcode, brand, name, netContent, prices, outOfStockAt = [] } = definition;
  const priceMinor = prices[shop.id];
  if (priceMinor === undefined) return null;
  return {
    id: `${shop.id}-${barcode}`,
    retailer: shop.name,
    title: `${name.startsWith(brand) ? name : `${brand} ${name}`}, ${netContent}`,
    priceMinor,
    shippingMinor: shop.shippingMinor,
    currency: 'USD',
    url: `https://${shop.host}/products/${barcode}`,
    inStock: !outOfStockAt.includes(shop.id),
  };
}

export const SAMPLE_PRODUCTS: readonly SampleProduct[] = PRODUCT_DEFINITIONS.map((definition) => ({
  product: createProduct(definition),
  offers: SAMPLE_SHOPS.flatMap((shop) => createSampleOffer(definition, shop) ?? []),
}));
