import { type Connection, CONNECTION_RETRY_DAYS } from '@reencuentro/contracts/connections';
import { addDays } from 'date-fns/addDays';

import { acquireTransactionLock } from '#adapters/database/locks';
import { runInTransaction, type ViewerContext } from '#context';
import { createFieldError, requireFound } from '#http/api-error';
import { isMemberVisible } from '#visibility/predicates';

const connectionColumns = ['id', 'fromId', 'toId', 'status', 'createdAt', 'respondedAt'] as const;

async function assertMemberVisible({ database, viewer }: ViewerContext, id: string): Promise<void> {
  const member = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .where(isMemberVisible(viewer.id, 'users'))
    .executeTakeFirst();
  requireFound(member, 'member', id);
}

function saveResponse(
  { database, clock }: ViewerContext,
  id: string,
  status: 'accepted' | 'declined',
) {
  return database
    .updateTable('connections')
    .set({ status, respondedAt: clock.now() })
    .where('id', '=', id)
    .returning(connectionColumns)
    .executeTakeFirstOrThrow();
}

/** Idempotent: a pair has one connection, and asking again returns it. */
export function requestConnection(context: ViewerContext, toId: string): Promise<Connection> {
  const fromId = context.viewer.id;
  if (toId === fromId)
    throw createFieldError('self_connection', 'toId', "must not be the caller's id");
  const pair = [fromId, toId].sort();

  return runInTransaction(context, async (context) => {
    const { database, clock } = context;
    await acquireTransactionLock(database, `connection:${pair.join(':')}`);
    await assertMemberVisible(context, toId);
    const existing = await database
      .selectFrom('connections')
      .select(connectionColumns)
      .where('fromId', 'in', pair)
      .where('toId', 'in', pair)
      .executeTakeFirst();

    if (existing?.status === 'accepted') return existing;
    if (existing?.status === 'requested') {
      return existing.fromId === fromId ? existing : saveResponse(context, existing.id, 'accepted');
    }
    if (existing) {
      const retryAt = addDays(existing.respondedAt ?? existing.createdAt, CONNECTION_RETRY_DAYS);
      if (existing.fromId === fromId && clock.now() < retryAt)
        return { ...existing, status: 'requested' };
      await database.deleteFrom('connections').where('id', '=', existing.id).execute();
    }
    return database
      .insertInto('connections')
      .values({ fromId, toId, status: 'requested', createdAt: clock.now() })
      .returning(connectionColumns)
      .executeTakeFirstOrThrow();
  });
}

export function respondToConnection(
  context: ViewerContext,
  id: string,
  status: 'accepted' | 'declined',
): Promise<Connection> {
  return runInTransaction(context, async (context) => {
    const row = await context.database
      .selectFrom('connections')
      .select(connectionColumns)
      .where('id', '=', id)
      .where('toId', '=', context.viewer.id)
      .where('status', 'in', ['requested', status])
      .forUpdate()
      .executeTakeFirst();
    const connection = requireFound(row, 'connection request', id);
    await assertMemberVisible(context, connection.fromId);
    return connection.status === status ? connection : saveResponse(context, id, status);
  });
}
