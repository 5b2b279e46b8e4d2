import type { Page } from '@reencuentro/contracts/common';
import type { ConnectionState, Member } from '@reencuentro/contracts/members';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import type { ViewerContext } from '#context';
import { createAlphabeticalKeyset, fetchPage, mapPage } from '#http/pagination';
import { type Perspective, selectConnectionState } from '#modules/connections/state';
import { isMemberVisible } from '#visibility/predicates';

import { addPhotoUrl } from './summary';

const alphabetical = createAlphabeticalKeyset('users');

/** Directory rows with their connection to the viewer. The caller restricts them to visible members. */
export function selectMembers(database: Database, perspective: Perspective) {
  return database
    .selectFrom('users')
    .leftJoinLateral(selectConnectionState(perspective, 'users.id').as('connection'), (join) =>
      join.onTrue(),
    )
    .select([
      'users.id',
      'users.fullName',
      'users.sortName',
      'users.gradYear',
      'users.role',
      'users.photoKey',
      'users.nickname',
      'users.nameAtSchool',
      'users.country',
      'users.city',
      'users.company',
      'users.career',
      'users.jobTitle',
      'connection.id as connectionId',
      sql<ConnectionState>`coalesce(connection.state, 'none')`.as('connectionState'),
    ]);
}

export function selectVisibleMembers({ database, viewer, clock }: ViewerContext) {
  return selectMembers(database, { viewerId: viewer.id, now: clock.now() }).where(
    isMemberVisible(viewer.id, 'users'),
  );
}

export async function fetchMembersByName(
  context: ViewerContext,
  members: ReturnType<typeof selectVisibleMembers>,
  cursor: string | undefined,
): Promise<Page<Member>> {
  return mapPage(await fetchPage(members, alphabetical, cursor), (row) =>
    addPhotoUrl(context, row),
  );
}
