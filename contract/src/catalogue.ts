import { z } from 'zod';

import { currencyCodeSchema } from './currency';

const nutrientAmountSchema = z.number().nonnegative().nullable();

/** Nutrient amounts are per serving; null means unknown. */
export const productSchema = z
  .object({
    barcode: z.string().describe('GTIN-14'),
    name: z.string(),
    brand: z.string().nullable(),
    imageUrl: z.string().nullable().describe('A path on this server: /images/{id}'),
    servingQty: z.number().positive(),
    servingUnit: z.string().describe('g or ml'),
    calories: nutrientAmountSchema,
    fatG: nutrientAmountSchema,
    carbsG: nutrientAmountSchema,
    proteinG: nutrientAmountSchema,
    sugarG: nutrientAmountSchema,
    sodiumMg: nutrientAmountSchema,
    dataSource: z.string().describe('The names of the sources to credit, ready for display'),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

export const offerSchema = z
  .object({
    id: z.string(),
    retailer: z.string(),
    title: z.string(),
    priceMinor: z.int().nonnegative(),
    shippingMinor: z.int().nonnegative().nullable().describe('Null if the retailer states none'),
    currency: currencyCodeSchema,
    url: z.string().regex(/^https?:\/\//),
    inStock: z.boolean(),
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;

export function getOfferTotal(offer: Offer): number {
  return offer.priceMinor + (offer.shippingMinor ?? 0);
}

export type OfferQuery = { barcode: string } | { label: string };
