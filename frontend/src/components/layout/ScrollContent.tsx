import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { metrics } from '@/constants/theme';
import { useScreenLayout } from '@/contexts/screen-layout';
import { useRefreshControl } from '@/hooks/useRefreshControl';

import { KeyboardAwareScrollView } from './keyboard';

const styles = StyleSheet.create({
  content: { gap: metrics.cardGap, paddingTop: metrics.contentTopPadding },
  centered: { flexGrow: 1, justifyContent: 'center', paddingTop: metrics.screenMargin },
});

/** A screen's scrolling column of cards, which keeps the focused field above the keyboard. */
export function ScrollContent({
  isCentered,
  onRefresh,
  children,
}: PropsWithChildren<{ isCentered?: boolean; onRefresh?: () => Promise<void> }>) {
  const { scrollProps } = useScreenLayout();
  const { refreshControl } = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      refreshControl={refreshControl}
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
