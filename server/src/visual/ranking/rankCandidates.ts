import { MAX_VISUAL_ALTERNATIVES, type VisualResult } from '@siskin/contract';

import { buildImageUrl } from '../../catalogue/images/imageRepository';
import { foldText } from '../../catalogue/search/foldText';
import type { ProductIdentity } from '../index/candidateRepository';
import { scoreEvidence } from './evidence';
import weights from './evidenceWeights.json';
import type { Candidate } from './gatherCandidates';
import { computeSoftmax } from './softmax';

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

/** Orders the candidates by a multinomial logit model, and keeps the best of each name. */
export function rankCandidates(candidates: Candidate[]): VisualResult {
  const ranked = candidates
    .map((candidate) => ({
      ...candidate,
      key: foldText(candidate.name),
      score: scoreEvidence(candidate.evidence, weights),
    }))
    .sort((left, right) => right.score - left.score)
    .filter(({ key }, index, all) => all.findIndex((other) => other.key === key) === index);
  const probabilities = computeSoftmax([...ranked.map(({ score }) => score), NO_MATCH_SCORE]);
  const plausible = ranked
    .filter((_, index) => probabilities[index]! >= MIN_PLAUSIBLE_PROBABILITY)
    .slice(0, 1 + MAX_VISUAL_ALTERNATIVES);
  return createVisualResult(plausible, plausible.length === 0 ? 0 : probabilities[0]!);
}
