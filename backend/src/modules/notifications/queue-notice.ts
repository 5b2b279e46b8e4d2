// Administrators have one notification for each work queue, replaced at most once an hour.
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';

import { acquireTransactionLock } from '#adapters/database/locks';
import { enqueueJob, type Job } from '#adapters/job-queue';
import { type AppContext, runInTransaction } from '#context';

import { type NewNotification, notifyMembers } from './delivery';
import { enqueueMail } from './mail';

const NOTICE_INTERVAL_HOURS = 1;

type NoticeContent = Pick<NewNotification, 'title' | 'body' | 'targetRoute'>;

interface WorkQueue {
  jobName: string;
  /** A queue is no row, so a fixed UUID stands for it among a notification's targets. */
  targetId: string;
  /** Undefined while the queue is empty. */
  describeQueue: (context: AppContext) => Promise<NoticeContent | undefined>;
}

async function notifyAdmins(context: AppContext, targetId: string, content: NoticeContent) {
  const admins = await context.database
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ role: 'admin', status: 'approved' }))
    .execute();
  const adminIds = admins.map(({ id }) => id);
  await notifyMembers(context, adminIds, {
    ...content,
    category: 'account',
    targetIds: [targetId],
  });
  const paragraphs = [content.body, `${context.config.PUBLIC_URL}${content.targetRoute}`];
  for (const id of adminIds) await enqueueMail(context, id, { subject: content.title, paragraphs });
}

/** The module registers `job`, and calls `scheduleNotice` whenever an item joins the queue. */
export function createQueueNotice({ jobName, targetId, describeQueue }: WorkQueue) {
  const isNotice = sql<boolean>`target_ids @> array[${targetId}::uuid]`;

  /** When the interval since the last notice ends; undefined if it has ended. */
  async function getNextNoticeTime({ database, clock }: AppContext): Promise<Date | undefined> {
    const notice = await database
      .selectFrom('notifications')
      .select('createdAt')
      .where(isNotice)
      .executeTakeFirst();
    const nextTime = notice && addHours(notice.createdAt, NOTICE_INTERVAL_HOURS);
    return nextTime && nextTime > clock.now() ? nextTime : undefined;
  }

  async function scheduleNotice(context: AppContext): Promise<void> {
    const runAt = await getNextNoticeTime(context);
    await enqueueJob(context, job, undefined, { jobKey: jobName, runAt });
  }

  async function sendNotice(context: AppContext): Promise<void> {
    await acquireTransactionLock(context.database, jobName);
    if (await getNextNoticeTime(context)) return scheduleNotice(context);
    const content = await describeQueue(context);
    if (!content) return;
    await context.database.deleteFrom('notifications').where(isNotice).execute();
    await notifyAdmins(context, targetId, content);
  }

  const job: Job = { name: jobName, run: (context) => runInTransaction(context, sendNotice) };
  return { job, scheduleNotice };
}
