import { type Page, PAGE_SIZE } from '@reencuentro/contracts/common';
import type { DirectoryFilters, DirectoryQuery, Member } from '@reencuentro/contracts/members';

import type { Database } from '#adapters/database/connection';
import type { ViewerContext } from '#context';
import { createPage, decodeCursor, type Keyset, mapPage } from '#http/pagination';

import { type DictionaryTerm, lookUpWords } from './dictionary';
import { fetchMembersByName, selectVisibleMembers } from './queries';
import { buildTextQuery, splitQuery } from './search-document';
import {
  type SearchValues,
  selectByNameIndex,
  selectByTextIndex,
  type TierCriteria,
  TIERS,
} from './search-queries';
import { addPhotoUrl } from './summary';

// These choose how the matches are read. They affect speed only, never the result.
const MAX_MATCHES_RANKED_AT_ONCE = 600;
const MIN_MATCHES_FOR_SAMPLING = 2500;
const SAMPLE_SIZE = 800;
const WORD_SELECTIVITY = 0.1;
const GRAD_YEAR_SELECTIVITY = 0.02;

const bestMatchFirst: Keyset<'tier' | 'sortName' | 'id'> = {
  direction: 'asc',
  columns: [
    { column: 'ranked.tier', field: 'tier', type: 'integer' },
    { column: 'users.sortName', field: 'sortName', type: 'text' },
    { column: 'users.id', field: 'id', type: 'uuid' },
  ],
};
const START_POSITION = [-1, '', null];

function buildTierCriteria(terms: DictionaryTerm[], filters: DirectoryFilters): TierCriteria {
  const exactTerms = terms.map((term) => ({ ...term, corrections: [] }));
  return {
    nameStart: terms.map(({ word }) => word).join(' '),
    name: buildTextQuery(exactTerms, { scope: 'name', filters }),
    anyField: buildTextQuery(exactTerms, { scope: 'anyField', filters }),
    correctedPhrase: buildTextQuery(terms, { scope: 'name', filters, isPhrase: true }),
    correctedName: buildTextQuery(terms, { scope: 'name', filters }),
    correctedAnyField: buildTextQuery(terms, { scope: 'anyField', filters }),
  };
}

function estimateMatchCount(terms: DictionaryTerm[], { gradYear }: DirectoryFilters): number {
  const rarestWordCount = Math.min(...terms.map(({ userCount }) => userCount));
  const otherWordCount = new Set(terms.map(({ word }) => word)).size - 1;
  return (
    rarestWordCount * WORD_SELECTIVITY ** otherWordCount * (gradYear ? GRAD_YEAR_SELECTIVITY : 1)
  );
}

async function findTierMatches(
  database: Database,
  values: SearchValues,
  tier: keyof TierCriteria,
  estimatedCount: number,
) {
  const search = { ...values, onlyTier: TIERS.indexOf(tier) };
  function scanNames(namePrefix: string, maxRowCount: number | null) {
    const startName = search.cursorTier === search.onlyTier ? search.cursorName : namePrefix;
    return selectByNameIndex(database, { ...search, namePrefix, startName, maxRowCount });
  }

  if (tier === 'nameStart') return scanNames(search.nameStart, null);
  // For a word that much of the school has, such as its city, the next few users fill the page.
  if (estimatedCount >= MIN_MATCHES_FOR_SAMPLING) {
    const sample = await scanNames('', SAMPLE_SIZE);
    if (sample.length > PAGE_SIZE) return sample;
  }
  return selectByTextIndex(database, { ...search, textQuery: search[tier] });
}

/** The matches after the cursor, best first: more than a page, or all that are left. */
async function findMatches(
  { database, viewer, clock }: ViewerContext,
  words: string[],
  { cursor, ...filters }: DirectoryQuery,
) {
  const [cursorTier, cursorName, cursorId] = cursor
    ? decodeCursor(bestMatchFirst, cursor)
    : START_POSITION;
  const terms = await lookUpWords(database, words);
  const estimatedCount = estimateMatchCount(terms, filters);
  if (estimatedCount === 0) return [];

  const search = {
    ...buildTierCriteria(terms, filters),
    viewerId: viewer.id,
    now: clock.now(),
    cursorTier,
    cursorName,
    cursorId,
    onlyTier: null,
  };
  if (estimatedCount <= MAX_MATCHES_RANKED_AT_ONCE) {
    return selectByTextIndex(database, { ...search, textQuery: search.correctedAnyField });
  }

  const firstTierIndex = terms.every(({ isKnown }) => isKnown)
    ? 0
    : TIERS.indexOf('correctedPhrase');
  const matches = [];
  for (const tier of TIERS.slice(Math.max(firstTierIndex, Number(cursorTier)))) {
    matches.push(...(await findTierMatches(database, search, tier, estimatedCount)));
    if (matches.length > PAGE_SIZE) break;
  }
  return matches;
}

export async function searchMembers(
  context: ViewerContext,
  query: DirectoryQuery,
): Promise<Page<Member>> {
  const words = splitQuery(query.q);
  if (words.length > 0) {
    const page = createPage(bestMatchFirst, await findMatches(context, words, query));
    return mapPage(page, (row) => addPhotoUrl(context, row));
  }
  // Text made only of symbols, such as `%`, matches nobody.
  if (query.q?.trim()) return { items: [], nextCursor: null };

  let members = selectVisibleMembers(context);
  if (query.gradYear) members = members.where('users.gradYear', '=', query.gradYear);
  if (query.country) members = members.where('users.country', '=', query.country);
  return fetchMembersByName(context, members, query.cursor);
}
