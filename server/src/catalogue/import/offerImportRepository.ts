import type { CopyRow, ImportSession } from '../../database/importSession';
import { foldText } from '../search/foldText';
import { extractOfferTerms } from '../search/searchTerms';
import type { ChangeCounts } from './importReport';
import type { OfferRecord } from './records';
import { rejectDuplicateRows, type RejectedRows } from './stagingRepository';

/** The columns of `offers` besides its key, with their types. */
const VALUE_COLUMN_TYPES = {
  gtin: 'text COLLATE "C"',
  title: 'text',
  price_minor: 'bigint',
  sale_price_minor: 'bigint',
  sale_starts_at: 'timestamptz',
  sale_ends_at: 'timestamptz',
  shipping_minor: 'bigint',
  currency: 'text',
  url: 'text',
  in_stock: 'boolean',
  search_vector: 'tsvector',
};
const VALUE_COLUMNS = Object.keys(VALUE_COLUMN_TYPES);

async function* convertToRows(records: AsyncIterable<OfferRecord>): AsyncGenerator<CopyRow> {
  for await (const record of records) {
    yield {
      line_number: record.lineNumber,
      data_source: record.retailer,
      retailer_key: record.retailer.toLowerCase(),
      sku: record.sku,
      product_name: record.productName,
      folded_name: foldText(record.productName),
      brand: record.brand,
      folded_brand: record.brand === null ? null : foldText(record.brand),
      image_url: record.imageUrl,
      gtin: record.gtin,
      title: record.title,
      price_minor: record.priceMinor,
      sale_price_minor: record.salePriceMinor,
      sale_starts_at: record.salePeriod?.startsAt ?? null,
      sale_ends_at: record.salePeriod?.endsAt ?? null,
      shipping_minor: record.shippingMinor,
      currency: record.currency,
      url: record.url,
      in_stock: record.inStock,
      search_vector: extractOfferTerms(record.productName, record.brand).join(' '),
    };
  }
}

/** Returns the number of staged rows. */
export function stageOffers(
  session: ImportSession,
  records: AsyncIterable<OfferRecord>,
): Promise<number> {
  const valueDefinitions = Object.entries(VALUE_COLUMN_TYPES).map((entry) => entry.join(' '));
  const definitions = `line_number integer, data_source text, retailer_key text COLLATE "C",
    sku text COLLATE "C", product_name text, folded_name text COLLATE "C", brand text,
    folded_brand text, image_url text, ${valueDefinitions.join(', ')}`;
  return session.stageRows('staged_offers', definitions, convertToRows(records));
}

export function rejectDuplicateOffers(session: ImportSession): Promise<RejectedRows> {
  return rejectDuplicateRows(session, 'staged_offers', 'sku, retailer_key', 'line_number');
}

/** Registers the staged retailers, marks them as refreshed now, and returns their ids. */
async function refreshRetailers(session: ImportSession): Promise<number[]> {
  const { rows } = await session.query<{ id: number }>(`
    INSERT INTO retailers (key, name, refreshed_at, offer_count)
    SELECT retailer_key, min(data_source), now(), count(*) FROM staged_offers GROUP BY retailer_key
    ON CONFLICT (key) DO UPDATE
    SET name = excluded.name, refreshed_at = now(), offer_count = excluded.offer_count
    RETURNING id`);
  await session.query(`
    CREATE TEMPORARY VIEW feed_offers AS
    SELECT retailers.id AS retailer_id, staged_offers.*
    FROM staged_offers JOIN retailers ON retailers.key = retailer_key`);
  return rows.map((row) => row.id);
}

/** Runs `statement`, which inserts (+1) or deletes (-1) offers, and adjusts `offer_terms` to match. */
async function changeOffers(
  session: ImportSession,
  sign: 1 | -1,
  statement: string,
  retailerIds: number[],
): Promise<number> {
  const { rows } = await session.query<{ count: number }>(
    `WITH changed AS (${statement} RETURNING search_vector),
    adjusted AS (
      INSERT INTO offer_terms (term, offer_count)
      SELECT term, ${sign} * count(*)
      FROM (SELECT unnest(tsvector_to_array(search_vector)) COLLATE "C" AS term FROM changed) AS terms
      GROUP BY term ORDER BY term
      ON CONFLICT (term) DO UPDATE SET offer_count = offer_terms.offer_count + excluded.offer_count
    )
    SELECT count(*) FROM changed`,
    [retailerIds],
  );
  return rows[0]?.count ?? 0;
}

/**
 * Makes the staged rows the only offers of their retailers. A changed offer is deleted and
 * inserted again; an unchanged one, which most of a daily feed is, is not written.
 */
export async function replaceOffers(
  session: ImportSession,
  stagedCount: number,
): Promise<ChangeCounts> {
  const retailerIds = await refreshRetailers(session);
  const isSameOffer = 'offers.retailer_id = feed.retailer_id AND offers.sku = feed.sku';
  const listValues = (table: string): string =>
    VALUE_COLUMNS.map((column) => `${table}.${column}`).join(', ');

  const removedCount = await changeOffers(
    session,
    -1,
    `DELETE FROM offers WHERE retailer_id = ANY ($1)
    AND NOT EXISTS (SELECT FROM feed_offers AS feed WHERE ${isSameOffer})`,
    retailerIds,
  );
  const updatedCount = await changeOffers(
    session,
    -1,
    `DELETE FROM offers WHERE retailer_id = ANY ($1) AND EXISTS (
      SELECT FROM feed_offers AS feed
      WHERE ${isSameOffer} AND (${listValues('offers')}) IS DISTINCT FROM (${listValues('feed')})
    )`,
    retailerIds,
  );
  const insertedCount = await changeOffers(
    session,
    1,
    `INSERT INTO offers (retailer_id, sku, ${VALUE_COLUMNS.join(', ')})
    SELECT retailer_id, sku, ${listValues('feed')} FROM feed_offers AS feed
    WHERE NOT EXISTS (SELECT FROM offers WHERE offers.retailer_id = ANY ($1) AND ${isSameOffer})`,
    retailerIds,
  );
  if (removedCount + updatedCount > 0) {
    await session.query('DELETE FROM offer_terms WHERE offer_count = 0');
  }
  return {
    addedCount: insertedCount - updatedCount,
    updatedCount,
    unchangedCount: stagedCount - insertedCount,
    removedCount,
  };
}

/**
 * Gives a name and brand to each staged GTIN that no other source describes. A product that came
 * from this retailer alone follows its feed; any other product is left as it is.
 */
export async function upsertFeedProducts(session: ImportSession): Promise<void> {
  await session.query(`
    INSERT INTO products (gtin, name, folded_name, brand, folded_brand, data_sources)
    SELECT DISTINCT ON (gtin) gtin, product_name, folded_name, brand, folded_brand, ARRAY[data_source]
    FROM staged_offers AS staged
    WHERE gtin IS NOT NULL AND NOT EXISTS (
      SELECT FROM products WHERE gtin = staged.gtin AND data_sources <> ARRAY[staged.data_source]
    )
    ORDER BY gtin, line_number
    ON CONFLICT (gtin) DO UPDATE
    SET name = excluded.name,
      folded_name = excluded.folded_name,
      brand = coalesce(excluded.brand, products.brand),
      folded_brand = coalesce(excluded.folded_brand, products.folded_brand)
    WHERE (products.name, products.brand)
      IS DISTINCT FROM (excluded.name, coalesce(excluded.brand, products.brand))`);
}
