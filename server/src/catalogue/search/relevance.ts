import { isAccessoryOf } from './accessories';
import { hasQuantityConflict, isSameQuantity } from './quantities';
import { hasDigit, parseName } from './searchTerms';
import {
  areConflictingNumbers,
  createMatchTarget,
  isModelNumber,
  matchToken,
  type MatchTarget,
} from './tokenMatching';

/** The share of the score that a matching model number gives, whatever the other words are. */
const MODEL_NUMBER_SHARE = 0.65;
/** The weight, relative to its own, of a model number that the title neither has nor contradicts. */
const OMITTED_NUMBER_WEIGHT = 0.25;
const CONFLICTING_NUMBER_FACTOR = 0.6;
const OTHER_VARIANT_FACTOR = 0.8;
const OMITTED_SIZE_FACTOR = 0.85;
/** The most that words which are not in the label take off the score. */
const MAX_EXTRA_WORD_PENALTY = 0.1;

/** Words that make another product of the same name. */
const VARIANT_WORDS = new Set(
  parseName('mini pro max plus ultra lite light zero diet sample').words,
);

export interface WeightedLabel extends MatchTarget {
  /** By token. A rarer token weighs more. */
  weights: Map<string, number>;
}

interface LabelMatch {
  /** The share of the label's weight that the title has. */
  coverage: number;
  /** How fully the title has one of the label's model numbers, from 0 to 1. */
  modelNumberCredit: number;
  missingTokens: string[];
}

function hasConflictingNumber(token: string, extraTokens: string[]): boolean {
  return extraTokens.some((extraToken) => areConflictingNumbers(token, extraToken));
}

function matchLabel(label: WeightedLabel, title: MatchTarget, extraTokens: string[]): LabelMatch {
  let matchedWeight = 0;
  let totalWeight = 0;
  let modelNumberCredit = 0;
  const missingTokens: string[] = [];
  for (const [token, weight] of label.weights) {
    const credit = matchToken(token, label, title);
    const isOmitted =
      credit === 0 && isModelNumber(token) && !hasConflictingNumber(token, extraTokens);
    matchedWeight += weight * credit;
    totalWeight += isOmitted ? weight * OMITTED_NUMBER_WEIGHT : weight;
    if (isModelNumber(token)) modelNumberCredit = Math.max(modelNumberCredit, credit);
    if (credit === 0) missingTokens.push(token);
  }
  return { coverage: matchedWeight / totalWeight, modelNumberCredit, missingTokens };
}

function omitsSize(label: MatchTarget, title: MatchTarget): boolean {
  const isStated = label.quantities.some((quantity) =>
    title.quantities.some((other) => isSameQuantity(quantity, other)),
  );
  return label.quantities.length > 0 && !isStated;
}

/**
 * Scores from 0 to 1 how surely an offer is for the item that `label` names. `indexedTerms` are
 * the offer's search terms, which include its brand. Another size or an accessory scores 0.
 */
export function scoreOffer(
  label: WeightedLabel,
  titleText: string,
  indexedTerms: string[],
): number {
  const title = createMatchTarget(parseName(titleText));
  if (hasQuantityConflict(label.quantities, title.quantities)) return 0;
  if (isAccessoryOf(title, label)) return 0;
  for (const term of indexedTerms) if (!hasDigit(term)) title.spellings.add(term);

  const extraTokens = title.tokens.filter((token) => matchToken(token, title, label) === 0);
  const { coverage, modelNumberCredit, missingTokens } = matchLabel(label, title, extraTokens);
  const identifiedShare = MODEL_NUMBER_SHARE * modelNumberCredit;
  let score = identifiedShare + (1 - identifiedShare) * coverage;

  const hasOtherNumber = missingTokens.some((token) => hasConflictingNumber(token, extraTokens));
  const hasOtherModel = missingTokens.some(isModelNumber) && extraTokens.some(isModelNumber);
  if ((hasOtherNumber && modelNumberCredit < 1) || (hasOtherModel && modelNumberCredit === 0)) {
    score *= CONFLICTING_NUMBER_FACTOR;
  }
  if ([...missingTokens, ...extraTokens].some((token) => VARIANT_WORDS.has(token))) {
    score *= OTHER_VARIANT_FACTOR;
  }
  if (omitsSize(label, title)) score *= OMITTED_SIZE_FACTOR;
  return score * (1 - (MAX_EXTRA_WORD_PENALTY * extraTokens.length) / (title.tokens.length || 1));
}
