import { linkPaths } from '@reencuentro/contracts/links';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable, TabDefinition } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Event: { id: string };
    EventForm: { id?: string } | undefined;
    CheckIn: { id: string };
  }
}

export const eventsTab: TabDefinition = {
  name: 'Events',
  path: '/events',
  title: 'Eventos',
  icon: 'calendar',
  component: createLazyScreen(
    async () => (await import('@/screens/events/EventsScreen')).EventsScreen,
  ),
};

export const eventRoutes: RouteTable = {
  Event: {
    path: linkPaths.event,
    title: 'Evento',
    tab: 'Events',
    component: createLazyScreen(
      async () => (await import('@/screens/events/EventScreen')).EventScreen,
    ),
  },
  EventForm: {
    path: '/admin/event-form',
    title: 'Datos del evento',
    isAdminOnly: true,
    component: createLazyScreen(
      async () => (await import('@/screens/events/EventFormScreen')).EventFormScreen,
    ),
  },
  CheckIn: {
    path: `${linkPaths.event}/check-in`,
    title: 'Control de ingreso',
    isAdminOnly: true,
    component: createLazyScreen(
      async () => (await import('@/screens/events/CheckInScreen')).CheckInScreen,
    ),
  },
};
