import type { Nutrition, Serving } from '../values/nutrition';
import type { SalePeriod } from '../values/salePeriod';

/** One validated row of a product source. Null never overwrites a stored value. */
export interface ProductRecord {
  lineNumber: number;
  /** Of several records with one GTIN, the greatest `revision` wins, then the last line. */
  revision: number;
  gtin: string;
  name: string | null;
  brand: string | null;
  serving: Serving | null;
  nutrition: Nutrition;
  imageUrl: string | null;
}

/** One validated row of a retailer's feed. */
export interface OfferRecord {
  lineNumber: number;
  retailer: string;
  sku: string;
  gtin: string | null;
  /** The feed's title as it is. */
  productName: string;
  /** `productName`, with the condition unless the item is new. */
  title: string;
  brand: string | null;
  priceMinor: number;
  salePriceMinor: number | null;
  salePeriod: SalePeriod | null;
  shippingMinor: number | null;
  currency: string;
  url: string;
  inStock: boolean;
  imageUrl: string | null;
}
