import {sql} from 'kysely';
import type {WantedLine} from '@supply/contract/checkout';
import {readyBy} from '@supply/contract/pickup-promise';
import type {StoreAvailability} from '@supply/contract/stores';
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
const storesBySchedule = keptCopy('stores', async db => {
  const schedules = await db
    .selectFrom('stores')
    .where('retired', '=', false)
    .groupBy(['timeZone', 'week', 'closedDates'])
    .select(['timeZone', 'week', 'closedDates', sql<string[]>`json_agg(id)`.as('ids')])
    .execute();
  const ids = schedules.flatMap(schedule => schedule.ids);
  return {schedules, placeOf: new Map(ids.map((id, place) => [id, place]))};
});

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

/** Every store's entry as if it had nothing, and a way to say what it really lacks. */
async function emptyShelves(db: Db, lines: WantedLine[], checkedAt: Date) {
  const {schedules, placeOf} = await storesBySchedule(db);
  const everything = lines.map(line => line.qty);
  const items: StoreAvailability[] = [];
  for (const schedule of schedules) {
    const promise = readyBy(schedule, checkedAt)?.toISOString() ?? null;
    for (const storeId of schedule.ids) {
      items.push({storeId, readyBy: promise, lacks: everything.slice()});
    }
  }
  function setLack(storeId: string, line: number, units: number) {
    const place = placeOf.get(storeId);
    // Retired stores hold stock too, but have no entry.
    if (place !== undefined) {
      items[place]!.lacks[line] = units;
    }
  }
  return {items, setLack};
}

export async function availabilityOf({db, now}: Context, lines: WantedLine[]) {
  const checkedAt = now();
  const [holders, {items, setLack}] = await Promise.all([
    holdersOf(db, lines),
    emptyShelves(db, lines, checkedAt),
  ]);
  for (const {index, filled, partly} of holders) {
    filled?.split(ID_SEPARATOR).forEach(storeId => setLack(storeId, index, 0));
    partly?.forEach(([storeId, units]) => setLack(storeId, index, units));
  }
  return {items, nextCursor: null, checkedAt: checkedAt.toISOString()};
}
