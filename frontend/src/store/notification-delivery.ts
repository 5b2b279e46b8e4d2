// Connects the device's PushService to the session, and polls for what no push has announced.
import { notificationEndpoints, type PushContent } from '@reencuentro/contracts/notifications';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { callApi } from '@/api/client';
import { getServices } from '@/services/registry';

import { expireQueries } from './cache';
import { openNotification, refreshUnreadCount, useNotificationStore } from './notifications';
import { getSessionToken, useSessionStore } from './session';

const POLL_INTERVAL_MS = 20_000;

const displayedIds = new Set<string>();

async function displayOnce({ id, category, title, body, targetRoute }: PushContent): Promise<void> {
  if (displayedIds.has(id)) return;
  displayedIds.add(id);
  await getServices().pushService.displayNotification({ id, category, title, body, targetRoute });
}

function isApprovedMember(): boolean {
  return useSessionStore.getState().user?.status === 'approved';
}

async function pollNotifications(): Promise<void> {
  const newCount = isApprovedMember() ? await refreshUnreadCount() : 0;
  if (newCount <= 0) return;
  expireQueries();
  if (useNotificationStore.getState().permission !== 'granted') return;
  const [{ items }, preferences] = await Promise.all([
    callApi(notificationEndpoints.listNotifications),
    callApi(notificationEndpoints.getNotificationPreferences),
  ]);
  for (const item of items.slice(0, newCount)) {
    if (!item.readAt && (item.category === 'account' || preferences[item.category]))
      await displayOnce(item);
  }
}

/**
 * A phone polls only in the foreground. An overdue timer would fire on the return to the app, and
 * display again the pushes that the system has shown meanwhile.
 */
function startPolling(): () => void {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  function restartTimer(appState: AppStateStatus) {
    clearInterval(pollTimer);
    if (appState === 'active' || Platform.OS === 'web')
      pollTimer = setInterval(
        () => void pollNotifications().catch(() => undefined),
        POLL_INTERVAL_MS,
      );
  }
  restartTimer('active');
  const subscription = AppState.addEventListener('change', restartTimer);
  return () => {
    clearInterval(pollTimer);
    subscription.remove();
  };
}

async function registerDevice(): Promise<void> {
  const { pushService } = getServices();
  useNotificationStore.setState({ permission: await pushService.getPermission() });
  const pushToken = getSessionToken() && (await pushService.register());
  if (pushToken) await callApi(notificationEndpoints.savePushToken, { body: pushToken });
}

/** For the start of a session and each return to the front; a failure is retried at the next one. */
export async function synchronizeNotifications(): Promise<void> {
  await Promise.allSettled([registerDevice(), isApprovedMember() && refreshUnreadCount()]);
}

export async function requestPushPermission(): Promise<void> {
  await getServices().pushService.requestPermission();
  await registerDevice();
}

/** Runs until the returned function is called. */
export function startNotificationDelivery(): () => void {
  const { pushService } = getServices();
  const unsubscribers = [
    startPolling(),
    pushService.onOpen(openNotification),
    pushService.onReceive((content) => {
      if (getSessionToken()) void Promise.allSettled([displayOnce(content), pollNotifications()]);
    }),
    useSessionStore.subscribe(({ user }, { user: previousUser }) => {
      if (user?.id === previousUser?.id && user?.status === previousUser?.status) return;
      useNotificationStore.setState({ unreadCount: undefined });
      void synchronizeNotifications();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
