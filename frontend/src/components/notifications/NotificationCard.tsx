import type { AppNotification } from '@reencuentro/contracts/notifications';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { categoryDetails } from '@/constants/notifications';
import { createStyles } from '@/contexts/theme';
import { openNotification } from '@/store/notifications';
import { formatRelativeTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const useStyles = createStyles((colors) => ({
  icon: {
    width: 42,
    height: 42,
    borderRadius: 21,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.chipBackground,
  },
  unreadIcon: { backgroundColor: colors.primary },
}));

export function NotificationCard({ notification }: { notification: AppNotification }) {
  const styles = useStyles();
  const { category, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  return (
    <Card onPress={() => openNotification(notification)}>
      <Row gap={12} align="flex-start">
        <View style={[styles.icon, isUnread && styles.unreadIcon]}>
          <Icon
            name={categoryDetails[category].icon}
            size={18}
            color={isUnread ? 'onPrimary' : 'secondaryText'}
          />
        </View>
        <Column gap={2} isFlexible>
          <Text weight={isUnread ? 'semibold' : 'regular'}>{title}</Text>
          <Text variant="caption" color="secondaryText" numberOfLines={3}>
            {body}
          </Text>
          <Text variant="caption" color={isUnread ? 'primaryText' : 'secondaryText'}>
            {joinDetails(isUnread && 'Sin leer', formatRelativeTime(createdAt))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
