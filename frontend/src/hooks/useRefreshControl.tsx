import { RefreshControl } from 'react-native';

import { useTheme } from '@/contexts/theme';
import { expireQueries } from '@/store/cache';

import { useAction } from './useAction';

/** Pull-to-refresh. The indicator follows `refetch`; the screen's other queries reload alongside. */
export function useRefreshControl(refetch: (() => Promise<void>) | undefined) {
  const { colors } = useTheme();
  const [refreshScreen, isRefreshing] = useAction(() => {
    expireQueries();
    return refetch?.();
  });
  const refreshControl = refetch && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={colors.text}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
    />
  );
  return { refreshControl, refreshScreen };
}
