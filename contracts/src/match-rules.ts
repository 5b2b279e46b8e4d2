// The rules that span several fields of a match, for the forms and for the server.
import type { tournamentErrorStatuses } from './tournaments';

const SCORE_FIELDS = ['homeScore', 'awayScore'] as const;
const PENALTY_FIELDS = ['homePenalties', 'awayPenalties'] as const;
export const resultFields = [...SCORE_FIELDS, ...PENALTY_FIELDS];

type ResultField = (typeof resultFields)[number];

interface MatchState extends Partial<Record<ResultField, number | null>> {
  homeTeamId?: string;
  awayTeamId?: string;
  status?: string;
  stage?: string;
}

interface MatchViolation {
  code: keyof typeof tournamentErrorStatuses;
  fieldName: keyof MatchState;
  problem: string;
}

/** True for a knockout match whose scores are level. */
export function requiresPenalties({ stage = 'league', homeScore, awayScore }: MatchState): boolean {
  return stage !== 'league' && typeof homeScore === 'number' && homeScore === awayScore;
}

export function clearUnusedPenalties<State extends MatchState>(match: State): State {
  return requiresPenalties(match) ? match : { ...match, homePenalties: null, awayPenalties: null };
}

/** Returns the first rule that `match` breaks. */
export function findMatchViolation(match: MatchState): MatchViolation | undefined {
  const isSet = (fieldName: ResultField) => typeof match[fieldName] === 'number';
  if (match.homeTeamId === match.awayTeamId) {
    return { code: 'same_team', fieldName: 'awayTeamId', problem: 'must differ from homeTeamId' };
  }
  const unexpectedField = requiresPenalties(match) ? undefined : PENALTY_FIELDS.find(isSet);
  if (unexpectedField) {
    const problem = 'is allowed only in a knockout match with level scores';
    return { code: 'penalties_not_allowed', fieldName: unexpectedField, problem };
  }
  if (match.status !== 'played') return undefined;

  const missingField = SCORE_FIELDS.find((fieldName) => !isSet(fieldName));
  if (missingField) {
    const problem = 'is required when status is played';
    return { code: 'score_required', fieldName: missingField, problem };
  }
  const hasShootoutWinner =
    PENALTY_FIELDS.every(isSet) && match.homePenalties !== match.awayPenalties;
  if (requiresPenalties(match) && !hasShootoutWinner) {
    const problem = 'must be set and differ from homePenalties when a knockout match ends level';
    return { code: 'penalties_required', fieldName: 'awayPenalties', problem };
  }
  return undefined;
}
