import type { Page } from '@reencuentro/contracts/common';
import type { Member } from '@reencuentro/contracts/members';
import { sql } from 'kysely';

import type { ViewerContext } from '#context';
import { fetchPage, type Keyset, mapPage } from '#http/pagination';
import { selectConnectedIds, selectConnectedMembers } from '#modules/connections/connected-members';

import { selectVisibleMembers } from './queries';
import { addPhotoUrl } from './summary';

// Being a classmate counts as much as this many mutual connections.
const CLASSMATE_SCORE = 2;
// These bound the work for members with thousands of connections.
const MAX_TRAVERSED_CONNECTIONS = 100;
const MAX_CANDIDATE_COUNT = 200;

const highestScoreFirst: Keyset<'score' | 'id'> = {
  direction: 'desc',
  columns: [
    { column: 'candidate.score', field: 'score', type: 'integer' },
    { column: 'candidate.id', field: 'id', type: 'uuid' },
  ],
};

/** Classmates and connections of connections with whom the viewer has no connection or request. */
export async function listSuggestedMembers(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<Page<Member>> {
  const { viewer } = context;
  const ownConnections = selectConnectedMembers(context)
    .select('users.id')
    .orderBy('users.id')
    .limit(MAX_TRAVERSED_CONNECTIONS);
  const candidates = sql<{ id: string; score: number }>`(
    select id, sum(score)::integer as score
    from (
      select indirect.id, 1 as score
      from ${ownConnections} as direct, lateral (
        select id from ${selectConnectedIds(sql.ref('direct.id'))} as connected
        limit ${MAX_TRAVERSED_CONNECTIONS}
      ) as indirect
      union all
      select id, ${sql.lit(CLASSMATE_SCORE)} from users
      where grad_year = ${viewer.gradYear} and status = 'approved'
    ) as scored
    where id <> ${viewer.id} and id not in ${selectConnectedIds(viewer.id)}
    group by id order by score desc, id desc limit ${MAX_CANDIDATE_COUNT}
  )`;
  const members = selectVisibleMembers(context)
    .innerJoin(candidates.as('candidate'), 'candidate.id', 'users.id')
    .select('candidate.score')
    .where('connection.id', 'is', null);
  return mapPage(await fetchPage(members, highestScoreFirst, cursor), (row) =>
    addPhotoUrl(context, row),
  );
}
