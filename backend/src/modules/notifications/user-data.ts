import type { ViewerContext } from '#context';

import { listNotifications } from './inbox';
import { getNotificationPreferences } from './preferences';

/** Reads through the inbox, which withholds the words of hidden content and of blocked members. */
export async function exportUserData(context: ViewerContext) {
  let page = await listNotifications(context);
  const notifications = [...page.items];
  while (page.nextCursor) {
    page = await listNotifications(context, page.nextCursor);
    notifications.push(...page.items);
  }
  return { notificationPreferences: await getNotificationPreferences(context), notifications };
}
