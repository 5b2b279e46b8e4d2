import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import { subHours } from 'date-fns/subHours';

import { enqueueJob, type Job } from '#adapters/job-queue';
import { type AppContext, runInTransaction } from '#context';
import {
  type NewNotification,
  notifyEveryone,
  notifyMembers,
} from '#modules/notifications/delivery';
import { formatSchoolTime } from '#modules/school/time';

import type { EventRow } from './queries';

const REMINDER_LEAD_HOURS = 24;

// Every recipient reads the same text, wherever they live, so it names the time zone.
function createNotification(
  context: AppContext,
  { id, title, startsAt, place }: EventRow,
  heading: string,
): NewNotification {
  const startText = formatSchoolTime(context, startsAt, "EEEE d 'de' MMMM, HH:mm");
  return {
    category: 'events',
    title: `${heading}: ${title}`,
    body: `El ${startText} (hora del colegio) · ${place}`,
    targetRoute: buildPath(linkPaths.event, { id }),
    targetIds: [id],
  };
}

export function announceEvent(context: AppContext, event: EventRow): Promise<void> {
  return notifyEveryone(context, createNotification(context, event, 'Nuevo evento'));
}

/** Notifies the members who answered `going` or `maybe`. */
export function notifyInterestedMembers(
  context: AppContext,
  event: EventRow,
  heading: string,
  target?: Pick<NewNotification, 'targetRoute' | 'targetIds'>,
): Promise<void> {
  const recipients = context.database
    .selectFrom('rsvps')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('answer', '<>', 'no');
  return notifyMembers(context, recipients, {
    ...createNotification(context, event, heading),
    ...target,
  });
}

export const sendEventReminderJob: Job<Pick<EventRow, 'id' | 'startsAt'>> = {
  name: 'send_event_reminder',
  run: (context, { id, startsAt }) =>
    runInTransaction(context, async (context) => {
      // Matches nothing once the event has moved, started or been cancelled, or on a second run.
      const event = await context.database
        .updateTable('events')
        .set({ remindedStartsAt: startsAt })
        .where('id', '=', id)
        .where('startsAt', '=', startsAt)
        .where('startsAt', '>', context.clock.now().toISOString())
        .where('isCancelled', '=', false)
        .where('remindedStartsAt', 'is distinct from', startsAt)
        .returningAll()
        .executeTakeFirst();
      if (event) await notifyInterestedMembers(context, event, 'Recordatorio');
    }),
};

export async function scheduleReminder(
  context: AppContext,
  { id, startsAt }: EventRow,
): Promise<void> {
  const runAt = subHours(startsAt, REMINDER_LEAD_HOURS);
  if (runAt <= context.clock.now()) return;
  await enqueueJob(
    context,
    sendEventReminderJob,
    { id, startsAt },
    { runAt, jobKey: `event_reminder:${id}` },
  );
}
