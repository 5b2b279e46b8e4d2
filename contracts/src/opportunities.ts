import { z } from 'zod';

import {
  createFilterSchema,
  createPageSchema,
  dateSchema,
  describeRule,
  idParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { isValidContact } from './contact-links';
import type { Endpoints } from './endpoint';
import { createLineSchema, createParagraphSchema } from './text';
import { citySchema, memberSummarySchema } from './users';

export const MAX_OPPORTUNITY_DESCRIPTION_LENGTH = 3000;
/** For each member, since a publication notifies the whole school. Administrators have no limit. */
export const MAX_OPPORTUNITIES_PER_DAY = 10;

export const opportunityErrorStatuses = {
  invalid_contact: 400,
  expiry_in_past: 400,
  opportunity_limit_reached: 429,
} as const;

const opportunityTypeSchema = z.enum(['job', 'benefit']);
export type OpportunityType = z.infer<typeof opportunityTypeSchema>;

export const opportunityFieldsSchema = z.object({
  type: opportunityTypeSchema,
  title: createLineSchema(120),
  organization: createLineSchema(120),
  city: citySchema,
  description: createParagraphSchema(MAX_OPPORTUNITY_DESCRIPTION_LENGTH),
  contact: createLineSchema(500).refine(
    isValidContact,
    describeRule(
      'invalid_contact',
      'must not be a URL other than a valid http, https, mailto or tel URL',
    ),
  ),
  /** The last day on which it is listed, in the school's time zone. */
  expiresAt: dateSchema,
});
export type OpportunityFields = z.output<typeof opportunityFieldsSchema>;

const opportunitySchema = z.object({
  id: z.string(),
  type: opportunityTypeSchema,
  title: z.string(),
  organization: z.string(),
  city: z.string(),
  description: z.string(),
  contact: z.string(),
  expiresAt: dateSchema,
  isExpired: z.boolean(),
  /** Published by an administrator. */
  isOfficial: z.boolean(),
  /** The caller is its author, or an administrator when it is official. */
  canEdit: z.boolean(),
  authorId: z.string(),
  author: memberSummarySchema,
  createdAt: timestampSchema,
});
export type Opportunity = z.infer<typeof opportunitySchema>;

const opportunityFilterSchema = pageQuerySchema.extend({
  type: createFilterSchema(opportunityTypeSchema),
  /** Compared without accents, case or punctuation. */
  city: createFilterSchema(z.string().max(200)),
  /** `current`: only unexpired ones. `own`: only the caller's, also expired. Without it, both. */
  scope: createFilterSchema(z.enum(['current', 'own'])),
});
export type OpportunityFilter = z.output<typeof opportunityFilterSchema>;

export const opportunityEndpoints = {
  listOpportunities: {
    method: 'GET',
    path: '/opportunities',
    summary: 'List opportunities, newest first; an expired one is listed only for its author',
    query: opportunityFilterSchema,
    response: createPageSchema(opportunitySchema),
  },
  listOpportunityCities: {
    method: 'GET',
    path: '/opportunities/cities',
    summary: 'List the cities of the current opportunities, most frequent first',
    query: opportunityFilterSchema.pick({ type: true }),
    response: z.object({ items: z.array(z.string()) }),
  },
  createOpportunity: {
    method: 'POST',
    path: '/opportunities',
    summary: 'Publish an opportunity and notify every member',
    body: opportunityFieldsSchema,
    response: opportunitySchema,
    successStatus: 201,
  },
  getOpportunity: {
    method: 'GET',
    path: '/opportunities/:id',
    summary: 'Get an opportunity',
    params: idParamsSchema,
    response: opportunitySchema,
  },
  updateOpportunity: {
    method: 'PATCH',
    path: '/opportunities/:id',
    summary: 'Change an opportunity, or renew it with a later `expiresAt`',
    params: idParamsSchema,
    body: opportunityFieldsSchema.partial(),
    response: opportunitySchema,
  },
  deleteOpportunity: {
    method: 'DELETE',
    path: '/opportunities/:id',
    summary: 'Delete an opportunity',
    params: idParamsSchema,
  },
} satisfies Endpoints;
