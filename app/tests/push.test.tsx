import notifee, {EventType} from '@notifee/react-native';
import {act, waitFor} from '@testing-library/react-native';
import {requestNotifications} from 'react-native-permissions';
import {placeOrder} from '../../testing/client';
import {store} from '../src/features/store';
import {pushChannel} from '../src/sync/push';
import {control, openApp, program, see, setOffline, tap} from './support/app';

const [[onNotifeeEvent]] = notifee.onForegroundEvent.mock.calls;
const raised = () => notifee.displayNotification.mock.calls.map(([alert]) => alert.title);
beforeEach(() => notifee.displayNotification.mockClear());

async function approverWithOldRequest() {
  const company = await program.newCompany();
  const buyer = await company.signIn('buyer');
  const askApproval = () => placeOrder(buyer, {'CHAIR-1': 1});
  const old = await askApproval();
  await openApp(company.emails.approver);
  await waitFor(() => expect(store.getState().alerts.seenIds).toHaveLength(1));
  return {company, old, askApproval};
}

async function reconnect() {
  await setOffline(true);
  await setOffline(false);
}

test('each new event is raised once, and old ones are not replayed', async () => {
  const {askApproval} = await approverWithOldRequest();
  const titles = [];
  for (const unread of [2, 3]) {
    titles.push(`Order ${(await askApproval()).number} needs approval`);
    await reconnect();
    await control(`Notifications, ${unread} unread`);
    await waitFor(() => expect(raised()).toEqual(titles));
  }
});

test('a toggle silences alerts, and the inbox keeps everything', async () => {
  const {company, askApproval} = await approverWithOldRequest();
  await (await company.signIn('approver')).patch('/notifications/prefs', {approvals: false});
  const order = await askApproval();
  await reconnect();
  await waitFor(() => expect(store.getState().alerts.seenIds).toHaveLength(2));
  await tap('Notifications, 2 unread');
  await see(`Order ${order.number} needs approval`);
  expect(raised()).toEqual([]);
});

test('an emitted event is raised, and a tap on it opens the order', async () => {
  const {old} = await approverWithOldRequest();
  act(() =>
    pushChannel.emit({
      id: 'emitted',
      type: 'order_status',
      orderId: old.id,
      title: 'Hello',
      body: 'There',
    }),
  );
  const [[notification]] = notifee.displayNotification.mock.calls;
  await act(() => onNotifeeEvent({type: EventType.PRESS, detail: {notification}}));
  expect(await control(`Approve ${old.number}`)).toBeEnabled();
});

test('the inbox works if registration fails', async () => {
  requestNotifications.mockRejectedValueOnce(new Error('No notification service'));
  const {old} = await approverWithOldRequest();
  await tap('Notifications, 1 unread');
  expect(await see(`Order ${old.number} needs approval`)).toBeVisible();
});
