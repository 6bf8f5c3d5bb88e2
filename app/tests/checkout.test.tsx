import Geolocation from '@react-native-community/geolocation';
import {fireEvent, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {requestMultiple} from 'react-native-permissions';
import {eventually} from '../../testing/client';
import {fillCart, newStore} from '../../testing/stores';
import {http} from '../src/services/http';
import {queryClient} from '../src/services/query-client';
import {control, openApp, openTab, program, see, seeNo, tap, type} from './support/app';

async function openCart(quantities, cart?) {
  const company = await program.newCompany();
  const buyer = await company.signIn('buyer');
  await fillCart(buyer, quantities, cart);
  await openApp(company.emails.buyer);
  await openTab('Cart');
  return {buyer, orders: async () => (await buyer.get('/orders')).items};
}

const atStore = storeId => ({fulfillment: 'pickup', storeId});

/** Changes or drops the replies to one address until the returned function is called. */
function tamperWith(path, change) {
  const id = http.interceptors.response.use(reply =>
    reply.config.url.endsWith(path) && reply.config.method === 'post' ? change(reply) : reply,
  );
  return () => http.interceptors.response.eject(id);
}

test('check 7: a stocked cart is picked up, and shows its code once the store confirms', async () => {
  const {buyer, orders} = await openCart({'PAPER-1': 1, 'PEN-1': 2});
  await tap('Store pickup', 'radio');
  await tap('Pick up here: Downtown Test Store');
  await tap(/^Checkout/);
  await see(/^Ready by/);
  await tap(/^You collect/);
  await type(/name/i, 'Test Collector');
  await type(/e-mail/i, 'collector@program.example');
  await tap(/^Save/);
  await tap(/^Submit order/);
  await see(/^Order SO-/);
  await see('Downtown Test Store');

  const [{id, status, collector}] = await orders();
  expect([status, collector.name]).toEqual(['submitted', 'Test Collector']);
  await program.operator.post(`/operator/orders/${id}/ready`);
  const {pickupCode} = await buyer.get(`/orders/${id}`);
  await tap('View order');
  await see('Ready for pickup');
  await tap(/^Show pickup pass/);
  await see(pickupCode);
});

test('check 8: a line that the store lacks is listed and disables pickup', async () => {
  await openCart({'PEN-1': 1, 'COFFEE-1': 2});
  await tap('Store pickup', 'radio');
  await tap('Pick up here: Downtown Test Store');
  await see('Downtown Test Store is short of 1 item');
  await see('Has 0 of 2');
  expect(screen.getAllByText('Ground Coffee, Medium Roast')).toHaveLength(2);
  expect(await control('Pickup is not available')).toBeDisabled();

  await tap('Ship instead');
  expect(await control('Checkout · $35.00')).toBeEnabled();
  await seeNo(/is short of/);
});

test('one tap switches to the nearest store that has everything', async () => {
  const sku = await program.newProduct();
  const storeWith = (name, lat, qty) => newStore(program, {name, lat, stock: {[sku]: qty}});
  const mine = await storeWith('Short Store', 39, 1);
  await storeWith('Nearer Short Store', 39.1, 2);
  await storeWith('Farther Store', 39.5, 3);
  const stocked = await storeWith('Stocked Store', 39.2, 3);
  const {buyer} = await openCart({[sku]: 3}, atStore(mine));
  await see(/^Has everything · 13\.8 mi from this store/);
  await tap(/^Switch to Stocked Store/);
  await see(/^Ready by/);
  expect((await buyer.get('/cart')).storeId).toBe(stocked);
});

test('picking up what is there orders that much and leaves the rest in the cart', async () => {
  const sku = await program.newProduct();
  const storeId = await newStore(program, {stock: {[sku]: 2, 'PEN-1': 9}});
  const {buyer, orders} = await openCart({[sku]: 5, 'PEN-1': 1, 'CHAIR-1': 1}, atStore(storeId));
  await see('Has 2 of 5');
  await tap(/^Pick up what is there/);
  await see('3 × Test Item');
  await tap(/^Submit order/);
  await see(/^Order SO-/);
  expect((await orders())[0].lines).toMatchObject([
    {sku, qty: 2},
    {sku: 'PEN-1', qty: 1},
  ]);
  expect((await buyer.get('/cart')).lines).toMatchObject([
    {sku, qty: 3},
    {sku: 'CHAIR-1', qty: 1},
  ]);
});

test('what only my store has cannot ship, and one tap turns the cart to pickup', async () => {
  await openCart({'STAPLER-1': 1}, {storeId: 'S1'});
  await see('Desktop Stapler: out of stock');
  await tap('Pick it all up at Downtown Test Store');
  await see(/^Ready by/);
});

test('postal search takes over when location is denied or slow, and a pin selects its store', async () => {
  await openCart({'PEN-1': 1});
  jest.mocked(requestMultiple).mockResolvedValueOnce({any: 'blocked'});
  await tap('Store pickup', 'radio');
  await see(/^Location is off/);

  jest.mocked(Geolocation.getCurrentPosition).mockImplementationOnce(() => {});
  await tap('Use my location');
  await see(/^We could not find you/);
  await type('ZIP or postal code', '55420');
  await control('Pick up here: Mall Test Store');
  fireEvent.press(await screen.findByLabelText('Downtown Test Store on the map'));
  expect(await control(/^Downtown Test Store/, 'radio')).toBeChecked();
});

test('a price that changed under the buyer must be confirmed', async () => {
  const sku = await program.newProduct();
  const {orders} = await openCart({[sku]: 2});
  await tap(/^Checkout/);
  await control('Submit order · $20.00');
  await eventually(() => queryClient.isFetching() === 0);
  await program.newProduct({sku, price: '12.00'});
  await tap('Submit order · $20.00');
  await see('Test Item: was $10.00, now $12.00');
  expect(await orders()).toEqual([]);
  await tap('Confirm and submit · $24.00');
  await see(/^Order SO-/);
  expect(await orders()).toMatchObject([{totalCents: 2400}]);
});

test('a promise that slipped under the buyer must be confirmed', async () => {
  const restore = tamperWith('/checkout/quote', reply => {
    reply.data.readyBy = new Date().toISOString();
    return reply;
  });
  const {orders} = await openCart({'PEN-1': 1}, atStore('S1'));
  await tap(/^Checkout/);
  await tap(/^Submit order/);
  restore();
  await see(/^It would now be ready by/);
  expect(await orders()).toEqual([]);
  await tap(/^Confirm and submit/);
  await see(/^Order SO-/);
});

test('a submit whose reply is lost orders once', async () => {
  const {orders} = await openCart({'PEN-1': 1});
  await tap(/^Checkout/);
  const restore = tamperWith('/orders', () => Promise.reject(new AxiosError('Network Error')));
  await tap(/^Submit order/);
  await see('Your order is not confirmed yet');
  restore();
  const [placed] = await orders();
  await tap('Try again');
  await see(`Order ${placed.number}`);
  expect(await orders()).toHaveLength(1);
});
