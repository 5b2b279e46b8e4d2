import { linkPaths } from '@reencuentro/contracts/links';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { useSessionStore } from '@/store/session';

import type { RouteEntry } from './linking';
import { communityRoutes } from './routes';
import { applicantRoutes, guestRoutes } from './routes/accounts';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

// The default on phones. In a browser it takes inactive tabs out of the page's focus order.
if (Platform.OS === 'web') enableScreens();

const tabsRoute = { path: linkPaths.wall, title: 'Muro', component: TabNavigator };
const adminEntries = Object.entries({ Tabs: tabsRoute, ...communityRoutes }) as RouteEntry[];

export const routeEntriesByAudience = {
  guest: Object.entries(guestRoutes) as RouteEntry[],
  applicant: Object.entries(applicantRoutes) as RouteEntry[],
  member: adminEntries.filter(([, { isAdminOnly }]) => !isAdminOnly),
  admin: adminEntries,
};

/** Each audience has its own stack, so a screen that is not allowed does not exist. */
export function RootNavigator() {
  const audience = useSessionStore(({ user }) => {
    if (!user) return 'guest';
    return user.status === 'approved' ? user.role : 'applicant';
  });
  return (
    <StackNavigator
      key={audience}
      routeEntries={routeEntriesByAudience[audience]}
      opensRequestedPaths={audience === 'member' || audience === 'admin'}
    />
  );
}
