import { type Page, PAGE_SIZE } from '@reencuentro/contracts/common';
import type { DirectoryQuery, Member } from '@reencuentro/contracts/members';

import type { ViewerContext } from '#context';
import { createPage, decodeCursor, type Keyset, mapPage } from '#http/pagination';

import { fetchMembersByName, selectVisibleMembers } from './queries';
import { buildTextQuery, splitQuery } from './search-document';
import { selectCorrectedMatches, selectExactMatches } from './search-queries';
import { addPhotoUrl } from './summary';
import { findCorrections } from './typos';

const bestMatchFirst: Keyset<'tier' | 'sortName' | 'id'> = {
  direction: 'asc',
  columns: [
    { column: 'ranked.tier', field: 'tier', type: 'integer' },
    { column: 'users.sortName', field: 'sortName', type: 'text' },
    { column: 'users.id', field: 'id', type: 'uuid' },
  ],
};
const START_POSITION = [-1, '', null];

/** Up to one row more than a page: matches of the words as typed, then matches with a typo. */
async function findMatches(
  { database, viewer, clock }: ViewerContext,
  words: string[],
  { cursor, ...filters }: DirectoryQuery,
) {
  const [cursorTier, cursorName, cursorId] = cursor
    ? decodeCursor(bestMatchFirst, cursor)
    : START_POSITION;
  const terms = words.map((word) => ({ word }));
  const anyField = buildTextQuery(terms, { scope: 'anyField', filters });
  const search = {
    viewerId: viewer.id,
    now: clock.now(),
    cursorTier,
    cursorName,
    cursorId,
    anyField,
  };
  const exactMatches = await selectExactMatches(database, {
    ...search,
    nameStart: words.join(' '),
    name: buildTextQuery(terms, { scope: 'name', filters }),
  });
  if (exactMatches.length > PAGE_SIZE) return exactMatches;

  const correctedTerms = await findCorrections(database, words);
  if (correctedTerms.every(({ corrections }) => corrections.length === 0)) return exactMatches;
  const correctedMatches = await selectCorrectedMatches(database, {
    ...search,
    correctedPhrase: buildTextQuery(correctedTerms, { scope: 'name', filters, isPhrase: true }),
    correctedName: buildTextQuery(correctedTerms, { scope: 'name', filters }),
    correctedAnyField: buildTextQuery(correctedTerms, { scope: 'anyField', filters }),
  });
  return [...exactMatches, ...correctedMatches];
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
