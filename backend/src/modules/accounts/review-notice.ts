// Administrators have one notification about the review queue, replaced at most once an hour.
import { linkPaths } from '@reencuentro/contracts/links';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';

import { acquireTransactionLock } from '#adapters/database/locks';
import { enqueueJob, type Job } from '#adapters/job-queue';
import { type AppContext, runInTransaction } from '#context';
import { notifyMembers } from '#modules/notifications/delivery';
import { enqueueMail } from '#modules/notifications/mail';

import { countWaitingReviews } from './queries';

const NOTICE_INTERVAL_HOURS = 1;
// The queue is no row, so a fixed id stands for it among a notification's targets.
const QUEUE_TARGET_ID = '5f0c1a52-7d1e-4b6a-9c53-0e8a41d2b7f1';
const isReviewNotice = sql<boolean>`target_ids @> array[${QUEUE_TARGET_ID}::uuid]`;

/** When the interval since the last notice ends; undefined if it has ended. */
async function getNextNoticeTime({ database, clock }: AppContext): Promise<Date | undefined> {
  const notice = await database
    .selectFrom('notifications')
    .select('createdAt')
    .where(isReviewNotice)
    .executeTakeFirst();
  const nextTime = notice && addHours(notice.createdAt, NOTICE_INTERVAL_HOURS);
  return nextTime && nextTime > clock.now() ? nextTime : undefined;
}

function describeCount(count: number, subject: string): string | false {
  return count > 0 && `${count} ${count === 1 ? 'solicitud' : 'solicitudes'} de ${subject}`;
}

async function sendReviewNotice(context: AppContext): Promise<void> {
  const { database } = context;
  await acquireTransactionLock(database, 'review_notice');
  if (await getNextNoticeTime(context)) return scheduleReviewNotice(context);
  const { pendingCount, changeRequestCount } = await countWaitingReviews(database);
  const counts = [
    describeCount(pendingCount, 'ingreso'),
    describeCount(changeRequestCount, 'cambio de datos'),
  ].filter(Boolean);
  if (counts.length === 0) return;

  const admins = await database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('status', '=', 'approved')
    .execute();
  const adminIds = admins.map(({ id }) => id);
  const title = 'Hay solicitudes por revisar';
  const body = `Tienes ${counts.join(' y ')}.`;
  const targetRoute =
    pendingCount > 0 ? linkPaths.approvals : `${linkPaths.approvals}?queue=changes`;
  await database.deleteFrom('notifications').where(isReviewNotice).execute();
  await notifyMembers(context, adminIds, {
    category: 'account',
    title,
    body,
    targetRoute,
    targetIds: [QUEUE_TARGET_ID],
  });
  const paragraphs = [body, new URL(targetRoute, context.config.PUBLIC_URL).href];
  for (const id of adminIds) await enqueueMail(context, id, { subject: title, paragraphs });
}

export const sendReviewNoticeJob: Job = {
  name: 'send_review_notice',
  run: (context) => runInTransaction(context, sendReviewNotice),
};

/** Call when an application or a change request joins the queue. */
export async function scheduleReviewNotice(context: AppContext): Promise<void> {
  await enqueueJob(context, sendReviewNoticeJob, undefined, {
    jobKey: sendReviewNoticeJob.name,
    runAt: await getNextNoticeTime(context),
  });
}
