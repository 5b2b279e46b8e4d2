import {
  type Match,
  matchEndpoints,
  type MatchFields,
  type ScheduleOptions,
} from '@reencuentro/contracts/matches';
import { type Team, teamEndpoints, type TeamFields } from '@reencuentro/contracts/teams';
import {
  type Tournament,
  tournamentEndpoints,
  type TournamentFields,
} from '@reencuentro/contracts/tournaments';

import { callApi } from '@/api/client';

import { defineEntityType, invalidateQueries, putEntity, removeEntity } from './cache';

export const tournamentEntity = defineEntityType<Tournament>('tournament');
export const teamEntity = defineEntityType<Team>('team');
export const matchEntity = defineEntityType<Match>('match');

/** Standings, fixtures and the champion all derive from a tournament's teams and matches. */
function invalidateTournaments(): void {
  invalidateQueries(
    tournamentEndpoints.listTournaments,
    tournamentEndpoints.getTournament,
    tournamentEndpoints.getStandings,
    teamEndpoints.listTeams,
    matchEndpoints.listMatches,
    matchEndpoints.getNextMatch,
  );
}

/** Updates the tournament `id`, or creates one without it. */
export async function saveTournament(body: TournamentFields, id?: string): Promise<Tournament> {
  const tournament = id
    ? await callApi(tournamentEndpoints.updateTournament, { params: { id }, body })
    : await callApi(tournamentEndpoints.createTournament, { body });
  putEntity(tournamentEntity, tournament);
  invalidateQueries(tournamentEndpoints.listTournaments, matchEndpoints.getNextMatch);
  return tournament;
}

export async function deleteTournament(id: string): Promise<void> {
  await callApi(tournamentEndpoints.deleteTournament, { params: { id } });
  removeEntity(tournamentEntity, id);
  invalidateQueries(matchEndpoints.getNextMatch);
}

export async function setTournamentFollowed(id: string, isFollowing: boolean): Promise<void> {
  const endpoint = tournamentEndpoints[isFollowing ? 'followTournament' : 'unfollowTournament'];
  putEntity(tournamentEntity, await callApi(endpoint, { params: { id } }));
}

/** Updates the team `id`, or creates one without it. */
export async function saveTeam(tournamentId: string, body: TeamFields, id?: string): Promise<void> {
  const endpoint = id ? teamEndpoints.updateTeam : teamEndpoints.createTeam;
  putEntity(teamEntity, await callApi(endpoint, { params: { id: id ?? tournamentId }, body }));
  invalidateTournaments();
}

export async function deleteTeam(id: string): Promise<void> {
  await callApi(teamEndpoints.deleteTeam, { params: { id } });
  removeEntity(teamEntity, id);
  invalidateTournaments();
}

export async function createMatch(tournamentId: string, body: MatchFields): Promise<void> {
  await callApi(matchEndpoints.createMatch, { params: { id: tournamentId }, body });
  invalidateTournaments();
}

/** Sends only what differs from `match`, so that another administrator's changes are kept. */
export async function updateMatch(match: Match, fields: Partial<MatchFields>): Promise<void> {
  const body: Partial<MatchFields> = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== match[name as keyof MatchFields]),
  );
  await sendMatchChanges(match.id, body);
}

export function saveResult(id: string, fields: MatchFields): Promise<void> {
  const { status, homeScore, awayScore, homePenalties, awayPenalties } = fields;
  return sendMatchChanges(id, { status, homeScore, awayScore, homePenalties, awayPenalties });
}

async function sendMatchChanges(id: string, body: Partial<MatchFields>): Promise<void> {
  putEntity(matchEntity, await callApi(matchEndpoints.updateMatch, { params: { id }, body }));
  invalidateTournaments();
}

export async function deleteMatch(id: string): Promise<void> {
  await callApi(matchEndpoints.deleteMatch, { params: { id } });
  removeEntity(matchEntity, id);
  invalidateTournaments();
}

/** Returns the number of matches drawn. */
export async function createSchedule(id: string, body: ScheduleOptions): Promise<number> {
  const { matchCount } = await callApi(matchEndpoints.createSchedule, { params: { id }, body });
  invalidateTournaments();
  return matchCount;
}
