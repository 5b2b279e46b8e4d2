import type { MatchStage } from '@reencuentro/contracts/matches';
import type { Tournament } from '@reencuentro/contracts/tournaments';

import type { Database } from '#adapters/database/connection';

import { loadResults, type TournamentResults } from './queries';
import { computeStandings } from './standings';

/** The winner of the last final or, in a league without groups, the leader of the standings. */
function findChampionName({ teams, playedMatches }: TournamentResults): string | undefined {
  const listByStage = (stage: MatchStage) => playedMatches.filter((match) => match.stage === stage);
  const final = listByStage('final').at(-1);
  if (final) {
    const homeLead =
      final.homeScore - final.awayScore || (final.homePenalties ?? 0) - (final.awayPenalties ?? 0);
    const winnerId = homeLead > 0 ? final.homeTeamId : final.awayTeamId;
    return teams.find(({ id }) => id === winnerId)?.name;
  }
  const hasGroups = new Set(teams.map(({ groupName }) => groupName)).size > 1;
  const hasKnockout = listByStage('league').length < playedMatches.length;
  if (hasGroups || hasKnockout || playedMatches.length === 0) return undefined;
  return computeStandings(teams, playedMatches)[0]?.teamName;
}

/** Derives `championName` from the results wherever no administrator has named a champion. */
export async function addChampionNames(
  database: Database,
  tournaments: Tournament[],
): Promise<Tournament[]> {
  const ids = tournaments
    .filter(({ status, championTeamId }) => status === 'finished' && !championTeamId)
    .map(({ id }) => id);
  if (ids.length === 0) return tournaments;
  const { teams, playedMatches } = await loadResults(database, ids);
  return tournaments.map((tournament) => {
    if (!ids.includes(tournament.id)) return tournament;
    const isInTournament = (row: { tournamentId: string }) => row.tournamentId === tournament.id;
    const championName = findChampionName({
      teams: teams.filter(isInTournament),
      playedMatches: playedMatches.filter(isInTournament),
    });
    return { ...tournament, championName: championName ?? null };
  });
}
