// Results are ranked in tiers, and by name within a tier. Each tier is one branch of a UNION ALL,
// which PostgreSQL leaves unexecuted once the earlier branches have filled the page.
import { PAGE_SIZE } from '@reencuentro/contracts/common';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { type Placeholders, prepareQuery } from '#adapters/database/prepared';
import { isMemberVisible } from '#visibility/predicates';

import { selectMembers } from './queries';

const TIERS = {
  nameStart: 0,
  name: 1,
  anyField: 2,
  correctedPhrase: 3,
  correctedName: 4,
  correctedAnyField: 5,
};

type SearchValues = {
  viewerId: string;
  now: Date;
  cursorTier: unknown;
  cursorName: unknown;
  cursorId: unknown;
  /** The tsquery of the typed words in any field, with the filters. */
  anyField: string;
};

interface Tier {
  rank: number;
  /** What the tier's index finds. */
  condition: RawBuilder<boolean>;
  /** The rows that an earlier tier returns. */
  exclusion?: RawBuilder<boolean>;
}

type Search = Placeholders<SearchValues>;

const ROW_LIMIT = sql.lit(PAGE_SIZE + 1);
const SAMPLE_SIZE = sql.lit(300);
const CANDIDATE_COLUMNS = sql`id, sort_name, status, search_document`;

// A subquery hides a value from the planner, so that PostgreSQL settles on one reusable plan.
function matchesQuery(textQuery: RawBuilder<string>): RawBuilder<boolean> {
  return sql`search_document @@ (select ${textQuery}::tsquery)`;
}

function selectStartName({ cursorTier, cursorName }: Search, rank: number): RawBuilder<string> {
  return sql`(select case when ${cursorTier}::integer = ${sql.lit(rank)} then ${cursorName}::text else '' end)`;
}

/** The next page of a tier among `candidates`. */
function selectTierPage(
  { viewerId, cursorTier, cursorName, cursorId }: Search,
  { rank, exclusion = sql`false` }: Tier,
  candidates: RawBuilder<unknown>,
  condition: RawBuilder<boolean> = sql`true`,
) {
  const tier = sql.lit(rank);
  return sql`(
    select ${tier} as tier, id from (${candidates}) as candidate
    where (select ${cursorTier}::integer) <= ${tier} and ${condition} and not (${exclusion})
      and (${tier}, sort_name, id) > ((select ${cursorTier}::integer), ${cursorName}::text, ${cursorId}::uuid)
      and ${isMemberVisible(viewerId, 'candidate')}
    order by sort_name, id limit ${ROW_LIMIT}
  )`;
}

/** Sorts every match of the GIN index. `offset 0` rules out a scan of all users in name order. */
function selectIndexedTier(search: Search, tier: Tier) {
  const matches = sql`select ${CANDIDATE_COLUMNS} from users where ${tier.condition} offset 0`;
  return selectTierPage(search, tier, matches);
}

/**
 * For words that a large share of the school has, such as its city: if the next few users in name
 * order fill the page, the other matches are never read.
 */
function selectSampledTier(search: Search, tier: Tier) {
  const nextUsers = sql`
    select ${CANDIDATE_COLUMNS} from users where sort_name >= ${selectStartName(search, tier.rank)}
    order by sort_name, id limit ${SAMPLE_SIZE}`;
  return sql`(
    with sample as ${selectTierPage(search, tier, nextUsers, tier.condition)}
    select * from sample where (select count(*) from sample) = ${ROW_LIMIT}
    union all
    select * from ${selectIndexedTier(search, tier)} as page
    where (select count(*) from sample) < ${ROW_LIMIT}
  )`;
}

function selectRankedMembers(database: Database, search: Search, tiers: RawBuilder<unknown>[]) {
  const ranked = sql<{ tier: number; id: string }>`(
    ${sql.join(tiers, sql` union all `)} limit ${ROW_LIMIT}
  )`;
  return selectMembers(database, search)
    .innerJoin(ranked.as('ranked'), 'ranked.id', 'users.id')
    .select('ranked.tier')
    .orderBy('ranked.tier')
    .orderBy('users.sortName')
    .orderBy('users.id');
}

export const selectExactMatches = prepareQuery(
  (database, search: Search & Placeholders<{ nameStart: string; name: string }>) => {
    const { nameStart, name, anyField } = search;
    const hasNameStart = sql`sort_name >= (select ${nameStart}::text)
      and sort_name < (select ${nameStart}::text || chr(1114111))`;
    const firstTier = {
      rank: TIERS.nameStart,
      condition: sql<boolean>`${hasNameStart} and ${matchesQuery(name)}`,
    };
    const usersWithNameStart = sql`
      select ${CANDIDATE_COLUMNS} from users
      where ${hasNameStart} and sort_name >= ${selectStartName(search, firstTier.rank)}`;
    return selectRankedMembers(database, search, [
      // `is true` keeps this tier on the name index, which is already in order.
      selectTierPage(search, firstTier, usersWithNameStart, sql`(${matchesQuery(name)}) is true`),
      selectIndexedTier(search, {
        rank: TIERS.name,
        condition: matchesQuery(name),
        exclusion: firstTier.condition,
      }),
      selectSampledTier(search, {
        rank: TIERS.anyField,
        condition: matchesQuery(anyField),
        exclusion: matchesQuery(name),
      }),
    ]);
  },
);

type CorrectedQueries = Record<'correctedPhrase' | 'correctedName' | 'correctedAnyField', string>;

export const selectCorrectedMatches = prepareQuery(
  (database, search: Search & Placeholders<CorrectedQueries>) => {
    const { anyField, correctedPhrase, correctedName, correctedAnyField } = search;
    const isExactMatch = matchesQuery(anyField);
    return selectRankedMembers(database, search, [
      selectIndexedTier(search, {
        rank: TIERS.correctedPhrase,
        condition: matchesQuery(correctedPhrase),
        exclusion: isExactMatch,
      }),
      selectIndexedTier(search, {
        rank: TIERS.correctedName,
        condition: matchesQuery(correctedName),
        exclusion: sql`${isExactMatch} or ${matchesQuery(correctedPhrase)}`,
      }),
      selectSampledTier(search, {
        rank: TIERS.correctedAnyField,
        condition: matchesQuery(correctedAnyField),
        exclusion: sql`${isExactMatch} or ${matchesQuery(correctedName)}`,
      }),
    ]);
  },
);
