import {
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useEffect, useMemo, useState } from 'react';

import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { HasTabBarContext } from '@/contexts/screen-layout';
import { useTheme } from '@/contexts/theme';
import { joinDetails } from '@/utils/text';

import { createLinkingOptions, type RouteEntry } from './linking';
import { useRequestedPathStore } from './open-path';
import { extendStackRouter } from './stack-router';
import { TabBar } from './TabBar';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

interface StackNavigatorProps {
  routeEntries: RouteEntry[];
  /** False leaves a path from `openPath` waiting for a later stack. */
  opensRequestedPaths: boolean;
}

export function StackNavigator({ routeEntries, opensRequestedPaths }: StackNavigatorProps) {
  const { scheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const requestedPath = useRequestedPathStore((state) => state.path);
  const linking = useMemo(() => createLinkingOptions(routeEntries), [routeEntries]);

  useEffect(() => {
    if (!isReady || !opensRequestedPaths || !requestedPath) return;
    useRequestedPathStore.setState({ path: undefined });
    // A browser has already opened the path that the page was loaded with.
    if (navigationRef.getCurrentRoute()?.path === requestedPath) return;
    const state = getStateFromPath(requestedPath, linking.config);
    const action = state && getActionFromState(state, linking.config);
    if (action) navigationRef.dispatch(action);
  }, [isReady, opensRequestedPaths, requestedPath, linking, navigationRef]);

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onReady={() => setIsReady(true)}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{
        formatter: (options) => joinDetails(options?.title as string | undefined, 'Reencuentro'),
      }}
    >
      <Stack.Navigator UNSTABLE_router={extendStackRouter} screenOptions={{ headerShown: false }}>
        {routeEntries.map(([name, { title, component, tab, isAdminOnly, hasHorizontalSwipe }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title, ...(hasHorizontalSwipe && { fullScreenGestureEnabled: false }) }}
            layout={({ children }) => (
              <HasTabBarContext value={tab !== undefined}>
                <Suspense fallback={<LoadingScreen title={title} isWide={isAdminOnly} />}>
                  {children}
                </Suspense>
                {tab && (
                  <TabBar
                    activeTab={tab}
                    onSelect={(screen) =>
                      navigationRef.dispatch(StackActions.popTo('Tabs', { screen }))
                    }
                  />
                )}
              </HasTabBarContext>
            )}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
