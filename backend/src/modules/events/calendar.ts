import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import createCalendar, { ICalEventStatus } from 'ical-generator';

import type { AppContext } from '#context';

import { getEventRow } from './queries';

export async function createCalendarFile(context: AppContext, eventId: string): Promise<string> {
  const event = await getEventRow(context, eventId);
  return createCalendar({
    prodId: { company: 'Reencuentro', product: 'Eventos', language: 'ES' },
    events: [
      {
        id: event.id,
        sequence: event.revision,
        stamp: context.clock.now(),
        start: event.startsAt,
        end: event.endsAt,
        summary: event.title,
        location: event.place,
        description: event.description || null,
        url: context.config.PUBLIC_URL + buildPath(linkPaths.event, { id: event.id }),
        status: event.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      },
    ],
  }).toString();
}
