import type { ViewerContext } from '#context';

/** The actions that the user took as an administrator or that concerned them, without the other party. */
export async function exportUserData({ database, viewer }: ViewerContext) {
  return {
    auditEntries: await database
      .selectFrom('auditEntries')
      .select((eb) => [
        'action',
        'createdAt',
        eb('actorId', 'is not distinct from', viewer.id).as('isOwnAction'),
      ])
      .where((eb) => eb.or({ actorId: viewer.id, targetUserId: viewer.id }))
      .orderBy('createdAt')
      .execute(),
  };
}
