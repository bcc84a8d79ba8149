import { sql } from 'kysely';

import type { QueryExecutor } from '../../database/connectDatabase';
import type { PackageWord } from './packageWords';

const MAX_WORD_COUNT = 12;
/** Bounds the rows that are read for one word, whatever the size of the catalogue. */
const MAX_ROWS_PER_WORD = 500;

/** Counts the products that have each of `words`, up to `MAX_ROWS_PER_WORD`. */
async function countProducts(database: QueryExecutor, words: string[]): Promise<number[]> {
  const { rows } = await sql<{ count: number }>`
    SELECT (
      SELECT count(*) FROM (
        SELECT FROM products WHERE search_vector @@ word::tsquery LIMIT ${MAX_ROWS_PER_WORD}
      ) AS matches
    )
    FROM unnest(${words}::text[]) WITH ORDINALITY AS words (word, position)
    ORDER BY position`.execute(database);
  return rows.map(({ count }) => count);
}

/**
 * Builds the queries that select candidates: one for each rare word, and for each frequent word
 * its conjunctions with one and with two of the others.
 */
function buildQueries(words: { text: string; productCount: number }[]): string[] {
  const rareWords = words.filter(({ productCount }) => productCount < MAX_ROWS_PER_WORD);
  const frequentWords = words.filter((word) => !rareWords.includes(word)).map(({ text }) => text);
  const conjunctions = frequentWords.flatMap((first, index) => {
    const others = frequentWords.slice(index + 1);
    const pairs = others.flatMap((second, secondIndex) =>
      others.slice(secondIndex + 1).map((third) => `${second} & ${third}`),
    );
    return [others, pairs]
      .filter((operands) => operands.length > 0)
      .map((operands) => `${first} & (${operands.join(' | ')})`);
  });
  return [...rareWords.map(({ text }) => text), ...conjunctions];
}

/** Returns the ids of the products whose name and brand best match `photoWords`. */
export async function selectProductIdsByText(
  database: QueryExecutor,
  photoWords: PackageWord[],
  maxCount: number,
): Promise<number[]> {
  // A folded word has only letters and digits, so it is a valid tsquery operand.
  const texts = photoWords.slice(0, MAX_WORD_COUNT).map(({ text }) => text);
  if (texts.length === 0) return [];
  const words = (await countProducts(database, texts))
    .map((productCount, index) => ({ ...photoWords[index]!, productCount }))
    .filter(({ productCount }) => productCount > 0);
  const weights = words.map(
    ({ prominence, productCount }) =>
      Math.sqrt(prominence) * (2 + Math.log(MAX_ROWS_PER_WORD / productCount) / 2),
  );

  // The score is the weight of the matched words, reduced by the share of unmatched ones.
  const { rows } = await sql<{ id: number }>`
    WITH candidates AS (
      SELECT DISTINCT ON (id) id, search_vector
      FROM unnest(${buildQueries(words)}::tsquery[]) AS query, LATERAL (
        SELECT id, search_vector FROM products WHERE search_vector @@ query
        LIMIT ${MAX_ROWS_PER_WORD}
      ) AS matches
    )
    SELECT id
    FROM candidates
    JOIN unnest(${words.map(({ text }) => text)}::tsquery[], ${weights}::real[])
      AS words (word, weight) ON search_vector @@ word
    GROUP BY id
    ORDER BY sum(weight) * sqrt(count(*)::real / max(length(search_vector))) DESC, id
    LIMIT ${maxCount}`.execute(database);
  return rows.map(({ id }) => id);
}
