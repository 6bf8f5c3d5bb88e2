import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DAY, MINUTE} from '@supply/contract/time';
import {clientOf, eventually, orderBody, placeOrder, submit} from '../../../testing/client';
import {serverForFile} from '../../../testing/server-for-file';

const server = await serverForFile();
const keyFor = storeId =>
  server.operator.post(`/operator/stores/${storeId}/keys`, {label: 'Till 1'});
const counter = clientOf(server.url, (await keyFor('S1')).key);
const atCounter = (order, action, body?) =>
  counter.send('POST', `/operator/orders/${order.id}/${action}`, body);
const listed = async order =>
  (await counter.get('/counter/orders')).items.find(item => item.id === order.id);
const titlesFor = async user => (await user.get('/notifications')).items.map(item => item.title);
const mailWith = (email, words) =>
  eventually(async () => (await server.mailTo(email)).find(mail => mail.subject.includes(words)));
const setStock = (sku, qty) => server.load('store-stock', [{store_id: 'S1', sku, qty}]);
const stockOf = sku =>
  server.ctx.db
    .selectFrom('stock')
    .select(['onHand', 'held'])
    .where('locationId', '=', 'S1')
    .where('sku', '=', sku)
    .executeTakeFirst();

async function stocked(qty, columns?) {
  const sku = await server.newProduct(columns);
  await setStock(sku, qty);
  return sku;
}

async function pickup(quantities = {'PEN-1': 1}, options = {}) {
  const company = await server.newCompany();
  const buyer = await company.signIn('buyer');
  const order = await placeOrder(buyer, quantities, {storeId: 'S1', ...options});
  return {company, buyer, order, reload: () => buyer.get(`/orders/${order.id}`)};
}

test('only the buyer gets the code, and it hands over in any letter case', async () => {
  const {company, buyer, order, reload} = await pickup();
  const ready = await atCounter(order, 'ready');
  const {status, pickupCode} = await reload();
  expect([status, pickupCode]).toEqual([
    'ready_for_pickup',
    expect.stringMatching(/^[^01258BILOSZ]{6}$/),
  ]);
  const admin = await company.signIn('admin');
  const seenByOthers = [
    ready.body,
    await listed(order),
    await admin.get(`/orders/${order.id}`),
    await admin.get('/orders?scope=all'),
  ];
  expect(JSON.stringify(seenByOthers)).not.toContain(pickupCode);
  expect(await mailWith(buyer.email, 'ready for pickup')).toMatchObject({
    text: expect.stringContaining(pickupCode),
    attachments: ['pickup-code.png'],
  });
  expect(
    (await atCounter(order, 'handover', {pickupCode: ` ${pickupCode.toLowerCase()} `})).body.status,
  ).toBe('picked_up');
});

test('wrong guesses are limited per order', async () => {
  const {order, reload} = await pickup();
  await atCounter(order, 'ready');
  for (let guess = 0; guess < 5; guess++) {
    expect((await atCounter(order, 'handover', {pickupCode: '000000'})).status).toBe(400);
  }
  expect((await atCounter(order, 'handover', await reload())).status).toBe(429);
  expect((await reload()).status).toBe('ready_for_pickup');
});

test('a key works for its own store, until it is revoked', async () => {
  const {order} = await pickup();
  const {id, key} = await keyFor('S2');
  const other = clientOf(server.url, key);
  expect((await other.send('POST', `/operator/orders/${order.id}/ready`)).status).toBe(404);
  expect((await other.get('/counter/orders?storeId=S1')).items).toEqual([]);
  await server.operator.delete(`/operator/stores/S2/keys/${id}`);
  expect((await other.send('GET', '/counter/orders')).status).toBe(401);
});

test('the hour starts on approval, and the store sees the order only then', async () => {
  const {company, order} = await pickup({'PAPER-1': 3});
  expect([order.readyBy, await listed(order)]).toEqual([null, undefined]);
  server.clock.freezeAt('2031-05-07T19:10:00Z');
  const approved = await (await company.signIn('approver')).post(`/orders/${order.id}/approve`);
  expect(approved.readyBy).toBe('2031-05-07T20:10:00.000Z');
  expect(await listed(order)).toMatchObject({buyerName: 'Test Buyer', isLate: false});
});

test('a collector gets the pass, and loses it when someone else is named', async () => {
  const first = {name: 'First Runner', email: 'first@runner.example'};
  const {buyer, order, reload} = await pickup({'PEN-1': 1}, {collector: first});
  await atCounter(order, 'ready');
  const {pickupCode} = await reload();
  expect((await mailWith(first.email, order.number)).text).toContain(pickupCode);
  const second = {name: 'Second Runner', email: 'second@runner.example'};
  const changed = await buyer.put(`/orders/${order.id}/collector`, {collector: second});
  expect((await mailWith(second.email, order.number)).text).toContain(changed.pickupCode);
  expect((await listed(order)).collectorName).toBe('Second Runner');
  expect((await atCounter(order, 'handover', {pickupCode})).status).toBe(400);
  expect((await atCounter(order, 'handover', changed)).status).toBe(200);
  expect((await buyer.send('PUT', `/orders/${order.id}/collector`, {collector: null})).status).toBe(
    409,
  );
});

test("can't fill cancels, says why and zeroes only the short line", async () => {
  const [short, fine] = [await stocked(5, {name: 'Short Item'}), await stocked(5)];
  const {buyer, order, reload} = await pickup({[short]: 2, [fine]: 1});
  expect((await atCounter(order, 'cannot-fill', {skus: ['PEN-1']})).status).toBe(400);
  await atCounter(order, 'cannot-fill', {skus: [short]});
  expect(await reload()).toMatchObject({status: 'cancelled', shortSkus: [short]});
  expect((await buyer.get('/notifications')).items[0].body).toContain('Short Item');
  expect([await stockOf(short), await stockOf(fine)]).toEqual([
    {onHand: 0, held: 0},
    {onHand: 5, held: 0},
  ]);
});

test("a missed promise is told once, nothing becomes ready by itself, and the buyer's cancel is flagged", async () => {
  const {company, order} = await pickup();
  server.clock.advance(61 * MINUTE);
  await server.runJobs();
  await server.runJobs();
  const buyer = await company.signIn('buyer');
  expect(await titlesFor(buyer)).toEqual([`Order ${order.number} is running late`]);
  expect(await listed(order)).toMatchObject({status: 'submitted', isLate: true});
  await buyer.post(`/orders/${order.id}/cancel`);
  expect(await listed(order)).toMatchObject({status: 'cancelled'});
});

test('an uncollected order gets a reminder after 2 days and may be reshelved after 5', async () => {
  const sku = await stocked(5);
  const {company, buyer, order} = await pickup({[sku]: 2});
  await atCounter(order, 'ready');
  expect((await buyer.send('POST', `/orders/${order.id}/cancel`)).status).toBe(409);
  server.clock.advance(2 * DAY);
  await server.runJobs();
  expect((await titlesFor(await company.signIn('buyer')))[0]).toContain('still waiting');
  expect((await atCounter(order, 'reshelve')).body.code).toBe('too_early');
  server.clock.advance(3 * DAY);
  expect((await atCounter(order, 'reshelve')).body.status).toBe('cancelled');
  expect(await stockOf(sku)).toEqual({onHand: 5, held: 0});
});

test('50 simultaneous orders for the last 10 units give exactly 10 orders', async () => {
  const sku = await stocked(10);
  const companies = [
    await server.newCompany(),
    await server.newCompany(),
    await server.newCompany(),
  ];
  const buyers = await Promise.all(
    companies.flatMap(company => Object.keys(company.emails).map(company.signIn)),
  );
  const body = await orderBody(buyers[0], {[sku]: 1}, {storeId: 'S1'});
  const replies = await Promise.all(
    Array.from({length: 50}, (_, index) => submit(buyers[index % buyers.length], body)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([
    ...Array(10).fill(200),
    ...Array(40).fill(409),
  ]);
  expect(await stockOf(sku)).toEqual({onHand: 10, held: 10});
});

test('any sequence of actions and imports conserves stock', async () => {
  const company = await server.newCompany();
  const [buyer, approver] = [await company.signIn('buyer'), await company.signIn('approver')];
  const byUser = (user, action) => order =>
    user.send('POST', `/orders/${order.id}/${action}`, {reason: 'No'});
  const HOLDING = ['pending_approval', 'submitted'];
  const ACTIONS = {
    approve: {from: ['pending_approval'], to: 'submitted', act: byUser(approver, 'approve')},
    reject: {from: ['pending_approval'], to: 'rejected', act: byUser(approver, 'reject')},
    cancel: {from: HOLDING, to: 'cancelled', act: byUser(buyer, 'cancel')},
    ready: {from: ['submitted'], to: 'ready', act: order => atCounter(order, 'ready')},
    cannotFill: {
      from: ['submitted'],
      to: 'cancelled',
      act: order => atCounter(order, 'cannot-fill', {skus: [order.sku]}),
    },
    handOver: {
      from: ['ready'],
      to: 'picked_up',
      act: async order =>
        atCounter(order, 'handover', {
          pickupCode: (await buyer.get(`/orders/${order.id}`)).pickupCode ?? 'none',
        }),
    },
  };
  const step = fc.tuple(
    fc.constantFrom('submit', 'submit', 'submit', 'import', ...Object.keys(ACTIONS)),
    fc.integer({min: 1, max: 4}),
  );
  const taken = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 20, maxLength: 20}), async steps => {
      // At $40 a unit, three or more need approval.
      const sku = await stocked(12, {price: '40.00'});
      const orders = [];
      let onHand = 12;
      const held = () =>
        orders
          .filter(order => HOLDING.includes(order.status))
          .reduce((sum, order) => sum + order.qty, 0);
      for (const [name, n] of steps) {
        if (name === 'import') {
          await setStock(sku, (onHand = n * 3));
        } else if (name === 'submit') {
          const {status, body} = await submit(
            buyer,
            await orderBody(buyer, {[sku]: n}, {storeId: 'S1'}),
          );
          expect(status).toBe(onHand - held() >= n ? 200 : 409);
          orders.push(...(status === 200 ? [{...body, sku, qty: n}] : []));
        } else if (orders.length > 0) {
          const {from, to, act} = ACTIONS[name];
          const order = (n > 1 && orders.find(each => from.includes(each.status))) || orders.at(-1);
          const isAllowed = from.includes(order.status);
          expect((await act(order)).status === 200).toBe(isAllowed);
          if (isAllowed) {
            taken.add(name);
            order.status = to;
            onHand = {ready: Math.max(onHand - order.qty, 0), cannotFill: 0}[name] ?? onHand;
          }
        }
        expect(await stockOf(sku)).toEqual({onHand, held: held()});
      }
    }),
    {seed: 5, numRuns: 10},
  );
  expect([...taken].sort()).toEqual(Object.keys(ACTIONS).sort());
});
