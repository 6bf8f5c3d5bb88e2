import {sql} from 'kysely';
import type {Cart, CartLine} from '@supply/contract/cart';
import {type ProductRow, productRows, toProduct} from '../catalog/products';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {compiled} from '../platform/database/compiled';
import type {Db} from '../platform/database/db';

export type CartHead = Omit<Cart, 'lines'>;

const lock = compiled((db, {userId}: {userId: string}) =>
  db
    .insertInto('carts')
    .values({userId})
    .onConflict(existing => existing.column('userId').doUpdateSet({userId}))
    .returning(['version', 'fulfillment', 'storeId']),
);

const linesOf = compiled((db, {id, companyId}: Caller) =>
  productRows(db, companyId)
    .innerJoin('cartLines', 'cartLines.sku', 'products.sku')
    .where('cartLines.userId', '=', id)
    .where(sql<boolean>`cart_lines.qty > 0`)
    .select('cartLines.qty')
    .orderBy('cartLines.position'),
);

/** Makes this user's other edits and submits wait until the transaction ends. */
export const lockCart = async (db: Db, userId: string): Promise<CartHead> =>
  (await lock(db, {userId}))[0]!;

export const toCartLine = (row: ProductRow & {qty: number}): CartLine => ({
  sku: row.sku,
  qty: row.qty,
  unitPriceCents: row.priceCents,
  product: toProduct(row),
});

/** Call it with the cart locked, so that the version belongs to the lines. */
export async function loadCart(db: Db, caller: Caller, head: CartHead): Promise<Cart> {
  return {...head, lines: (await linesOf(db, caller)).map(toCartLine)};
}

/** Takes what was ordered out of the cart and leaves the rest. */
export async function removeOrdered(
  {db, now}: Context,
  userId: string,
  lines: {sku: string; qty: number}[],
) {
  await sql`
    with raised as (update carts set version = version + 1 where user_id = ${userId})
    update cart_lines
    set qty = greatest(cart_lines.qty - line.qty, 0), written_at = ${now()}, written_by = null
    from unnest(${lines.map(line => line.sku)}::text[], ${lines.map(line => line.qty)}::int[]) as line (sku, qty)
    where user_id = ${userId} and cart_lines.sku = line.sku`.execute(db);
}
