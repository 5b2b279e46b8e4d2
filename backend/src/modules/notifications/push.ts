import type { PushToken } from '@reencuentro/contracts/notifications';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { enqueueJob, type Job } from '#adapters/job-queue';
import { MAX_TOKENS_PER_PUSH } from '#adapters/push-sender';
import { runInTransaction, type ViewerContext } from '#context';
import { isNotificationVisible } from '#visibility/predicates';

/** Takes the token from any other session, so that a shared phone gets only its current user's pushes. */
export function savePushToken(
  context: ViewerContext,
  { token, platform }: PushToken,
): Promise<void> {
  return runInTransaction(context, async ({ database, viewer: { sessionId } }) => {
    await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await database
      .insertInto('pushTokens')
      .values({ token, platform, sessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ platform, sessionId }))
      .execute();
  });
}

/** The devices that should get the notification now. */
function selectDevices(database: Database, notificationId: string) {
  return (
    database
      .selectFrom('notifications')
      .crossJoin('users')
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
      .leftJoin('mutedCategories as muted', (join) =>
        join
          .onRef('muted.userId', '=', 'users.id')
          .onRef('muted.category', '=', 'notifications.category'),
      )
      .select(['pushTokens.sessionId', 'token', 'platform'])
      .where('notifications.id', '=', notificationId)
      .where(isNotificationVisible(sql.ref('users.id')))
      // Not a join: a new notification has no statistics, and each batch would walk all its recipients.
      .where(
        sql<boolean>`(select read_at is null from notification_recipients where notification_id = notifications.id and user_id = users.id)`,
      )
      .where('muted.userId', 'is', null)
      .where((eb) =>
        eb('users.status', '=', 'approved').or('notifications.category', '=', 'account'),
      )
  );
}

export const sendPushBatchJob: Job<{ notificationId: string; sessionIds: string[] }> = {
  name: 'send_push_batch',
  isBulk: true,
  async run(context, { notificationId, sessionIds }) {
    const { database, pushSender } = context;
    const content = await database
      .selectFrom('notifications')
      .select(['id', 'category', 'title', 'body', 'targetRoute'])
      .where('id', '=', notificationId)
      .executeTakeFirst();
    const devices = await selectDevices(database, notificationId)
      .where('sessions.id', '=', sql<string>`any(${sessionIds})`)
      .execute();
    if (!pushSender || !content || devices.length === 0) return;

    const failures = await pushSender.sendPush(content, devices);
    const invalidTokens = failures
      .filter(({ isTokenInvalid }) => isTokenInvalid)
      .map(({ token }) => token);
    if (invalidTokens.length > 0)
      await database.deleteFrom('pushTokens').where('token', 'in', invalidTokens).execute();

    const unreachedDevices = devices.filter((device) =>
      failures.some(({ token, isTokenInvalid }) => token === device.token && !isTokenInvalid),
    );
    if (unreachedDevices.length === devices.length)
      throw new Error(`push failed for all ${devices.length} devices`);
    // A smaller batch retries the rest, so that no reached device gets the push twice.
    if (unreachedDevices.length > 0) {
      await enqueueJob(context, sendPushBatchJob, {
        notificationId,
        sessionIds: unreachedDevices.map(({ sessionId }) => sessionId),
      });
    }
  },
};

export const startPushJob: Job<{ notificationId: string }> = {
  name: 'start_push',
  run: (context, { notificationId }) =>
    runInTransaction(context, async (context) => {
      // Each batch checks its recipients when it is sent.
      const devices = await context.database
        .selectFrom('notificationRecipients as recipient')
        .innerJoin('sessions', 'sessions.userId', 'recipient.userId')
        .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
        .select('sessionId')
        .where('notificationId', '=', notificationId)
        .execute();
      for (let offset = 0; offset < devices.length; offset += MAX_TOKENS_PER_PUSH) {
        const sessionIds = devices
          .slice(offset, offset + MAX_TOKENS_PER_PUSH)
          .map(({ sessionId }) => sessionId);
        await enqueueJob(context, sendPushBatchJob, { notificationId, sessionIds });
      }
    }),
};
