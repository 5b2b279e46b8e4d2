import type { Page } from '@reencuentro/contracts/common';
import type { AppNotification } from '@reencuentro/contracts/notifications';

import type { ViewerContext } from '#context';
import { fetchPage, type Keyset } from '#http/pagination';
import { isNotificationVisible } from '#visibility/predicates';

const newestFirst: Keyset<'createdAt' | 'id'> = {
  direction: 'desc',
  columns: [
    { column: 'recipient.createdAt', field: 'createdAt', type: 'timestamptz' },
    { column: 'recipient.notificationId', field: 'id', type: 'uuid' },
  ],
};

function selectVisibleNotifications({ database, viewer }: ViewerContext) {
  return database
    .selectFrom('notificationRecipients as recipient')
    .innerJoin('notifications', 'notifications.id', 'recipient.notificationId')
    .where('recipient.userId', '=', viewer.id)
    .where(isNotificationVisible(viewer.id));
}

export function listNotifications(
  context: ViewerContext,
  cursor?: string,
): Promise<Page<AppNotification>> {
  const query = selectVisibleNotifications(context).select([
    'notifications.id',
    'category',
    'title',
    'body',
    'targetRoute',
    'recipient.readAt',
    'recipient.createdAt',
  ]);
  return fetchPage(query, newestFirst, cursor);
}

export function countUnreadNotifications(context: ViewerContext): Promise<{ unreadCount: number }> {
  return selectVisibleNotifications(context)
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('recipient.readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Without `notificationId`, marks all of the viewer's notifications. */
export async function markNotificationsRead(
  { database, viewer, clock }: ViewerContext,
  notificationId?: string,
): Promise<void> {
  const query = database
    .updateTable('notificationRecipients')
    .set({ readAt: clock.now() })
    .where('userId', '=', viewer.id)
    .where('readAt', 'is', null);
  await (notificationId ? query.where('notificationId', '=', notificationId) : query).execute();
}
