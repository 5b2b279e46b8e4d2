import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable, TabDefinition } from '@/navigation/types';
import { MoreScreen } from '@/screens/more/MoreScreen';

import { importAdminScreens } from './admin-users';

declare module '@/navigation/types' {
  interface RouteParams {
    Admin: undefined;
  }
}

export const moreTab: TabDefinition = {
  name: 'More',
  path: '/more',
  title: 'Más',
  icon: 'three-bars',
  component: MoreScreen,
};

export const moreRoutes: RouteTable = {
  Admin: {
    path: '/admin',
    title: 'Administración',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importAdminScreens()).AdminScreen),
  },
};
