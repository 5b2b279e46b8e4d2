import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable, TabDefinition } from '@/navigation/types';

export const cupTab: TabDefinition = {
  name: 'Cup',
  path: '/tournaments',
  title: 'Copa',
  icon: 'trophy',
  component: createLazyScreen(
    async () => (await import('@/screens/tournaments/TournamentsScreen')).TournamentsScreen,
  ),
};

export const tournamentRoutes: RouteTable = {};
