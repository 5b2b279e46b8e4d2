import { z } from 'zod';

import { createPageSchema, idParamsSchema, pageQuerySchema, timestampSchema } from './common';
import type { Endpoints } from './endpoint';

const preferencesSchema = z.object({
  wall: z.boolean(),
  connections: z.boolean(),
  events: z.boolean(),
  cup: z.boolean(),
  opportunities: z.boolean(),
  gallery: z.boolean(),
});
export type NotificationPreferences = z.infer<typeof preferencesSchema>;

/** The categories that have a switch; `account` is always on. */
export const optionalCategories = preferencesSchema.keyof().options;

const categorySchema = z.enum([...optionalCategories, 'account']);
export type NotificationCategory = z.infer<typeof categorySchema>;

/** What a push message carries. */
export const pushContentSchema = z.object({
  id: z.string(),
  category: categorySchema,
  title: z.string(),
  body: z.string(),
  /** An app path such as `/posts/<id>`. */
  targetRoute: z.string(),
});
export type PushContent = z.infer<typeof pushContentSchema>;

const notificationSchema = pushContentSchema.extend({
  readAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type AppNotification = z.infer<typeof notificationSchema>;

const pushTokenSchema = z.object({
  token: z
    .string()
    .min(1)
    .max(1000)
    .regex(/^[!-~]+$/),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: "List the caller's notifications, newest first",
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'Count the unread notifications',
    response: z.object({ unreadCount: z.number() }),
  },
  markNotificationRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    params: idParamsSchema,
  },
  markAllNotificationsRead: {
    method: 'POST',
    path: '/notifications/read-all',
    summary: 'Mark every notification as read',
  },
  getNotificationPreferences: {
    method: 'GET',
    path: '/me/notification-preferences',
    summary: 'Get the push switch of each category',
    response: preferencesSchema,
  },
  updateNotificationPreferences: {
    method: 'PATCH',
    path: '/me/notification-preferences',
    summary: 'Change push switches',
    body: preferencesSchema.partial(),
    response: preferencesSchema,
  },
  savePushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: "Bind a device's push token to the current session",
    access: 'authenticated',
    body: pushTokenSchema,
  },
} satisfies Endpoints;
