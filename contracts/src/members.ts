import { z } from 'zod';

import { createFilterSchema, createPageSchema, idParamsSchema, pageQuerySchema } from './common';
import { countrySchema } from './countries';
import type { Endpoints } from './endpoint';
import { storableStringSchema } from './text';
import { gradYearQuerySchema, memberSummarySchema } from './users';

export const memberErrorStatuses = { invalid_phone: 400 } as const;

/** A row of the directory. */
const memberSchema = memberSummarySchema.extend({
  nickname: z.string().nullable(),
  nameAtSchool: z.string().nullable(),
  country: z.string().nullable(),
  city: z.string().nullable(),
  company: z.string().nullable(),
  career: z.string().nullable(),
  jobTitle: z.string().nullable(),
  /** From the caller's side: `sent` and `received` are requests without an answer. */
  connectionState: z.enum(['none', 'sent', 'received', 'connected']),
  connectionId: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;
export type ConnectionState = Member['connectionState'];

export const memberPageSchema = createPageSchema(memberSchema);

const profileSchema = memberSchema.extend({
  bio: z.string().nullable(),
  /** Present for the member, and for their connections if the member shares it. */
  email: z.string().optional(),
  phone: z.string().optional(),
  mutualConnectionCount: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;

export const searchQuerySchema = pageQuerySchema.extend({ q: z.string().max(200).optional() });

/** For a `q` that is also compared as typed with an identifier, such as a member number or an address. */
export const identifierSearchQuerySchema = pageQuerySchema.extend({
  q: storableStringSchema.trim().max(254).optional(),
});

const directoryQuerySchema = searchQuerySchema.extend({
  gradYear: createFilterSchema(gradYearQuerySchema),
  country: createFilterSchema(countrySchema),
});
export type DirectoryQuery = z.output<typeof directoryQuerySchema>;
export type DirectoryFilters = Pick<DirectoryQuery, 'gradYear' | 'country'>;

export const memberEndpoints = {
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: 'Search members by name, company, career and city; name matches come first',
    query: directoryQuerySchema,
    response: memberPageSchema,
  },
  listSuggestedMembers: {
    method: 'GET',
    path: '/members/suggestions',
    summary: 'List classmates and connections of connections whom the caller could connect with',
    query: pageQuerySchema,
    response: memberPageSchema,
  },
  getMember: {
    method: 'GET',
    path: '/members/:id',
    summary: "Get a member's profile",
    params: idParamsSchema,
    response: profileSchema,
  },
  listMutualConnections: {
    method: 'GET',
    path: '/members/:id/mutual-connections',
    summary: 'List the members who are connected to both the caller and this member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: memberPageSchema,
  },
} satisfies Endpoints;
