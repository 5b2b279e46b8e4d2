import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { TabParamList } from './types';

/** Calls `onReselect` when the user taps the tab that is already open. */
export function useTabReselect(onReselect: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) onReselect();
  });
  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);
}
