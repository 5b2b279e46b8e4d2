import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, useContext, useMemo, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '@/constants/theme';
import { HasTabBarContext, ScreenLayoutContext } from '@/contexts/screen-layout';
import { createStyles, useTheme } from '@/contexts/theme';

import { KeyboardAvoidingView } from './keyboard';
import { NavigationBar } from './NavigationBar';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends PropsWithChildren {
  /** Adds a bar with a back button. A tab's screen has none and scrolls a `TabHeader` instead. */
  title?: string;
  /** Icon buttons at the right of the bar. */
  actions?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Administration: a wider column and no gradient. */
  isWide?: boolean;
  /** The bar has a card's colour instead of the gradient, so that the first card can join it. */
  hasSolidBar?: boolean;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: metrics.gradientHeight,
    pointerEvents: 'none',
  },
  bar: { alignSelf: 'center', paddingHorizontal: metrics.screenMargin },
  solidBar: { backgroundColor: colors.surface, boxShadow: metrics.shadow },
  footer: { paddingTop: 10, gap: 8, backgroundColor: colors.surface, boxShadow: metrics.shadow },
}));

/** The frame of every screen. Its child is one `ScrollContent` or one `PagedList`. */
export function Screen({ title, actions, footer, isWide, hasSolidBar, children }: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const hasTabBar = useContext(HasTabBarContext);
  const [gradientOffset] = useState(() => new Animated.Value(0));

  const columnWidth = Math.min(
    windowWidth - insets.left - insets.right,
    isWide ? metrics.wideColumnWidth : metrics.columnWidth,
  );
  const contentWidth = columnWidth - 2 * metrics.screenMargin;
  const paddingHorizontal = (windowWidth - contentWidth) / 2;
  const hasFooter = Boolean(footer);
  const bottomInset = insets.bottom + (hasTabBar ? metrics.tabBarHeight + metrics.tabBarOffset : 0);
  const paddingBottom = metrics.cardGap + (hasFooter ? 0 : bottomInset);

  const layout = useMemo(
    () => ({
      contentWidth,
      hasFooter,
      scrollProps: {
        contentContainerStyle: { paddingHorizontal, paddingBottom },
        // Makes a browser scroll the focused control out from under the tab bar.
        ...Platform.select({ web: { style: { scrollPaddingBottom: paddingBottom } } }),
        keyboardShouldPersistTaps: 'handled' as const,
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          gradientOffset.setValue(
            -Math.min(Math.max(nativeEvent.contentOffset.y / 2, 0), metrics.gradientHeight),
          ),
      },
    }),
    [contentWidth, hasFooter, paddingHorizontal, paddingBottom, gradientOffset],
  );

  return (
    <View role="main" style={styles.screen}>
      {!isWide && !hasSolidBar && (
        <Animated.View style={[styles.gradient, { transform: [{ translateY: gradientOffset }] }]}>
          <LinearGradient
            colors={[colors.gradientStart, colors.background]}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
      <KeyboardAvoidingView isEnabled={hasFooter}>
        <View
          style={[
            styles.bar,
            hasSolidBar && styles.solidBar,
            { width: columnWidth, paddingTop: insets.top },
          ]}
        >
          <OfflineBanner />
          {title !== undefined && <NavigationBar title={title} actions={actions} />}
        </View>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
        {hasFooter && (
          <View style={[styles.footer, { paddingHorizontal, paddingBottom: bottomInset + 10 }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
