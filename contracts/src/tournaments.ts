import { z } from 'zod';

import {
  createFilterSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoints } from './endpoint';
import { createLineSchema } from './text';

export const tournamentErrorStatuses = {
  team_not_in_tournament: 400,
  champion_requires_finished: 400,
  player_not_member: 400,
  same_team: 400,
  score_required: 400,
  penalties_required: 400,
  penalties_not_allowed: 400,
  rounds_overlap: 400,
  team_name_taken: 409,
  team_limit_reached: 409,
  team_has_played: 409,
  player_on_other_team: 409,
  too_few_teams: 409,
  schedule_exists: 409,
  schedule_started: 409,
} as const;

const tournamentStatusSchema = z.enum(['upcoming', 'active', 'finished']);
export type TournamentStatus = z.infer<typeof tournamentStatusSchema>;

export const tournamentFieldsSchema = z.object({
  name: createLineSchema(120),
  season: createLineSchema(40),
  sport: createLineSchema(40),
  /** Defaults to `upcoming`. */
  status: tournamentStatusSchema.optional(),
  /** Overrides the champion by results. Any status but `finished` clears it. */
  championTeamId: idSchema.nullish(),
});
export type TournamentFields = z.output<typeof tournamentFieldsSchema>;

const tournamentSchema = z.object({
  id: z.string(),
  name: z.string(),
  season: z.string(),
  sport: z.string(),
  status: tournamentStatusSchema,
  championTeamId: z.string().nullable(),
  /** The team of `championTeamId`, else the final's winner, else the leader of a plain league. */
  championName: z.string().nullable(),
  teamCount: z.number(),
  /** The team that the caller plays for. */
  ownTeamId: z.string().nullable(),
  isFollowing: z.boolean(),
  createdAt: timestampSchema,
});
export type Tournament = z.infer<typeof tournamentSchema>;

const standingSchema = z.object({
  teamId: z.string(),
  teamName: z.string(),
  groupName: z.string().nullable(),
  played: z.number(),
  won: z.number(),
  drawn: z.number(),
  lost: z.number(),
  goalsFor: z.number(),
  goalsAgainst: z.number(),
  points: z.number(),
});
export type Standing = z.infer<typeof standingSchema>;

export const tournamentEndpoints = {
  listTournaments: {
    method: 'GET',
    path: '/tournaments',
    summary: 'List tournaments: active, upcoming, then finished, each newest first',
    query: pageQuerySchema.extend({ status: createFilterSchema(tournamentStatusSchema) }),
    response: createPageSchema(tournamentSchema),
  },
  createTournament: {
    method: 'POST',
    path: '/tournaments',
    summary: 'Create a tournament and notify every member',
    access: 'admin',
    body: tournamentFieldsSchema.omit({ championTeamId: true }),
    response: tournamentSchema,
    successStatus: 201,
  },
  getTournament: {
    method: 'GET',
    path: '/tournaments/:id',
    summary: 'Get a tournament',
    params: idParamsSchema,
    response: tournamentSchema,
  },
  updateTournament: {
    method: 'PATCH',
    path: '/tournaments/:id',
    summary: 'Change a tournament or name its champion',
    access: 'admin',
    params: idParamsSchema,
    body: tournamentFieldsSchema.partial(),
    response: tournamentSchema,
  },
  deleteTournament: {
    method: 'DELETE',
    path: '/tournaments/:id',
    summary: 'Delete a tournament with its teams, matches and posts',
    access: 'admin',
    params: idParamsSchema,
  },
  getStandings: {
    method: 'GET',
    path: '/tournaments/:id/standings',
    summary: "Get every team's row, by group and then by rank",
    params: idParamsSchema,
    response: z.object({ items: z.array(standingSchema) }),
  },
  followTournament: {
    method: 'PUT',
    path: '/tournaments/:id/follow',
    summary: "Be notified of a tournament's results",
    params: idParamsSchema,
    response: tournamentSchema,
  },
  unfollowTournament: {
    method: 'DELETE',
    path: '/tournaments/:id/follow',
    summary: 'Stop following a tournament',
    params: idParamsSchema,
    response: tournamentSchema,
  },
} satisfies Endpoints;
