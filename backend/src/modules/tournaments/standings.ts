import type { Match } from '@reencuentro/contracts/matches';
import type { Team } from '@reencuentro/contracts/teams';
import type { Standing } from '@reencuentro/contracts/tournaments';

import { compareNames } from './names';

const POINTS_BY_OUTCOME = { won: 3, drawn: 1, lost: 0 };
const EMPTY_TOTALS = {
  played: 0,
  won: 0,
  drawn: 0,
  lost: 0,
  goalsFor: 0,
  goalsAgainst: 0,
  points: 0,
};

type MatchResult = Pick<Match, 'homeTeamId' | 'awayTeamId'> & {
  homeScore: number;
  awayScore: number;
};

function getOutcome(goalsFor: number, goalsAgainst: number): keyof typeof POINTS_BY_OUTCOME {
  if (goalsFor === goalsAgainst) return 'drawn';
  return goalsFor > goalsAgainst ? 'won' : 'lost';
}

function compareStandings(first: Standing, second: Standing): number {
  return (
    compareNames(first.groupName ?? '', second.groupName ?? '') ||
    second.points - first.points ||
    second.goalsFor - second.goalsAgainst - (first.goalsFor - first.goalsAgainst) ||
    second.goalsFor - first.goalsFor ||
    compareNames(first.teamName, second.teamName)
  );
}

/** One row per team, by group, then points, goal difference, goals for and name. */
export function computeStandings(
  teams: Pick<Team, 'id' | 'name' | 'groupName'>[],
  results: MatchResult[],
): Standing[] {
  const standings = new Map<string, Standing>(
    teams.map(({ id, name, groupName }) => [
      id,
      { teamId: id, teamName: name, groupName, ...EMPTY_TOTALS },
    ]),
  );

  function addResult(teamId: string, goalsFor: number, goalsAgainst: number) {
    const standing = standings.get(teamId);
    if (!standing) return;
    const outcome = getOutcome(goalsFor, goalsAgainst);
    standing.played += 1;
    standing[outcome] += 1;
    standing.goalsFor += goalsFor;
    standing.goalsAgainst += goalsAgainst;
    standing.points += POINTS_BY_OUTCOME[outcome];
  }

  for (const { homeTeamId, awayTeamId, homeScore, awayScore } of results) {
    addResult(homeTeamId, homeScore, awayScore);
    addResult(awayTeamId, awayScore, homeScore);
  }
  return [...standings.values()].sort(compareStandings);
}
