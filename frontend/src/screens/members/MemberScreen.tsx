import { memberEndpoints, type Profile } from '@reencuentro/contracts/members';
import { StyleSheet } from 'react-native';

import { ConnectionActions } from '@/components/connections/ConnectionButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ContactCard } from '@/components/members/ContactCard';
import { formatOtherNames } from '@/components/members/MemberCard';
import { MutualConnectionsCard } from '@/components/members/MutualConnectionsCard';
import { Portrait } from '@/components/members/Portrait';
import { ProfileMenu } from '@/components/moderation/ProfileMenu';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEntityQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { profileEntity } from '@/store/members';
import { useIsCurrentUser } from '@/store/session';
import { formatGradYear, formatLocation } from '@/utils/text';

const styles = StyleSheet.create({ fullWidth: { alignSelf: 'stretch' } });

function ProfileHeader({ profile }: { profile: Profile }) {
  const otherNames = formatOtherNames(profile);
  const gradYear = formatGradYear(profile);
  const location = formatLocation(profile);
  return (
    <Column align="center" gap={10}>
      <Portrait member={profile} />
      <Column gap={2} style={styles.fullWidth}>
        <Text variant="title" role="heading" aria-level={2} align="center">
          {profile.fullName}
        </Text>
        {otherNames !== '' && <Text align="center">{otherNames}</Text>}
      </Column>
      <Row canWrap justify="center" style={styles.fullWidth}>
        {profile.role === 'admin' && (
          <Chip tone="raised" icon="verified" label="Oficina de exalumnos" />
        )}
        {gradYear !== null && <Chip tone="raised" icon="mortar-board" label={gradYear} />}
        {location !== '' && <Chip tone="raised" icon="location" label={location} />}
      </Row>
    </Column>
  );
}

function AboutCard({ profile: { bio, career, jobTitle, company } }: { profile: Profile }) {
  const entries = { Carrera: career, Cargo: jobTitle, Empresa: company };
  const hasEntries = Object.values(entries).some(Boolean);
  if (!bio && !hasEntries) return null;
  return (
    <Card title="Sobre mí">
      {bio !== null && <Text selectable>{bio}</Text>}
      {hasEntries && <LabeledValues entries={entries} columnCount={2} />}
    </Card>
  );
}

export function MemberScreen({ navigation, route }: ScreenProps<'Member'>) {
  const { id } = route.params;
  const isCurrentUser = useIsCurrentUser(id);
  const query = useEntityQuery(profileEntity, memberEndpoints.getMember, id, {
    isPersistent: isCurrentUser,
  });
  return (
    <Screen
      title={isCurrentUser ? 'Mi perfil' : 'Perfil'}
      actions={query.data && <ProfileMenu member={query.data} />}
    >
      <ScrollContent>
        <QueryView query={query} notFoundTitle="Este perfil ya no está disponible">
          {(profile) => (
            <>
              <ProfileHeader profile={profile} />
              {isCurrentUser ? (
                <ButtonRow
                  buttons={[
                    {
                      label: 'Mis conexiones',
                      variant: 'outline',
                      onPress: () => navigation.navigate('Connections'),
                    },
                    {
                      label: 'Editar perfil',
                      icon: 'pencil',
                      onPress: () => navigation.navigate('EditProfile'),
                    },
                  ]}
                />
              ) : (
                <ConnectionActions member={profile} />
              )}
              <AboutCard profile={profile} />
              {!isCurrentUser && <ContactCard profile={profile} />}
              {profile.mutualConnectionCount > 0 && <MutualConnectionsCard profile={profile} />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
