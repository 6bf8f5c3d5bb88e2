import {sql} from 'kysely';
import type {WantedLine} from '@supply/contract/checkout';
import {readyBy} from '@supply/contract/pickup-promise';
import type {Context} from '../platform/context';
import {keptCopy} from '../platform/copies/versions';
import type {Db} from '../platform/database/db';
import {availableQty, WAREHOUSE} from '../stock/stock';
import {findStore} from './directory';

export async function stockAt({db, now}: Context, storeId: string, skus: string[]) {
  const checkedAt = now();
  const store = await findStore(db, storeId);
  const rows = await db
    .selectFrom('stock')
    .innerJoin('products', 'products.sku', 'stock.sku')
    .where('stock.sku', '=', sql<string>`any(${skus})`)
    .where('products.discontinued', '=', false)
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
const storesBySchedule = keptCopy('stores', db =>
  db
    .selectFrom('stores')
    .where('retired', '=', false)
    .groupBy(['timeZone', 'week', 'closedDates'])
    .select(['timeZone', 'week', 'closedDates', sql<string[]>`json_agg(id)`.as('ids')])
    .execute(),
);

/** Imports refuse control characters in ids. */
const ID_SEPARATOR = '\x1f';

/**
 * For each line, the locations that can fill it, and those that have only some. One row per line:
 * reading a row per store and line would take longer than finding them.
 */
async function holdersOf(db: Db, lines: WantedLine[]) {
  const {rows} = await sql<{
    index: number;
    filled: string | null;
    partly: [string, number][] | null;
  }>`
    select line.number::int - 1 as index, holders.*
    from unnest(${lines.map(line => line.sku)}::text[], ${lines.map(line => line.qty)}::int[])
      with ordinality as line (sku, qty, number)
    join products on products.sku = line.sku and not products.discontinued,
    lateral (
      select
        string_agg(location_id, ${ID_SEPARATOR}) filter (where on_hand - held >= line.qty) as filled,
        json_agg(json_build_array(location_id, line.qty - (on_hand - held))) filter (where on_hand - held < line.qty) as partly
      from stock where stock.sku = products.sku and location_id <> ${sql.lit(WAREHOUSE)} and on_hand > held
    ) as holders`.execute(db);
  return rows;
}

export async function availabilityOf({db, now}: Context, lines: WantedLine[]) {
  const checkedAt = now();
  const [schedules, holders] = await Promise.all([storesBySchedule(db), holdersOf(db, lines)]);
  const items = schedules.flatMap(schedule => {
    const promise = readyBy(schedule, checkedAt)?.toISOString() ?? null;
    return schedule.ids.map(storeId => ({
      storeId,
      readyBy: promise,
      lacks: lines.map(line => line.qty),
    }));
  });
  const lacksAt = new Map(items.map(item => [item.storeId, item.lacks]));
  // Retired stores hold stock too, but have no entry.
  const nowhere: number[] = [];
  for (const {index, filled, partly} of holders) {
    for (const id of filled?.split(ID_SEPARATOR) ?? []) {
      (lacksAt.get(id) ?? nowhere)[index] = 0;
    }
    for (const [id, units] of partly ?? []) {
      (lacksAt.get(id) ?? nowhere)[index] = units;
    }
  }
  return {items, nextCursor: null, checkedAt: checkedAt.toISOString()};
}
