import { type RawBuilder, sql } from 'kysely';

import type { ViewerContext } from '#context';
import { isMemberVisible, type UserIdOperand } from '#visibility/predicates';

/** A subquery whose `id` column lists the users connected to `userId`, visible or not. */
export function selectConnectedIds(userId: UserIdOperand): RawBuilder<string> {
  return sql`(
    select to_id as id from connections where from_id = ${userId} and status = 'accepted'
    union all
    select from_id from connections where to_id = ${userId} and status = 'accepted'
  )`;
}

/** A query over the `users` rows of the viewer's accepted, visible connections. */
export function selectConnectedMembers({ database, viewer }: ViewerContext) {
  return database
    .selectFrom('users')
    .where('users.id', 'in', selectConnectedIds(viewer.id))
    .where(isMemberVisible(viewer.id, 'users'));
}
