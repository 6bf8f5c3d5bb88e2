import {sql} from 'kysely';
import {CART_FULL_MESSAGE} from '@supply/contract/cart';
import type {ChangeOf} from '@supply/contract/edits';
import {MAX_CART_LINES} from '@supply/contract/limits';
import {compiled} from '../platform/database/compiled';
import {conflict, found} from '../platform/errors';
import {findStore} from '../stores/directory';
import {beats, type Editing, positionOf, type Stamp} from '../sync/stamp';

/** Checks and writes in one statement, because this is the write that the server does most. */
const writeLine = compiled(
  (
    _db,
    {userId, sku, qty, writtenAt, writtenBy}: Stamp & {userId: string; sku: string; qty: number},
  ) => sql<{name: string; discontinued: boolean; isAllowed: boolean}>`
    with product as (
      select sku, name, discontinued, ${qty}::int = 0 or not discontinued and (
        select count(*) from cart_lines where user_id = ${userId} and qty > 0 and sku <> ${sku}
      ) < ${sql.lit(MAX_CART_LINES)} as is_allowed
      from products where sku = ${sku}
    ), written as (
      insert into cart_lines (user_id, sku, qty, written_at, written_by)
      select ${userId}, sku, ${qty}, ${writtenAt}, ${writtenBy} from product where is_allowed
      on conflict (user_id, sku) do update
      set qty = excluded.qty, written_at = excluded.written_at, written_by = excluded.written_by,
        position = ${positionOf('cartLines')}
      where ${beats({writtenAt, writtenBy}, 'cartLines')}
    )
    select name, discontinued, is_allowed from product`,
);

export async function setCartLine(
  {tx: {db}, caller, stamp}: Editing,
  {sku, qty}: ChangeOf<'cart.line'>,
) {
  const rows = await writeLine(db, {userId: caller.id, sku, qty, ...stamp});
  const {name, discontinued, isAllowed} = found(rows[0], `Item ${sku}`);
  if (!isAllowed) {
    throw discontinued
      ? conflict('discontinued', `${name} is discontinued.`)
      : conflict('cart_full', CART_FULL_MESSAGE);
  }
}

export async function setFulfillment(
  {tx: {db}, caller, stamp}: Editing,
  {fulfillment, storeId}: ChangeOf<'cart.fulfillment'>,
) {
  if (storeId !== null) {
    await findStore(db, storeId);
  }
  await db
    .updateTable('carts')
    .set({fulfillment, storeId, ...stamp})
    .where('userId', '=', caller.id)
    .where(beats(stamp, 'carts'))
    .execute();
}
