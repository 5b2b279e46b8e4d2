import { TZDate } from '@date-fns/tz';
import { instantSchema } from '@reencuentro/contracts/common';
import type { MatchFields, ScheduleOptions } from '@reencuentro/contracts/matches';
import type { Team } from '@reencuentro/contracts/teams';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import type { ViewerContext } from '#context';
import { ApiError, createFieldError } from '#http/api-error';
import { createResource } from '#http/idempotency';

import { lockTournament, selectTeams } from './queries';
import { generateRoundRobin } from './round-robin';

type Round = [homeTeamId: string, awayTeamId: string][];

/** Round N holds the Nth round of every group. */
function pairTeamsByGroup(teams: Pick<Team, 'id' | 'groupName'>[], isDouble: boolean): Round[] {
  const groups = [...new Set(teams.map(({ groupName }) => groupName))].map((name) =>
    teams.filter(({ groupName }) => groupName === name).map(({ id }) => id),
  );
  if (groups.length === 0 || groups.some((teamIds) => teamIds.length < 2)) {
    throw new ApiError('too_few_teams', 'a schedule requires at least 2 teams in every group');
  }
  const rounds: Round[] = [];
  for (const teamIds of groups) {
    for (const [index, pairings] of generateRoundRobin(teamIds, isDouble).entries()) {
      (rounds[index] ??= []).push(...pairings);
    }
  }
  return rounds;
}

/**
 * Each round starts at the same wall-clock time in `timeZone`, or after the previous round's last
 * match if that is later, as it is when `daysBetweenRounds` is 0.
 */
function assignStartTimes(
  rounds: Round[],
  options: ScheduleOptions,
  timeZone: string,
): MatchFields[] {
  const firstStart = new TZDate(options.startsAt, timeZone);
  let nextStart = new Date(options.startsAt);
  return rounds.flatMap((pairings, roundIndex) => {
    const roundStart = addDays(firstStart, roundIndex * options.daysBetweenRounds);
    nextStart = max([nextStart, roundStart.getTime()]);
    return pairings.map(([homeTeamId, awayTeamId]) => {
      const startsAt = nextStart.toISOString();
      nextStart = addMinutes(nextStart, options.minutesBetweenMatches);
      return { homeTeamId, awayTeamId, startsAt, round: roundIndex + 1, venue: options.venue };
    });
  });
}

function selectLeagueMatches(database: Database, tournamentId: string) {
  return database
    .selectFrom('matches')
    .where('tournamentId', '=', tournamentId)
    .where('stage', '=', 'league');
}

async function clearLeagueMatches(
  transaction: Database,
  tournamentId: string,
  replacesExisting: boolean,
): Promise<void> {
  const leagueMatches = selectLeagueMatches(transaction, tournamentId);
  const rows = await leagueMatches.select('status').distinct().execute();
  if (rows.some(({ status }) => status === 'played')) {
    throw new ApiError('schedule_started', `tournament ${tournamentId} has played league matches`);
  }
  if (rows.length > 0 && !replacesExisting) {
    throw new ApiError(
      'schedule_exists',
      `tournament ${tournamentId} has league matches; set replacesExisting to delete them`,
    );
  }
  await transaction.deleteFrom('matches').where('id', 'in', leagueMatches.select('id')).execute();
}

export async function createSchedule(
  context: ViewerContext,
  tournamentId: string,
  options: ScheduleOptions,
): Promise<{ matchCount: number }> {
  await createResource(context, async ({ database, config }) => {
    await lockTournament(database, tournamentId);
    const drawnTeams = await selectTeams(database, tournamentId)
      .orderBy('groupName')
      .orderBy(sql`random()`)
      .execute();
    const rounds = pairTeamsByGroup(drawnTeams, options.isDouble);
    const matches = assignStartTimes(rounds, options, config.SCHOOL_TIME_ZONE);
    const lastStart = matches.at(-1)?.startsAt;
    if (!instantSchema.safeParse(lastStart).success) {
      throw createFieldError(
        'invalid_input',
        'startsAt',
        `puts the last match out of range, at ${lastStart}`,
      );
    }
    await clearLeagueMatches(database, tournamentId, options.replacesExisting);
    await database
      .insertInto('matches')
      .values(matches.map((match) => ({ ...match, tournamentId })))
      .execute();
  });
  return selectLeagueMatches(context.database, tournamentId)
    .select((eb) => eb.fn.countAll<number>().as('matchCount'))
    .executeTakeFirstOrThrow();
}
