import { z } from 'zod';

import {
  createFilterSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from './common';
import type { Endpoints } from './endpoint';
import { identifierSearchQuerySchema } from './members';
import { recordMatchSchema } from './student-records';
import { createParagraphSchema } from './text';
import { userRoleSchema, userSchema, userStatusSchema } from './users';

export const MAX_REASON_LENGTH = 500;
export const MAX_BULK_APPROVAL_COUNT = 100;

export const reasonSchema = z.object({ reason: createParagraphSchema(MAX_REASON_LENGTH) });
const reviewSchema = z.object({ expectedVersion: z.int32().optional() });

const managedUserSchema = userSchema.extend({
  /** The best student record for an application or a change request; null for other accounts. */
  recordMatch: recordMatchSchema.nullable(),
});
export type ManagedUser = z.infer<typeof managedUserSchema>;

const userFiltersSchema = z.object({
  status: createFilterSchema(userStatusSchema),
  role: createFilterSchema(userRoleSchema),
  /** A name, the start of an e-mail address, a class year, a member number or a student id. */
  q: identifierSearchQuerySchema.shape.q,
  hasChangeRequest: createFilterSchema(z.stringbool()),
});
export type UserFilters = z.output<typeof userFiltersSchema>;

const userListQuerySchema = userFiltersSchema.extend({
  ...pageQuerySchema.shape,
  match: createFilterSchema(z.enum([...recordMatchSchema.shape.strength.options, 'none'])),
  sort: z.enum(['createdAt', 'name']).default('createdAt'),
});
export type UserListQuery = z.output<typeof userListQuerySchema>;

const bulkApprovalSchema = z.object({
  applicants: z
    .array(reviewSchema.extend({ id: idSchema }))
    .min(1)
    .max(MAX_BULK_APPROVAL_COUNT),
});
export type BulkApproval = z.output<typeof bulkApprovalSchema>;

const bulkApprovalResultSchema = z.object({
  approvedIds: z.array(z.string()),
  /** Each with the error code that approving it alone would return. */
  failures: z.array(z.object({ id: z.string(), code: z.string() })),
});
export type BulkApprovalResult = z.infer<typeof bulkApprovalResultSchema>;

const overviewSchema = z.object({
  memberCount: z.number(),
  suspendedCount: z.number(),
  recordCount: z.number(),
  /** Ascending; years without members are left out. */
  membersByGradYear: z.array(z.object({ gradYear: z.number(), memberCount: z.number() })),
});
export type Overview = z.infer<typeof overviewSchema>;

const accountChange = {
  method: 'POST',
  access: 'admin',
  params: idParamsSchema,
  response: userSchema,
} as const;

export const adminUserEndpoints = {
  listUsers: {
    method: 'GET',
    path: '/admin/users',
    summary: 'List accounts, oldest first or by name',
    access: 'admin',
    query: userListQuerySchema,
    response: createPageSchema(managedUserSchema),
  },
  exportUsers: {
    method: 'GET',
    path: '/admin/users.csv',
    summary: 'Download accounts as a spreadsheet',
    access: 'admin',
    query: userFiltersSchema,
    contentType: 'text/csv; charset=utf-8',
  },
  countApplicants: {
    method: 'GET',
    path: '/admin/applicant-count',
    summary: 'Count the applications and change requests that wait for a decision',
    access: 'admin',
    response: z.object({ pendingCount: z.number(), changeRequestCount: z.number() }),
  },
  getOverview: {
    method: 'GET',
    path: '/admin/overview',
    summary: 'Count members, in total and by class year, and student records',
    access: 'admin',
    response: overviewSchema,
  },
  approveUser: {
    ...accountChange,
    path: '/admin/users/:id/approve',
    summary: 'Approve an applicant and assign a member number',
    body: reviewSchema,
  },
  approveUsers: {
    method: 'POST',
    path: '/admin/users/approve',
    summary: 'Approve several applicants, each independently; fails only if none can be approved',
    access: 'admin',
    body: bulkApprovalSchema,
    response: bulkApprovalResultSchema,
  },
  rejectUser: {
    ...accountChange,
    path: '/admin/users/:id/reject',
    summary: 'Reject an applicant',
    body: reasonSchema,
  },
  acceptChangeRequest: {
    ...accountChange,
    path: '/admin/users/:id/accept-change',
    summary: "Apply a member's requested name and class year",
    body: reviewSchema,
  },
  declineChangeRequest: {
    ...accountChange,
    path: '/admin/users/:id/decline-change',
    summary: "Discard a member's requested name and class year",
    body: reviewSchema.extend(reasonSchema.shape),
  },
  suspendUser: {
    ...accountChange,
    path: '/admin/users/:id/suspend',
    summary: 'Suspend a member',
    body: reasonSchema,
  },
  reinstateUser: {
    ...accountChange,
    path: '/admin/users/:id/reinstate',
    summary: 'End a suspension',
  },
  grantAdminRole: {
    ...accountChange,
    method: 'PUT',
    path: '/admin/users/:id/admin-role',
    summary: 'Make a member an administrator',
  },
  revokeAdminRole: {
    ...accountChange,
    method: 'DELETE',
    path: '/admin/users/:id/admin-role',
    summary: 'Make an administrator an ordinary member',
  },
} satisfies Endpoints;
