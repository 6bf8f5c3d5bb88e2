import {expect, test} from 'vitest';
import {placeOrder} from '../testing/client';
import {serverForFile} from '../testing/server-for-file';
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
  await buyer.context.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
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
