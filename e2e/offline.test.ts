import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {placeOrder} from '../testing/client';
import {cartOf, makeChanges} from '../testing/edits';
import {serverForFile} from '../testing/server-for-file';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile();
const phoneOf = await phonesForFile(server);

const qtyField = (page, name) => page.getByLabel(`Quantity of ${name}`).filter({visible: true});

async function buyerWith(changes) {
  const buyer = await (await server.newCompany()).signIn('buyer');
  await makeChanges(buyer, changes);
  return buyer;
}

test('after a cold start offline all is readable, and edits outlive a restart and sync', async () => {
  const listId = randomUUID();
  const buyer = await buyerWith([
    {kind: 'cart.line', sku: 'PAPER-1', qty: 1},
    {kind: 'list.create', listId, scope: 'personal', name: 'Front desk'},
    {kind: 'list.item', listId, sku: 'COFFEE-1', qty: 2, note: 'For the visitors'},
    {kind: 'list.item', listId, sku: 'PEN-OLD', qty: 1},
  ]);
  const [printer] = (await buyer.get('/printers?q=HL-L2350DW')).items;
  await buyer.post('/saved-printers', {printerId: printer.id, nickname: 'Lobby printer'});
  const order = await placeOrder(buyer, {'PEN-1': 1});
  for (const [hour, code, text] of [
    [10, 'label_created', ''],
    [14, 'in_transit', 'Left the depot in Portland, OR'],
  ]) {
    await server.operator.post(`/operator/orders/${order.id}/tracking`, {
      carrier: 'USPS',
      trackingNumber: '420221539101026837331000039521',
      at: `2026-03-02T${hour}:00:00Z`,
      code,
      text,
    });
  }
  const phone = await phoneOf(buyer.email);
  await phone.see('Front desk');
  await phone.tap(order.number);
  await phone.see('420221539101026837331000039521');
  await phone.inspect('order-shipment');
  await expect
    .poll(() => phone.page.evaluate(() => globalThis.localStorage.getItem('supply:copies')))
    .toMatch(new RegExp(`(?=.*${order.number})(?=.*Lobby printer)`));

  await phone.loseServer();
  await phone.open();
  await phone.see('You are offline');
  await phone.see('Lobby printer');
  await phone.tap(order.number);
  await phone.see('Left the depot');
  expect(await phone.button('Reordering needs a connection').isDisabled()).toBe(true);
  await phone.tap('Back');
  await phone.tap('See all lists');
  await phone.tap('New list');
  await phone.field('List name').fill('Made offline');
  await phone.inspect('new-list');
  await phone.tap('Create list');
  await phone.see('Nothing on this list yet');
  await phone.tap('Back');
  await phone.inspect('lists');
  await phone.tap('Front desk');
  await phone.tap('More of Ground Coffee');
  await phone.tap('Select Ground Coffee', 'checkbox');
  await phone.inspect('list');
  await phone.tap('Add all to cart');
  await phone.see('1 item added to your cart');
  await phone.inspect('list-added');
  await phone.tap('View cart');

  await phone.open('cart');
  expect(await qtyField(phone.page, 'Ground Coffee').inputValue()).toBe('3');
  expect(await phone.button('Checkout needs a connection').isDisabled()).toBe(true);
  expect(await cartOf(buyer)).toEqual({'PAPER-1': 1});

  await phone.regainServer();
  await phone.text('You are offline').waitFor({state: 'hidden'});
  await expect.poll(() => cartOf(buyer)).toEqual({'PAPER-1': 1, 'COFFEE-1': 3});
  expect((await buyer.get('/lists')).items).toMatchObject([
    {name: 'Front desk', items: [{qty: 3, note: 'For the visitors'}, {sku: 'PEN-OLD'}]},
    {name: 'Made offline'},
  ]);
  await phone.tap(/^Ground Coffee/);
  await phone.tap('Add to list');
  await phone.see('Already on this list');
  await phone.inspect('add-to-list');
});

test("two tabs keep each other's offline edits, and sign out together", async () => {
  const buyer = await buyerWith(
    ['PAPER-1', 'PEN-1'].map(sku => ({kind: 'cart.line', sku, qty: 1})),
  );
  const phone = await phoneOf(buyer.email);
  await phone.tab('Cart');
  const other = await phone.context.newPage();
  await other.goto(`${server.url}/app/cart`);
  await qtyField(other, 'Gel Pens').waitFor();

  await phone.loseServer();
  await Promise.all([
    qtyField(phone.page, 'Copy Paper').fill('4'),
    qtyField(other, 'Gel Pens').fill('7'),
  ]);
  await expect.poll(() => qtyField(other, 'Copy Paper').inputValue()).toBe('4');
  await expect.poll(() => qtyField(phone.page, 'Gel Pens').inputValue()).toBe('7');
  await phone.regainServer();
  await expect.poll(() => cartOf(buyer)).toEqual({'PAPER-1': 4, 'PEN-1': 7});

  await phone.tab('Account');
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');
  await other.getByLabel('Work e-mail').waitFor();
  await other.reload();
  await other.getByLabel('Work e-mail').waitFor();
  const stored = await other.evaluate(() => JSON.stringify(globalThis.localStorage));
  expect(stored).not.toMatch(/PEN-1|Test Buyer/);
});
