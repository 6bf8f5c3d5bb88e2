import {expect, test} from 'vitest';
import {linesOf, placeOrder} from '../../../testing/client';
import {serverForFile} from '../../../testing/server-for-file';
import {newStore} from '../../../testing/stores';

const server = await serverForFile();
// A Wednesday, at 20:16 in Minnesota.
server.clock.freezeAt('2027-01-07T02:16:00Z');
const buyer = await (await server.newCompany()).signIn('buyer');

const toronto = await newStore(server, {
  city: 'Toronto',
  region: 'ON',
  postal: 'M5V 3L9',
  lat: 43.64,
  lng: -79.39,
});
const sanJuan = await newStore(server, {postal: '00918-1234', lat: 18.42, lng: -66.07});

const near = (postal, rest = '') =>
  buyer.send('GET', `/stores?postal=${encodeURIComponent(postal)}${rest}`);
const idsOf = ({items}) => items.map(store => store.id);

async function availabilityAt(storeId, quantities) {
  const {items} = await buyer.post('/stores/availability', {lines: linesOf(quantities)});
  return items.find(item => item.storeId === storeId);
}

test('without a postal code, every store comes in one cacheable reply', async () => {
  const {body, headers} = await buyer.send('GET', '/stores?limit=1');
  expect(idsOf(body).sort()).toEqual(['S1', 'S2', sanJuan, toronto].sort());
  expect(body.nextCursor).toBeNull();
  expect(headers.get('cache-control')).toBe('private, max-age=300');
  const askAgain = () =>
    buyer.send('GET', '/stores', undefined, {'if-none-match': headers.get('etag')});
  expect((await askAgain()).status).toBe(304);
  await server.load('stores', [{store_id: toronto, name: 'Renamed'}]);
  expect((await askAgain()).body.items).toContainEqual(expect.objectContaining({name: 'Renamed'}));
  expect(body.items.find(store => store.id === 'S2')).toMatchObject({
    name: 'Mall Test Store',
    lat: 44.8547,
    phone: '952-555-0102',
    hours: 'Mon–Sat 10:00 AM – 9:30 PM, Sun 11:00 AM – 7:00 PM',
  });
});

test.each([
  ['55401', 'S1'],
  ['55420', 'S2'],
  ['55420-1234', 'S2'],
  [' 554201234 ', 'S2'],
  ['m5v3l9', toronto],
  ['M5V 3L9', toronto],
  ['00918', sanJuan],
])('postal code "%s" finds its nearest store first', async (postal, storeId) => {
  expect(idsOf((await near(postal)).body)[0]).toBe(storeId);
});

test('a postal search says where the code is, and pages outwards', async () => {
  const first = (await near('55420', '&limit=2')).body;
  const second = (await near('55420', `&limit=2&cursor=${first.nextCursor}`)).body;
  expect(first.origin.label).toBe('Minneapolis, MN 55420');
  expect([...idsOf(first), ...idsOf(second)]).toEqual(['S2', 'S1', toronto, sanJuan]);
  expect(second.nextCursor).toBeNull();
});

test.each(['00000', '5542', '554201', 'K1A 0B1', '-'])(
  '"%s" is said to be unknown',
  async postal => {
    expect(await near(postal)).toMatchObject({status: 404, body: {code: 'unknown_postal'}});
  },
);

test('availability counts by quantity, less what other orders hold', async () => {
  const sku = await server.newProduct();
  await server.load('store-stock', [{store_id: 'S1', sku, qty: 5}]);
  await placeOrder(buyer, {[sku]: 2}, {storeId: 'S1'});
  const wanted = {'PEN-1': 2, [sku]: 4, 'COFFEE-1': 3, 'NO-SUCH': 1};
  expect(await availabilityAt('S1', wanted)).toEqual({
    storeId: 'S1',
    lacks: [0, 1, 3, 1],
    readyBy: '2027-01-07T03:16:00.000Z',
  });
  expect(await availabilityAt('S2', wanted)).toEqual({
    storeId: 'S2',
    lacks: [0, 4, 0, 1],
    readyBy: '2027-01-07T17:00:00.000Z',
  });
  expect(await buyer.get(`/stores/S1/stock?sku=${sku}&sku=COFFEE-1`)).toEqual({
    checkedAt: '2027-01-07T02:16:00.000Z',
    readyBy: '2027-01-07T03:16:00.000Z',
    pickupSkus: {[sku]: 3, 'COFFEE-1': 0},
  });
});

test('a discontinued product is for sale at no store, whatever is on the shelf', async () => {
  await server.load('store-stock', [{store_id: 'S1', sku: 'PEN-OLD', qty: 5}]);
  expect((await availabilityAt('S1', {'PEN-OLD': 2})).lacks).toEqual([2]);
  expect((await buyer.get('/stores/S1/stock?sku=PEN-OLD')).pickupSkus).toEqual({'PEN-OLD': 0});
});

test('a retired store leaves the lists and promises nothing, but can be looked up', async () => {
  const id = await newStore(server);
  await server.ctx.db.updateTable('stores').set({retired: true}).where('id', '=', id).execute();
  expect(idsOf(await buyer.get('/stores'))).not.toContain(id);
  expect(await availabilityAt(id, {'PEN-1': 1})).toBeUndefined();
  expect((await buyer.get(`/stores/${id}/stock?sku=PEN-1`)).readyBy).toBeNull();
  expect(await buyer.get(`/stores/${id}`)).toMatchObject({id, retired: true});
  expect((await buyer.send('GET', '/stores/nowhere')).status).toBe(404);
});
