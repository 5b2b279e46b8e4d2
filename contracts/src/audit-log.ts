import { z } from 'zod';

import { createPageSchema, timestampSchema } from './common';
import type { Endpoints } from './endpoint';
import { searchQuerySchema } from './members';

const auditEntrySchema = z.object({
  id: z.string(),
  /** The endpoint's operation id. */
  action: z.string(),
  /** The labels are Spanish, so that an installed app can show an action that it does not know. */
  actionLabel: z.string(),
  actorLabel: z.string(),
  targetLabel: z.string().nullable(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditLogEndpoints = {
  listAuditEntries: {
    method: 'GET',
    path: '/admin/audit-log',
    summary:
      "List administrators' actions, newest first; `q` matches the actor's or the member's name",
    access: 'admin',
    query: searchQuerySchema,
    response: createPageSchema(auditEntrySchema),
  },
} satisfies Endpoints;
