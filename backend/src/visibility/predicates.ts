// The one definition of who may see a member or an item.
import { type Expression, type RawBuilder, sql } from 'kysely';

/** A user id: a value, a placeholder of a prepared query, or a column. */
export type UserIdOperand = string | Expression<string>;

/** True unless `viewerId` and the user in `userIdColumn` have a block in either direction. */
function isNotBlocked(viewerId: UserIdOperand, userIdColumn: string): RawBuilder<boolean> {
  // The array does not depend on the row, so PostgreSQL computes it once per query.
  return sql`${sql.ref(userIdColumn)} <> all (array(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  ))`;
}

/** The `users` row aliased `userAlias` is approved and has no block with the viewer. */
export function isMemberVisible(viewerId: UserIdOperand, userAlias: string): RawBuilder<boolean> {
  return sql`(${sql.ref(`${userAlias}.status`)} = 'approved' and ${isNotBlocked(viewerId, `${userAlias}.id`)})`;
}

/** The row aliased `contentAlias` has not been hidden by a moderator. */
export function isNotHidden(contentAlias: string): RawBuilder<boolean> {
  return sql`not ${sql.ref(`${contentAlias}.hidden`)}`;
}

/** The row aliased `contentAlias` is not hidden and its author, joined as `authorAlias`, is visible. */
export function isContentVisible(
  viewerId: UserIdOperand,
  contentAlias: string,
  authorAlias: string,
): RawBuilder<boolean> {
  return sql`(${isNotHidden(contentAlias)} and ${isMemberVisible(viewerId, authorAlias)})`;
}

/** The `notifications` row is not hidden, and its actor, if it has one, is visible. */
export function isNotificationVisible(viewerId: UserIdOperand): RawBuilder<boolean> {
  // A scalar subquery looks up each actor by key, where a join may hash every user.
  return sql`(${isNotHidden('notifications')} and (notifications.actor_id is null or (
    select ${isMemberVisible(viewerId, 'actor')} from users as actor where actor.id = notifications.actor_id
  )))`;
}
