import type { NewEvent, RsvpAnswer, SchoolEvent } from '@reencuentro/contracts/events';
import { addHours } from 'date-fns/addHours';

import { createApprovedMember, type TestAccount } from './accounts';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';

/** By default the event starts in 72 hours and lasts four. */
export function createTestEvent(
  admin: ApiClient,
  fields: Partial<NewEvent> = {},
): Promise<SchoolEvent> {
  const startsAt = fields.startsAt ?? addHours(Date.now(), 72).toISOString();
  return admin.call('POST', '/events', {
    title: 'Cena anual',
    place: 'Patio central',
    description: 'Con música en vivo.',
    startsAt,
    endsAt: addHours(startsAt, 4).toISOString(),
    ...fields,
  });
}

/** A new member who has answered the event. */
export async function createRespondent(
  server: TestServer,
  eventId: string,
  answer: RsvpAnswer,
  fullName = 'Ana Pérez',
): Promise<TestAccount> {
  const member = await createApprovedMember(server, { fullName });
  await member.call('PUT', `/events/${eventId}/rsvp`, { answer });
  return member;
}
