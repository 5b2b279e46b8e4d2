import { endsBeforeStart, type NewEvent, type SchoolEvent } from '@reencuentro/contracts/events';

import { runInTransaction, type ViewerContext } from '#context';
import { createFieldError } from '#http/api-error';
import { createResource } from '#http/idempotency';
import { replaceMedia } from '#modules/media/service';

import { announceEvent, notifyInterestedMembers, scheduleReminder } from './notifications';
import { type EventRow, getEvent, isEventPast, lockEventRow } from './queries';

/** A change of the capacity or the cover notifies nobody. */
const ANNOUNCED_FIELDS = ['title', 'startsAt', 'endsAt', 'place', 'description'] as const;
const CANCELLATION_HEADING = 'Evento cancelado';

function describeCover(eventId: string) {
  return { targetId: eventId, fieldName: 'coverKey', belongsToSchool: true };
}

function saveRevision(
  { database }: ViewerContext,
  { id, revision }: EventRow,
  changes: Partial<EventRow>,
): Promise<EventRow> {
  return database
    .updateTable('events')
    .set({ ...changes, revision: revision + 1 })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createEvent(context: ViewerContext, fields: NewEvent): Promise<SchoolEvent> {
  const eventId = await createResource(context, async (context, id) => {
    await replaceMedia(context, null, fields.coverKey, describeCover(id));
    const event = await context.database
      .insertInto('events')
      .values({ ...fields, id, createdAt: context.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!isEventPast(context, event)) await announceEvent(context, event);
    await scheduleReminder(context, event);
  });
  return getEvent(context, eventId);
}

export function updateEvent(
  context: ViewerContext,
  eventId: string,
  changes: Partial<NewEvent>,
): Promise<SchoolEvent> {
  return runInTransaction(context, async (context) => {
    const previousEvent = await lockEventRow(context, eventId);
    if (endsBeforeStart({ ...previousEvent, ...changes })) {
      throw createFieldError('event_ends_before_start', 'endsAt', 'must be after startsAt');
    }
    await replaceMedia(context, previousEvent.coverKey, changes.coverKey, describeCover(eventId));
    const event = await saveRevision(context, previousEvent, changes);
    const hasChanged = ANNOUNCED_FIELDS.some((field) => event[field] !== previousEvent[field]);
    if (hasChanged && !event.isCancelled && !isEventPast(context, event)) {
      await notifyInterestedMembers(context, event, 'Evento actualizado');
    }
    await scheduleReminder(context, event);
    return getEvent(context, eventId);
  });
}

export function cancelEvent(context: ViewerContext, eventId: string): Promise<SchoolEvent> {
  return runInTransaction(context, async (context) => {
    const event = await lockEventRow(context, eventId);
    if (!event.isCancelled) {
      await saveRevision(context, event, { isCancelled: true });
      if (!isEventPast(context, event))
        await notifyInterestedMembers(context, event, CANCELLATION_HEADING);
    }
    return getEvent(context, eventId);
  });
}

export function deleteEvent(context: ViewerContext, eventId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const event = await lockEventRow(context, eventId);
    // The event's notifications are deleted with it, an unread cancellation too; this one outlives it.
    if (!isEventPast(context, event)) {
      await notifyInterestedMembers(context, event, CANCELLATION_HEADING, {
        targetRoute: '/events',
        targetIds: [],
      });
    }
    await context.database.deleteFrom('events').where('id', '=', eventId).execute();
  });
}
