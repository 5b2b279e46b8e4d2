import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { type Placeholders, prepareQuery } from '#adapters/database/prepared';

import type { SearchTerm } from './search-document';

// A short word is one edit away from many others, so it is corrected only beside another word.
const MIN_LENGTH_ALONE = 4;
const MIN_LENGTH_IN_PHRASE = 2;

/** True if the words differ by one missing, extra or wrong letter, or by two adjacent letters swapped. */
export function isOneEditApart(leftWord: string, rightWord: string): boolean {
  if (leftWord === rightWord) return false;
  const [left, right] = [Array.from(leftWord), Array.from(rightWord)];
  let index = 0;
  while (left[index] === right[index]) index += 1;
  const areSuffixesEqual = (leftOffset: number, rightOffset: number) =>
    left.slice(index + leftOffset).join('') === right.slice(index + rightOffset).join('');
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    areSuffixesEqual(1, 1) ||
    areSuffixesEqual(1, 0) ||
    areSuffixesEqual(0, 1) ||
    (isSwap && areSuffixesEqual(2, 2))
  );
}

const selectSimilarWords = prepareQuery((database, { words }: Placeholders<{ words: string[] }>) =>
  database.selectFrom('searchWords').select('word').where(sql<boolean>`
    list_deletion_variants(word) && array(
      select unnest(list_deletion_variants(typed_word)) from unnest((select ${words}::text[])) as typed_word
    )`),
);

/** Pairs each word with the indexed words that are one edit away. A word with digits has none. */
export async function findCorrections(
  database: Database,
  words: string[],
): Promise<Required<SearchTerm>[]> {
  const minLength = words.length > 1 ? MIN_LENGTH_IN_PHRASE : MIN_LENGTH_ALONE;
  const correctableWords = words.filter((word) => word.length >= minLength && !/\d/.test(word));
  const rows =
    correctableWords.length > 0
      ? await selectSimilarWords(database, { words: correctableWords })
      : [];
  const candidates = rows.map((row) => row.word);
  return words.map((word) => ({
    word,
    corrections: correctableWords.includes(word)
      ? candidates.filter((candidate) => isOneEditApart(word, candidate))
      : [],
  }));
}
