import type { Page } from '@reencuentro/contracts/common';
import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import type {
  Standing,
  Tournament,
  TournamentFields,
  TournamentStatus,
} from '@reencuentro/contracts/tournaments';
import { sql } from 'kysely';

import { type AppContext, runInTransaction, type ViewerContext } from '#context';
import { createFieldError, requireFound } from '#http/api-error';
import { deleteResource } from '#http/delete-resource';
import { createResource } from '#http/idempotency';
import { createChronologicalKeyset, fetchPage, type Keyset } from '#http/pagination';
import { notifyEveryone } from '#modules/notifications/delivery';

import { addChampionNames } from './champions';
import {
  loadResults,
  lockTournament,
  assertTeamsInTournament,
  assertTournamentExists,
} from './queries';
import { computeStandings } from './standings';

const tournamentKeyset: Keyset<'priority' | 'createdAt' | 'id'> = {
  direction: 'desc',
  columns: [
    { column: 'priority', field: 'priority', type: 'integer' },
    ...createChronologicalKeyset('tournaments', 'desc').columns,
  ],
};

function selectTournaments({ database, viewer }: ViewerContext) {
  const isViewerRow = sql`tournament_id = tournaments.id and user_id = ${viewer.id}`;
  return database
    .selectFrom('tournaments')
    .leftJoin('teams as champion', 'champion.id', 'tournaments.championTeamId')
    .selectAll('tournaments')
    .select([
      'champion.name as championName',
      sql<number>`(select count(*) from teams where tournament_id = tournaments.id)`.as(
        'teamCount',
      ),
      sql<string | null>`(select team_id from players where ${isViewerRow})`.as('ownTeamId'),
      sql<boolean>`exists (select from tournament_followers where ${isViewerRow})`.as(
        'isFollowing',
      ),
    ]);
}

export async function listTournaments(
  context: ViewerContext,
  { status, cursor }: { status?: TournamentStatus; cursor?: string },
): Promise<Page<Tournament>> {
  const query = selectTournaments(context);
  const page = await fetchPage(
    status ? query.where('status', '=', status) : query,
    tournamentKeyset,
    cursor,
  );
  return { ...page, items: await addChampionNames(context.database, page.items) };
}

export async function getTournament(context: ViewerContext, id: string): Promise<Tournament> {
  const rows = await selectTournaments(context).where('tournaments.id', '=', id).execute();
  const [tournament] = await addChampionNames(context.database, rows);
  return requireFound(tournament, 'tournament', id);
}

export async function createTournament(
  context: ViewerContext,
  fields: Omit<TournamentFields, 'championTeamId'>,
): Promise<Tournament> {
  const tournamentId = await createResource(context, async (context, id) => {
    await context.database
      .insertInto('tournaments')
      .values({ ...fields, id, createdAt: context.clock.now() })
      .execute();
    await notifyEveryone(context, {
      category: 'cup',
      title: 'Nuevo torneo',
      body: `${fields.name} · ${fields.sport} · ${fields.season}`,
      targetRoute: buildPath(linkPaths.tournament, { id }),
      targetIds: [id],
    });
  });
  return getTournament(context, tournamentId);
}

export function updateTournament(
  context: ViewerContext,
  id: string,
  changes: Partial<TournamentFields>,
): Promise<Tournament> {
  return runInTransaction(context, async (context) => {
    const tournament = await lockTournament(context.database, id);
    const { status = tournament.status, championTeamId } = changes;
    if (championTeamId && status !== 'finished') {
      const problem = `requires status finished, received ${status}`;
      throw createFieldError('champion_requires_finished', 'championTeamId', problem);
    }
    if (championTeamId) await assertTeamsInTournament(context.database, id, { championTeamId });
    await context.database
      .updateTable('tournaments')
      .set({ ...changes, status, championTeamId: status === 'finished' ? championTeamId : null })
      .where('id', '=', id)
      .execute();
    return getTournament(context, id);
  });
}

export function deleteTournament({ database }: AppContext, id: string): Promise<void> {
  return deleteResource(database, 'tournaments', id);
}

export async function setTournamentFollowed(
  context: ViewerContext,
  tournamentId: string,
  isFollowing: boolean,
): Promise<Tournament> {
  const { database, viewer } = context;
  const tournament = await getTournament(context, tournamentId);
  const follower = { tournamentId, userId: viewer.id };
  const statement = isFollowing
    ? database
        .insertInto('tournamentFollowers')
        .values(follower)
        .onConflict((conflict) => conflict.doNothing())
    : database.deleteFrom('tournamentFollowers').where((eb) => eb.and(follower));
  await statement.execute();
  return { ...tournament, isFollowing };
}

export async function getStandings(
  { database }: AppContext,
  tournamentId: string,
): Promise<{ items: Standing[] }> {
  await assertTournamentExists(database, tournamentId);
  const { teams, playedMatches } = await loadResults(database, [tournamentId]);
  const leagueResults = playedMatches.filter(({ stage }) => stage === 'league');
  return { items: computeStandings(teams, leagueResults) };
}
