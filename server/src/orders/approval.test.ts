import {expect, test} from 'vitest';
import {DAY, MINUTE} from '@supply/contract/time';
import {eventually, placeOrder} from '../../../testing/client';
import {serverForFile} from '../../../testing/server-for-file';

const server = await serverForFile();
const titlesFor = async user => (await user.get('/notifications')).items.map(item => item.title);

async function waitingOrder(options?) {
  const company = await server.newCompany();
  const [buyer, approver, admin] = await Promise.all(
    ['buyer', 'approver', 'admin'].map(company.signIn),
  );
  const order = await placeOrder(buyer, {'PAPER-1': 3}, options);
  const act = (user, action, body?) => user.send('POST', `/orders/${order.id}/${action}`, body);
  return {company, buyer, approver, admin, order, act};
}

test('the approver is told in the inbox and by mail, and the buyer hears the result', async () => {
  const {buyer, approver, admin, order, act} = await waitingOrder();
  const request = `Order ${order.number} needs approval`;
  expect([await titlesFor(approver), await titlesFor(admin)]).toEqual([[request], []]);
  await eventually(async () => (await server.mailTo(approver.email))[0].subject === request);
  expect((await act(approver, 'approve')).body.status).toBe('submitted');
  expect(await titlesFor(buyer)).toEqual([`Order ${order.number} approved`]);
  expect((await act(approver, 'approve')).body.message).toBe('Already decided');
});

test('a simultaneous approve and reject give one decision and one 409', async () => {
  const {buyer, approver, admin, order, act} = await waitingOrder();
  const replies = await Promise.all([
    act(approver, 'approve'),
    act(admin, 'reject', {reason: 'No'}),
  ]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  expect((await buyer.get(`/orders/${order.id}`)).history).toHaveLength(2);
});

test('reject needs a reason of 1 to 200 characters', async () => {
  const {approver, act} = await waitingOrder();
  expect((await act(approver, 'reject', {reason: ' '})).status).toBe(400);
  expect((await act(approver, 'reject', {reason: 'x'.repeat(201)})).status).toBe(400);
  expect((await act(approver, 'reject', {reason: 'Too many'})).body).toMatchObject({
    status: 'rejected',
    rejectReason: 'Too many',
  });
});

test('nobody decides their own order, and nothing crosses companies', async () => {
  const {company, buyer, approver, order, act} = await waitingOrder();
  const colleague = await company.signIn('colleague');
  const stranger = await (await server.newCompany()).signIn('admin');
  expect((await act(colleague, 'approve')).status).toBe(403);
  expect((await colleague.send('GET', `/orders/${order.id}`)).status).toBe(404);
  expect((await act(stranger, 'approve')).status).toBe(404);
  expect((await act(approver, 'cancel')).status).toBe(403);
  await company.change('buyer', {role: 'admin'});
  expect((await act(buyer, 'approve')).status).toBe(403);
});

test('a waiting order follows the buyer to a new approver', async () => {
  const {company, approver, admin, order, act} = await waitingOrder();
  await company.change('buyer', {approver_email: admin.email});
  expect((await approver.get('/approvals')).total).toBe(0);
  expect((await act(approver, 'approve')).status).toBe(403);
  expect(await titlesFor(admin)).toEqual([`Order ${order.number} needs approval`]);
});

test('an inactive approver never skips approval: the admins are told, once', async () => {
  const {company, buyer, admin} = await waitingOrder();
  await company.change('approver', {active: 'no'});
  await company.change('approver', {active: 'no'});
  expect((await placeOrder(buyer, {'CHAIR-1': 1})).status).toBe('pending_approval');
  expect(await titlesFor(admin)).toHaveLength(2);
  expect((await admin.get('/approvals')).total).toBe(2);
});

test.each([
  ['shipped', {}, DAY, 7 * DAY, 0],
  ['pickup', {storeId: 'S1'}, 15 * MINUTE, 2 * DAY, 1],
])(
  'a %s order gets one reminder and then expires',
  async (_kind, options, remindMs, expireMs, adminReminders) => {
    const {company, order} = await waitingOrder(options);
    const titlesAfter = async (ms, key) => {
      server.clock.advance(ms);
      await server.runJobs();
      return titlesFor(await company.signIn(key));
    };
    const reminders = titles => titles.filter(title => title.startsWith('Reminder')).length;
    expect(reminders(await titlesAfter(remindMs - MINUTE, 'approver'))).toBe(0);
    expect(reminders(await titlesAfter(MINUTE, 'admin'))).toBe(adminReminders);
    expect(reminders(await titlesAfter(MINUTE, 'approver'))).toBe(1);
    expect(await titlesAfter(expireMs - remindMs, 'buyer')).toEqual([
      `Order ${order.number} cancelled`,
    ]);
    expect((await titlesAfter(0, 'approver'))[0]).toBe(`Order ${order.number} cancelled`);
  },
);
