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
  hasBrand: boolean;
  appearance: AppearanceAgreement | null;
  alignment: PackAlignment | null;
  text: TextAgreement;
}

function weighAppearance({ appearance, hasBrand, text }: ProductSignals): Evidence {
  if (appearance === null) {
    return {
      textOnly: 1,
      textOnlyName: text.nameCoverage,
      textOnlyBrandAndName: text.brandCoverage * text.nameCoverage,
    };
  }
  const source = `${appearance.usesNetworks ? 'network' : 'colour'}.${appearance.viewKind}`;
  return {
    [source]: 1,
    [`${source}.similarity`]: appearance.similarity,
    [`${appearance.viewKind}.branded`]: Number(hasBrand),
  };
}

function weighAlignment(alignment: PackAlignment | null): Evidence {
  if (alignment === null || alignment.inlierCount <= CHANCE_INLIER_COUNT) return {};
  const excessCount = alignment.inlierCount - CHANCE_INLIER_COUNT;
  const reliability = Math.min(1, excessCount / (RELIABLE_INLIER_COUNT - CHANCE_INLIER_COUNT));
  return {
    aligned: reliability,
    inliers: Math.log(alignment.inlierCount / CHANCE_INLIER_COUNT),
    brightnessCorrelation: reliability * alignment.brightnessCorrelation,
    chromaCorrelation: reliability * alignment.chromaCorrelation,
    chromaError: reliability * alignment.chromaError * CHROMA_ERROR_SCALE,
  };
}

function weighText(text: TextAgreement): Evidence {
  return {
    brandCoverage: text.brandCoverage,
    nameCoverage: text.nameCoverage,
    packCoverage: text.packCoverage,
    matchedText: Math.log1p(text.matchedAmount),
    unmatchedText: Math.log1p(text.unmatchedAmount),
    distinctiveText: Math.log1p(text.distinctiveAmount),
    contradictedText: Math.log1p(text.contradictedAmount),
  };
}

export function collectProductEvidence(signals: ProductSignals): Evidence {
  return {
    ...weighAppearance(signals),
    ...weighAlignment(signals.alignment),
    ...weighText(signals.text),
  };
}

export function collectGenericEvidence(probability: number): Evidence {
  const bounded = Math.min(probability, MAX_GENERIC_PROBABILITY);
  return { generic: 1, genericLogOdds: Math.log(bounded / (1 - bounded)) };
}

export function scoreEvidence(evidence: Evidence, weights: Evidence): number {
  return Object.entries(evidence).reduce(
    (score, [term, value]) => score + value * (weights[term] ?? 0),
    0,
  );
}
