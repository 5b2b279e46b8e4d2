// Results are ranked in tiers, and by name within a tier. In the index conditions a subquery hides
// each value from the planner, so that PostgreSQL settles on one reusable plan.
import { PAGE_SIZE } from '@reencuentro/contracts/common';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { type Placeholders, prepareQuery } from '#adapters/database/prepared';
import { isMemberVisible } from '#visibility/predicates';

import { selectMembers } from './queries';

/** Best first. `nameStart` holds the names that begin with the typed text. */
export const TIERS = [
  'nameStart',
  'name',
  'anyField',
  'correctedPhrase',
  'correctedName',
  'correctedAnyField',
] as const;

/** The normalized text for `nameStart`, and a tsquery for each other tier. */
export type TierCriteria = Record<(typeof TIERS)[number], string>;

export type SearchValues = TierCriteria & {
  viewerId: string;
  now: Date;
  cursorTier: unknown;
  cursorName: unknown;
  cursorId: unknown;
  /** The index of the only tier to return, or null for all. */
  onlyTier: number | null;
};

/** Every user, with the index of the best tier that they match, or null. */
function selectCandidates(search: Placeholders<SearchValues>) {
  const branches = TIERS.map((tier, index) => {
    const condition =
      tier === 'nameStart'
        ? sql`starts_with(sort_name, ${search.nameStart}) and search_document @@ ${search.name}::tsquery`
        : sql`search_document @@ ${search[tier]}::tsquery`;
    return sql`when ${condition} then ${sql.lit(index)}`;
  });
  return sql`select id, sort_name, status, case ${sql.join(branches, sql` `)} end as tier from users`;
}

function selectPage(
  database: Database,
  search: Placeholders<SearchValues>,
  candidates: RawBuilder<unknown>,
  order: RawBuilder<unknown>,
) {
  const { viewerId, onlyTier, cursorTier, cursorName, cursorId } = search;
  const ranked = sql<{ tier: number; id: string }>`(
    select tier, id from (${candidates}) as candidate
    where tier = coalesce(${onlyTier}::integer, tier)
      and (tier, sort_name, id) > (${cursorTier}::integer, ${cursorName}::text, ${cursorId}::uuid)
      and ${isMemberVisible(viewerId, 'candidate')}
    order by ${order} limit ${sql.lit(PAGE_SIZE + 1)}
  )`;
  return selectMembers(database, search)
    .innerJoin(ranked.as('ranked'), 'ranked.id', 'users.id')
    .select('ranked.tier')
    .orderBy('ranked.tier')
    .orderBy('users.sortName')
    .orderBy('users.id');
}

/** Sorts every match of `textQuery` in the GIN index. `offset 0` keeps other indexes out of the plan. */
export const selectByTextIndex = prepareQuery(
  (database, search: Placeholders<SearchValues & { textQuery: string }>) => {
    const candidates = sql`${selectCandidates(search)}
      where search_document @@ (select ${search.textQuery}::tsquery) offset 0`;
    return selectPage(database, search, candidates, sql`tier, sort_name, id`);
  },
);

type NameScan = { namePrefix: string; startName: unknown; maxRowCount: number | null };

/** Reads users in name order and stops as soon as it has a page of `onlyTier`. */
export const selectByNameIndex = prepareQuery(
  (database, search: Placeholders<SearchValues & NameScan>) => {
    const { namePrefix, startName, maxRowCount } = search;
    const candidates = sql`${selectCandidates(search)}
      where sort_name >= (select ${startName}::text) and sort_name < (select ${namePrefix}::text || chr(1114111))
      order by sort_name, id limit (select ${maxRowCount}::integer)`;
    return selectPage(database, search, candidates, sql`sort_name, id`);
  },
);
