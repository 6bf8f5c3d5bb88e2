import {uniqueName} from './client';
import {makeChanges} from './edits';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** A store of its own that never closes, with `stock` as `{sku: qty}`. Returns its id. */
export async function newStore(program, {stock = {}, ...columns} = {}) {
  const row = {
    store_id: uniqueName('STORE-'),
    name: 'Other Test Store',
    address: '3 Example Blvd',
    city: 'Denver',
    region: 'CO',
    postal: '80202',
    lat: 39.75,
    lng: -105,
    time_zone: 'America/Denver',
    ...Object.fromEntries(DAYS.map(day => [day, '00:00-24:00'])),
    ...columns,
  };
  await program.load('stores', [row]);
  for (const [sku, qty] of Object.entries(stock)) {
    await program.load('store-stock', [{store_id: row.store_id, sku, qty}]);
  }
  return row.store_id;
}

/** Fills a signed-in user's cart, as another phone of theirs would. */
export function fillCart(user, quantities, {fulfillment = 'ship', storeId = null} = {}) {
  const changes = [
    ...Object.entries(quantities).map(([sku, qty]) => ({kind: 'cart.line', sku, qty})),
    {kind: 'cart.fulfillment', fulfillment, storeId},
  ];
  return makeChanges(user, changes);
}
