import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';

const MAX_DISPLAY_LENGTH = 24;

const styles = StyleSheet.create({
  wordmarkRow: { minHeight: 56 },
  largeTitle: { paddingHorizontal: metrics.screenMargin },
});

/** The large title on the gradient; its children, such as chips, go below it. */
export function LargeTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap={8} style={styles.largeTitle}>
      <Text role="heading" variant={title.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

export function TabHeader(props: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap={6}>
      <Row justify="space-between" style={styles.wordmarkRow}>
        <Text variant="heading">Reencuentro</Text>
        <NotificationBell />
      </Row>
      <LargeTitle {...props} />
    </Column>
  );
}
