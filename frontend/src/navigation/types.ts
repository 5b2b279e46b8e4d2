import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/Icon';

export type TabName = 'Wall' | 'Directory' | 'Events' | 'Cup' | 'More';
export type TabParamList = Record<TabName, undefined>;

/** The parameters of each route. Every file in `routes/` adds its own by declaration merging. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type RootParamList = { [Name in keyof RouteParams]: RouteParams[Name] };

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export interface RouteDefinition<Name extends keyof RootParamList = keyof RootParamList> {
  /** The URL pattern. Parameters that it does not name go in the query, so all must be strings. */
  path: string;
  /** The browser tab's title. */
  title: string;
  component: ComponentType<ScreenProps<Name>>;
  /** Keeps the tab bar on screen with this tab highlighted. */
  tab?: TabName;
  isAdminOnly?: boolean;
  /** Limits the iOS back swipe to the screen's edge; since iOS 26 it starts anywhere by default. */
  hasHorizontalSwipe?: boolean;
}

export type RouteTable = { [Name in keyof RootParamList]?: RouteDefinition<Name> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}

export interface TabDefinition {
  name: TabName;
  path: string;
  title: string;
  icon: IconName;
  component: ComponentType;
}
