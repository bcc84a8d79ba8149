import type { Offer } from '@siskin/contract';

import type { Database } from '../../database/connectDatabase';
import { OFFER_COLUMNS } from '../offerRepository';

export interface TermStatistics {
  /** The term that was asked for. */
  term: string;
  /** `term`, or the most similar indexed word if `term` seems misspelt. */
  indexedTerm: string;
  offerCount: number;
  totalOfferCount: number;
}

type CandidateOffer = Offer & { terms: string[] };

export async function selectTermStatistics(
  database: Database,
  terms: string[],
): Promise<TermStatistics[]> {
  const { rows } = await database.pool.query<TermStatistics>({
    name: 'select_term_statistics',
    text: `
      SELECT label_term AS term,
        coalesce(found.term, label_term) AS "indexedTerm",
        coalesce(found.offer_count, 0) AS "offerCount",
        (SELECT coalesce(sum(offer_count), 0) FROM retailers) AS "totalOfferCount"
      FROM unnest($1::text[]) AS label_term
      LEFT JOIN LATERAL find_offer_term(label_term) AS found ON true`,
    values: [terms],
  });
  return rows;
}

/**
 * Selects current offers that match any of the tsquery texts `queries`. Of each query's matches,
 * it keeps those that have the most of `terms` and the fewest other terms.
 */
export async function selectCandidateOffers(
  database: Database,
  queries: string[],
  terms: string[],
  maxAgeDays: number,
): Promise<CandidateOffer[]> {
  const { rows } = await database.pool.query<CandidateOffer>({
    name: 'select_candidate_offers',
    text: `
      SELECT DISTINCT ON (retailer_id, sku)
        ${OFFER_COLUMNS}, tsvector_to_array(search_vector) AS terms
      FROM unnest($1::tsquery[]) AS query,
        search_offers(query, $2, now() - $3 * interval '1 day') AS offers
        JOIN retailers ON retailers.id = retailer_id`,
    values: [queries, terms, maxAgeDays],
  });
  return rows;
}
