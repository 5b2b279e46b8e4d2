import { View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { hasErrorCode } from '@/api/request-error';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps | false;
}

const useStyles = createStyles((colors) => ({
  container: { paddingVertical: 32, paddingHorizontal: 16 },
  iconBackground: {
    width: 68,
    height: 68,
    borderRadius: 34,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    boxShadow: metrics.shadow,
  },
}));

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column gap={12} align="center" style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={icon} size={28} color="primaryText" />
      </View>
      <Text variant="subtitle" weight="semibold" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert'}
      title={isOffline ? 'Necesitas conexión para ver esto' : 'No pudimos cargar el contenido'}
      message={isOffline ? 'Se cargará en cuanto vuelvas a tener red.' : getErrorMessage(error)}
      action={{ label: 'Reintentar', variant: 'outline', onPress: onRetry }}
    />
  );
}
