import { z } from 'zod';

import {
  createFilterSchema,
  createPageSchema,
  describeRule,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoints } from './endpoint';
import { mediaSchema } from './media';
import { createLineSchema, storableStringSchema } from './text';
import { memberSummarySchema } from './users';

export const MAX_EVENT_DESCRIPTION_LENGTH = 3000;

export const eventErrorStatuses = {
  event_ends_before_start: 400,
  event_full: 409,
  event_ended: 409,
  event_cancelled: 409,
  check_in_code_invalid: 400,
  check_in_member_suspended: 409,
} as const;

const eventFieldsSchema = z.object({
  title: createLineSchema(120),
  startsAt: instantSchema,
  endsAt: instantSchema,
  place: createLineSchema(200),
  description: storableStringSchema.trim().max(MAX_EVENT_DESCRIPTION_LENGTH).optional(),
  /** Null for no limit. */
  capacity: z.int().min(1).max(1_000_000).nullish(),
  coverKey: idSchema.nullish(),
});

/** False while either instant is unreadable, which its own field reports. */
export function endsBeforeStart({
  startsAt,
  endsAt,
}: {
  startsAt: string;
  endsAt: string;
}): boolean {
  return Date.parse(endsAt) <= Date.parse(startsAt);
}

export const newEventSchema = eventFieldsSchema.refine(
  (event) => !endsBeforeStart(event),
  describeRule('event_ends_before_start', 'must be after startsAt', ['endsAt']),
);
export type NewEvent = z.output<typeof newEventSchema>;

export const rsvpAnswerSchema = z.enum(['going', 'maybe', 'no']);
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;

const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  place: z.string(),
  description: z.string(),
  capacity: z.number().nullable(),
  coverKey: z.string().nullable(),
  cover: mediaSchema.nullable(),
  /** Exceeds `capacity` when that was lowered after members had answered. */
  goingCount: z.number(),
  /** The caller's own answer. */
  answer: rsvpAnswerSchema.nullable(),
  /** By the server's clock. */
  isPast: z.boolean(),
  isCancelled: z.boolean(),
});
export type SchoolEvent = z.infer<typeof eventSchema>;

/** Null for an event without a capacity. */
export function countFreeSeats({
  capacity,
  goingCount,
}: Pick<SchoolEvent, 'capacity' | 'goingCount'>): number | null {
  return capacity === null ? null : Math.max(0, capacity - goingCount);
}

const eventPeriodSchema = z.enum(['upcoming', 'past']);
export type EventPeriod = z.infer<typeof eventPeriodSchema>;

const attendeeSchema = memberSummarySchema.extend({ isConnection: z.boolean() });
export type Attendee = z.infer<typeof attendeeSchema>;

export const eventEndpoints = {
  listEvents: {
    method: 'GET',
    path: '/events',
    summary: 'List upcoming events soonest first; past or all events latest first',
    query: pageQuerySchema.extend({ period: createFilterSchema(eventPeriodSchema) }),
    response: createPageSchema(eventSchema),
  },
  createEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Create an event and, unless it is past, notify every member',
    access: 'admin',
    body: newEventSchema,
    response: eventSchema,
    successStatus: 201,
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    summary: 'Get an event',
    params: idParamsSchema,
    response: eventSchema,
  },
  updateEvent: {
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Edit an event; lowering its capacity removes nobody',
    access: 'admin',
    params: idParamsSchema,
    body: eventFieldsSchema.partial(),
    response: eventSchema,
  },
  cancelEvent: {
    method: 'POST',
    path: '/events/:id/cancel',
    summary: 'Cancel an event, which stays listed as cancelled',
    access: 'admin',
    params: idParamsSchema,
    response: eventSchema,
  },
  deleteEvent: {
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete an event with its answers and check-ins',
    access: 'admin',
    params: idParamsSchema,
  },
  saveRsvp: {
    method: 'PUT',
    path: '/events/:id/rsvp',
    summary: "Set the caller's answer",
    params: idParamsSchema,
    body: z.object({ answer: rsvpAnswerSchema }),
    response: eventSchema,
  },
  listAttendees: {
    method: 'GET',
    path: '/events/:id/attendees',
    summary: "List the members who are going, the caller's connections first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(attendeeSchema),
  },
  getEventCalendar: {
    method: 'GET',
    path: '/events/:id/calendar.ics',
    summary: 'Download an event as an iCalendar file',
    params: idParamsSchema,
    contentType: 'text/calendar; charset=utf-8',
  },
} satisfies Endpoints;
