import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/theme';
import { useIsOffline } from '@/store/connectivity';

const useStyles = createStyles((colors) => ({
  banner: {
    marginVertical: 6,
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: 18,
    backgroundColor: colors.warningContainer,
  },
  message: { flexShrink: 1 },
}));

export function OfflineBanner() {
  const styles = useStyles();
  if (!useIsOffline()) return null;
  return (
    <Row role="status" justify="center" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="caption" weight="medium" color="warning" style={styles.message}>
        Sin conexión. Ves lo último que se guardó.
      </Text>
    </Row>
  );
}
