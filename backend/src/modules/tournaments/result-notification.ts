import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import { resultFields } from '@reencuentro/contracts/match-rules';
import type { Match } from '@reencuentro/contracts/matches';

import type { ViewerContext } from '#context';
import { notifyMembers } from '#modules/notifications/delivery';

const ANNOUNCED_FIELDS = ['homeTeamId', 'awayTeamId', ...resultFields] as const;

function formatResult(match: Match): string {
  const score = `${match.homeTeamName} ${match.homeScore}–${match.awayScore} ${match.awayTeamName}`;
  if (match.homePenalties === null) return score;
  return `${score} (${match.homePenalties}–${match.awayPenalties} en penales)`;
}

/** Notifies the tournament's players and followers if `match` has a new or corrected result. */
export async function notifyResult(
  context: ViewerContext,
  tournamentName: string,
  match: Match,
  previousMatch?: Match,
): Promise<void> {
  if (match.status !== 'played') return;
  const wasPlayed = previousMatch?.status === 'played';
  if (wasPlayed && ANNOUNCED_FIELDS.every((field) => match[field] === previousMatch[field])) return;

  const selectUserIds = (table: 'players' | 'tournamentFollowers') =>
    context.database
      .selectFrom(table)
      .select('userId')
      .where('tournamentId', '=', match.tournamentId);
  await notifyMembers(
    context,
    selectUserIds('players').union(selectUserIds('tournamentFollowers')),
    {
      category: 'cup',
      title: `${wasPlayed ? 'Resultado corregido' : 'Resultado'} · ${tournamentName}`,
      body: formatResult(match),
      targetRoute: `${buildPath(linkPaths.tournament, { id: match.tournamentId })}?tab=matches&view=results`,
      targetIds: [match.id],
    },
  );
}
