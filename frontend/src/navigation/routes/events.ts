import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable, TabDefinition } from '@/navigation/types';

export const eventsTab: TabDefinition = {
  name: 'Events',
  path: '/events',
  title: 'Eventos',
  icon: 'calendar',
  component: createLazyScreen(
    async () => (await import('@/screens/events/EventsScreen')).EventsScreen,
  ),
};

export const eventRoutes: RouteTable = {};
