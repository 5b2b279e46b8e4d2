import type { Page } from '@reencuentro/contracts/common';
import { clearUnusedPenalties, findMatchViolation } from '@reencuentro/contracts/match-rules';
import type { Match, MatchFields, MatchView } from '@reencuentro/contracts/matches';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import { type AppContext, runInTransaction, type ViewerContext } from '#context';
import { createFieldError, requireFound } from '#http/api-error';
import { deleteResource } from '#http/delete-resource';
import { createResource } from '#http/idempotency';
import { createInstantKeyset, fetchPage } from '#http/pagination';

import { lockTournament, assertTeamsInTournament, assertTournamentExists } from './queries';
import { notifyResult } from './result-notification';

function selectMatches(database: Database) {
  return database
    .selectFrom('matches')
    .innerJoin('teams as home', 'home.id', 'matches.homeTeamId')
    .innerJoin('teams as away', 'away.id', 'matches.awayTeamId')
    .selectAll('matches')
    .select(['home.name as homeTeamName', 'away.name as awayTeamName']);
}

export async function listMatches(
  { database }: AppContext,
  tournamentId: string,
  { view, cursor }: { view?: MatchView; cursor?: string },
): Promise<Page<Match>> {
  await assertTournamentExists(database, tournamentId);
  let query = selectMatches(database).where('matches.tournamentId', '=', tournamentId);
  if (view) query = query.where('matches.status', view === 'fixtures' ? '=' : '<>', 'scheduled');
  const direction = view === 'results' ? 'desc' : 'asc';
  return fetchPage(query, createInstantKeyset('matches', 'startsAt', direction), cursor);
}

export async function getMatch({ database }: AppContext, id: string): Promise<Match> {
  const row = await selectMatches(database).where('matches.id', '=', id).executeTakeFirst();
  return requireFound(row, 'match', id);
}

export async function getNextMatch(
  { database, clock }: AppContext,
  tournamentId?: string,
): Promise<{ match: Match | null }> {
  let query = selectMatches(database)
    .innerJoin('tournaments', 'tournaments.id', 'matches.tournamentId')
    .where('tournaments.status', '<>', 'finished')
    .where('matches.status', '=', sql.lit('scheduled'))
    .where('matches.startsAt', '>=', clock.now().toISOString())
    .orderBy('matches.startsAt')
    .orderBy('matches.id')
    .limit(1);
  if (tournamentId) query = query.where('matches.tournamentId', '=', tournamentId);
  return { match: (await query.executeTakeFirst()) ?? null };
}

async function assertValidMatch(
  database: Database,
  tournamentId: string,
  match: MatchFields,
): Promise<void> {
  const violation = findMatchViolation(match);
  if (violation) throw createFieldError(violation.code, violation.fieldName, violation.problem);
  const { homeTeamId, awayTeamId } = match;
  await assertTeamsInTournament(database, tournamentId, { homeTeamId, awayTeamId });
}

export async function createMatch(
  context: ViewerContext,
  tournamentId: string,
  fields: MatchFields,
): Promise<Match> {
  const matchId = await createResource(context, async (context, id) => {
    const tournament = await lockTournament(context.database, tournamentId);
    await assertValidMatch(context.database, tournamentId, fields);
    await context.database
      .insertInto('matches')
      .values({ ...fields, id, tournamentId })
      .execute();
    await notifyResult(context, tournament.name, await getMatch(context, id));
  });
  return getMatch(context, matchId);
}

export function updateMatch(
  context: ViewerContext,
  id: string,
  changes: Partial<MatchFields>,
): Promise<Match> {
  return runInTransaction(context, async (context) => {
    const { tournamentId } = await getMatch(context, id);
    const tournament = await lockTournament(context.database, tournamentId);
    // Read again under the lock: another administrator may have just changed the match.
    const previousMatch = await getMatch(context, id);
    // A correction that breaks the tie also removes the stored shoot-out.
    const { homePenalties, awayPenalties } = clearUnusedPenalties({ ...previousMatch, ...changes });
    const values = { homePenalties, awayPenalties, ...changes };
    await assertValidMatch(context.database, tournamentId, { ...previousMatch, ...values });
    await context.database.updateTable('matches').set(values).where('id', '=', id).execute();

    const match = await getMatch(context, id);
    await notifyResult(context, tournament.name, match, previousMatch);
    return match;
  });
}

export function deleteMatch({ database }: AppContext, id: string): Promise<void> {
  return deleteResource(database, 'matches', id);
}
