import { notificationEndpoints } from '@reencuentro/contracts/notifications';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { fanOutNotificationJob } from './delivery';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox';
import { sendMailJob } from './mail';
import { getNotificationPreferences, updateNotificationPreferences } from './preferences';
import { savePushToken, sendPushBatchJob, startPushJob } from './push';

export const notificationsModule: ServerModule = {
  routes: implementEndpoints(notificationEndpoints, {
    listNotifications: (context, { query }) => listNotifications(context, query.cursor),
    countUnreadNotifications,
    markNotificationRead: (context, { params }) => markNotificationsRead(context, params.id),
    markAllNotificationsRead: (context) => markNotificationsRead(context),
    getNotificationPreferences,
    updateNotificationPreferences: (context, { body }) =>
      updateNotificationPreferences(context, body),
    savePushToken: (context, { body }) => savePushToken(context, body),
  }),
  jobs: [sendMailJob, fanOutNotificationJob, startPushJob, sendPushBatchJob],
};
