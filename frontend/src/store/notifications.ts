import {
  type AppNotification,
  notificationEndpoints,
  type PushContent,
} from '@reencuentro/contracts/notifications';
import { create } from 'zustand';

import { callApi } from '@/api/client';
import { openPath } from '@/navigation/open-path';
import type { PushPermission } from '@/services/types';

import { defineEntityType, invalidateQueries, patchEntity } from './cache';
import { getSessionToken } from './session';
import { refreshCurrentUser } from './session-actions';

export const notificationEntity = defineEntityType<AppNotification>('notification');

interface NotificationState {
  /** Undefined until the current session has loaded it. */
  unreadCount?: number;
  permission?: PushPermission;
}

export const useNotificationStore = create<NotificationState>(() => ({}));

/** Returns by how much the count has grown. */
export async function refreshUnreadCount(): Promise<number> {
  const token = getSessionToken();
  const { unreadCount } = await callApi(notificationEndpoints.countUnreadNotifications);
  if (token !== getSessionToken()) return 0;
  const previousCount = useNotificationStore.getState().unreadCount ?? unreadCount;
  useNotificationStore.setState({ unreadCount });
  if (unreadCount !== previousCount) invalidateQueries(notificationEndpoints.listNotifications);
  // A new notification may announce a changed role, name or class year.
  if (unreadCount > previousCount) refreshCurrentUser().catch(() => undefined);
  return unreadCount - previousCount;
}

async function markNotificationRead(id: string): Promise<void> {
  await callApi(notificationEndpoints.markNotificationRead, { params: { id } });
  patchEntity(notificationEntity, id, () => ({ readAt: new Date().toISOString() }));
  // The notification may have been deleted with its target.
  invalidateQueries(notificationEndpoints.listNotifications);
  await refreshUnreadCount();
}

export function openNotification({ id, targetRoute }: PushContent): void {
  openPath(targetRoute);
  // Offline, it opens all the same and stays unread.
  if (getSessionToken()) markNotificationRead(id).catch(() => undefined);
}

export async function markAllNotificationsRead(): Promise<void> {
  await callApi(notificationEndpoints.markAllNotificationsRead);
  await refreshUnreadCount();
}
