import type { PackAlignment } from '../keypoints/alignPacks';
import type { TextAgreement } from '../text/compareText';
import type { AppearanceAgreement } from './shortlistProducts';

/** Chance gives an alignment of up to this many inliers, and rarely one of the second count. */
const CHANCE_INLIER_COUNT = 4;
const RELIABLE_INLIER_COUNT = 14;
const CHROMA_ERROR_SCALE = 5;
const MAX_GENERIC_PROBABILITY = 0.99;

/** Named terms of a linear model, each of order 1. An absent term is 0. */
export type Evidence = Record<string, number>;

export interface ProductSignals {
  isPackaged: boolean;
  appearance: AppearanceAgreement | null;
  /** The highest similarity among the shortlisted products that have reference photos. */
  bestPhotoSimilarity: number;
  alignment: PackAlignment | null;
  text: TextAgreement;
}

function prefixTerms(prefix: string, evidence: Evidence): Evidence {
  return Object.fromEntries(
    Object.entries(evidence).map(([term, value]) => [`${prefix}.${term}`, value]),
  );
}

function collectAppearanceEvidence(signals: ProductSignals): Evidence {
  const { appearance, isPackaged, bestPhotoSimilarity, text } = signals;
  if (appearance === null) {
    return { 'text.bias': 1, 'text.brandAndName': text.brandCoverage * text.nameCoverage };
  }
  const { viewKind, usesNetworks, similarity } = appearance;
  const group = [viewKind, usesNetworks ? 'network' : 'colour', isPackaged ? 'packaged' : 'loose'];
  return prefixTerms(group.join('.'), {
    bias: 1,
    similarity,
    // A lead over the other products and a high similarity are separate evidence.
    ...(viewKind === 'photos' && { shortfall: bestPhotoSimilarity - similarity }),
  });
}

function collectAlignmentEvidence(alignment: PackAlignment | null): Evidence {
  if (alignment === null || alignment.inlierCount <= CHANCE_INLIER_COUNT) return {};
  const excessCount = alignment.inlierCount - CHANCE_INLIER_COUNT;
  const reliability = Math.min(1, excessCount / (RELIABLE_INLIER_COUNT - CHANCE_INLIER_COUNT));
  const inliers = Math.log(alignment.inlierCount / CHANCE_INLIER_COUNT);
  return {
    aligned: reliability,
    inliers,
    confirmedInliers: inliers * alignment.chromaCorrelation,
    chromaError: reliability * alignment.chromaError * CHROMA_ERROR_SCALE,
  };
}

function collectTextEvidence(text: TextAgreement): Evidence {
  return {
    brandCoverage: text.brandCoverage,
    nameCoverage: text.nameCoverage,
    packCoverage: text.packCoverage,
    matchedText: Math.log1p(text.matchedAmount),
    contradictedText: Math.log1p(text.contradictedAmount),
  };
}

/** These terms reject a look-alike that the catalogue lacks, however well its design matches. */
function collectMismatchEvidence(text: TextAgreement): Evidence {
  const unmatched = Math.log1p(text.unmatchedAmount);
  const unmatchedShare = unmatched / (unmatched + Math.log1p(text.matchedAmount) + Number.EPSILON);
  const missingShare = 1 - Math.max(text.nameCoverage, text.packCoverage);
  return {
    // A few stray words are normal, but a legible pack with other words is another product.
    otherProduct: (unmatched * unmatchedShare) ** 2,
    // The brand with other words in place of the product's own is another variant.
    otherVariant: text.brandCoverage * unmatched * missingShare,
  };
}

/** Text and alignment have separate weights for products with photos, renders or only text. */
export function collectProductEvidence(signals: ProductSignals): Evidence {
  const packEvidence = {
    ...collectAlignmentEvidence(signals.alignment),
    ...collectTextEvidence(signals.text),
  };
  return {
    ...collectAppearanceEvidence(signals),
    ...(signals.isPackaged &&
      prefixTerms(signals.appearance ? 'pack' : 'text', collectMismatchEvidence(signals.text))),
    ...prefixTerms(signals.appearance?.viewKind ?? 'text', packEvidence),
  };
}

export function collectGenericEvidence(probability: number): Evidence {
  const bounded = Math.min(probability, MAX_GENERIC_PROBABILITY);
  return { 'generic.bias': 1, 'generic.logOdds': Math.log(bounded / (1 - bounded)) };
}

export function scoreEvidence(evidence: Evidence, weights: Evidence): number {
  return Object.entries(evidence).reduce(
    (score, [term, value]) => score + value * (weights[term] ?? 0),
    0,
  );
}
