import notifee, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification as Shown,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notification} from '@supply/contract/notifications';
import {askPermission} from './permissions';

const CHANNEL = {id: 'orders', name: 'Orders and approvals', importance: AndroidImportance.HIGH};

let openOrder: ((orderId: string) => void) | undefined;
let tappedEarly: Shown | undefined;

function tapped(notification: Shown | undefined) {
  const orderId = notification?.data?.orderId;
  tappedEarly = openOrder ? undefined : (notification ?? tappedEarly);
  if (typeof orderId === 'string') {
    openOrder?.(orderId);
  }
}

const onEvent = async ({type, detail}: Event) => {
  if (type === EventType.PRESS) {
    tapped(detail.notification);
  }
};

// Notifee wants its handlers before any screen exists, since a tap can start the app.
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

/** On Android, Notifee reads a title and body as HTML. */
const asText = (words: string) =>
  Platform.OS === 'android' ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;') : words;

/** Rejects if the user does not allow notifications. */
export async function enableAlerts(onTap: (orderId: string) => void) {
  openOrder = onTap;
  // iOS reports the tap that started the app as an event; Android only when asked.
  const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  tapped(initial?.notification ?? tappedEarly);
  await notifee.createChannel(CHANNEL);
  if (!(await askPermission('notifications'))) {
    throw new Error('Notifications are not allowed.');
  }
}

export async function raiseAlert({id, title, body, orderId}: Notification) {
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    data: {orderId},
    android: {channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
  });
}

export async function disableAlerts() {
  openOrder = undefined;
  await notifee.cancelAllNotifications();
}
