import type { Match, MatchStage, MatchStatus } from '@reencuentro/contracts/matches';
import type { TournamentStatus } from '@reencuentro/contracts/tournaments';

export const tournamentStatusLabels: Record<TournamentStatus, string> = {
  upcoming: 'Por comenzar',
  active: 'En curso',
  finished: 'Finalizado',
};

export const matchStatusLabels: Record<MatchStatus, string> = {
  scheduled: 'Por jugar',
  played: 'Jugado',
  cancelled: 'Cancelado',
};

export const stageLabels: Record<MatchStage, string> = {
  league: 'Fase regular',
  round_of_16: 'Octavos de final',
  quarterfinal: 'Cuartos de final',
  semifinal: 'Semifinal',
  third_place: 'Tercer lugar',
  final: 'Final',
};

export function convertToOptions(labels: Record<string, string>) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function formatRound({ stage, round }: Match): string {
  return stage === 'league' && round !== null ? `Fecha ${round}` : stageLabels[stage];
}

export function formatGroup(groupName: string | null): string {
  return groupName === null ? 'Sin grupo' : `Grupo ${groupName}`;
}

export function formatPairing({ homeTeamName, awayTeamName }: Match): string {
  return `${homeTeamName} contra ${awayTeamName}`;
}
