import { z } from 'zod';

import { createPageSchema, idParamsSchema, idSchema, timestampSchema } from './common';
import { credentialCodeSchema } from './credentials';
import type { Endpoints } from './endpoint';
import { rsvpAnswerSchema } from './events';
import { identifierSearchQuerySchema } from './members';
import { memberSummarySchema } from './users';

/** A member as the staff at one event's entrance see them. */
const guestSchema = z.object({
  /** Unique across events. */
  id: z.string(),
  eventId: z.string(),
  member: memberSummarySchema,
  memberNumber: z.string().nullable(),
  isSuspended: z.boolean(),
  answer: rsvpAnswerSchema.nullable(),
  checkedInAt: timestampSchema.nullable(),
});
export type Guest = z.infer<typeof guestSchema>;

/** `q` is a name or a member number. It also finds members who have not answered. */
const guestQuerySchema = identifierSearchQuerySchema.extend({
  /** `expected`: going and not checked in yet. */
  filter: z.enum(['all', 'expected', 'checkedIn']).default('all'),
});
export type GuestQuery = z.output<typeof guestQuerySchema>;

const guestCountsSchema = z.object({
  goingCount: z.number(),
  maybeCount: z.number(),
  checkedInCount: z.number(),
  expectedCount: z.number(),
});
export type GuestCounts = z.infer<typeof guestCountsSchema>;

const checkInResultSchema = z.object({
  /** Only `checked_in` has recorded an entry. */
  outcome: z.enum(['checked_in', 'already_checked_in', 'not_going']),
  guest: guestSchema,
});
export type CheckInResult = z.infer<typeof checkInResultSchema>;

export const checkInCodeSchema = z.object({ code: credentialCodeSchema });

const eventOperation = { access: 'admin', params: idParamsSchema } as const;
const memberOperation = {
  path: '/events/:id/check-ins/:userId',
  access: 'admin',
  params: idParamsSchema.extend({ userId: idSchema }),
} as const;

export const checkInEndpoints = {
  listGuests: {
    ...eventOperation,
    method: 'GET',
    path: '/events/:id/guests',
    summary: 'List by name the members who answered going or maybe, or are checked in',
    query: guestQuerySchema,
    response: createPageSchema(guestSchema),
  },
  countGuests: {
    ...eventOperation,
    method: 'GET',
    path: '/events/:id/guest-counts',
    summary: "Count an event's answers and check-ins",
    response: guestCountsSchema,
  },
  exportGuests: {
    ...eventOperation,
    method: 'GET',
    path: '/events/:id/guests.csv',
    summary: 'Download the guest list as a spreadsheet',
    contentType: 'text/csv; charset=utf-8',
  },
  checkInByCode: {
    ...eventOperation,
    method: 'POST',
    path: '/events/:id/check-ins',
    summary: "Check in the holder of a credential's live code",
    body: checkInCodeSchema,
    response: checkInResultSchema,
  },
  checkInMember: {
    ...memberOperation,
    method: 'PUT',
    summary: 'Check in a member; one who is not going needs isWalkIn',
    body: z.object({ isWalkIn: z.boolean().optional() }),
    response: checkInResultSchema,
  },
  undoCheckIn: {
    ...memberOperation,
    method: 'DELETE',
    summary: "Remove a member's check-in",
    response: guestSchema,
  },
} satisfies Endpoints;
