import type { MatchFields } from '@reencuentro/contracts/matches';
import type { Team, TeamFields } from '@reencuentro/contracts/teams';

import type { ApiClient } from './api-client';

/** Creates an active tournament with the given teams, each a name or a request body. */
export async function createTestTournament(
  admin: ApiClient,
  teamInputs: (string | TeamFields)[] = [],
) {
  const { id } = await admin.call('POST', '/tournaments', {
    name: 'Copa de Exalumnos',
    season: '2027',
    sport: 'Fútbol',
    status: 'active',
  });
  const path = `/tournaments/${id}`;
  const teams: Record<string, Team> = {};
  for (const input of teamInputs) {
    const fields = typeof input === 'string' ? { name: input, memberIds: [] } : input;
    teams[fields.name] = await admin.call('POST', `${path}/teams`, fields);
  }

  function buildMatchBody(homeName: string, awayName: string, fields: Partial<MatchFields> = {}) {
    return {
      homeTeamId: teams[homeName]?.id,
      awayTeamId: teams[awayName]?.id,
      startsAt: '2026-03-07T13:00:00.000Z',
      ...fields,
    };
  }

  function addMatch(...matchArguments: Parameters<typeof buildMatchBody>) {
    return admin.call('POST', `${path}/matches`, buildMatchBody(...matchArguments));
  }

  return { id: id as string, path, teams, buildMatchBody, addMatch };
}

export function buildResult(homeScore: number, awayScore: number) {
  return { status: 'played', homeScore, awayScore } as const;
}
