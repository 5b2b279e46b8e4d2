import type {
  ManagedUser,
  Overview,
  UserFilters,
  UserListQuery,
} from '@reencuentro/contracts/admin-users';
import type { Page } from '@reencuentro/contracts/common';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import type { AppContext, ViewerContext } from '#context';
import {
  createAlphabeticalKeyset,
  createChronologicalKeyset,
  fetchPage,
  isolateSearch,
  type Keyset,
  mapPage,
} from '#http/pagination';
import { hasChangeRequest, selectUsers } from '#modules/accounts/queries';
import { matchesName } from '#modules/members/search-document';
import { addPhotoUrl } from '#modules/members/summary';
import { matchStrength, recordMatch, refreshMatches } from '#modules/student-records/matches';
import { countRecords } from '#modules/student-records/service';

export const userKeysets: Record<UserListQuery['sort'], Keyset<'id' | 'createdAt' | 'sortName'>> = {
  createdAt: createChronologicalKeyset('users', 'asc'),
  name: createAlphabeticalKeyset('users'),
};

function searchUsers(database: Database, q: string | undefined) {
  const query = selectUsers(database).select('users.sortName');
  if (!q) return query;
  return isolateSearch(query).where((eb) =>
    eb.or([
      matchesName('users', q),
      sql<boolean>`starts_with(users.email, ${q.toLowerCase()})`,
      eb('memberNumber', '=', q),
      eb('studentId', '=', q),
      ...(/^\d{4}$/.test(q) ? [eb('gradYear', '=', Number(q))] : []),
    ]),
  );
}

export function selectFilteredUsers(database: Database, filters: UserFilters) {
  const { status, role, q } = filters;
  let query = database.selectFrom(searchUsers(database, q).as('users')).selectAll();
  if (status) query = query.where('status', '=', status);
  if (role) query = query.where('role', '=', role);
  if (filters.hasChangeRequest !== undefined)
    query = query.where(hasChangeRequest, '=', filters.hasChangeRequest);
  return query;
}

export async function listUsers(
  context: ViewerContext,
  { match, sort, cursor, ...filters }: UserListQuery,
): Promise<Page<ManagedUser>> {
  await refreshMatches(context.database);
  let query = selectFilteredUsers(context.database, filters).select(recordMatch.as('recordMatch'));
  if (match) query = query.where(matchStrength, '=', match);
  return mapPage(await fetchPage(query, userKeysets[sort], cursor), (user) =>
    addPhotoUrl(context, user),
  );
}

export async function getOverview(context: AppContext): Promise<Overview> {
  const [groups, recordCount] = await Promise.all([
    context.database
      .selectFrom('users')
      .select((eb) => ['status', 'gradYear', eb.fn.countAll<number>().as('memberCount')])
      .groupBy(['status', 'gradYear'])
      .orderBy('status')
      .orderBy('gradYear')
      .execute(),
    countRecords(context),
  ]);
  const approvedGroups = groups.filter(({ status }) => status === 'approved');
  const sumMembers = (rows: typeof groups) => rows.reduce((sum, row) => sum + row.memberCount, 0);
  return {
    recordCount,
    memberCount: sumMembers(approvedGroups),
    suspendedCount: sumMembers(groups.filter(({ status }) => status === 'suspended')),
    membersByGradYear: approvedGroups.flatMap(({ gradYear, memberCount }) =>
      gradYear === null ? [] : { gradYear, memberCount },
    ),
  };
}
