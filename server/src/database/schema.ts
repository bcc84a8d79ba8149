import type { Generated, GeneratedAlways } from 'kysely';

import type { VisualTables } from '../visual/index/visualTables';

interface ImageTable {
  /** A hash of `bytes`, so the content at an id never changes. */
  id: string;
  content_type: string;
  bytes: Buffer;
}

interface ProductTable {
  id: GeneratedAlways<number>;
  /** GTIN-14. Null for loose goods, which have a `reference_key`. */
  gtin: string | null;
  reference_key: string | null;
  name: string;
  brand: string | null;
  /** `foldText(name)`. */
  folded_name: string;
  /** `foldText(brand)`. */
  folded_brand: string | null;
  /** A tsvector of the words of `folded_name` and `folded_brand`, with a GIN index. */
  search_vector: GeneratedAlways<string>;
  serving_quantity: number | null;
  /** The unit of `serving_quantity`. Nutrient amounts are per 100 of this unit. */
  serving_unit: 'g' | 'ml' | null;
  energy_kcal: number | null;
  fat_g: number | null;
  carbohydrate_g: number | null;
  protein_g: number | null;
  sugar_g: number | null;
  sodium_mg: number | null;
  image_id: string | null;
  /** The display names of the sources that contributed to the row. */
  data_sources: Generated<string[]>;
}

/** An imported image whose barcode no product has yet. */
interface PendingImageTable {
  gtin: string;
  image_id: string;
  data_source: string | null;
}

interface RetailerTable {
  id: GeneratedAlways<number>;
  name: string;
  /** `name` in lower case. */
  key: string;
  /** The time of the last feed import, which applies to all of the retailer's offers. */
  refreshed_at: Date;
  offer_count: number;
}

interface OfferTable {
  retailer_id: number;
  /** The retailer's own id of the item. */
  sku: string;
  gtin: string | null;
  title: string;
  price_minor: number;
  sale_price_minor: number | null;
  sale_starts_at: Date | null;
  sale_ends_at: Date | null;
  shipping_minor: number | null;
  currency: string;
  url: string;
  in_stock: boolean;
  /** A tsvector of the title's search terms, with a GIN index. */
  search_vector: string;
}

/** The vocabulary of `offers.search_vector`, for term weights and spelling correction. */
interface OfferTermTable {
  term: string;
  offer_count: number;
}

export interface DatabaseSchema extends VisualTables {
  images: ImageTable;
  products: ProductTable;
  pending_images: PendingImageTable;
  retailers: RetailerTable;
  offers: OfferTable;
  offer_terms: OfferTermTable;
}
