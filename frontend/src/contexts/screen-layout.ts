import { createContext, useContext } from 'react';
import type { ScrollViewProps } from 'react-native';

/** True under the floating tab bar, which content must clear. */
export const HasTabBarContext = createContext(false);

interface ScreenLayout {
  /** Width available to cards, inside the margins. */
  contentWidth: number;
  hasFooter: boolean;
  /** For the screen's one scroll view: centres the column, clears the bars and moves the gradient. */
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps'
  > & {
    contentContainerStyle: { paddingHorizontal: number; paddingBottom: number };
  };
}

export const ScreenLayoutContext = createContext<ScreenLayout | null>(null);

export function useScreenLayout(): ScreenLayout {
  const layout = useContext(ScreenLayoutContext);
  if (!layout) throw new Error('useScreenLayout must be called inside <Screen>');
  return layout;
}
