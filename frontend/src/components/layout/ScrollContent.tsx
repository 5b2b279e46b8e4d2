import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { metrics } from '@/constants/theme';
import { useScreenLayout } from '@/contexts/screen-layout';

import { KeyboardAwareScrollView } from './keyboard';

const styles = StyleSheet.create({
  content: { gap: metrics.cardGap, paddingTop: 4 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});

/** A screen's scrolling column of cards, which keeps the focused field above the keyboard. */
export function ScrollContent({
  isCentered,
  children,
}: PropsWithChildren<{ isCentered?: boolean }>) {
  const { scrollProps, hasFooter } = useScreenLayout();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      isEnabled={!hasFooter}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        styles.content,
        isCentered && styles.centered,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
