import { z } from 'zod';

import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from './common';
import type { Endpoints } from './endpoint';
import { createLineSchema } from './text';
import { fullNameSchema, memberSummarySchema } from './users';

export const MAX_TEAM_COUNT = 64;
const MAX_PLAYER_COUNT = 50;

export const groupNames = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'];

export const teamFieldsSchema = z.object({
  name: createLineSchema(80),
  memberIds: z.array(idSchema).max(MAX_PLAYER_COUNT).optional(),
  /** Players who have no account. */
  guestNames: z.array(fullNameSchema).max(MAX_PLAYER_COUNT).optional(),
  groupName: z.enum(groupNames).nullish(),
});
export type TeamFields = z.output<typeof teamFieldsSchema>;

/** Both `member` and `guestName` are null for an account that is deleted or not visible. */
const playerSchema = z.object({
  id: z.string(),
  member: memberSummarySchema.nullable(),
  guestName: z.string().nullable(),
});
export type Player = z.infer<typeof playerSchema>;

const teamSchema = z.object({
  id: z.string(),
  tournamentId: z.string(),
  name: z.string(),
  groupName: z.string().nullable(),
  memberIds: z.array(z.string()),
  players: z.array(playerSchema),
});
export type Team = z.infer<typeof teamSchema>;

export const teamEndpoints = {
  listTeams: {
    method: 'GET',
    path: '/tournaments/:id/teams',
    summary: "List a tournament's teams with their rosters, by name",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(teamSchema),
  },
  createTeam: {
    method: 'POST',
    path: '/tournaments/:id/teams',
    summary: 'Add a team to a tournament',
    access: 'admin',
    params: idParamsSchema,
    body: teamFieldsSchema,
    response: teamSchema,
    successStatus: 201,
  },
  getTeam: {
    method: 'GET',
    path: '/teams/:id',
    summary: 'Get a team',
    params: idParamsSchema,
    response: teamSchema,
  },
  updateTeam: {
    method: 'PATCH',
    path: '/teams/:id',
    summary: 'Change a team; `memberIds` and `guestNames` each replace that part of the roster',
    access: 'admin',
    params: idParamsSchema,
    body: teamFieldsSchema.partial(),
    response: teamSchema,
  },
  deleteTeam: {
    method: 'DELETE',
    path: '/teams/:id',
    summary: 'Delete a team that has not played, with its other matches',
    access: 'admin',
    params: idParamsSchema,
  },
} satisfies Endpoints;
