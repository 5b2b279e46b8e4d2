import type { Page } from '@reencuentro/contracts/common';
import {
  type Attendee,
  countFreeSeats,
  type RsvpAnswer,
  type SchoolEvent,
} from '@reencuentro/contracts/events';
import { sql } from 'kysely';

import { runInTransaction, type ViewerContext } from '#context';
import { ApiError } from '#http/api-error';
import { fetchPage, type Keyset, mapPage } from '#http/pagination';
import { selectConnectedMembers } from '#modules/connections/connected-members';
import { addPhotoUrl, selectMemberSummary } from '#modules/members/summary';
import { isMemberVisible } from '#visibility/predicates';

import { assertNotCancelled, getEvent, getEventRow, isEventPast, lockEventRow } from './queries';

export async function saveRsvp(
  context: ViewerContext,
  eventId: string,
  answer: RsvpAnswer,
): Promise<SchoolEvent> {
  await runInTransaction(context, async (context) => {
    // Lock the event row so that goingCount cannot exceed capacity.
    const event = await lockEventRow(context, eventId);
    assertNotCancelled(event);
    if (isEventPast(context, event)) {
      throw new ApiError('event_ended', `event ${eventId} ended at ${event.endsAt}`);
    }
    const rsvp = { answer, updatedAt: context.clock.now() };
    const changedRsvp = await context.database
      .insertInto('rsvps')
      .values({ ...rsvp, eventId, userId: context.viewer.id })
      .onConflict((conflict) =>
        conflict
          .columns(['eventId', 'userId'])
          .doUpdateSet(rsvp)
          .where('rsvps.answer', '<>', answer),
      )
      .returning('answer')
      .executeTakeFirst();
    // A member who repeats `going` changes no row and keeps their seat.
    if (changedRsvp?.answer === 'going' && countFreeSeats(event) === 0) {
      throw new ApiError(
        'event_full',
        `event ${eventId} has reached its capacity of ${event.capacity}`,
      );
    }
  });
  return getEvent(context, eventId);
}

const CONNECTION_TIER = 0;

const connectionsFirst: Keyset<'tier' | 'updatedAt' | 'userId'> = {
  direction: 'asc',
  columns: [
    { column: 'going.tier', field: 'tier', type: 'integer' },
    { column: 'going.updatedAt', field: 'updatedAt', type: 'timestamptz' },
    { column: 'going.userId', field: 'userId', type: 'uuid' },
  ],
};

export async function listAttendees(
  context: ViewerContext,
  eventId: string,
  cursor?: string,
): Promise<Page<Attendee>> {
  const { database, viewer } = context;
  await getEventRow(context, eventId);
  const connectedIds = selectConnectedMembers(context).select('users.id');
  const goingRsvps = database
    .selectFrom('rsvps')
    .select([
      'userId',
      'updatedAt',
      sql<number>`(user_id not in ${connectedIds})::integer`.as('tier'),
    ])
    .where('eventId', '=', eventId)
    .where('answer', '=', sql.lit('going'))
    // Sorted before the join, so that only the page's users are read.
    .orderBy(sql`tier, updated_at, user_id`);
  const query = database
    .selectFrom(goingRsvps.as('going'))
    .innerJoin('users', 'users.id', 'going.userId')
    .selectAll('going')
    .select(selectMemberSummary('users').as('member'))
    .where(isMemberVisible(viewer.id, 'users'));
  return mapPage(await fetchPage(query, connectionsFirst, cursor), ({ member, tier }) => ({
    ...addPhotoUrl(context, member),
    isConnection: tier === CONNECTION_TIER,
  }));
}
