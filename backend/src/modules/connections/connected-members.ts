import type { ViewerContext } from '#context';
import { isMemberVisible } from '#visibility/predicates';

/** A query over the `users` rows of the viewer's accepted, visible connections. */
export function selectConnectedMembers({ database, viewer }: ViewerContext) {
  const acceptedConnections = database.selectFrom('connections').where('status', '=', 'accepted');
  const connectedIds = acceptedConnections
    .select('toId as id')
    .where('fromId', '=', viewer.id)
    .unionAll(acceptedConnections.select('fromId as id').where('toId', '=', viewer.id));
  return database
    .selectFrom('users')
    .where('users.id', 'in', connectedIds)
    .where(isMemberVisible(viewer.id, 'users'));
}
