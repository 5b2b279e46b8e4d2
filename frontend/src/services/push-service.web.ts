// A browser gets no remote push: the open app polls, and shows new items with the Notification API.
import type { PushContent } from '@reencuentro/contracts/notifications';

import type { PushPermission, PushService } from './types';

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'undetermined',
};

// Phone browsers show notifications only through Web Push, and their constructor throws.
const isSupported = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);
// Tells the app's other tabs what this one has displayed.
const tabChannel = new BroadcastChannel('notifications');
const openHandlers = new Set<(content: PushContent) => void>();
const displayedNotifications = new Set<Notification>();

export const pushService: PushService = {
  getPermission: async () => (isSupported ? PERMISSIONS[Notification.permission] : 'unsupported'),
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  register: async () => null,
  unregister: async () => displayedNotifications.forEach((notification) => notification.close()),

  async displayNotification(content) {
    tabChannel.postMessage(content);
    const notification = new Notification(content.title, {
      body: content.body,
      tag: content.id,
      icon: '/favicon.ico',
    });
    displayedNotifications.add(notification);
    notification.onclose = () => displayedNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      openHandlers.forEach((handler) => handler(content));
    };
  },

  onReceive(handler) {
    const handleMessage = (event: MessageEvent<PushContent>) => handler(event.data);
    tabChannel.addEventListener('message', handleMessage);
    return () => tabChannel.removeEventListener('message', handleMessage);
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};
