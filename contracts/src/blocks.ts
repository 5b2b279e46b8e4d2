import { z } from 'zod';

import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import type { Endpoints } from './endpoint';
import { memberSummarySchema } from './users';

/** The photo is always null, because the block covers it too. */
const blockedMemberSchema = memberSummarySchema.extend({ blockedAt: timestampSchema });
export type BlockedMember = z.infer<typeof blockedMemberSchema>;

const block = { path: '/blocks/:userId', params: z.object({ userId: idSchema }) };

export const blockEndpoints = {
  listBlockedMembers: {
    method: 'GET',
    path: '/blocks',
    summary: 'List the members whom the caller has blocked, newest first',
    query: pageQuerySchema,
    response: createPageSchema(blockedMemberSchema),
  },
  blockMember: {
    ...block,
    method: 'PUT',
    summary: "Block a member and remove the pair's connection",
  },
  unblockMember: { ...block, method: 'DELETE', summary: "Remove the caller's block of a member" },
} satisfies Endpoints;
