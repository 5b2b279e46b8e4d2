import { useNavigation } from '@react-navigation/native';
import { tournamentEndpoints, type TournamentStatus } from '@reencuentro/contracts/tournaments';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SectionItem } from '@/components/tournaments/SectionItem';
import { TournamentCard } from '@/components/tournaments/TournamentCard';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Stack';
import { usePagedList } from '@/hooks/usePagedList';
import { useIsAdmin } from '@/store/session';
import { tournamentEntity } from '@/store/tournaments';

const sectionTitles: Record<TournamentStatus, string> = {
  active: 'En curso',
  upcoming: 'Próximos',
  finished: 'Finalizados',
};

export function TournamentsScreen() {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const tournaments = usePagedList(tournamentEntity, tournamentEndpoints.listTournaments, {});
  return (
    <Screen>
      <PagedList
        list={tournaments}
        renderItem={(tournament, index) => (
          <SectionItem
            list={tournaments}
            item={tournament}
            index={index}
            getTitle={({ status }) => sectionTitles[status]}
          >
            <TournamentCard tournament={tournament} />
          </SectionItem>
        )}
        header={
          <TabHeader title="Copa">
            {isAdmin && (
              <Row>
                <Button
                  label="Nuevo torneo"
                  icon="plus"
                  size="small"
                  onPress={() => navigation.navigate('TournamentForm')}
                />
              </Row>
            )}
          </TabHeader>
        }
        emptyState={{
          icon: 'trophy',
          title: 'Aún no hay torneos',
          message: isAdmin
            ? 'Crea el primero y avisaremos a toda la comunidad.'
            : 'Te avisaremos cuando se anuncie el primero.',
        }}
      />
    </Screen>
  );
}
