import type { ViewerContext } from '#context';

export async function exportUserData({ database, viewer }: ViewerContext) {
  const events = database
    .selectFrom('events')
    .select(['events.id as eventId', 'title'])
    .orderBy('startsAt');
  return {
    rsvps: await events
      .innerJoin('rsvps', 'rsvps.eventId', 'events.id')
      .select(['answer', 'updatedAt'])
      .where('userId', '=', viewer.id)
      .execute(),
    checkIns: await events
      .innerJoin('checkIns', 'checkIns.eventId', 'events.id')
      .select('checkedInAt')
      .where('userId', '=', viewer.id)
      .execute(),
  };
}
