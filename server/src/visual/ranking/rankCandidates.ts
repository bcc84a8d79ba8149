import { MAX_VISUAL_ALTERNATIVES, type VisualResult } from '@siskin/contract';

import { buildImageUrl } from '../../catalogue/images/imageRepository';
import { foldText } from '../../catalogue/search/foldText';
import { computeSoftmax } from '../../math/statistics';
import type { ProductIdentity } from '../index/candidateRepository';
import { scoreEvidence, type Evidence } from './evidence';
import fittedWeights from './evidenceWeights.json';
import type { Candidate } from './collectCandidates';

/** The score of "none of the candidates", to which all other scores are relative. */
const NO_MATCH_SCORE = 0;
const MIN_PLAUSIBLE_PROBABILITY = 0.002;

/** `products` holds the answer, then its alternatives. */
export function createVisualResult(products: ProductIdentity[], confidence: number): VisualResult {
  const candidates = products.map(({ name, gtin, imageId }) => ({
    label: name,
    barcode: gtin,
    imageUrl: buildImageUrl(imageId),
  }));
  const [label = '', ...alternatives] = candidates.map((candidate) => candidate.label);
  return { label, confidence, alternatives, candidates };
}

/**
 * Applies the multinomial logit model with `weights`, and returns the best candidate of each name,
 * the most probable first. The probability that remains is that of none of them.
 */
export function estimateProbabilities(
  candidates: Candidate[],
  weights: Evidence,
): (Candidate & { probability: number })[] {
  const ranked = candidates
    .map((candidate) => ({
      candidate,
      key: foldText(candidate.name),
      score: scoreEvidence(candidate.evidence, weights),
    }))
    .sort((left, right) => right.score - left.score)
    .filter(({ key }, index, all) => all.findIndex((other) => other.key === key) === index);
  const probabilities = computeSoftmax([...ranked.map(({ score }) => score), NO_MATCH_SCORE]);
  return ranked.map(({ candidate }, index) => ({
    ...candidate,
    probability: probabilities[index]!,
  }));
}

export function rankCandidates(candidates: Candidate[]): VisualResult {
  const plausible = estimateProbabilities(candidates, fittedWeights)
    .filter(({ probability }) => probability >= MIN_PLAUSIBLE_PROBABILITY)
    .slice(0, 1 + MAX_VISUAL_ALTERNATIVES);
  return createVisualResult(plausible, plausible[0]?.probability ?? 0);
}
