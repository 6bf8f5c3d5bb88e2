import {expect, test} from 'vitest';
import {placeOrder} from '../testing/client';
import {serverForFile} from '../testing/server-for-file';
import {fillCart} from '../testing/stores';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile();
const phoneOf = await phonesForFile(server);

async function openCounter() {
  const counter = await phoneOf();
  await counter.page.goto((await server.operator.post('/operator/stores/S1/keys')).url);
  await counter.see('Downtown Test Store');
  return counter;
}

test('a colleague is named to collect, and the pass opens offline', async () => {
  const company = await server.newCompany();
  const order = await placeOrder(
    await company.signIn('buyer'),
    {'PEN-1': 2, 'PAPER-1': 1},
    {storeId: 'S1'},
  );
  const buyer = await phoneOf(company.emails.buyer);
  await buyer.tap(/^Ready by/);
  await buyer.tap('You collect');
  await buyer.field('Name').fill('Test Runner');
  await buyer.field('E-mail').fill('runner');
  await buyer.tap('Save');
  await buyer.see('Enter a valid e-mail address.');
  await buyer.inspect('collector');
  await buyer.field('E-mail').fill('runner@runner.example');
  await buyer.tap('Save');
  await buyer.see('Test Runner collects');
  await buyer.inspect('pickup-progress');

  const counter = await openCounter();
  expect(counter.page.url()).not.toContain('key=');
  await counter.see('To be collected by Test Runner');
  await counter.inspect('counter');
  await counter.tap(`Ready ${order.number}`);

  await buyer.tap('Show pickup pass');
  await buyer.loseServer();
  await buyer.page.reload();
  await buyer.see('You are offline');
  await buyer.see('612-555-0101');
  await buyer.inspect('pickup-pass');
  const code = await buyer.text(/^[A-Z\d]{6}$/).textContent();

  await counter.field('Pickup code').fill('000000');
  await counter.tap('Hand over');
  await counter.see('That is not the code for this order.');
  await counter.inspect('counter-hand-over');
  await counter.field('Pickup code').fill(code.toLowerCase());
  await counter.field('Pickup code').press('Enter');
  await counter.see('No open orders');
});

test.each([
  ['granted', {permissions: ['geolocation'], geolocation: {latitude: 44.97, longitude: -93.27}}],
  ['denied', {permissions: []}],
])(
  'with location %s, a cart goes through approval and the counter to picked up',
  async (location, options) => {
    const company = await server.newCompany();
    await fillCart(await company.signIn('buyer'), {'PAPER-1': 3});
    const buyer = await phoneOf(company.emails.buyer, options);
    await buyer.tab('Cart');
    await buyer.tap('Store pickup', 'radio');
    if (location === 'denied') {
      await buyer.field('ZIP or postal code').fill('55402');
    }
    await buyer.tap('Pick up here: Downtown Test Store');
    await buyer.tap('Checkout');
    await buyer.tap('Submit for approval');
    await buyer.tap('View order');
    await buyer.see('The hour starts on approval');

    const approver = await phoneOf(company.emails.approver);
    await approver.tap('1 order to approve');
    await approver.see('Urgent: store pickup');
    await approver.tap(/^Approve SO-/);
    await approver.see('All caught up');

    const counter = await openCounter();
    await counter.tap(/^Ready SO-/);
    await buyer.tap('Show pickup pass');
    await counter.field('Pickup code').fill(await buyer.text(/^[A-Z\d]{6}$/).textContent());
    await counter.tap('Hand over');
    await buyer.see(/^Picked up$/);
  },
);

test("can't fill tells the buyer why and offers the same cart at another store", async () => {
  const company = await server.newCompany();
  await placeOrder(await company.signIn('buyer'), {'PEN-1': 2}, {storeId: 'S1'});
  const counter = await openCounter();
  await counter.tap(/^Can't fill/);
  await counter.tap('Gel Pens', 'checkbox');
  await counter.inspect('counter-cannot-fill');
  await counter.tap(/^Cancel SO-/);
  await counter.see('No open orders');

  const buyer = await phoneOf(company.emails.buyer);
  await buyer.tap(/^SO-/);
  await buyer.see('Downtown Test Store turned out not to have: Gel Pens');
  await buyer.inspect('order-not-filled');
  await buyer.tap('Find another store');
  await buyer.field('ZIP or postal code').fill('55402');
  await buyer.tap(/^Mall Test Store(?! on the map)/, 'radio');
  await buyer.tap('Pick up here: Mall Test Store');
  expect(await buyer.field('Quantity of Gel Pens').inputValue()).toBe('2');
});
