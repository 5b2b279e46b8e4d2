import { z } from 'zod';

import { idParamsSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import type { Endpoints } from './endpoint';
import { memberPageSchema, searchQuerySchema } from './members';

export const CONNECTION_RETRY_DAYS = 30;

export const connectionErrorStatuses = { self_connection: 400 } as const;

const connectionSchema = z.object({
  id: z.string(),
  fromId: z.string(),
  toId: z.string(),
  /** A decline is silent: the sender keeps seeing `requested`. */
  status: z.enum(['requested', 'accepted', 'declined']),
  createdAt: timestampSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

const requestDirectionSchema = z.enum(['received', 'sent']);
export type RequestDirection = z.infer<typeof requestDirectionSchema>;

export const connectionEndpoints = {
  listConnections: {
    method: 'GET',
    path: '/connections',
    summary: 'List the members connected to the caller, by name',
    query: searchQuerySchema,
    response: memberPageSchema,
  },
  listConnectionRequests: {
    method: 'GET',
    path: '/connections/requests',
    summary: 'List the members with an unanswered request to or from the caller, newest first',
    query: pageQuerySchema.extend({ direction: requestDirectionSchema.default('received') }),
    response: memberPageSchema,
  },
  countConnectionRequests: {
    method: 'GET',
    path: '/connections/request-count',
    summary: "Count the requests that wait for the caller's answer",
    response: z.object({ requestCount: z.number() }),
  },
  requestConnection: {
    method: 'POST',
    path: '/connections',
    summary: 'Ask a member to connect; crossed requests connect at once',
    body: z.object({ toId: idSchema }),
    response: connectionSchema,
    successStatus: 201,
  },
  acceptConnection: {
    method: 'POST',
    path: '/connections/:id/accept',
    summary: 'Accept an incoming request',
    params: idParamsSchema,
    response: connectionSchema,
  },
  declineConnection: {
    method: 'POST',
    path: '/connections/:id/decline',
    summary: 'Decline an incoming request',
    params: idParamsSchema,
    response: connectionSchema,
  },
  deleteConnection: {
    method: 'DELETE',
    path: '/connections/:id',
    summary: 'Cancel a sent request, or remove a connection',
    params: idParamsSchema,
  },
} satisfies Endpoints;
