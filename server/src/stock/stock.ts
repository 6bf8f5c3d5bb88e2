import {type RawBuilder, sql} from 'kysely';
import type {WantedLine} from '@supply/contract/checkout';
import type {StockEffect} from '@supply/contract/order-states';
import type {Db} from '../platform/database/db';

/** The location id of the warehouse; a store's is its own id, which is never empty. */
export const WAREHOUSE = '';

/** Also 0 where a left join found no stock row. */
export const availableQty = sql<number>`greatest(stock.on_hand - stock.held, 0)`;

const MOVES: Record<StockEffect | 'hold', {set: RawBuilder<unknown>; guard?: RawBuilder<unknown>}> =
  {
    hold: {set: sql`held = held + qty`, guard: sql`on_hand - held >= qty`},
    release: {set: sql`held = held - qty`},
    // An import may have set on hand below what was held.
    take: {set: sql`held = held - qty, on_hand = greatest(on_hand - qty, 0)`},
    restock: {set: sql`on_hand = on_hand + qty`},
  };

/** False if a line could not be held; the caller must then roll back. */
export async function moveStock(
  db: Db,
  move: keyof typeof MOVES,
  locationId: string,
  lines: readonly WantedLine[],
) {
  const {set, guard = sql`true`} = MOVES[move];
  const skus = lines.map(line => line.sku);
  // Locking in SKU order keeps two orders with the same items from deadlocking.
  const {rows} = await sql`
    with locked as materialized (
      select sku from stock where location_id = ${locationId} and sku = any(${skus})
      order by sku for no key update
    )
    update stock set ${set}
    from unnest(${skus}::text[], ${lines.map(line => line.qty)}::int[]) as line (sku, qty)
    where location_id = ${locationId} and stock.sku = line.sku and ${guard}
      and (select count(*) from locked) > 0
    returning 1`.execute(db);
  return rows.length === lines.length;
}
