import {listNotifications, type Notification, TOGGLE_FOR} from '@supply/contract/notifications';
import {SECOND} from '@supply/contract/time';
import {disableAlerts, enableAlerts, raiseAlert} from '../device/alerts';
import {inboxPolled} from '../features/alerts';
import {store} from '../features/store';
import {openOrder} from '../navigation/navigation-ref';
import {call} from '../services/api';
import type {PushChannel} from './push-channel';
import {whenActive} from './when-active';

const POLL_EVERY_MS = 10 * SECOND;

/** The shipped channel: it polls the inbox and raises new events as local notifications. */
class InboxChannel implements PushChannel {
  private handlers = new Set<(notification: Notification) => void>();
  private stopPolling?: () => void;
  private isPolling = false;

  async register() {
    // Polling starts first, so that screens stay current even if alerts are refused.
    this.stopPolling ??= whenActive(POLL_EVERY_MS, () => void this.poll());
    await enableAlerts(openOrder);
  }

  onMessage(handler: (notification: Notification) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async unregister() {
    this.stopPolling?.();
    this.stopPolling = undefined;
    await disableAlerts();
  }

  emit(notification: Notification, shouldAlert = true) {
    this.handlers.forEach(handler => handler(notification));
    if (shouldAlert) {
      // An alert that the system refuses is still in the inbox.
      raiseAlert(notification).catch(() => {});
    }
  }

  private async poll() {
    if (this.isPolling) {
      return;
    }
    this.isPolling = true;
    const {session} = store.getState();
    const inbox = await call(listNotifications, {query: {}}).catch(() => undefined);
    this.isPolling = false;
    if (!inbox || store.getState().session !== session) {
      return;
    }
    const {seenIds} = store.getState().alerts;
    const fresh = seenIds ? inbox.items.filter(({id}) => !seenIds.includes(id)) : [];
    if (!seenIds || fresh.length > 0) {
      store.dispatch(inboxPolled(inbox.items.map(({id}) => id)));
    }
    fresh
      .reverse()
      .forEach(each => this.emit(each, !each.read && inbox.prefs[TOGGLE_FOR[each.type]]));
  }
}

export const pushChannel = new InboxChannel();
