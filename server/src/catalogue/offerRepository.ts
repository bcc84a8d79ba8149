import type { Offer } from '@siskin/contract';

import type { Database } from '../database/connectDatabase';

/** The columns of an `Offer`, from `offers` joined with `retailers`, at the current price. */
export const OFFER_COLUMNS = `
  retailer_id || ':' || sku AS id,
  retailers.name AS retailer,
  title,
  CASE
    WHEN now() < sale_starts_at OR now() > sale_ends_at THEN price_minor
    ELSE coalesce(sale_price_minor, price_minor)
  END AS "priceMinor",
  shipping_minor AS "shippingMinor",
  currency,
  url,
  in_stock AS "inStock"`;

/** Selects the offers for `gtin` that were refreshed within `maxAgeDays`, in no defined order. */
export async function selectOffersByGtin(
  database: Database,
  gtin: string,
  maxAgeDays: number,
): Promise<Offer[]> {
  const { rows } = await database.pool.query<Offer>({
    name: 'select_offers_by_gtin',
    text: `
      SELECT ${OFFER_COLUMNS}
      FROM offers JOIN retailers ON retailers.id = retailer_id
      WHERE gtin = $1 AND refreshed_at > now() - $2 * interval '1 day'`,
    values: [gtin, maxAgeDays],
  });
  return rows;
}
