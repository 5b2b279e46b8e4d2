import { z } from 'zod';

import type { Endpoints } from './endpoint';

const schoolSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  supportEmail: z.string(),
  publicUrl: z.string(),
});
export type School = z.infer<typeof schoolSchema>;

export const schoolEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server reaches its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  getSchool: {
    method: 'GET',
    path: '/school',
    summary: "Get the school's public settings",
    access: 'public',
    response: schoolSchema,
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get this document',
    access: 'public',
    response: z.unknown(),
  },
} satisfies Endpoints;
