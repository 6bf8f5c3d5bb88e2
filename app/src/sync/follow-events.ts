import {refreshInbox} from '../services/notifications';
import {refreshOrders} from '../services/orders';
import type {PushChannel} from './push-channel';

/** Refreshes what each event outdates. Returns the stop. */
export function followEvents(channel: PushChannel) {
  let isRefreshDue = false;
  const stopListening = channel.onMessage(() => {
    // Events come in bursts, which need one refresh between them.
    if (!isRefreshDue) {
      isRefreshDue = true;
      setTimeout(() => {
        isRefreshDue = false;
        void refreshInbox();
        void refreshOrders();
      });
    }
  });
  // The inbox works without registration.
  channel.register().catch(() => {});
  return () => {
    stopListening();
    channel.unregister().catch(() => {});
  };
}
