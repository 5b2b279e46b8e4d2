import type { Connection } from '@reencuentro/contracts/connections';
import { buildPath, linkPaths } from '@reencuentro/contracts/links';

import { runInTransaction, type ViewerContext } from '#context';
import { createFieldError, requireFound } from '#http/api-error';
import { assertMemberVisible } from '#modules/members/profiles';
import { notifyMembers } from '#modules/notifications/delivery';

import { endConnection, lockPair, setIsWithdrawn } from './pairs';
import { isInWaitingPeriod } from './state';

const connectionColumns = ['id', 'fromId', 'toId', 'status', 'createdAt'] as const;

function selectLockedConnections({ database }: ViewerContext) {
  return database.selectFrom('connections').select(connectionColumns).forUpdate();
}

async function createRequest(context: ViewerContext, toId: string): Promise<Connection> {
  const { database, viewer, clock } = context;
  const connection = await database
    .insertInto('connections')
    .values({ fromId: viewer.id, toId, status: 'requested', createdAt: clock.now() })
    .returning(connectionColumns)
    .executeTakeFirstOrThrow();
  await notifyMembers(context, [toId], {
    category: 'connections',
    title: `${viewer.fullName} quiere conectar contigo`,
    body: 'Mira su perfil y responde a la solicitud.',
    targetRoute: linkPaths.connectionRequests,
    targetIds: [connection.id],
    actorId: viewer.id,
  });
  return connection;
}

async function saveResponse(
  context: ViewerContext,
  request: Connection,
  status: 'accepted' | 'declined',
): Promise<Connection> {
  const { database, viewer, clock } = context;
  await database
    .updateTable('connections')
    .set({ status, respondedAt: clock.now() })
    .where('id', '=', request.id)
    .execute();
  if (status === 'accepted') {
    await notifyMembers(context, [request.fromId], {
      category: 'connections',
      title: `${viewer.fullName} aceptó tu solicitud`,
      body: 'Ya está entre tus conexiones.',
      targetRoute: buildPath(linkPaths.member, { id: viewer.id }),
      targetIds: [request.id],
      actorId: viewer.id,
    });
  }
  return { ...request, status };
}

/** Idempotent: a pair has one connection, and asking again returns it. */
export function requestConnection(context: ViewerContext, toId: string): Promise<Connection> {
  const fromId = context.viewer.id;
  if (toId === fromId)
    throw createFieldError('self_connection', 'toId', "must not be the caller's id");
  const pair = [fromId, toId];

  return runInTransaction(context, async (context) => {
    const { database, clock } = context;
    await lockPair(database, pair);
    await assertMemberVisible(context, toId);
    const existing = await selectLockedConnections(context)
      .select(isInWaitingPeriod(clock.now()).as('isInWaitingPeriod'))
      .where('fromId', 'in', pair)
      .where('toId', 'in', pair)
      .executeTakeFirst();
    if (!existing) return createRequest(context, toId);

    const isOwnRequest = existing.fromId === fromId;
    if (existing.status === 'accepted') return existing;
    if (existing.status === 'requested') {
      return isOwnRequest ? existing : saveResponse(context, existing, 'accepted');
    }
    if (isOwnRequest && existing.isInWaitingPeriod) {
      await setIsWithdrawn(database, existing.id, false);
      return { ...existing, status: 'requested' };
    }
    await database.deleteFrom('connections').where('id', '=', existing.id).execute();
    return createRequest(context, toId);
  });
}

export function respondToConnection(
  context: ViewerContext,
  id: string,
  status: 'accepted' | 'declined',
): Promise<Connection> {
  return runInTransaction(context, async (context) => {
    const row = await selectLockedConnections(context)
      .where('id', '=', id)
      .where('toId', '=', context.viewer.id)
      .where('status', 'in', ['requested', status])
      .executeTakeFirst();
    const connection = requireFound(row, 'connection request', id);
    await assertMemberVisible(context, connection.fromId);
    return connection.status === status ? connection : saveResponse(context, connection, status);
  });
}

/** Cancels the viewer's own request, or removes an accepted connection from either side. */
export function deleteConnection(context: ViewerContext, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, viewer } = context;
    const row = await selectLockedConnections(context)
      .where('id', '=', id)
      .where((eb) =>
        eb.or([eb('fromId', '=', viewer.id), eb.and({ toId: viewer.id, status: 'accepted' })]),
      )
      .executeTakeFirst();
    await endConnection(database, requireFound(row, 'connection', id));
  });
}
