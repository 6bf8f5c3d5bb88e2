import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {HOUR} from '@supply/contract/time';
import {placeOrder} from '../../../testing/client';
import {serverForFile} from '../../../testing/server-for-file';
import {transition} from '../orders/transition';
import {inTransaction} from '../platform/transaction';

const server = await serverForFile();
const {operator} = server;
const company = await server.newCompany({card_on_file: 'Visa 4242'});
const buyer = await company.signIn('buyer');
const PARCEL = {carrier: 'UPS', trackingNumber: '1Z5R89390357567127'};

async function newOrder(quantities = {'PEN-1': 1}, options?) {
  const {id, number} = await placeOrder(buyer, quantities, options);
  const act = (action, body?) => operator.send('POST', `/operator/orders/${id}/${action}`, body);
  return {
    id,
    number,
    accept: body => act('accept', body),
    track: async (code, hour, parcel = {}) =>
      (await act('tracking', {...PARCEL, at: `2026-03-02T${hour}:00:00Z`, code, ...parcel})).body,
    notices: async () =>
      (await buyer.get('/notifications?limit=100')).items
        .filter(notice => notice.orderId === id)
        .reverse(),
  };
}

async function poll(query) {
  const items = [];
  let page;
  do {
    const params = new URLSearchParams({...query, limit: 2, cursor: page?.nextCursor ?? ''});
    page = await operator.get(`/operator/orders?${params}`);
    items.push(...page.items);
  } while (page.nextCursor);
  return {items, ids: items.map(order => order.id), updatedSince: page.nextUpdatedSince};
}

test('each step from dispatch to drop-off moves the status and tells the buyer', async () => {
  const order = await newOrder();
  const statuses = [];
  for (const [code, hour] of [
    ['label_created', 10],
    ['in_transit', 11],
    ['exception', 12],
    ['out_for_delivery', 13],
    ['delivered', 14],
  ]) {
    statuses.push((await order.track(code, hour, {text: `Scan at ${hour}`})).status);
  }
  expect(statuses).toEqual(['processing', 'shipped', 'shipped', 'shipped', 'delivered']);
  const notices = await order.notices();
  expect(notices.map(notice => notice.title.replace(`Order ${order.number}`, ''))).toEqual([
    ' is being packed',
    ': label created',
    ': in transit',
    ': delivery problem',
    ': out for delivery',
    ': delivered',
  ]);
  expect(notices.at(-1)).toMatchObject({
    type: 'shipment',
    body: 'Scan at 14\nUPS 1Z5R89390357567127',
  });
});

test('repeated and late events never move the status back or tell old news', async () => {
  const order = await newOrder();
  await Promise.all([order.track('delivered', 14), order.track('delivered', 14)]);
  await order.track('delivered', 14, {at: '2026-03-02T08:00:00-06:00'});
  await order.track('in_transit', 11, {carrier: 'ups', trackingNumber: '1z 5R8 939 03 5756 7127'});
  const {status, history, shipments} = await order.track('arrived_at_facility', 15);
  expect(status).toBe('delivered');
  expect(history.map(step => step.status)).toEqual([
    'submitted',
    'processing',
    'shipped',
    'delivered',
  ]);
  expect(shipments).toMatchObject([
    {...PARCEL, events: [{code: 'in_transit'}, {code: 'delivered'}, {code: 'arrived_at_facility'}]},
  ]);
  expect((await order.notices()).filter(notice => notice.type === 'shipment')).toHaveLength(1);
});

test('an order is delivered when all the shipments that were announced are', async () => {
  const order = await newOrder();
  await order.accept({shipmentCount: 2});
  expect((await order.track('delivered', 10)).status).toBe('shipped');
  expect((await order.notices()).at(-1).title).toMatch(/partly delivered$/);
  expect((await order.track('delivered', 11, {trackingNumber: 'SECOND'})).status).toBe('delivered');

  const merged = await newOrder();
  await merged.accept({shipmentCount: 2});
  await merged.track('delivered', 10);
  expect((await merged.accept({shipmentCount: 1})).body.status).toBe('delivered');
});

test('accepting twice takes the stock once', async () => {
  const sku = await server.newProduct({stock: '5'});
  const order = await newOrder({[sku]: 2});
  const replies = await Promise.all([order.accept(), order.accept()]);
  expect(replies.map(reply => reply.body.status)).toEqual(['processing', 'processing']);
  const stock = server.ctx.db.selectFrom('stock').selectAll().where('sku', '=', sku);
  expect(await stock.execute()).toMatchObject([{onHand: 3, held: 0}]);
});

test('a cancelled, unapproved or pickup order can be neither accepted nor tracked', async () => {
  const cancelled = await newOrder();
  await buyer.post(`/orders/${cancelled.id}/cancel`);
  const waiting = await newOrder({'CHAIR-1': 1});
  const pickup = await newOrder({'PEN-1': 1}, {storeId: 'S1'});
  for (const order of [cancelled, waiting, pickup]) {
    expect((await order.accept()).status).toBe(409);
    expect((await order.track('in_transit', 10)).code).toBe('wrong_status');
  }
});

test('the feed shows the account and the card charge, and no pickup code', async () => {
  const {id} = await newOrder({'PEN-1': 1}, {payment: 'card'});
  const inFeed = async status => (await poll({status})).items.find(order => order.id === id);
  const submitted = await inFeed('submitted');
  expect(submitted).toMatchObject({
    accountNumber: company.accountNumber,
    card: 'Visa 4242',
    charge: 'recorded',
  });
  expect(submitted).not.toHaveProperty('pickupCode');
  await buyer.post(`/orders/${id}/cancel`);
  expect(await inFeed('submitted')).toBeUndefined();
  expect((await inFeed('cancelled')).charge).toBe('voided');
});

test('a poller gets what changed since its last poll, also within one millisecond', async () => {
  const [quiet, tracked] = [await newOrder(), await newOrder()];
  await tracked.track('in_transit', 10);
  server.clock.freezeAt(server.clock.now().getTime() + HOUR / 10);
  const {updatedSince} = await poll({});
  const fresh = [await newOrder(), await newOrder(), await newOrder()];
  await tracked.track('out_for_delivery', 11);
  const {ids} = await poll({updatedSince});
  expect(ids).toEqual([tracked, ...fresh].map(order => order.id));
  expect(ids).not.toContain(quiet.id);
});

// The embedded database runs one transaction at a time.
test.skipIf(server.ctx.embedded)('a poller gets a change that was slow to commit', async () => {
  const {id} = await newOrder();
  const {updatedSince} = await inTransaction(server.ctx, async tx => {
    await transition(tx, id, 'accept');
    await sql`select pg_sleep(6)`.execute(tx.db);
    server.clock.advance(6000);
    return poll({status: 'processing'});
  });
  expect((await poll({status: 'processing', updatedSince})).ids).toContain(id);
});
