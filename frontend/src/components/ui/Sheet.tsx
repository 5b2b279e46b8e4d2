import { type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** A tall sheet of fixed height, for children that bring their own scrolling list. */
  hasList?: boolean;
}

const useStyles = createStyles((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: metrics.columnWidth,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  tallSheet: { height: 620 },
  header: { paddingLeft: 20, paddingRight: 8, paddingTop: 12 },
  title: { paddingTop: 9, paddingBottom: 4 },
  content: { paddingHorizontal: 20, paddingVertical: 6, gap: 12 },
}));

/** A bottom sheet; it is open while mounted. */
export function Sheet({ title, onClose, hasList, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(120));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: isMotionReduced ? 0 : 160,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [translateY]);

  return (
    <Overlay label={title} position="bottom" onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          hasList && styles.tallSheet,
          { paddingBottom: insets.bottom + 10, transform: [{ translateY }] },
        ]}
      >
        <Row align="flex-start" style={styles.header}>
          <Column isFlexible style={styles.title}>
            <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
              {title}
            </Text>
          </Column>
          <IconButton icon="x" label="Cerrar" onPress={onClose} />
        </Row>
        {hasList ? (
          <Column isFlexible style={styles.content}>
            {children}
          </Column>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}
