import {sql} from 'kysely';
import type {WantedLine} from '@supply/contract/checkout';
import {readyBy} from '@supply/contract/pickup-promise';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';
import {availableQty} from '../stock/stock';
import {findStore} from './directory';

const sellableStock = (db: Db, skus: string[]) =>
  db
    .selectFrom('stock')
    .innerJoin('products', 'products.sku', 'stock.sku')
    .where('stock.sku', '=', sql<string>`any(${skus})`)
    .where('products.sku', '=', sql<string>`any(${skus})`)
    .where('products.discontinued', '=', false);

export async function stockAt({db, now}: Context, storeId: string, skus: string[]) {
  const checkedAt = now();
  const store = await findStore(db, storeId);
  const rows = await sellableStock(db, skus)
    .where('stock.locationId', '=', storeId)
    .select(['stock.sku', availableQty.as('qty')])
    .execute();
  const qtyOf = new Map(rows.map(row => [row.sku, row.qty]));
  return {
    checkedAt: checkedAt.toISOString(),
    readyBy: store.retired ? null : (readyBy(store, checkedAt)?.toISOString() ?? null),
    pickupSkus: Object.fromEntries(skus.map(sku => [sku, qtyOf.get(sku) ?? 0])),
  };
}

/** A chain's stores share few schedules, so the promise is worked out once for each. */
const storesBySchedule = (db: Db) =>
  db
    .selectFrom('stores')
    .where('retired', '=', false)
    .groupBy(['timeZone', 'week', 'closedDates'])
    .select(['timeZone', 'week', 'closedDates', sql<string[]>`json_agg(id)`.as('ids')])
    .execute();

/** One row per SKU: reading a row per store and SKU would take longer than finding them. */
const stockBySku = (db: Db, skus: string[]) =>
  sellableStock(db, skus)
    .groupBy('stock.sku')
    .select([
      'stock.sku',
      sql<string[]>`json_agg(stock.location_id)`.as('locationIds'),
      sql<number[]>`json_agg(${availableQty})`.as('quantities'),
    ])
    .execute();

export async function availabilityOf({db, now}: Context, lines: WantedLine[]) {
  const checkedAt = now();
  const skus = lines.map(line => line.sku);
  const [schedules, stock] = await Promise.all([storesBySchedule(db), stockBySku(db, skus)]);
  const items = schedules.flatMap(schedule => {
    const promise = readyBy(schedule, checkedAt)?.toISOString() ?? null;
    return schedule.ids.map(storeId => ({
      storeId,
      readyBy: promise,
      lacks: lines.map(line => line.qty),
    }));
  });
  const lacksAt = new Map(items.map(item => [item.storeId, item.lacks]));
  const stockOf = new Map(stock.map(row => [row.sku, row]));
  lines.forEach(({sku, qty}, position) => {
    const {locationIds = [], quantities = []} = stockOf.get(sku) ?? {};
    locationIds.forEach((locationId, index) => {
      const lacks = lacksAt.get(locationId);
      if (lacks) {
        lacks[position] = Math.max(qty - (quantities[index] ?? 0), 0);
      }
    });
  });
  return {items, nextCursor: null, checkedAt: checkedAt.toISOString()};
}
