import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';
import { useGoBack } from '@/navigation/useGoBack';

const styles = StyleSheet.create({
  bar: { minHeight: 60, marginHorizontal: -10 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: metrics.touchTarget },
  sideWithActions: { minWidth: 2 * metrics.touchTarget },
  title: { flexShrink: 1, fontSize: 17 },
});

export function NavigationBar({ title, actions }: { title: string; actions?: ReactNode }) {
  const goBack = useGoBack();
  return (
    <Row gap={0} style={styles.bar}>
      <Row style={styles.side}>
        <IconButton icon="chevron-left" size={22} label="Volver" onPress={goBack} />
      </Row>
      {title !== '' && (
        <Text
          role="heading"
          variant="subtitle"
          weight="semibold"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Row
        gap={0}
        justify="flex-end"
        style={[styles.side, Boolean(actions) && styles.sideWithActions]}
      >
        {actions}
      </Row>
    </Row>
  );
}
