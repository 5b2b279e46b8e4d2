import { z } from 'zod';

import { idParamsSchema, idSchema, timestampSchema } from './common';
import type { Endpoints } from './endpoint';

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

export const connectionEndpoints = {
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
} satisfies Endpoints;
