import { getOfferTotal, type Offer, type Product } from '@siskin/contract';

import type { Database } from '../database/connectDatabase';
import type { Catalogue } from '../http/backendServices';
import { buildImageUrl, selectImage } from './images/imageRepository';
import { selectOffersByGtin } from './offerRepository';
import { selectGtinByUniqueName, selectProduct, type ProductRow } from './productRepository';
import { foldText } from './search/foldText';
import { searchOffers } from './search/searchOffers';
import { listCatalogueGtins } from './values/barcode';

/** Stored nutrient amounts are per this many grams or millilitres. */
const REFERENCE_QUANTITY = 100;
const MAX_OFFER_COUNT = 50;

interface CatalogueOptions {
  database: Database;
  offerMaxAgeDays: number;
}

function convertToProduct(row: ProductRow): Product {
  const servingQty = row.serving_quantity ?? REFERENCE_QUANTITY;
  const scaleToServing = (amount: number | null): number | null =>
    amount === null ? null : Number(((amount * servingQty) / REFERENCE_QUANTITY).toFixed(3));
  return {
    barcode: row.gtin,
    name: row.name,
    brand: row.brand,
    imageUrl: buildImageUrl(row.image_id),
    servingQty,
    servingUnit: row.serving_unit ?? 'g',
    calories: scaleToServing(row.energy_kcal),
    fatG: scaleToServing(row.fat_g),
    carbsG: scaleToServing(row.carbohydrate_g),
    proteinG: scaleToServing(row.protein_g),
    sugarG: scaleToServing(row.sugar_g),
    sodiumMg: scaleToServing(row.sodium_mg),
    dataSource: row.data_sources.join(', '),
  };
}

/** Sorts by currency and total, and keeps the cheapest `MAX_OFFER_COUNT` of each currency. */
function selectCheapestOffers(offers: Offer[]): Offer[] {
  const currencies = [...new Set(offers.map((offer) => offer.currency))].sort();
  return currencies.flatMap((currency) =>
    offers
      .filter((offer) => offer.currency === currency)
      .sort((left, right) => getOfferTotal(left) - getOfferTotal(right))
      .slice(0, MAX_OFFER_COUNT),
  );
}

export function createCatalogue({ database, offerMaxAgeDays }: CatalogueOptions): Catalogue {
  async function findProduct(barcode: string): Promise<Product | null> {
    for (const gtin of listCatalogueGtins(barcode)) {
      const row = await selectProduct(database, gtin);
      if (row !== null) return convertToProduct(row);
    }
    return null;
  }

  async function findOffersByBarcode(barcode: string): Promise<Offer[]> {
    const candidates = listCatalogueGtins(barcode);
    // A barcode that is valid as both EAN-8 and UPC-E gets the offers of the product that it finds.
    const product = candidates.length > 1 ? await findProduct(barcode) : null;
    const gtin = product?.barcode ?? candidates[0];
    return gtin === undefined ? [] : selectOffersByGtin(database, gtin, offerMaxAgeDays);
  }

  async function findOffersByLabel(label: string): Promise<Offer[]> {
    const foldedLabel = foldText(label);
    if (foldedLabel === '') return [];
    const gtin = await selectGtinByUniqueName(database, foldedLabel);
    const offers = gtin === null ? [] : await selectOffersByGtin(database, gtin, offerMaxAgeDays);
    return offers.length > 0 ? offers : searchOffers(database, label, offerMaxAgeDays);
  }

  return {
    findProduct,
    async findOffers(query) {
      const offers =
        'barcode' in query
          ? await findOffersByBarcode(query.barcode)
          : await findOffersByLabel(query.label);
      return selectCheapestOffers(offers);
    },
    findImage: (id) => selectImage(database, id),
  };
}
