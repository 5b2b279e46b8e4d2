import type { ViewerContext } from '#context';

import { selectConnectionState } from './state';

export async function exportUserData({ database, viewer, clock }: ViewerContext) {
  const perspective = { viewerId: viewer.id, now: clock.now() };
  return {
    connections: await database
      .selectFrom('connections as connection')
      .innerJoin('users', (join) =>
        join.on((eb) => eb('users.id', 'in', [eb.ref('fromId'), eb.ref('toId')])),
      )
      .leftJoinLateral(selectConnectionState(perspective, 'users.id').as('shown'), (join) =>
        join.onTrue(),
      )
      .select((eb) => [
        'users.id as memberId',
        'users.fullName',
        eb.fn.coalesce('shown.state', eb.val('declined')).as('state'),
        'connection.createdAt',
      ])
      .where((eb) => eb.or({ fromId: viewer.id, toId: viewer.id }))
      .where('users.id', '!=', viewer.id)
      // A decline is silent, so a sent request is listed only while the app shows it.
      .where((eb) => eb('shown.state', 'is not', null).or('toId', '=', viewer.id))
      .execute(),
  };
}
