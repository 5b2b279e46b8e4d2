import { type AppNotification, notificationEndpoints } from '@reencuentro/contracts/notifications';
import { useEffect } from 'react';

import { Screen } from '@/components/layout/Screen';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { PushPermissionCard } from '@/components/notifications/PushPermissionCard';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/types';
import {
  markAllNotificationsRead,
  notificationEntity,
  refreshUnreadCount,
  useNotificationStore,
} from '@/store/notifications';
import { formatNumber } from '@/utils/text';

function renderNotification(notification: AppNotification) {
  return <NotificationCard notification={notification} />;
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const notifications = usePagedList(
    notificationEntity,
    notificationEndpoints.listNotifications,
    {},
    { isPersistent: true },
  );
  const unreadCount = useNotificationStore((state) => state.unreadCount ?? 0);
  const [markAllRead] = useAction(markAllNotificationsRead);
  // The list reports a failure; the count follows at the next poll.
  useEffect(() => void refreshUnreadCount().catch(() => undefined), []);

  return (
    <Screen
      title="Notificaciones"
      actions={
        <IconButton
          icon="gear"
          label="Ajustes de notificaciones"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        list={notifications}
        renderItem={renderNotification}
        gap={10}
        header={
          <>
            <PushPermissionCard />
            {unreadCount > 0 && (
              <Row justify="space-between" canWrap>
                <Text variant="subtitle">{`${formatNumber(unreadCount)} sin leer`}</Text>
                <Chip
                  tone="raised"
                  icon="check"
                  label="Marcar todas como leídas"
                  onPress={markAllRead}
                />
              </Row>
            )}
          </>
        }
        emptyState={{
          icon: 'bell',
          title: 'No tienes notificaciones',
          message: 'Aquí verás menciones, solicitudes y novedades.',
        }}
      />
    </Screen>
  );
}
