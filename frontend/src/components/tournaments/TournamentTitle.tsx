import type { Tournament } from '@reencuentro/contracts/tournaments';

import { LargeTitle } from '@/components/layout/TabHeader';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import { setTournamentFollowed } from '@/store/tournaments';
import { showToast } from '@/utils/toast';

import { tournamentStatusLabels } from './labels';

export function TournamentTitle({ tournament }: { tournament: Tournament }) {
  const { id, name, status, sport, season, isFollowing, ownTeamId } = tournament;
  const [toggleFollowing] = useAction(async () => {
    await setTournamentFollowed(id, !isFollowing);
    showToast(isFollowing ? 'Dejaste de seguir el torneo' : 'Te avisaremos de cada resultado');
  });
  // Players are notified of every result without following.
  const canFollow = status !== 'finished' && ownTeamId === null;

  return (
    <LargeTitle title={name}>
      <Row canWrap>
        <Chip tone="raised" label={tournamentStatusLabels[status]} />
        <Chip tone="raised" label={sport} />
        <Chip tone="raised" label={season} />
        {canFollow && (
          <Chip
            tone={isFollowing ? 'raised' : 'selected'}
            icon={isFollowing ? 'check' : 'bell'}
            label={isFollowing ? 'Siguiendo' : 'Seguir'}
            onPress={toggleFollowing}
          />
        )}
      </Row>
    </LargeTitle>
  );
}
