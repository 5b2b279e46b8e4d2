import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Portrait } from '@/components/members/Portrait';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { useIsOffline } from '@/store/connectivity';
import type { StoredCredential } from '@/store/credentials';
import { useSchool } from '@/store/settings';
import { formatDate } from '@/utils/dates';
import { formatGradYear, joinDetails } from '@/utils/text';

import { LiveCode } from './LiveCode';

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: 24 },
  notice: {
    padding: metrics.cardPadding,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.inputBackground,
  },
}));

export function CredentialCard({ credential }: { credential: StoredCredential }) {
  const { name, memberNumber, photoDataUri, valid, checkedAt } = credential;
  const styles = useStyles();
  const school = useSchool();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();

  const lastCheckNotice = (
    <Column align="center" gap={6} style={styles.notice}>
      <Icon name={isOffline ? 'cloud-offline' : 'alert'} color="secondaryText" />
      <Text weight="medium" align="center">
        {`Última verificación: ${formatDate(checkedAt)}, ${formatDate(checkedAt, 'HH:mm')}`}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {isOffline
          ? 'El código aparecerá cuando vuelvas a tener red.'
          : 'No pudimos obtener el código. Lo intentaremos de nuevo en unos segundos.'}
      </Text>
    </Column>
  );

  return (
    <Card gap={10} style={styles.card}>
      <Text weight="semibold" align="center">
        {school.name}
      </Text>
      <Row justify="center">
        <Portrait member={{ fullName: name, photoKey: null, photoUrl: null }}>
          {photoDataUri !== undefined && (
            <Image
              source={{ uri: photoDataUri }}
              accessibilityLabel={`Foto de ${name}`}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Portrait>
      </Row>
      <Column>
        <Text variant="title" role="heading" aria-level={2} align="center">
          {name}
        </Text>
        <Text color="secondaryText" align="center">
          {joinDetails(formatGradYear(credential), `N.º\u00a0${memberNumber}`)}
        </Text>
      </Column>
      <Row justify="center">
        {valid ? (
          <Chip
            tone={isOffline ? 'neutral' : 'positive'}
            icon="verified"
            label={isOffline ? 'Vigente en la última consulta' : 'Credencial vigente'}
          />
        ) : (
          <Chip tone="danger" icon="circle-slash" label="Credencial no vigente" />
        )}
      </Row>
      {isOffline ? lastCheckNotice : isFocused && <LiveCode fallback={lastCheckNotice} />}
    </Card>
  );
}
