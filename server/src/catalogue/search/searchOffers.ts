import type { Offer } from '@siskin/contract';

import type { Database } from '../../database/connectDatabase';
import { scoreOffer, type WeightedLabel } from './relevance';
import {
  selectCandidateOffers,
  selectTermStatistics,
  type TermStatistics,
} from './searchRepository';
import { listTerms, parseName, type ParsedName } from './searchTerms';
import { createMatchTarget } from './tokenMatching';

const MAX_TERM_COUNT = 24;
/** All offers with a term this rare are candidates. */
const MAX_RARE_TERM_OFFER_COUNT = 30;
const MAX_RARE_TERM_COUNT = 3;
/** Offers with any two of this many rarest terms are candidates. */
const PAIRED_TERM_COUNT = 4;
/** A term in more offers than this takes too long to scan in a disjunction. */
const MAX_PAIRED_TERM_OFFER_COUNT = 30_000;

const MIN_SCORE = 0.66;
/** Retailers word their titles differently, so one's best match may be well below another's. */
const OVERALL_SCORE_MARGIN = 0.2;
/** Within one retailer, a lower score means another product. */
const RETAILER_SCORE_MARGIN = 0.05;

/** Small catalogues say little about rarity, so weights assume at least this many offers. */
const MIN_TOTAL_OFFER_COUNT = 1_000;

/** Corrects the spelling of `label`, and weights each token by inverse document frequency. */
function weightLabel(label: ParsedName, statistics: TermStatistics[]): WeightedLabel {
  const correctWord = (word: string): string =>
    statistics.find(({ term }) => term === word)?.indexedTerm ?? word;
  const weights = new Map<string, number>();
  for (const { term, indexedTerm, offerCount, totalOfferCount } of statistics) {
    const total = Math.max(totalOfferCount, MIN_TOTAL_OFFER_COUNT);
    if (label.tokens.includes(term))
      weights.set(indexedTerm, Math.log(1 + total / (offerCount + 1)));
  }
  const words = label.words.map(correctWord);
  return {
    ...createMatchTarget({ ...label, words, tokens: label.tokens.map(correctWord) }),
    weights,
  };
}

/** Builds tsquery texts that find titles with all terms, with two rare ones, or with one very rare. */
function buildQueries(statistics: TermStatistics[]): string[] {
  const rarestFirst = statistics
    .filter(({ offerCount }) => offerCount > 0)
    .sort((left, right) => left.offerCount - right.offerCount);
  const listTermsUpTo = (maxOfferCount: number): string[] =>
    rarestFirst
      .filter(({ offerCount }) => offerCount <= maxOfferCount)
      .map(({ indexedTerm }) => indexedTerm);

  const rareTerms = listTermsUpTo(MAX_RARE_TERM_OFFER_COUNT).slice(0, MAX_RARE_TERM_COUNT);
  const pairedTerms = listTermsUpTo(MAX_PAIRED_TERM_OFFER_COUNT)
    .slice(rareTerms.length)
    .slice(0, PAIRED_TERM_COUNT);
  const pairs = pairedTerms.flatMap((term, index) =>
    pairedTerms.slice(index + 1).map((otherTerm) => `${term} & ${otherTerm}`),
  );
  const queries = [listTermsUpTo(Infinity).join(' & '), pairs.join(' | '), rareTerms.join(' | ')];
  return [...new Set(queries)].filter((query) => query !== '');
}

function selectRelevantOffers(scoredOffers: { offer: Offer; score: number }[]): Offer[] {
  const bestScores = new Map<string, number>();
  for (const { offer, score } of scoredOffers) {
    bestScores.set(offer.retailer, Math.max(score, bestScores.get(offer.retailer) ?? 0));
  }
  const minScore = Math.max(MIN_SCORE, Math.max(...bestScores.values()) - OVERALL_SCORE_MARGIN);
  return scoredOffers
    .filter(({ offer, score }) => {
      const retailerBestScore = bestScores.get(offer.retailer) ?? 0;
      return score >= minScore && score >= retailerBestScore - RETAILER_SCORE_MARGIN;
    })
    .map(({ offer }) => offer);
}

/** Finds the offers whose titles name the item `labelText`. Price plays no part in the choice. */
export async function searchOffers(
  database: Database,
  labelText: string,
  maxAgeDays: number,
): Promise<Offer[]> {
  const parsedLabel = parseName(labelText);
  if (parsedLabel.tokens.length === 0) return [];
  const terms = listTerms(parsedLabel).slice(0, MAX_TERM_COUNT);
  const statistics = await selectTermStatistics(database, terms);
  const label = weightLabel(parsedLabel, statistics);

  const indexedTerms = statistics.map(({ indexedTerm }) => indexedTerm);
  const queries = buildQueries(statistics);
  const candidates = await selectCandidateOffers(database, queries, indexedTerms, maxAgeDays);
  return selectRelevantOffers(
    candidates.map(({ terms: offerTerms, ...offer }) => ({
      offer,
      score: scoreOffer(label, offer.title, offerTerms),
    })),
  );
}
