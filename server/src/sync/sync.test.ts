import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {MAX_CART_LINES} from '@supply/contract/limits';
import {MAX_LIST_ITEMS, MAX_LISTED_ITEMS, MAX_LISTS} from '@supply/contract/lists';
import {DAY, MINUTE} from '@supply/contract/time';
import {placeOrder} from '../../../testing/client';
import {listsOf, quantities} from '../../../testing/edits';
import {serverForFile} from '../../../testing/server-for-file';

const server = await serverForFile();
const MANY = Array.from({length: MAX_CART_LINES + 1}, (_, index) => `MANY-${index}`);
await server.load(
  'products',
  MANY.map(sku => ({sku, name: sku, brand: 'Testmark', category: 'Many', price: '1', stock: '9'})),
);

const edit = (change, at = Date.now()) => ({id: randomUUID(), at, change});
const line = (sku, qty, at?) => edit({kind: 'cart.line', sku, qty}, at);
const item = (listId, sku, qty, note?, at?) =>
  edit({kind: 'list.item', listId, sku, qty, note}, at);
const create = (scope, listId = randomUUID()) =>
  edit({kind: 'list.create', listId, scope, name: 'Breakroom'});
const sync = (user, edits, sentAt = Date.now()) => user.post('/sync', {sentAt, edits});
const messages = reply => reply.refused.map(refusal => refusal.message);

async function twoPhones() {
  const company = await server.newCompany();
  return [await company.signIn('buyer'), await company.signIn('buyer')];
}

async function newList(user, scope = 'personal') {
  return (await sync(user, [create(scope)])).lists[0].id;
}

describe('the cart', () => {
  test('a replay changes nothing, also when it races the first try', async () => {
    const [phone] = await twoPhones();
    const first = line('PEN-1', 2);
    await Promise.all([sync(phone, [first, first]), sync(phone, [first])]);
    await sync(phone, [line('PEN-1', 5)]);
    const {cart} = await sync(phone, [{...first, id: first.id.toUpperCase()}]);
    expect(cart).toMatchObject({version: 2, lines: [{sku: 'PEN-1', qty: 5}]});
  });

  test('the latest write wins line by line, whichever arrives first', async () => {
    const [online, offline] = await twoPhones();
    const earlier = Date.now() - MINUTE;
    await sync(online, [line('PEN-1', 3), line('COFFEE-1', 0)]);
    const {cart} = await sync(
      offline,
      ['PEN-1', 'COFFEE-1', 'PAPER-1'].map(sku => line(sku, 9, earlier)),
    );
    expect(quantities(cart.lines)).toEqual({'PEN-1': 3, 'PAPER-1': 9});
  });

  test('a phone with a wrong clock neither wins nor loses for ever', async () => {
    const [wrong, right] = await twoPhones();
    const qtyAfter = async (...args) => (await sync(...args)).cart.lines[0].qty;
    const [ahead, behind] = [Date.now() + 400 * DAY, Date.now() - 400 * DAY];
    await sync(wrong, [line('PEN-1', 1, ahead)], ahead);
    server.clock.advance(MINUTE);
    expect(await qtyAfter(right, [line('PEN-1', 2)])).toBe(2);
    expect(await qtyAfter(wrong, [line('PEN-1', 3, behind)], behind)).toBe(3);
    // Its clock was set back between the edit and the sending.
    expect(await qtyAfter(wrong, [line('PEN-1', 4, ahead)])).toBe(4);
    server.clock.advance(MINUTE);
    expect(await qtyAfter(right, [line('PEN-1', 5)])).toBe(5);
  });

  test('a refused edit is reported, again on a replay, and the rest apply', async () => {
    const [phone] = await twoPhones();
    const pickup = storeId => edit({kind: 'cart.fulfillment', fulfillment: 'pickup', storeId});
    const edits = [
      line('PEN-OLD', 1),
      line('NONE', 1),
      pickup('S1'),
      pickup('S0'),
      line('PEN-1', 1),
    ];
    for (const reply of [await sync(phone, edits), await sync(phone, edits)]) {
      expect(messages(reply).sort()).toEqual([
        'Ballpoint Pens, Blue, 12 Pack is discontinued.',
        'Item NONE not found.',
        'Store not found.',
      ]);
      expect(reply.cart).toMatchObject({storeId: 'S1', lines: [{sku: 'PEN-1'}]});
    }
  });

  test('a full cart takes no new line, but its lines can change', async () => {
    const [phone] = await twoPhones();
    const reply = await sync(phone, [...MANY.map(sku => line(sku, 1)), line(MANY[0], 7)]);
    expect(messages(reply)).toEqual(['A cart holds at most 200 different items.']);
    expect(reply.cart.lines).toHaveLength(MAX_CART_LINES);
    expect(reply.cart.lines[0]).toMatchObject({sku: MANY[0], qty: 7});
  });

  test('an edit older than an order does not bring the ordered line back', async () => {
    const [buyer, offline] = await twoPhones();
    await sync(buyer, [line('PEN-1', 1)]);
    await placeOrder(buyer, {'PEN-1': 1});
    expect((await sync(offline, [line('PEN-1', 4, Date.now() - MINUTE)])).cart.lines).toEqual([]);
  });

  test("reordering gives today's prices, to those who may see the order", async () => {
    const company = await server.newCompany();
    const buyer = await company.signIn('buyer');
    const sku = await server.newProduct();
    const path = `/orders/${(await placeOrder(buyer, {[sku]: 2})).id}/reorder`;
    await server.load('prices', [{account_number: company.accountNumber, sku, price: '7.25'}]);
    expect((await buyer.get(path)).lines).toMatchObject([{sku, qty: 2, unitPriceCents: 725}]);
    expect((await (await company.signIn('colleague')).send('GET', path)).status).toBe(404);
  });
});

describe('lists', () => {
  const everyChange = listId => [
    item(listId, 'PEN-1', 1),
    edit({kind: 'list.rename', listId, name: 'Mine now'}),
    edit({kind: 'list.delete', listId}),
    create('personal', listId),
  ];

  test('a personal list is seen and changed by its owner alone', async () => {
    const company = await server.newCompany();
    const owner = await company.signIn('buyer');
    const admin = await company.signIn('admin');
    const listId = await newList(owner);
    const before = await listsOf(owner);
    expect((await sync(admin, everyChange(listId))).lists).toEqual([]);
    expect(await listsOf(admin)).toEqual([]);
    expect(await listsOf(owner)).toEqual(before);
  });

  test('a company list is edited by approvers and admins, and read by its buyers', async () => {
    const company = await server.newCompany();
    const [buyer, approver, admin] = await Promise.all(
      ['buyer', 'approver', 'admin'].map(company.signIn),
    );
    const stranger = await (await server.newCompany()).signIn('admin');
    const listId = await newList(approver, 'company');
    await sync(admin, [item(listId, 'COFFEE-1', 2)]);
    expect(messages(await sync(buyer, [...everyChange(listId), create('company')]))).toHaveLength(
      5,
    );
    expect((await sync(stranger, everyChange(listId))).lists).toEqual([]);
    expect(await listsOf(buyer)).toMatchObject([
      {id: listId, scope: 'company', name: 'Breakroom', items: [{listId, sku: 'COFFEE-1', qty: 2}]},
    ]);
  });

  test('a note stays until it is cleared or its item is removed', async () => {
    const [phone] = await twoPhones();
    const listId = await newList(phone);
    const noteAfter = async (...edits) => (await sync(phone, edits)).lists[0].items[0].note;
    const pens = (qty, note?) => item(listId, 'PEN-1', qty, note);
    expect(await noteAfter(pens(1, 'Front desk'), pens(2))).toBe('Front desk');
    expect(await noteAfter(pens(2, ' '))).toBeNull();
    expect(await noteAfter(pens(1, 'Lab'), pens(0), pens(1))).toBeNull();
  });

  test('a deleted list stays deleted, and a late edit says so', async () => {
    const [one, other] = await twoPhones();
    const listId = await newList(one);
    await sync(one, [item(listId, 'PEN-1', 1), edit({kind: 'list.delete', listId})]);
    const reply = await sync(other, [
      item(listId, 'PEN-1', 2),
      edit({kind: 'list.delete', listId}),
    ]);
    expect(messages(reply)).toEqual(['That list no longer exists.']);
    expect(reply.lists).toEqual([]);
  });

  test('a cart edit carries no lists unless they are asked for', async () => {
    const [phone] = await twoPhones();
    await newList(phone);
    expect((await sync(phone, [line('PEN-1', 1)])).lists).toEqual([]);
    expect((await phone.post('/sync', {sentAt: 0, edits: [], allLists: true})).lists).toHaveLength(
      1,
    );
  });

  test('the number of lists and of their items is bounded', async () => {
    const [phone] = await twoPhones();
    const created = await sync(
      phone,
      Array.from({length: MAX_LISTS + 1}, () => create('personal')),
    );
    expect(messages(created)).toEqual(['You can have at most 50 personal lists.']);
    const [first, last, ...others] = created.lists.map(list => list.id);
    const filled = await sync(
      phone,
      MANY.map(sku => item(first, sku, 1)),
    );
    expect(messages(filled)).toEqual(['A list holds at most 200 items.']);
    const stamp = {writtenAt: new Date(), writtenBy: randomUUID()};
    const rest = others
      .slice(0, MAX_LISTED_ITEMS / MAX_LIST_ITEMS - 1)
      .flatMap(listId => MANY.slice(1).map(sku => ({listId, sku, qty: 1, ...stamp})));
    await server.ctx.db.insertInto('listItems').values(rest).execute();
    expect(messages(await sync(phone, [item(first, MANY[0], 2), item(last, 'PEN-1', 1)]))).toEqual([
      'Your personal lists hold at most 1000 items in all.',
    ]);
  });
});
