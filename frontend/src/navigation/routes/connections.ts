import { linkPaths } from '@reencuentro/contracts/links';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Connections: undefined;
    ConnectionRequests: { direction?: string } | undefined;
  }
}

export const connectionRoutes: RouteTable = {
  Connections: {
    path: '/connections',
    title: 'Mis conexiones',
    tab: 'Directory',
    component: createLazyScreen(
      async () => (await import('@/screens/connections/ConnectionsScreen')).ConnectionsScreen,
    ),
  },
  ConnectionRequests: {
    path: linkPaths.connectionRequests,
    title: 'Solicitudes',
    tab: 'Directory',
    component: createLazyScreen(
      async () =>
        (await import('@/screens/connections/ConnectionRequestsScreen')).ConnectionRequestsScreen,
    ),
  },
};
