import { linkPaths } from '@reencuentro/contracts/links';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable, TabDefinition } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Member: { id: string };
    MutualConnections: { id: string };
    EditProfile: undefined;
  }
}

export const directoryTab: TabDefinition = {
  name: 'Directory',
  path: '/members',
  title: 'Directorio',
  icon: 'people',
  component: createLazyScreen(
    async () => (await import('@/screens/members/DirectoryScreen')).DirectoryScreen,
  ),
};

export const memberRoutes: RouteTable = {
  Member: {
    path: linkPaths.member,
    title: 'Perfil',
    tab: 'Directory',
    component: createLazyScreen(
      async () => (await import('@/screens/members/MemberScreen')).MemberScreen,
    ),
  },
  MutualConnections: {
    path: `${linkPaths.member}/mutual-connections`,
    title: 'Conexiones en común',
    tab: 'Directory',
    component: createLazyScreen(
      async () =>
        (await import('@/screens/members/MutualConnectionsScreen')).MutualConnectionsScreen,
    ),
  },
  EditProfile: {
    path: '/profile/edit',
    title: 'Editar perfil',
    component: createLazyScreen(
      async () => (await import('@/screens/members/EditProfileScreen')).EditProfileScreen,
    ),
  },
};
