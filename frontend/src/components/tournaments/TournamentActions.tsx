import { useNavigation } from '@react-navigation/native';
import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import type { Tournament } from '@reencuentro/contracts/tournaments';

import { IconButton } from '@/components/ui/IconButton';
import { useGoBack } from '@/navigation/useGoBack';
import { deleteTournament } from '@/store/tournaments';
import { shareLink } from '@/utils/share';
import { joinDetails } from '@/utils/text';

import { AdminMenu } from './AdminMenu';

export function TournamentActions({
  tournament: { id, name, sport, season },
}: {
  tournament: Tournament;
}) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  return (
    <>
      <IconButton
        icon="share"
        label="Compartir torneo"
        onPress={() =>
          shareLink(joinDetails(name, sport, season), buildPath(linkPaths.tournament, { id }))
        }
      />
      <AdminMenu
        noun="torneo"
        deletionWarning="También se eliminarán sus equipos, sus partidos y las publicaciones de su comunidad."
        onEdit={() => navigation.navigate('TournamentForm', { id })}
        onDelete={() => deleteTournament(id).then(goBack)}
      />
    </>
  );
}
