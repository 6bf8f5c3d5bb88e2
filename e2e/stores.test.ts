import {expect, test} from 'vitest';
import {serverForFile} from '../testing/server-for-file';
import {fillCart, newStore} from '../testing/stores';
import {phonesForFile} from './phones-for-file';

const server = await serverForFile();
const phoneOf = await phonesForFile(server);

const IN_MINNEAPOLIS = {
  permissions: ['geolocation'],
  geolocation: {latitude: 44.951234, longitude: -93.291234},
  timezoneId: 'America/Chicago',
};
await newStore(server, {
  name: 'Lakefront Test Store',
  city: 'Chicago',
  region: 'IL',
  postal: '60601',
  lat: 41.885,
  lng: -87.622,
  time_zone: 'America/Chicago',
  stock: {'PEN-1': 1},
});

async function buyerWith(quantities, contextOptions, cart?) {
  const company = await server.newCompany();
  const api = await company.signIn('buyer');
  await fillCart(api, quantities, cart);
  return {api, phone: await phoneOf(company.emails.buyer, contextOptions)};
}

const chosenStore = phone => phone.page.getByRole('radio', {checked: true, name: /Test Store/});

test('with location, the map and the list select each other, and the position stays on the phone', async () => {
  const {api, phone} = await buyerWith({'PEN-1': 2, 'COFFEE-1': 1}, IN_MINNEAPOLIS);
  const sent = [];
  const tileStatuses = new Set();
  phone.page.on('request', request => sent.push(request.url() + request.postData()));
  phone.page.on(
    'response',
    reply => /\/tiles\//.test(reply.url()) && tileStatuses.add(reply.status()),
  );
  await phone.tab('Cart');
  await phone.tap('Store pickup', 'radio');
  await expect
    .poll(() => chosenStore(phone).innerText())
    .toMatch(/Downtown[^]*2\.0 mi[^]*Has 0 of 1/);
  await phone.button('Mall Test Store on the map').waitFor();
  await phone.inspect('store-picker');

  await phone.tap('Mall Test Store on the map');
  await expect.poll(() => chosenStore(phone).innerText()).toMatch(/Mall[^]*Has everything/);
  expect(await phone.button('Lakefront Test Store on the map').count()).toBe(0);
  await phone.tap(/^Lakefront/, 'radio');
  await phone.button('Lakefront Test Store on the map').waitFor();

  await phone.tap(/^Downtown/, 'radio');
  await phone.tap('Pick up here: Downtown Test Store');
  await phone.see('Downtown Test Store is short of 1 item');
  await phone.see('Switch to Mall Test Store');
  await phone.inspect('cart-missing');
  await phone.tap(/^Pick up what is there/);
  await phone.see('1 × Ground Coffee');
  await phone.see(/^Ready by/);
  await phone.inspect('checkout-pickup');
  await phone.tap('Submit order');
  await phone.see(/^Order SO-/);
  await phone.inspect('confirmation-pickup');

  expect((await api.get('/orders')).items).toMatchObject([
    {storeId: 'S1', lines: [{sku: 'PEN-1'}]},
  ]);
  expect((await api.get('/cart')).lines).toMatchObject([{sku: 'COFFEE-1'}]);
  expect(sent.join()).not.toMatch(/44\.95|93\.29/);
  expect([...tileStatuses]).toEqual([200]);
});

test('with location denied, a postal code finds the stores', async () => {
  const {phone} = await buyerWith({'PAPER-1': 3}, {permissions: []});
  await phone.tab('Cart');
  await phone.tap('Store pickup', 'radio');
  await phone.see('Location is off');
  await phone.field('ZIP or postal code').fill('00000');
  await phone.see('We do not know this ZIP or postal code');
  await phone.inspect('store-picker-denied');
  await phone.field('ZIP or postal code').fill('55420-1234');
  await phone.see('Near Minneapolis, MN 55420');
  await phone.tap('Pick up here: Mall Test Store');
  await phone.see('The hour starts on approval');
  await phone.inspect('cart-pickup');
});

test('with a store remembered, four taps lead from a product to a submitted pickup order', async () => {
  const {api, phone} = await buyerWith({}, IN_MINNEAPOLIS, {storeId: 'S1'});
  await phone.tab('Shop');
  await phone.field('Search products').fill('stapler');
  await phone.see('Ready in 1 hour');
  await phone.tap(/^Desktop Stapler/);
  await phone.see('in stock at Downtown Test Store');
  await phone.inspect('product-pickup');
  for (const name of [/^Add to cart/, 'Pick up my cart here', 'Checkout', 'Submit order']) {
    await phone.tap(name);
  }
  await phone.see(/^Order SO-/);
  expect((await api.get('/orders')).items).toMatchObject([{status: 'submitted', storeId: 'S1'}]);
});
