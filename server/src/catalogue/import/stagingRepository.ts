import type { ImportSession } from '../../database/importSession';
import { MAX_EXAMPLE_COUNT } from './importReport';

type StagingTable = 'staged_products' | 'staged_offers';

export interface RejectedRows {
  rowCount: number;
  exampleLineNumbers: number[];
}

/** Deletes the staged rows that meet the SQL `condition`. */
export async function rejectStagedRows(
  session: ImportSession,
  tableName: StagingTable,
  condition: string,
): Promise<RejectedRows> {
  const { rows } = await session.query<{ line_number: number; row_count: number }>(`
    WITH rejected AS (DELETE FROM ${tableName} WHERE ${condition} RETURNING line_number)
    SELECT line_number, count(*) OVER () AS row_count FROM rejected
    ORDER BY line_number LIMIT ${MAX_EXAMPLE_COUNT}`);
  return {
    rowCount: rows[0]?.row_count ?? 0,
    exampleLineNumbers: rows.map((row) => row.line_number),
  };
}

/** Of the staged rows with equal `keyColumns`, keeps the first in `preferenceOrder`. */
export function rejectDuplicateRows(
  session: ImportSession,
  tableName: StagingTable,
  keyColumns: string,
  preferenceOrder: string,
): Promise<RejectedRows> {
  const duplicateRowIds = `
    SELECT ctid FROM (
      SELECT ctid, row_number() OVER (PARTITION BY ${keyColumns} ORDER BY ${preferenceOrder}) AS rank
      FROM ${tableName}
    ) AS ranked WHERE rank > 1`;
  return rejectStagedRows(session, tableName, `ctid = ANY (ARRAY(${duplicateRowIds}))`);
}

export interface StagedImageUrl {
  gtin: string;
  url: string;
  lineNumber: number;
  /** The source to credit for the image. */
  dataSource: string;
}

/** Streams the image URL of each staged product that has no image yet. */
export function streamMissingImageUrls(
  session: ImportSession,
  tableName: StagingTable,
): AsyncGenerator<StagedImageUrl> {
  return session.streamRows(`
    SELECT DISTINCT ON (gtin) gtin, image_url AS url, line_number AS "lineNumber",
      data_source AS "dataSource"
    FROM ${tableName} JOIN products USING (gtin)
    WHERE image_url IS NOT NULL AND image_id IS NULL
    ORDER BY gtin, line_number`);
}

/** Brings planner statistics and text indexes up to date, so that the next search is fast. */
export async function optimiseCatalogue(session: ImportSession): Promise<void> {
  await session.query(`
    SELECT gin_clean_pending_list('products_search_vector'),
      gin_clean_pending_list('offers_search_vector'),
      gin_clean_pending_list('offer_terms_trigrams')`);
  await session.query(`
    ANALYZE (SKIP_LOCKED) products (gtin, folded_name, image_id), retailers,
      offers (retailer_id, gtin), offer_terms (term)`);
}
