import {
  eventEndpoints,
  type NewEvent,
  type RsvpAnswer,
  type SchoolEvent,
} from '@reencuentro/contracts/events';

import { callApi } from '@/api/client';

import { defineEntityType, invalidateQueries, putEntity, removeEntity } from './cache';

export const eventEntity = defineEntityType<SchoolEvent>('event');

/** Creates the event when `id` is undefined. */
export async function saveEvent(id: string | undefined, body: NewEvent): Promise<SchoolEvent> {
  const event = await (id
    ? callApi(eventEndpoints.updateEvent, { params: { id }, body })
    : callApi(eventEndpoints.createEvent, { body }));
  putEntity(eventEntity, event);
  invalidateQueries(eventEndpoints.listEvents);
  return event;
}

export async function cancelEvent(id: string): Promise<void> {
  putEntity(eventEntity, await callApi(eventEndpoints.cancelEvent, { params: { id } }));
}

export async function deleteEvent(id: string): Promise<void> {
  await callApi(eventEndpoints.deleteEvent, { params: { id } });
  removeEntity(eventEntity, id);
}

export async function saveRsvp(id: string, answer: RsvpAnswer): Promise<void> {
  try {
    putEntity(
      eventEntity,
      await callApi(eventEndpoints.saveRsvp, { params: { id }, body: { answer } }),
    );
    invalidateQueries(eventEndpoints.listAttendees);
  } catch (error) {
    // A refusal means that the event has filled up, ended or been cancelled since it was loaded.
    invalidateQueries(eventEndpoints.getEvent);
    throw error;
  }
}
