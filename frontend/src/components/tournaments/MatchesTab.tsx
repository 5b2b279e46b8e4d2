import { useNavigation } from '@react-navigation/native';
import { matchEndpoints, type MatchView } from '@reencuentro/contracts/matches';

import { ButtonRow } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePagedList } from '@/hooks/usePagedList';
import { useIsAdmin } from '@/store/session';
import { matchEntity } from '@/store/tournaments';

import { formatRound } from './labels';
import { MatchCard } from './MatchCard';
import { SectionItem } from './SectionItem';
import type { TournamentTabProps } from './tab-props';
import { useEmptyTeamsState } from './useEmptyTeamsState';

const viewOptions = [
  { value: 'fixtures', label: 'Por jugar' },
  { value: 'results', label: 'Resultados' },
] as const;

const emptyStates: Record<MatchView, EmptyStateProps> = {
  fixtures: {
    icon: 'calendar',
    title: 'No hay partidos por jugar',
    message: 'Los que se programen aparecerán aquí.',
  },
  results: {
    icon: 'trophy',
    title: 'Aún no hay resultados',
    message: 'Aparecerán aquí después de cada partido.',
  },
};

interface MatchesTabProps extends TournamentTabProps {
  /** From the URL, so it may name no view. */
  requestedView: string | undefined;
  onViewChange: (view: MatchView) => void;
}

export function MatchesTab({
  tournament: { id, status, teamCount, ownTeamId },
  header,
  requestedView,
  onViewChange,
}: MatchesTabProps) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const defaultView = status === 'finished' ? 'results' : 'fixtures';
  const view = viewOptions.find(({ value }) => value === requestedView)?.value ?? defaultView;
  const matches = usePagedList(matchEntity, matchEndpoints.listMatches, {
    params: { id },
    query: { view },
  });
  const emptyTeamsState = useEmptyTeamsState(id);
  const hasOpponents = teamCount >= 2;

  return (
    <PagedList
      list={matches}
      gap={12}
      renderItem={(match, index) => (
        <SectionItem list={matches} item={match} index={index} getTitle={formatRound}>
          <MatchCard match={match} ownTeamId={ownTeamId} />
        </SectionItem>
      )}
      header={
        <>
          {header}
          {isAdmin && hasOpponents && (
            <ButtonRow
              buttons={[
                {
                  label: 'Sortear fechas',
                  variant: 'outline',
                  size: 'small',
                  onPress: () => navigation.navigate('ScheduleForm', { id }),
                },
                {
                  label: 'Nuevo partido',
                  icon: 'plus',
                  size: 'small',
                  onPress: () => navigation.navigate('MatchForm', { tournamentId: id }),
                },
              ]}
            />
          )}
          {hasOpponents && (
            <SegmentedControl
              label="Partidos que se muestran"
              options={viewOptions}
              value={view}
              onChange={onViewChange}
            />
          )}
        </>
      }
      emptyState={
        hasOpponents
          ? emptyStates[view]
          : { ...emptyTeamsState, title: 'Faltan equipos para jugar' }
      }
    />
  );
}
