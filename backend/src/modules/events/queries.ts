import type { Page } from '@reencuentro/contracts/common';
import type { EventPeriod, SchoolEvent } from '@reencuentro/contracts/events';
import type { Selectable } from 'kysely';

import type { DB } from '#adapters/database/schema.generated';
import type { AppContext, ViewerContext } from '#context';
import { ApiError, requireFound } from '#http/api-error';
import { createInstantKeyset, fetchPage, mapPage } from '#http/pagination';
import { addMediaUrl, type MediaRow, selectMedia } from '#modules/media/service';

export type EventRow = Selectable<DB['events']>;

export function isEventPast({ clock }: AppContext, { endsAt }: EventRow): boolean {
  return new Date(endsAt) <= clock.now();
}

export function assertNotCancelled({ id, isCancelled }: EventRow): void {
  if (isCancelled) throw new ApiError('event_cancelled', `event ${id} is cancelled`);
}

function selectEventRow({ database }: AppContext, eventId: string) {
  return database.selectFrom('events').selectAll().where('id', '=', eventId);
}

export async function getEventRow(context: AppContext, eventId: string): Promise<EventRow> {
  return requireFound(await selectEventRow(context, eventId).executeTakeFirst(), 'event', eventId);
}

/** Returns the latest committed row and serializes answers and edits until the transaction ends. */
export async function lockEventRow(context: AppContext, eventId: string): Promise<EventRow> {
  const row = await selectEventRow(context, eventId).forNoKeyUpdate().executeTakeFirst();
  return requireFound(row, 'event', eventId);
}

function selectEvents({ database, viewer }: ViewerContext) {
  return database
    .selectFrom('events')
    .leftJoin('rsvps', (join) =>
      join.onRef('rsvps.eventId', '=', 'events.id').on('rsvps.userId', '=', viewer.id),
    )
    .selectAll('events')
    .select(['rsvps.answer', selectMedia('events.coverKey').as('cover')]);
}

function convertToEvent(
  context: ViewerContext,
  row: EventRow & Pick<SchoolEvent, 'answer'> & { cover: MediaRow | null },
): SchoolEvent {
  return {
    ...row,
    cover: row.cover && addMediaUrl(context, row.cover),
    isPast: isEventPast(context, row),
  };
}

export async function getEvent(context: ViewerContext, eventId: string): Promise<SchoolEvent> {
  const row = await selectEvents(context).where('events.id', '=', eventId).executeTakeFirst();
  return convertToEvent(context, requireFound(row, 'event', eventId));
}

export async function listEvents(
  context: ViewerContext,
  { period, cursor }: { period?: EventPeriod; cursor?: string },
): Promise<Page<SchoolEvent>> {
  const isUpcoming = period === 'upcoming';
  const query = selectEvents(context).$if(period !== undefined, (allEvents) =>
    allEvents.where('events.endsAt', isUpcoming ? '>' : '<=', context.clock.now().toISOString()),
  );
  const page = await fetchPage(
    query,
    createInstantKeyset('events', 'startsAt', isUpcoming ? 'asc' : 'desc'),
    cursor,
  );
  return mapPage(page, (row) => convertToEvent(context, row));
}
