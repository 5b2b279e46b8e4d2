import { useNavigation } from '@react-navigation/native';
import type { Player, Team } from '@reencuentro/contracts/teams';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MemberHeadline } from '@/components/members/MemberHeadline';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { deleteTeam } from '@/store/tournaments';
import { formatCount, formatGradYear, joinDetails } from '@/utils/text';

import { AdminMenu } from './AdminMenu';
import { formatGroup } from './labels';

const AVATAR_SIZE = 36;

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: metrics.touchTarget,
  },
});

function PlayerRow({ player: { member, guestName } }: { player: Player }) {
  if (member)
    return (
      <MemberHeadline member={member} details={[formatGradYear(member)]} avatarSize={AVATAR_SIZE} />
    );
  return (
    <Row gap={10}>
      <Avatar
        member={{ fullName: guestName ?? '?', photoKey: null, photoUrl: null }}
        size={AVATAR_SIZE}
      />
      <Column isFlexible>
        <Text color={guestName ? 'text' : 'secondaryText'}>{guestName ?? 'Exalumno anónimo'}</Text>
      </Column>
    </Row>
  );
}

export function TeamCard({ team, isOwnTeam }: { team: Team; isOwnTeam: boolean }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(isOwnTeam);
  const { id, tournamentId, name, groupName, players } = team;
  return (
    <Card role="article" aria-label={name} gap={8}>
      <Row>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Column isFlexible>
            <Text variant="heading" color={isOwnTeam ? 'primaryText' : 'text'}>
              {name}
            </Text>
            <Text variant="caption" color="secondaryText">
              {joinDetails(
                isOwnTeam && 'Tu equipo',
                groupName && formatGroup(groupName),
                formatCount(players.length, 'jugador', 'jugadores'),
              )}
            </Text>
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="secondaryText" />
        </Touchable>
        <AdminMenu
          noun="equipo"
          deletionWarning={`También se eliminarán los partidos pendientes de ${name}.`}
          onEdit={() => navigation.navigate('TeamForm', { tournamentId, id })}
          onDelete={() => deleteTeam(id)}
        />
      </Row>
      {isExpanded && players.map((player) => <PlayerRow key={player.id} player={player} />)}
      {isExpanded && players.length === 0 && (
        <Text color="secondaryText">Aún no tiene jugadores inscritos.</Text>
      )}
    </Card>
  );
}
