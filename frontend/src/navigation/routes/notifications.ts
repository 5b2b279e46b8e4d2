import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationRoutes: RouteTable = {
  Notifications: {
    path: '/notifications',
    title: 'Notificaciones',
    component: createLazyScreen(
      async () => (await import('@/screens/notifications/NotificationsScreen')).NotificationsScreen,
    ),
  },
  NotificationSettings: {
    path: '/notifications/settings',
    title: 'Ajustes de notificaciones',
    component: createLazyScreen(
      async () =>
        (await import('@/screens/notifications/NotificationSettingsScreen'))
          .NotificationSettingsScreen,
    ),
  },
};
