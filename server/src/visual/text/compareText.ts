import { distance as computeEditDistance } from 'fastest-levenshtein';

import { computeSum } from '../../math/statistics';
import { splitWords, type PackageWord } from './packageWords';

/** Words with a larger share of edits are unrelated. */
const MAX_EDIT_RATIO = 0.45;
const MIN_FRAGMENT_LENGTH = 4;
/** A longer word is no stronger evidence. */
const FULL_WEIGHT_LENGTH = 8;

export interface ProductText {
  name: string;
  brand: string | null;
  /** Any further words that are known to be on the pack. */
  packWords: string[];
}

export interface TextAgreement {
  /** The fractions of the product's brand, name and pack words that were read in the photo. */
  brandCoverage: number;
  nameCoverage: number;
  packCoverage: number;
  /** The amounts of the photo's text that the product does and does not account for. */
  matchedAmount: number;
  unmatchedAmount: number;
  /** The amount of the photo's text that only other candidates account for. */
  contradictedAmount: number;
}

/** Returns 1 for equal words, less for a misreading or a fragment, and 0 for unrelated words. */
function measureWordSimilarity(left: string, right: string): number {
  const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
  const editRatio = computeEditDistance(left, right) / longer.length;
  const isFragment = shorter.length >= MIN_FRAGMENT_LENGTH && longer.includes(shorter);
  const fragmentSimilarity = isFragment ? Math.sqrt(shorter.length / longer.length) : 0;
  return Math.max(1 - (editRatio / MAX_EDIT_RATIO) ** 2, fragmentSimilarity);
}

function findBestSimilarity(word: string, others: string[]): number {
  return Math.max(0, ...others.map((other) => measureWordSimilarity(word, other)));
}

function computeWordWeight(word: string): number {
  return Math.min(1, word.length / FULL_WEIGHT_LENGTH);
}

function measureCoverage(productWords: string[], photoWords: string[]): number {
  if (productWords.length === 0) return 0;
  const matchedWeights = productWords.map(
    (word) => computeWordWeight(word) * findBestSimilarity(word, photoWords),
  );
  return computeSum(matchedWeights) / computeSum(productWords.map(computeWordWeight));
}

/** Compares the words read in a photo with the text of each of the candidate `products`. */
export function compareText(photoWords: PackageWord[], products: ProductText[]): TextAgreement[] {
  const photoTexts = photoWords.map(({ text }) => text);
  const similarityRows = products.map(({ name, brand, packWords }) => {
    const productWords = [...splitWords(`${name} ${brand ?? ''}`), ...packWords];
    return photoTexts.map((text) => findBestSimilarity(text, productWords));
  });
  const columns = photoTexts.map((_, index) => similarityRows.map((row) => row[index]!));

  return products.map(({ name, brand, packWords }, productIndex) => {
    const brandWords = splitWords(brand ?? '');
    const nameWords = splitWords(name).filter((word) => !brandWords.includes(word));
    const sumOverWords = (getShare: (similarity: number, column: number[]) => number): number =>
      computeSum(
        photoWords.map(({ text, prominence }, index) => {
          const column = columns[index]!;
          return prominence * computeWordWeight(text) * getShare(column[productIndex]!, column);
        }),
      );
    return {
      brandCoverage: measureCoverage(brandWords, photoTexts),
      nameCoverage: measureCoverage(nameWords, photoTexts),
      packCoverage: measureCoverage(packWords, photoTexts),
      matchedAmount: sumOverWords((similarity) => similarity),
      unmatchedAmount: sumOverWords((similarity) => 1 - similarity),
      contradictedAmount: sumOverWords((similarity, column) => Math.max(...column) - similarity),
    };
  });
}
