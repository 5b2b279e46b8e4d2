import { matchEndpoints } from '@reencuentro/contracts/matches';
import type { Standing } from '@reencuentro/contracts/tournaments';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useQuery } from '@/hooks/useQuery';

import { ChampionBanner } from './ChampionBanner';
import { formatGroup } from './labels';
import { MatchSummary } from './MatchSummary';
import { STANDINGS_LEGEND, StandingsTable } from './StandingsTable';
import type { TournamentTabProps } from './tab-props';
import { useEmptyTeamsState } from './useEmptyTeamsState';
import { useStandings } from './useStandings';

export function StandingsTab({
  tournament: { id, ownTeamId, championName },
  header,
}: TournamentTabProps) {
  const standingsQuery = useStandings(id);
  const nextMatch = useQuery(matchEndpoints.getNextMatch, { query: { tournamentId: id } }).data
    ?.match;
  const emptyState = useEmptyTeamsState(id);

  function renderStandings(standings: Standing[]) {
    if (standings.length === 0) return <EmptyState {...emptyState} />;
    const groupNames = [...new Set(standings.map(({ groupName }) => groupName))];
    return (
      <>
        {championName !== null && <ChampionBanner teamName={championName} />}
        {groupNames.map((name) => {
          const title = groupNames.length > 1 ? formatGroup(name) : undefined;
          return (
            <Card key={name} title={title}>
              <StandingsTable
                label={title ?? 'Posiciones'}
                standings={standings.filter(({ groupName }) => groupName === name)}
                ownTeamId={ownTeamId}
              />
            </Card>
          );
        })}
        {nextMatch && (
          <Card>
            <MatchSummary match={nextMatch} ownTeamId={ownTeamId} caption="Próximo partido" />
          </Card>
        )}
        <Text variant="caption" color="secondaryText" align="center">
          {STANDINGS_LEGEND}
        </Text>
      </>
    );
  }

  return (
    <ScrollContent onRefresh={standingsQuery.refetch}>
      {header}
      <QueryView query={standingsQuery}>{renderStandings}</QueryView>
    </ScrollContent>
  );
}
