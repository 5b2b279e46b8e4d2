import { z } from 'zod';

import {
  createFilterSchema,
  createPageSchema,
  describeRule,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoints } from './endpoint';
import { clearUnusedPenalties, findMatchViolation } from './match-rules';
import { createOptionalLineSchema } from './text';

const matchStatusSchema = z.enum(['scheduled', 'played', 'cancelled']);
export type MatchStatus = z.infer<typeof matchStatusSchema>;

/** Only `league` matches count in the standings; the other stages are knockout matches. */
const matchStageSchema = z.enum([
  'league',
  'round_of_16',
  'quarterfinal',
  'semifinal',
  'third_place',
  'final',
]);
export type MatchStage = z.infer<typeof matchStageSchema>;

const scoreSchema = z.int().min(0).max(999).nullish();
const venueSchema = createOptionalLineSchema(120);

const matchFieldsSchema = z.object({
  homeTeamId: idSchema,
  awayTeamId: idSchema,
  startsAt: instantSchema,
  /** Defaults to `scheduled`. */
  status: matchStatusSchema.optional(),
  /** Defaults to `league`. */
  stage: matchStageSchema.optional(),
  round: z.int().min(1).max(999).nullish(),
  venue: venueSchema,
  homeScore: scoreSchema,
  awayScore: scoreSchema,
  homePenalties: scoreSchema,
  awayPenalties: scoreSchema,
});
export type MatchFields = z.output<typeof matchFieldsSchema>;

/** The server applies the same rules after merging a change into the stored match. */
export const matchFormSchema = matchFieldsSchema
  .overwrite(clearUnusedPenalties)
  .superRefine((match, context) => {
    const violation = findMatchViolation(match);
    if (!violation) return;
    const { code, problem, fieldName } = violation;
    context.addIssue({ code: 'custom', ...describeRule(code, problem, [fieldName]) });
  });

export const scheduleDefaults = {
  daysBetweenRounds: 7,
  minutesBetweenMatches: 90,
  isDouble: false,
};

export const scheduleOptionsSchema = z
  .object({
    /** The first match of the first round. */
    startsAt: instantSchema,
    daysBetweenRounds: z.int().min(0).max(60).default(scheduleDefaults.daysBetweenRounds),
    minutesBetweenMatches: z.int().min(0).max(360).default(scheduleDefaults.minutesBetweenMatches),
    /** Each pair meets twice, once at each team's home. */
    isDouble: z.boolean().default(scheduleDefaults.isDouble),
    venue: venueSchema,
    /** Deletes the existing league matches first, provided that none has been played. */
    replacesExisting: z.boolean().default(false),
  })
  .refine(
    (options) => options.daysBetweenRounds > 0 || options.minutesBetweenMatches > 0,
    describeRule('rounds_overlap', 'must be at least 1 when daysBetweenRounds is 0', [
      'minutesBetweenMatches',
    ]),
  );
export type ScheduleOptions = z.output<typeof scheduleOptionsSchema>;

const matchSchema = z.object({
  id: z.string(),
  tournamentId: z.string(),
  homeTeamId: z.string(),
  homeTeamName: z.string(),
  awayTeamId: z.string(),
  awayTeamName: z.string(),
  startsAt: timestampSchema,
  status: matchStatusSchema,
  stage: matchStageSchema,
  round: z.number().nullable(),
  venue: z.string().nullable(),
  homeScore: z.number().nullable(),
  awayScore: z.number().nullable(),
  homePenalties: z.number().nullable(),
  awayPenalties: z.number().nullable(),
});
export type Match = z.infer<typeof matchSchema>;

/** `fixtures`: scheduled, earliest first. `results`: played or cancelled, latest first. */
const matchViewSchema = z.enum(['fixtures', 'results']);
export type MatchView = z.infer<typeof matchViewSchema>;

export const matchEndpoints = {
  listMatches: {
    method: 'GET',
    path: '/tournaments/:id/matches',
    summary: "List a tournament's matches by date",
    params: idParamsSchema,
    query: pageQuerySchema.extend({ view: createFilterSchema(matchViewSchema) }),
    response: createPageSchema(matchSchema),
  },
  createMatch: {
    method: 'POST',
    path: '/tournaments/:id/matches',
    summary: 'Add a match to a tournament',
    access: 'admin',
    params: idParamsSchema,
    body: matchFieldsSchema,
    response: matchSchema,
    successStatus: 201,
  },
  createSchedule: {
    method: 'POST',
    path: '/tournaments/:id/schedule',
    summary: 'Draw a round robin within each group',
    access: 'admin',
    params: idParamsSchema,
    body: scheduleOptionsSchema,
    response: z.object({ matchCount: z.number() }),
    successStatus: 201,
  },
  getNextMatch: {
    method: 'GET',
    path: '/matches/next',
    summary: 'Get the next scheduled match of the unfinished tournaments, or of one of them',
    query: z.object({ tournamentId: createFilterSchema(idSchema) }),
    response: z.object({ match: matchSchema.nullable() }),
  },
  getMatch: {
    method: 'GET',
    path: '/matches/:id',
    summary: 'Get a match',
    params: idParamsSchema,
    response: matchSchema,
  },
  updateMatch: {
    method: 'PATCH',
    path: '/matches/:id',
    summary: 'Change a match; a new or corrected result notifies players and followers',
    access: 'admin',
    params: idParamsSchema,
    body: matchFieldsSchema.partial(),
    response: matchSchema,
  },
  deleteMatch: {
    method: 'DELETE',
    path: '/matches/:id',
    summary: 'Delete a match',
    access: 'admin',
    params: idParamsSchema,
  },
} satisfies Endpoints;
