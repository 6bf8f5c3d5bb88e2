import {z} from 'zod';
import {done, id, pageOf, pageQuery, timestamp} from './fields';
import {MAX_PAGE_SIZE} from './limits';
import {route} from './route';

export const notificationType = z.enum([
  'order_status',
  'shipment',
  'approval_request',
  'approval_result',
]);
export type NotificationType = z.infer<typeof notificationType>;

export const notification = z.object({
  id: z.string(),
  userId: z.string(),
  type: notificationType,
  orderId: z.string(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: timestamp,
});
export type Notification = z.infer<typeof notification>;

export const notificationPrefs = z.object({
  orderStatus: z.boolean(),
  shipping: z.boolean(),
  approvals: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefs>;

/** The toggle that governs each type's local notification and e-mail. */
export const TOGGLE_FOR: Record<NotificationType, keyof NotificationPrefs> = {
  order_status: 'orderStatus',
  shipment: 'shipping',
  approval_request: 'approvals',
  approval_result: 'approvals',
};

export const listNotifications = route({
  method: 'GET',
  path: '/notifications',
  summary: "The caller's inbox, newest first",
  access: 'user',
  query: pageQuery,
  reply: pageOf(notification).extend({unread: z.int(), prefs: notificationPrefs}),
});

export const markRead = route({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark the given notifications as read, or all of them',
  access: 'user',
  body: z.object({ids: z.array(id).min(1).max(MAX_PAGE_SIZE).optional()}),
  reply: done,
});

export const setNotificationPrefs = route({
  method: 'PATCH',
  path: '/notifications/prefs',
  summary: 'Change notification toggles',
  access: 'user',
  body: notificationPrefs.partial(),
  reply: notificationPrefs,
});
