import { type Tournament, tournamentEndpoints } from '@reencuentro/contracts/tournaments';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { PostFeed } from '@/components/posts/PostFeed';
import { MatchesTab } from '@/components/tournaments/MatchesTab';
import { StandingsTab } from '@/components/tournaments/StandingsTab';
import { TeamsTab } from '@/components/tournaments/TeamsTab';
import { TournamentActions } from '@/components/tournaments/TournamentActions';
import { TournamentTitle } from '@/components/tournaments/TournamentTitle';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { useEntityQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { tournamentEntity } from '@/store/tournaments';

const tabOptions = [
  { value: 'standings', label: 'Posiciones' },
  { value: 'matches', label: 'Partidos' },
  { value: 'teams', label: 'Equipos' },
  { value: 'community', label: 'Comunidad' },
] as const;

export function TournamentScreen({ route: { params }, navigation }: ScreenProps<'Tournament'>) {
  const query = useEntityQuery(tournamentEntity, tournamentEndpoints.getTournament, params.id);
  const selectedTab = tabOptions.find(({ value }) => value === params.tab)?.value ?? 'standings';

  function renderTab(tournament: Tournament) {
    const header = (
      <Column gap={18}>
        <TournamentTitle tournament={tournament} />
        <SegmentedControl
          label="Secciones del torneo"
          options={tabOptions}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
          isFullWidth
        />
      </Column>
    );
    switch (selectedTab) {
      case 'standings':
        return <StandingsTab tournament={tournament} header={header} />;
      case 'matches':
        return (
          <MatchesTab
            tournament={tournament}
            header={header}
            requestedView={params.view}
            onViewChange={(view) => navigation.setParams({ view })}
          />
        );
      case 'teams':
        return <TeamsTab tournament={tournament} header={header} />;
      case 'community':
        return <PostFeed tournamentId={tournament.id} header={header} />;
    }
  }

  return (
    <Screen title="Copa" actions={query.data && <TournamentActions tournament={query.data} />}>
      {query.data ? (
        renderTab(query.data)
      ) : (
        <ScrollContent>
          <QueryView query={query} notFoundTitle="Este torneo ya no está disponible" />
        </ScrollContent>
      )}
    </Screen>
  );
}
