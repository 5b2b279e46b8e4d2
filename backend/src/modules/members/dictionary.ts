import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { type Placeholders, prepareQuery } from '#adapters/database/prepared';

import type { SearchTerm } from './search-document';
import { isOneEditApart } from './typos';

const MAX_COMPLETION_COUNT = 6;
// A short word is one edit away from many others, so it is corrected only beside another word.
const MIN_CORRECTED_LENGTH_ALONE = 4;
const MIN_CORRECTED_LENGTH_IN_PHRASE = 2;

interface DictionaryRow {
  word: string;
  /** Null if there are none, or too many to list. */
  completions: string[] | null;
  prefixUserCount: number;
  /** The user counts of the words that share a deletion variant, a superset of the corrections. */
  similarWords: Record<string, number> | null;
}

const selectDictionaryRows = prepareQuery(
  (database, { words }: Placeholders<{ words: string[] }>) => {
    const rows = sql<DictionaryRow & { ordinality: number }>`(
    select typed.*, prefixed.*, (
      select json_object_agg(word, user_count) from search_words
      where list_deletion_variants(word) && (select list_deletion_variants(typed.word))
    ) as similar_words
    from unnest((select ${words}::text[])) with ordinality as typed (word), lateral (
      select coalesce(sum(user_count), 0) as prefix_user_count,
        case when count(*) <= ${sql.lit(MAX_COMPLETION_COUNT)} then array_agg(word) end as completions
      from search_words where word >= typed.word and word < typed.word || chr(1114111)
    ) as prefixed
  )`;
    return database
      .selectFrom(rows.as('entry'))
      .select(['word', 'completions', 'prefixUserCount', 'similarWords'])
      .orderBy('ordinality');
  },
);

export interface DictionaryTerm extends Required<SearchTerm> {
  /** Some indexed word starts with `word`. */
  isKnown: boolean;
  /** An upper bound of the users whom the term matches. */
  userCount: number;
}

/** Finds the indexed words that complete or correct each word. A word with digits is not corrected. */
export async function lookUpWords(database: Database, words: string[]): Promise<DictionaryTerm[]> {
  const minLength = words.length > 1 ? MIN_CORRECTED_LENGTH_IN_PHRASE : MIN_CORRECTED_LENGTH_ALONE;
  const rows = await selectDictionaryRows(database, { words });
  return rows.map(({ word, completions, prefixUserCount, similarWords }) => {
    const isCorrectable = word.length >= minLength && !/\d/.test(word);
    const corrections = Object.entries(similarWords ?? {}).filter(
      ([similarWord]) =>
        isCorrectable && !similarWord.startsWith(word) && isOneEditApart(word, similarWord),
    );
    return {
      word,
      completions,
      corrections: corrections.map(([correction]) => correction),
      isKnown: prefixUserCount > 0,
      userCount: corrections.reduce((total, [, userCount]) => total + userCount, prefixUserCount),
    };
  });
}
