import { computeSum } from '../../math/statistics';
import type { DecodedLine, WordCandidate } from './decodeFrames';
import { type Lexicon, LEXICONS } from './lexicons';

/** How much the lexicon counts beside the image. A clearly printed word always stays as it is. */
const LEXICON_WEIGHT = 0.7;

/** Costs are negative log probabilities. By Zipf's law, a listed word costs `log(rank)` more. */
const LISTED_WORD_COST = 2;
const UNKNOWN_WORD_COST = 17;
const UNKNOWN_LETTER_COST = 8;
const NUMBER_COST = 4;
const SHORT_CODE_COST = 7;
const IRREGULAR_WORD_COST = 5;
const MISSING_SPACE_COST = 8;
const UNKNOWN_ACCENT_COST = 2;
const MAX_LANGUAGE_SWITCH_COST = 3;

/** Removing a word lowers the cost, so each word gets this bonus to keep short words. */
const WORD_INSERTION_BONUS = 2;

/** The recogniser underrates a narrow space, so each space between two words gets this bonus. */
const SPACE_INSERTION_BONUS = 2;

/** A token includes the apostrophe of `l'eau`, and the ending of `baby's` and `don't`. */
const TOKEN_PATTERN = /[\p{L}\d]+(?:'(?:[st]\b)?)?/gu;
const NUMBER_PATTERN = /^(?:\d+|[IVX]+)$/;

/** A number with a unit or a prefix, such as `500g` or `A12`. */
const SHORT_CODE_PATTERN = /^(?:\d+\p{L}{1,2}|\p{Lu}{1,3}\d+)$/u;

/** Digits inside a word, or a capital after a small letter. */
const IRREGULAR_PATTERN = /\d|\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u;

const MISSING_SPACE_PATTERN = /\p{Ll}(?:[,;]\p{L}|[.!?]\p{Lu})|\d[.)]\p{Lu}\p{Ll}/u;

function computeTokenCost(token: string, lexicon: Lexicon): number {
  if (NUMBER_PATTERN.test(token)) return NUMBER_COST;
  if (SHORT_CODE_PATTERN.test(token)) return SHORT_CODE_COST;
  const irregularityCost = IRREGULAR_PATTERN.test(token) ? IRREGULAR_WORD_COST : 0;
  const word = token.toLowerCase();
  const rank = lexicon.get(word) ?? lexicon.get(word.split("'")[0]!);
  if (rank !== undefined) return LISTED_WORD_COST + Math.log(rank) + irregularityCost;
  const accentCost = /[À-œ]/.test(token) ? UNKNOWN_ACCENT_COST : 0;
  return (
    (token.length === 1 ? UNKNOWN_LETTER_COST : UNKNOWN_WORD_COST) + irregularityCost + accentCost
  );
}

interface Selection {
  text: string;
  cost: number;
}

function sumCosts(selections: readonly Selection[]): number {
  return computeSum(selections.map(({ cost }) => cost));
}

function findLowestCost(selections: readonly Selection[]): Selection {
  return selections.reduce((lowest, other) => (other.cost < lowest.cost ? other : lowest));
}

function selectCandidate(candidates: readonly WordCandidate[], lexicon: Lexicon): Selection {
  return findLowestCost(
    candidates.map(({ text, probability }) => {
      const tokens = text.match(TOKEN_PATTERN) ?? [];
      const costs = tokens.map((token) => computeTokenCost(token, lexicon) - WORD_INSERTION_BONUS);
      if (MISSING_SPACE_PATTERN.test(text)) costs.push(MISSING_SPACE_COST);
      costs.push(-SPACE_INSERTION_BONUS * (text.match(/\p{L} \p{L}/gu)?.length ?? 0));
      return { text, cost: LEXICON_WEIGHT * computeSum(costs) - Math.log(probability) };
    }),
  );
}

function selectLine({ words }: DecodedLine, lexicon: Lexicon): Selection {
  const selections = words.map((candidates) => selectCandidate(candidates, lexicon));
  const text = selections.map((selection) => selection.text).join(' ');
  return { text: text.replace(/ +/g, ' ').trim(), cost: sumCosts(selections) };
}

/**
 * Returns the most plausible text of each line. A line is read in the language that explains all
 * `lines` best, unless another explains it clearly better, as on a bilingual menu.
 */
export function selectLineTexts(lines: readonly DecodedLine[]): string[] {
  const selectionsByLanguage = LEXICONS.map((lexicon) =>
    lines.map((line) => selectLine(line, lexicon)),
  );
  const languageCosts = selectionsByLanguage.map(sumCosts);
  const minLanguageCost = Math.min(...languageCosts);
  return lines.map((_, lineIndex) => {
    const selections = selectionsByLanguage.map((lineSelections, languageIndex) => {
      const { text, cost } = lineSelections[lineIndex]!;
      const switchCost = Math.min(
        languageCosts[languageIndex]! - minLanguageCost,
        MAX_LANGUAGE_SWITCH_COST,
      );
      return { text, cost: cost + switchCost };
    });
    return findLowestCost(selections).text;
  });
}
