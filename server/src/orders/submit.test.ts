import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {orderBody, placeOrder, submit} from '../../../testing/client';
import {serverForFile} from '../../../testing/server-for-file';

const server = await serverForFile();
const newBuyer = async (columns?) => (await server.newCompany(columns)).signIn('buyer');
const setLine = (user, sku, qty, ageMs = 0) =>
  user.post('/sync', {
    sentAt: 1e9,
    edits: [{id: randomUUID(), at: 1e9 - ageMs, change: {kind: 'cart.line', sku, qty}}],
  });

test('the limit is compared with the total, tax included, and equal is allowed', async () => {
  const buyer = await newBuyer();
  const depot = (await buyer.get('/me')).addresses.find(address => address.label === 'Depot');
  expect(await placeOrder(buyer, {'PAPER-1': 2})).toMatchObject({
    totalCents: 10000,
    status: 'submitted',
    approverId: null,
  });
  expect(await placeOrder(buyer, {'PAPER-1': 2}, {shipToId: depot.id})).toMatchObject({
    taxCents: 688,
    totalCents: 10688,
    status: 'pending_approval',
    approverName: 'Test Approver',
  });
});

test('a contract price wins, and a tax-exempt company pays no tax', async () => {
  const company = await server.newCompany({tax_exempt: 'yes'});
  await server.load('prices', [
    {account_number: company.accountNumber, sku: 'PAPER-1', price: '41.25'},
  ]);
  const order = await placeOrder(await company.signIn('buyer'), {'PAPER-1': 1}, {storeId: 'S1'});
  expect(order).toMatchObject({taxCents: 0, totalCents: 4125, lines: [{listPriceCents: 5000}]});
});

test('twenty simultaneous submits with one key make one order', async () => {
  const buyer = await newBuyer();
  const body = await orderBody(buyer, {'PEN-1': 1});
  const replies = await Promise.all(Array.from({length: 20}, () => submit(buyer, body, 'one-key')));
  const {items} = await buyer.get('/orders');
  expect(items).toHaveLength(1);
  expect(replies.map(reply => reply.body.id)).toEqual(Array(20).fill(items[0].id));
  expect((await submit(buyer, {...body, poNumber: 'other'}, 'one-key')).body.code).toBe(
    'key_reused',
  );
});

test('a changed price orders nothing until it is confirmed, under the same key', async () => {
  const buyer = await newBuyer();
  const sku = await server.newProduct();
  const seen = await orderBody(buyer, {[sku]: 2});
  await server.newProduct({sku, price: '11.00'});
  const {status, body} = await submit(buyer, seen, 'key');
  expect([status, body.quote.totalCents]).toEqual([409, 2200]);
  expect((await buyer.get('/orders')).items).toEqual([]);
  expect((await submit(buyer, await orderBody(buyer, {[sku]: 2}), 'key')).status).toBe(200);
});

test('stock is held from submit and released by cancel', async () => {
  const buyer = await newBuyer();
  const sku = await server.newProduct({stock: '3'});
  const order = await placeOrder(buyer, {[sku]: 2});
  const refused = await submit(buyer, await orderBody(buyer, {[sku]: 2}));
  expect(refused.body.quote.unavailable).toMatchObject([{sku, availableQty: 1, reason: 'short'}]);
  await buyer.post(`/orders/${order.id}/cancel`);
  expect((await placeOrder(buyer, {[sku]: 3})).status).toBe('submitted');
});

test.each([
  ['poNumber', {poNumber: '  '}],
  ['poNumber', {poNumber: 'x'.repeat(31)}],
  ['costCenter', {poNumber: '1', costCenter: 'Nowhere'}],
  ['payment', {poNumber: '1', payment: 'card'}],
  ['shipToId', {poNumber: '1', shipToId: randomUUID()}],
])('a bad %s is named', async (field, extra) => {
  const buyer = await newBuyer({requires_po: 'yes'});
  const {status, body} = await submit(buyer, {...(await orderBody(buyer, {'PEN-1': 1})), ...extra});
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('two devices cannot both order one cart, and an older edit does not refill it', async () => {
  const company = await server.newCompany();
  const [phone, tablet] = [await company.signIn('buyer'), await company.signIn('buyer')];
  const {cart} = await setLine(phone, 'PEN-1', 2);
  const body = await orderBody(phone, {'PEN-1': 2}, {cartVersion: cart.version});
  const replies = await Promise.all([submit(phone, body), submit(tablet, body)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  expect((await setLine(tablet, 'PEN-1', 5, 60_000)).cart.lines).toEqual([]);
  expect((await setLine(tablet, 'PEN-1', 1)).cart.lines).toMatchObject([{qty: 1}]);
});

test('a card charge is recorded on submitted and voided by cancel', async () => {
  const company = await server.newCompany({card_on_file: 'Visa 4242'});
  const [buyer, approver] = [await company.signIn('buyer'), await company.signIn('approver')];
  const {id} = await placeOrder(buyer, {'CHAIR-1': 1}, {payment: 'card'});
  const charge = async () =>
    (
      await server.ctx.db
        .selectFrom('orders')
        .select('charge')
        .where('id', '=', id)
        .executeTakeFirst()
    ).charge;
  expect(await charge()).toBeNull();
  await approver.post(`/orders/${id}/approve`);
  expect(await charge()).toBe('recorded');
  await buyer.post(`/orders/${id}/cancel`);
  expect(await charge()).toBe('voided');
});

test('paging through orders neither repeats nor skips', async () => {
  const buyer = await newBuyer();
  const placed = await Promise.all(Array.from({length: 5}, () => placeOrder(buyer, {'PEN-1': 1})));
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await buyer.get(`/orders?limit=2&cursor=${cursor}`);
    seen.push(...page.items.map(order => order.id));
    cursor = page.nextCursor;
  }
  expect(seen.sort()).toEqual(placed.map(order => order.id).sort());
});

test('a pickup promise that slipped to the next day must be confirmed', async () => {
  server.clock.freezeAt('2031-05-07T20:15:00-05:00');
  const buyer = await newBuyer();
  const seen = await orderBody(
    buyer,
    {'PEN-1': 1},
    {storeId: 'S2', readyBy: '2031-05-07T21:15:00-05:00'},
  );
  server.clock.advance(60_000);
  const {status, body} = await submit(buyer, seen);
  expect([status, body.quote.readyBy]).toEqual([409, '2031-05-08T16:00:00.000Z']);
  expect((await submit(buyer, {...seen, readyBy: body.quote.readyBy})).status).toBe(200);
});
