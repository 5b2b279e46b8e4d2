// The one path by which every domain notifies members.
import type { PushContent } from '@reencuentro/contracts/notifications';
import { truncateText } from '@reencuentro/contracts/text';
import { type Expression, sql, type SqlBool } from 'kysely';

import { enqueueJob, type Job } from '#adapters/job-queue';
import { type AppContext, runInTransaction } from '#context';
import { isMemberVisible } from '#visibility/predicates';

import { enqueueMail } from './mail';
import { startPushJob } from './push';

const MAX_BODY_LENGTH = 160;

/** When the context has a viewer, that member caused the notification and does not receive it. */
type SenderContext = AppContext & { viewer?: { id: string } };

export interface NewNotification extends Omit<PushContent, 'id'> {
  /**
   * The rows that it is about. It is deleted or hidden with any of them, provided that their tables
   * have the `propagate_target_change` trigger.
   */
  targetIds: string[];
  /**
   * The member whose name or words it shows; it disappears when that member is blocked, suspended or
   * deleted. Leave it out for the school's own announcements.
   */
  actorId?: string;
}

async function insertNotification(
  { database, clock }: AppContext,
  notification: NewNotification,
): Promise<string> {
  const body = truncateText(notification.body.replace(/\s+/g, ' ').trim(), MAX_BODY_LENGTH);
  const { id } = await database
    .insertInto('notifications')
    .values({ ...notification, body, createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Repeating it adds no recipient twice. `isRecipient` may refer to `users` and `notifications`. */
async function addRecipients(
  context: AppContext,
  notificationId: string,
  isRecipient: Expression<SqlBool>,
): Promise<void> {
  const { numInsertedOrUpdatedRows } = await context.database
    .insertInto('notificationRecipients')
    .columns(['notificationId', 'userId', 'createdAt'])
    .expression((eb) =>
      eb
        .selectFrom(['notifications', 'users'])
        .select([
          'notifications.id as notificationId',
          'users.id as userId',
          'notifications.createdAt',
        ])
        .where('notifications.id', '=', notificationId)
        .where(isRecipient),
    )
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows && context.pushSender)
    await enqueueJob(context, startPushJob, { notificationId });
}

interface Exclusions {
  senderId?: string;
  actorId?: string;
}

function isEligibleMember({ senderId, actorId }: Exclusions): Expression<SqlBool> {
  return sql`${isMemberVisible(sql`${actorId ?? null}::uuid`, 'users')} and users.id is distinct from ${senderId ?? null}`;
}

/** Notifies the approved members among `recipients`: ids, or a query that selects one id column. */
export async function notifyMembers(
  context: SenderContext,
  recipients: string[] | Expression<unknown>,
  notification: NewNotification,
): Promise<void> {
  const senderId = context.viewer?.id;
  if (Array.isArray(recipients) && recipients.every((id) => id === senderId)) return;
  const isListed = Array.isArray(recipients)
    ? sql`users.id = any(${recipients})`
    : sql`users.id in ${recipients}`;
  const isEligible = isEligibleMember({ senderId, actorId: notification.actorId });
  await runInTransaction(context, async (context) => {
    await addRecipients(
      context,
      await insertNotification(context, notification),
      sql`${isListed} and ${isEligible}`,
    );
  });
}

export const fanOutNotificationJob: Job<Exclusions & { notificationId: string }> = {
  name: 'fan_out_notification',
  run: (context, { notificationId, ...exclusions }) =>
    runInTransaction(context, (context) =>
      addRecipients(context, notificationId, isEligibleMember(exclusions)),
    ),
};

/** Notifies every approved member. A job adds the recipients, so the caller returns at once. */
export function notifyEveryone(
  context: SenderContext,
  notification: NewNotification,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await enqueueJob(context, fanOutNotificationJob, {
      notificationId: await insertNotification(context, notification),
      senderId: context.viewer?.id,
      actorId: notification.actorId,
    });
  });
}

/** Tells a user, in any status, about their own account: in the app, by push and by e-mail. */
export function notifyAccountOwner(
  context: AppContext,
  userId: string,
  content: Pick<NewNotification, 'title' | 'body' | 'targetRoute'>,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const notificationId = await insertNotification(context, {
      ...content,
      category: 'account',
      targetIds: [userId],
    });
    await addRecipients(context, notificationId, sql`users.id = ${userId}`);
    await enqueueMail(context, userId, { subject: content.title, paragraphs: [content.body] });
  });
}
