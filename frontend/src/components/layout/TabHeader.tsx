import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';

const MAX_DISPLAY_LENGTH = 24;

const styles = StyleSheet.create({
  wordmarkRow: { minHeight: 56 },
  titleRow: { marginRight: -metrics.screenMargin, rowGap: 0 },
  title: { flexShrink: 1 },
  largeTitle: { paddingHorizontal: metrics.screenMargin },
});

interface LargeTitleProps extends PropsWithChildren {
  title: string;
  /** A link beside the title. */
  action?: ReactNode;
}

/** The large title on the gradient; its children, such as chips, go below it. */
export function LargeTitle({ title, action, children }: LargeTitleProps) {
  return (
    <Column gap={8} style={styles.largeTitle}>
      <Row canWrap justify="space-between" style={styles.titleRow}>
        <Text
          style={styles.title}
          role="heading"
          variant={title.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
        >
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export function TabHeader(props: LargeTitleProps) {
  return (
    <Column gap={6}>
      <Row justify="space-between" style={styles.wordmarkRow}>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          Reencuentro
        </Text>
        <NotificationBell />
      </Row>
      <LargeTitle {...props} />
    </Column>
  );
}
