import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener as addLinkListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';

import { openPath } from './open-path';
import { tabs } from './routes';
import type { RootParamList, RouteDefinition } from './types';

export type RouteEntry = [name: keyof RootParamList, definition: RouteDefinition];

/** Maps URLs to the routes in `routeEntries`, the first of which stays at the bottom of the stack. */
export function createLinkingOptions(routeEntries: RouteEntry[]): LinkingOptions<RootParamList> {
  const tabPaths = Object.fromEntries(tabs.map(({ name, path }) => [name, path.slice(1)]));
  return {
    prefixes: [],
    config: {
      initialRouteName: routeEntries[0]?.[0],
      screens: Object.fromEntries(
        routeEntries.map(([name, { path }]) => [
          name,
          name === 'Tabs' ? { screens: tabPaths } : path.slice(1),
        ]),
      ),
    },
    // On phones, `listenForLinks` receives links instead, so that they outlast a sign-in.
    getInitialURL: () => null,
    subscribe: () => undefined,
  };
}

const URL_PREFIX_PATTERN = /^(https?:\/\/[^/]+|reencuentro:)\/*/;

function openUrl(url: string | null): void {
  const path = url?.replace(URL_PREFIX_PATTERN, '/');
  if (path?.startsWith('/') && path !== '/') openPath(path);
}

/** Opens the link that launched the app and every later one, until the returned function is called. */
export function listenForLinks(): (() => void) | undefined {
  void getInitialURL().then(openUrl);
  // In a browser a link loads a new page, and expo-linking reports every window message as a link.
  if (Platform.OS === 'web') return undefined;
  const subscription = addLinkListener('url', ({ url }) => openUrl(url));
  return () => subscription.remove();
}
