import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable, TabDefinition } from '@/navigation/types';

export const directoryTab: TabDefinition = {
  name: 'Directory',
  path: '/members',
  title: 'Directorio',
  icon: 'people',
  component: createLazyScreen(
    async () => (await import('@/screens/members/DirectoryScreen')).DirectoryScreen,
  ),
};

export const memberRoutes: RouteTable = {};
