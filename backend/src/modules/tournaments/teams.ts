import type { Page } from '@reencuentro/contracts/common';
import { MAX_TEAM_COUNT, type Team, type TeamFields } from '@reencuentro/contracts/teams';

import type { Database } from '#adapters/database/connection';
import { type AppContext, runInTransaction, type ViewerContext } from '#context';
import { ApiError, createFieldError, requireFound } from '#http/api-error';
import { createResource } from '#http/idempotency';
import { createPage, decodeCursor, type Keyset, mapPage } from '#http/pagination';

import { compareNames } from './names';
import { lockTournament, assertTournamentExists, selectTeams } from './queries';
import { addRoster, listPlayers, saveRoster } from './rosters';

const teamKeyset: Keyset<'name'> = {
  direction: 'asc',
  columns: [{ column: 'name', field: 'name', type: 'text' }],
};

async function getTeamRow(database: Database, id: string) {
  const row = await database
    .selectFrom('teams')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return requireFound(row, 'team', id);
}

function assertUniqueName(name: string, otherTeams: { name: string }[]): void {
  if (otherTeams.some((team) => compareNames(team.name, name) === 0)) {
    throw createFieldError(
      'team_name_taken',
      'name',
      'is taken by another team of this tournament',
    );
  }
}

/** Sorts the at most `MAX_TEAM_COUNT` rows in memory, since the database may lack a Spanish collation. */
export async function listTeams(
  context: ViewerContext,
  tournamentId: string,
  cursor?: string,
): Promise<Page<Team>> {
  await assertTournamentExists(context.database, tournamentId);
  const [lastName] = cursor ? decodeCursor(teamKeyset, cursor) : [];
  const rows = (await selectTeams(context.database, tournamentId).execute())
    .filter(({ name }) => typeof lastName !== 'string' || compareNames(name, lastName) > 0)
    .sort((first, second) => compareNames(first.name, second.name));
  const page = createPage(teamKeyset, rows);
  const players = await listPlayers(
    context,
    tournamentId,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (team) => addRoster(team, players));
}

export async function getTeam(context: ViewerContext, id: string): Promise<Team> {
  const team = await getTeamRow(context.database, id);
  return addRoster(team, await listPlayers(context, team.tournamentId, [id]));
}

export async function createTeam(
  context: ViewerContext,
  tournamentId: string,
  { name, groupName, ...roster }: TeamFields,
): Promise<Team> {
  const teamId = await createResource(context, async ({ database }, id) => {
    await lockTournament(database, tournamentId);
    const teams = await selectTeams(database, tournamentId).execute();
    if (teams.length >= MAX_TEAM_COUNT) {
      throw new ApiError('team_limit_reached', `a tournament has at most ${MAX_TEAM_COUNT} teams`);
    }
    assertUniqueName(name, teams);
    await database.insertInto('teams').values({ id, tournamentId, name, groupName }).execute();
    await saveRoster(database, { tournamentId, teamId: id }, roster);
  });
  return getTeam(context, teamId);
}

export async function updateTeam(
  context: ViewerContext,
  id: string,
  { name, groupName, ...roster }: Partial<TeamFields>,
): Promise<Team> {
  await runInTransaction(context, async ({ database }) => {
    const { tournamentId } = await getTeamRow(database, id);
    await lockTournament(database, tournamentId);
    if (name !== undefined) {
      assertUniqueName(
        name,
        await selectTeams(database, tournamentId).where('id', '<>', id).execute(),
      );
    }
    if (name !== undefined || groupName !== undefined) {
      await database.updateTable('teams').set({ name, groupName }).where('id', '=', id).execute();
    }
    await saveRoster(database, { tournamentId, teamId: id }, roster);
  });
  return getTeam(context, id);
}

export function deleteTeam(context: AppContext, id: string): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    const { tournamentId } = await getTeamRow(database, id);
    await lockTournament(database, tournamentId);
    const deletedMatches = await database
      .deleteFrom('matches')
      .where('tournamentId', '=', tournamentId)
      .where((eb) => eb.or({ homeTeamId: id, awayTeamId: id }))
      .returning('status')
      .execute();
    // Throwing rolls the deletion back.
    if (deletedMatches.some(({ status }) => status === 'played')) {
      throw new ApiError('team_has_played', `team ${id} has played matches and cannot be deleted`);
    }
    await database.deleteFrom('teams').where('id', '=', id).execute();
  });
}
