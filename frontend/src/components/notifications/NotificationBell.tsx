import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/theme';
import { useNotificationStore } from '@/store/notifications';

const MAX_BADGE_COUNT = 99;

const useStyles = createStyles((colors) => ({
  button: { marginRight: -10 },
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    minWidth: 18,
    paddingVertical: 2,
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.error,
  },
}));

export function NotificationBell() {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useNotificationStore((state) => state.unreadCount ?? 0);
  return (
    <IconButton
      icon="bell"
      size={22}
      label={unreadCount > 0 ? `Notificaciones, ${unreadCount} sin leer` : 'Ver notificaciones'}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.button}
    >
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Text variant="tabLabel" weight="bold" color="background" align="center">
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}
