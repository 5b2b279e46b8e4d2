import { resultFields } from '@reencuentro/contracts/match-rules';
import type { NotNull } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { createFieldError, requireFound } from '#http/api-error';

function selectTournamentId(database: Database, id: string) {
  return database.selectFrom('tournaments').select('id').where('id', '=', id);
}

export async function assertTournamentExists(database: Database, id: string): Promise<void> {
  requireFound(await selectTournamentId(database, id).executeTakeFirst(), 'tournament', id);
}

/** Serializes the writes to one tournament's teams and matches, so that their checks cannot race. */
export async function lockTournament(transaction: Database, id: string) {
  const query = selectTournamentId(transaction, id).select(['name', 'status']).forNoKeyUpdate();
  return requireFound(await query.executeTakeFirst(), 'tournament', id);
}

export function selectTeams(database: Database, tournamentId: string) {
  return database.selectFrom('teams').selectAll().where('tournamentId', '=', tournamentId);
}

/** The teams and the played matches, oldest first, of one or more tournaments. */
export async function loadResults(database: Database, tournamentIds: string[]) {
  const teams = await database
    .selectFrom('teams')
    .selectAll()
    .where('tournamentId', 'in', tournamentIds)
    .execute();
  const playedMatches = await database
    .selectFrom('matches')
    .select(['tournamentId', 'stage', 'homeTeamId', 'awayTeamId', ...resultFields])
    .where('tournamentId', 'in', tournamentIds)
    .where('status', '=', 'played')
    .orderBy('startsAt')
    .$narrowType<{ homeScore: NotNull; awayScore: NotNull }>()
    .execute();
  return { teams, playedMatches };
}
export type TournamentResults = Awaited<ReturnType<typeof loadResults>>;

/** Throws a field error for the first entry of `teamIdsByField` that is no team of the tournament. */
export async function assertTeamsInTournament(
  database: Database,
  tournamentId: string,
  teamIdsByField: Record<string, string>,
): Promise<void> {
  const teams = await selectTeams(database, tournamentId).execute();
  for (const [fieldName, teamId] of Object.entries(teamIdsByField)) {
    if (teams.some(({ id }) => id === teamId)) continue;
    const problem = `must be a team of tournament ${tournamentId}, received ${teamId}`;
    throw createFieldError('team_not_in_tournament', fieldName, problem);
  }
}
