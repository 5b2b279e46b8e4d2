import { useNavigation } from '@react-navigation/native';
import type { Tournament } from '@reencuentro/contracts/tournaments';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function TournamentCard({ tournament }: { tournament: Tournament }) {
  const navigation = useNavigation();
  const { id, name, sport, season, teamCount, championName, ownTeamId } = tournament;
  const isPlaying = ownTeamId !== null && tournament.status !== 'finished';
  return (
    <Card onPress={() => navigation.navigate('Tournament', { id })}>
      <Row>
        <Column isFlexible>
          <Text variant="heading">{name}</Text>
        </Column>
        <Icon name="chevron-right" size={16} color="secondaryText" />
      </Row>
      <LabeledValues
        columnCount={3}
        entries={{
          Deporte: sport,
          Temporada: season,
          Equipos: teamCount > 0 ? String(teamCount) : 'Por definir',
        }}
      />
      {championName !== null && (
        <Row>
          <Chip tone="positive" icon="trophy" label={`Campeón: ${championName}`} />
        </Row>
      )}
      {isPlaying && (
        <Row>
          <Chip tone="positive" icon="person" label="Juegas en este torneo" />
        </Row>
      )}
    </Card>
  );
}
