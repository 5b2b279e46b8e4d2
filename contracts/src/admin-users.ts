import { z } from 'zod';

import { createPageSchema, idParamsSchema, pageQuerySchema } from './common';
import type { Endpoints } from './endpoint';
import { createParagraphSchema } from './text';
import { userSchema, userStatusSchema } from './users';

export const MAX_REASON_LENGTH = 500;

export const reasonSchema = z.object({ reason: createParagraphSchema(MAX_REASON_LENGTH) });

const statusChange = {
  method: 'POST',
  access: 'admin',
  params: idParamsSchema,
  response: userSchema,
} as const;

export const adminUserEndpoints = {
  listUsers: {
    method: 'GET',
    path: '/admin/users',
    summary: 'List accounts, oldest first',
    access: 'admin',
    query: pageQuerySchema.extend({ status: userStatusSchema.optional() }),
    response: createPageSchema(userSchema),
  },
  countApplicants: {
    method: 'GET',
    path: '/admin/applicant-count',
    summary: 'Count the applicants who wait for a decision',
    access: 'admin',
    response: z.object({ pendingCount: z.number() }),
  },
  approveUser: {
    ...statusChange,
    path: '/admin/users/:id/approve',
    summary: 'Approve an applicant and assign a member number',
    body: z.object({ expectedVersion: z.int32().optional() }),
  },
  rejectUser: {
    ...statusChange,
    path: '/admin/users/:id/reject',
    summary: 'Reject an applicant',
    body: reasonSchema,
  },
  suspendUser: {
    ...statusChange,
    path: '/admin/users/:id/suspend',
    summary: 'Suspend a member',
    body: reasonSchema,
  },
  reinstateUser: {
    ...statusChange,
    path: '/admin/users/:id/reinstate',
    summary: 'End a suspension',
  },
} satisfies Endpoints;
