// The office's view of an event. Blocks do not apply, and a suspended member stays listed as such.
import type { Guest, GuestCounts, GuestQuery } from '@reencuentro/contracts/check-ins';
import { type Page, PAGE_SIZE } from '@reencuentro/contracts/common';
import { type Expression, type InferResult, sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import type { ViewerContext } from '#context';
import { requireFound } from '#http/api-error';
import { fetchPage, type Keyset } from '#http/pagination';
import { matchesName } from '#modules/members/search-document';
import { addPhotoUrl, selectMemberSummary } from '#modules/members/summary';

import { getEventRow } from './queries';

const MEMBER_NUMBER_PATTERN = /^\d{4}-\d+$/;

const guestsFirst: Keyset<'tier' | 'sortName' | 'userId'> = {
  direction: 'asc',
  columns: [
    { column: 'tier', field: 'tier', type: 'integer' },
    { column: 'sortName', field: 'sortName', type: 'text' },
    { column: 'userId', field: 'userId', type: 'uuid' },
  ],
};

function selectGuestIds(eventId: string, filter: GuestQuery['filter']): Expression<string> {
  const respondentIds = sql`select user_id from rsvps where event_id = ${eventId}`;
  const checkedInIds = sql`select user_id from check_ins where event_id = ${eventId}`;
  return {
    all: sql<string>`(${respondentIds} and answer <> 'no' union ${checkedInIds})`,
    expected: sql<string>`(${respondentIds} and answer = 'going' except ${checkedInIds})`,
    checkedIn: sql<string>`(${checkedInIds})`,
  }[filter];
}

function selectMembers(database: Database) {
  return database
    .selectFrom('users')
    .select(['users.id as userId', 'users.sortName'])
    .where('users.status', 'in', ['approved', 'suspended']);
}

/** Every member, with their answer and check-in if they have one. */
function selectGuests(database: Database, eventId: string) {
  return selectMembers(database)
    .leftJoin('rsvps', (join) =>
      join.onRef('rsvps.userId', '=', 'users.id').on('rsvps.eventId', '=', eventId),
    )
    .leftJoin('checkIns', (join) =>
      join.onRef('checkIns.userId', '=', 'users.id').on('checkIns.eventId', '=', eventId),
    )
    .select([
      'users.memberNumber',
      'users.email',
      'users.status',
      'rsvps.answer',
      'checkIns.checkedInAt',
      selectMemberSummary('users').as('member'),
    ]);
}

export type GuestRow = InferResult<ReturnType<typeof selectGuests>>[number];

function convertToGuest(context: ViewerContext, eventId: string, row: GuestRow): Guest {
  return {
    ...row,
    id: `${eventId}:${row.userId}`,
    eventId,
    member: addPhotoUrl(context, row.member),
    isSuspended: row.status === 'suspended',
  };
}

export async function getGuest(
  context: ViewerContext,
  eventId: string,
  userId: string,
): Promise<Guest> {
  const row = await selectGuests(context.database, eventId)
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return convertToGuest(context, eventId, requireFound(row, 'member', userId));
}

/** An unfiltered search ends with up to a page of other members, so that a walk-in can be found. */
export async function listGuests(
  context: ViewerContext,
  eventId: string,
  { q = '', filter, cursor }: GuestQuery,
): Promise<Page<Guest>> {
  const { database } = context;
  await getEventRow(context, eventId);
  const guestIds = selectGuestIds(eventId, filter);
  const matches = selectMembers(database).where((eb) =>
    MEMBER_NUMBER_PATTERN.test(q) ? eb('users.memberNumber', '=', q) : matchesName('users', q),
  );
  const guests = matches.select(sql.lit<number>(0).as('tier')).where('users.id', 'in', guestIds);
  const otherMembers = matches
    .select(sql.lit<number>(1).as('tier'))
    .where('users.id', 'not in', guestIds)
    .orderBy('users.sortName')
    .orderBy('users.id')
    .limit(PAGE_SIZE);
  const ranked = q && filter === 'all' ? guests.unionAll((eb) => eb.parens(otherMembers)) : guests;
  // Only names are sorted; the details are read for the page alone.
  const { items, nextCursor } = await fetchPage(
    database.selectFrom(ranked.as('ranked')).selectAll(),
    guestsFirst,
    cursor,
  );
  const userIds = items.map(({ userId }) => userId);
  const rows = await selectGuests(database, eventId)
    .where('users.id', '=', sql<string>`any(${userIds})`)
    .orderBy(sql`array_position(${userIds}, users.id)`)
    .execute();
  return { items: rows.map((row) => convertToGuest(context, eventId, row)), nextCursor };
}

export async function listAllGuestRows(
  context: ViewerContext,
  eventId: string,
): Promise<GuestRow[]> {
  await getEventRow(context, eventId);
  return selectGuests(context.database, eventId)
    .where('users.id', 'in', selectGuestIds(eventId, 'all'))
    .orderBy('users.sortName')
    .execute();
}

export async function countGuests(context: ViewerContext, eventId: string): Promise<GuestCounts> {
  const { goingCount } = await getEventRow(context, eventId);
  const countRows = (rows: Expression<unknown>) =>
    sql<number>`(select count(*) from ${rows} as counted)`;
  const counts = await context.database
    .selectNoFrom([
      countRows(sql`(select from rsvps where event_id = ${eventId} and answer = 'maybe')`).as(
        'maybeCount',
      ),
      countRows(selectGuestIds(eventId, 'checkedIn')).as('checkedInCount'),
      countRows(selectGuestIds(eventId, 'expected')).as('expectedCount'),
    ])
    .executeTakeFirstOrThrow();
  return { goingCount, ...counts };
}
