// The only file that uses Notifee. expo-notifications handles permission, the token and remote pushes.
import notifee, { AndroidImportance, type Event, EventType } from '@notifee/react-native';
import { type PushContent, pushContentSchema } from '@reencuentro/contracts/notifications';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { categoryDetails } from '@/constants/notifications';

import type { PushPermission, PushService } from './types';

type Handler = (content: PushContent) => void;

function convertPermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Does nothing on iOS. A remote push names its category as the channel. */
function createChannels(): Promise<void> {
  return notifee.createChannels(
    Object.entries(categoryDetails).map(([id, { label, description }]) => ({
      id,
      name: label,
      description,
      importance: AndroidImportance.HIGH,
    })),
  );
}

function forwardContent(data: unknown, handler: Handler): void {
  const { data: content } = pushContentSchema.safeParse(data);
  if (content) handler(content);
}

// Notifee renders a title and a body as HTML on Android.
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

let openHandler: Handler | undefined;
/** The data of a tapped notification, until there is an `openHandler`. */
let pendingOpenData: unknown;

function forwardOpen(data: unknown): void {
  pendingOpenData = openHandler ? undefined : data;
  if (openHandler) forwardContent(data, openHandler);
}

async function handleLocalEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) forwardOpen(detail.notification?.data);
}

// At module load: Android may start the app without a screen, and iOS reports the launching tap as a
// foreground event one second later, whether or not the app has finished starting.
notifee.onBackgroundEvent(handleLocalEvent);
notifee.onForegroundEvent(handleLocalEvent);

export const pushService: PushService = {
  getPermission: async () => convertPermission(await getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createChannels();
    return convertPermission(await requestPermissionsAsync());
  },

  async register() {
    if (!(await getPermissionsAsync()).granted) return null;
    await createChannels();
    // Rejects in a build without the school's push credentials.
    const deviceToken = await getDevicePushTokenAsync().catch(() => null);
    return (
      deviceToken && {
        token: String(deviceToken.data),
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      }
    );
  },

  async unregister() {
    // Unregistering also rejects without push credentials, and there is then nothing to undo.
    await Promise.allSettled([dismissAllNotificationsAsync(), unregisterForNotificationsAsync()]);
  },

  async displayNotification(content) {
    await notifee.displayNotification({
      id: content.id,
      title: escapeMarkup(content.title),
      body: escapeMarkup(content.body),
      data: content,
      android: {
        channelId: content.category,
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
      },
    });
  },

  onReceive(handler) {
    const subscription = addNotificationReceivedListener(({ request }) =>
      forwardContent(request.content.data, handler),
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    function handleResponse(response: NotificationResponse | null) {
      forwardContent(response?.notification.request.content.data, handler);
      clearLastNotificationResponse();
    }
    openHandler = handler;
    forwardOpen(pendingOpenData);
    handleResponse(getLastNotificationResponse());
    if (Platform.OS === 'android')
      void notifee
        .getInitialNotification()
        .then((initial) => forwardOpen(initial?.notification.data));
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => {
      openHandler = undefined;
      subscription.remove();
    };
  },
};
