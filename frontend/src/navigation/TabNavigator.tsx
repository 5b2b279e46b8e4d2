import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Suspense } from 'react';

import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { HasTabBarContext } from '@/contexts/screen-layout';

import { tabs } from './routes';
import { TabBar } from './TabBar';
import type { TabName, TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  function selectTab(name: TabName) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  return <TabBar activeTab={state.routeNames[state.index]} onSelect={selectTab} />;
}

export function TabNavigator() {
  return (
    <HasTabBarContext value>
      <Tab.Navigator
        tabBar={renderTabBar}
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, options }) => (
          <Suspense fallback={<LoadingScreen title={options.title ?? ''} isTab />}>
            {children}
          </Suspense>
        )}
      >
        {tabs.map(({ name, title, component }) => (
          <Tab.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Tab.Navigator>
    </HasTabBarContext>
  );
}
