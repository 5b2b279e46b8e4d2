// The format of `users.search_document` and of the queries that match it. A document holds
// every word of the searched fields, each word of a name again as `@word` with its position,
// and the class year and country as `#value`, so that one index scan applies the filters too.
import type { DirectoryFilters } from '@reencuentro/contracts/members';
import { limitLength, normalizeSearchText } from '@reencuentro/contracts/text';
import type { User } from '@reencuentro/contracts/users';
import { type RawBuilder, sql } from 'kysely';

const NAME_FIELDS = ['fullName', 'nickname', 'nameAtSchool'] as const;
const DETAIL_FIELDS = ['company', 'career', 'city'] as const;
export const SEARCHED_FIELDS = [...NAME_FIELDS, ...DETAIL_FIELDS, 'gradYear', 'country'] as const;

type SearchedProfile = Partial<Pick<User, (typeof SEARCHED_FIELDS)[number]>>;

const MARKERS = { anyField: '', name: '@', filter: '#' };

// Normalization can expand text, and PostgreSQL limits the size of lexemes and index entries.
const MAX_WORD_LENGTH = 40;
const MAX_SORT_NAME_LENGTH = 120;
const MAX_QUERY_WORD_COUNT = 10;

/** Words hold only letters and digits, so they need no escaping in a tsvector or a tsquery. */
function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(' ')
    .filter(Boolean)
    .map((word) => limitLength(word, MAX_WORD_LENGTH));
}

export function splitQuery(text = ''): string[] {
  return splitWords(text).slice(0, MAX_QUERY_WORD_COUNT);
}

/** A word with punctuation is indexed both joined and split: `cocacola`, `coca` and `cola`. */
function listIndexedWords(text: string): string[] {
  const words = splitWords(text);
  const alternatives = text
    .split(/\s+/)
    .filter((token) => /\p{P}/u.test(token))
    .flatMap((token) =>
      splitWords(`${token.replace(/\p{P}/gu, '')} ${token.replace(/\p{P}/gu, ' ')}`),
    );
  return [...words, ...alternatives.filter((word) => !words.includes(word))];
}

function listFilterLexemes({ gradYear, country }: SearchedProfile): string[] {
  return [gradYear, country].filter(Boolean).map((value) => `'${MARKERS.filter}${value}'`);
}

export function buildSearchColumns(profile: SearchedProfile & Pick<User, 'fullName'>) {
  const nameWords = NAME_FIELDS.flatMap((field) => listIndexedWords(profile[field] ?? ''));
  const detailWords = DETAIL_FIELDS.flatMap((field) => listIndexedWords(profile[field] ?? ''));
  return {
    sortName: limitLength(splitWords(profile.fullName).join(' '), MAX_SORT_NAME_LENGTH),
    searchDocument: [
      ...nameWords.map((word, index) => `'${MARKERS.name}${word}':${index + 1}`),
      ...[...nameWords, ...detailWords].map((word) => `'${word}'`),
      ...listFilterLexemes(profile),
    ].join(' '),
  };
}

/** A typed word matches the words that start with it, and its corrections. */
export interface SearchTerm {
  word: string;
  /** Every indexed word that starts with `word`, if known. GIN intersects these faster than a prefix. */
  completions?: string[] | null;
  corrections?: string[];
}

interface TextQueryOptions {
  scope: 'anyField' | 'name';
  filters?: DirectoryFilters;
  /** The words must be adjacent and in the typed order. Only names have positions. */
  isPhrase?: boolean;
}

/** The text of a tsquery that requires every term and every filter. */
export function buildTextQuery(
  terms: SearchTerm[],
  { scope, filters = {}, isPhrase }: TextQueryOptions,
): string {
  const quoteWord = (word: string) => `'${MARKERS[scope]}${word}'`;
  const operands = terms.map(({ word, completions, corrections = [] }) => {
    const prefixMatches = completions?.map(quoteWord) ?? [`${quoteWord(word)}:*`];
    return `(${[...prefixMatches, ...corrections.map(quoteWord)].join(' | ')})`;
  });
  return [operands.join(isPhrase ? ' <-> ' : ' & '), ...listFilterLexemes(filters)].join(' & ');
}

/**
 * Each word of `text` starts a word of a name of the `users` row aliased `userAlias`, whatever its
 * status. Text without words matches every row.
 */
export function matchesName(userAlias: string, text: string | undefined): RawBuilder<boolean> {
  const terms = splitQuery(text).map((word) => ({ word }));
  if (terms.length === 0) return sql`true`;
  const textQuery = buildTextQuery(terms, { scope: 'name' });
  return sql`${sql.ref(`${userAlias}.searchDocument`)} @@ ${textQuery}::tsquery`;
}
