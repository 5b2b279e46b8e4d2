import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';

import { Logo } from './Logo';

interface AccessLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
}

const styles = StyleSheet.create({
  wordmark: { paddingHorizontal: metrics.cardPadding },
  card: { paddingTop: 26, marginBottom: 40 },
});

/** The centred card of the screens before approval. */
export function AccessLayout({
  title,
  subtitle,
  hasBackButton = true,
  children,
}: AccessLayoutProps) {
  return (
    <Screen title={hasBackButton ? '' : undefined}>
      <ScrollContent isCentered>
        <Row gap={10} style={styles.wordmark}>
          <Logo size={32} />
          <Text variant="heading">Reencuentro</Text>
        </Row>
        <Card gap={16} style={styles.card}>
          <Column gap={6}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            <Text variant="subtitle">{subtitle}</Text>
          </Column>
          {children}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
