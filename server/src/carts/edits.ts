import {sql} from 'kysely';
import {CART_FULL_MESSAGE} from '@supply/contract/cart';
import type {ChangeOf} from '@supply/contract/edits';
import {MAX_CART_LINES} from '@supply/contract/limits';
import {conflict, found} from '../platform/errors';
import {beats, type Editing} from '../sync/stamp';
import {raiseVersion} from './cart';

export async function setCartLine(
  {tx: {db}, caller, stamp}: Editing,
  {sku, qty}: ChangeOf<'cart.line'>,
) {
  const mine = db.selectFrom('cartLines').where('userId', '=', caller.id);
  const product = await db
    .selectFrom('products')
    .where('sku', '=', sku)
    .select(['name', 'discontinued'])
    .select(
      mine
        .where('qty', '>', 0)
        .where('cartLines.sku', '<>', sku)
        .select(eb => eb.fn.countAll<number>().as('count'))
        .as('otherLines'),
    )
    .executeTakeFirst();
  const {name, discontinued, otherLines} = found(product, `Item ${sku}`);
  if (qty > 0 && discontinued) {
    throw conflict('discontinued', `${name} is discontinued.`);
  }
  if (qty > 0 && (otherLines ?? 0) >= MAX_CART_LINES) {
    throw conflict('cart_full', CART_FULL_MESSAGE);
  }
  await db
    .with('raised', () => raiseVersion(db, caller.id))
    .insertInto('cartLines')
    .values({userId: caller.id, sku, qty, ...stamp})
    .onConflict(line =>
      line
        .columns(['userId', 'sku'])
        .doUpdateSet({
          qty,
          ...stamp,
          position: sql`case when cart_lines.qty = 0 then excluded.position else cart_lines.position end`,
        })
        .where(beats(stamp, 'cartLines')),
    )
    .execute();
}

export async function setFulfillment(
  {tx: {db}, caller, stamp}: Editing,
  {fulfillment, storeId}: ChangeOf<'cart.fulfillment'>,
) {
  if (storeId !== null) {
    found(
      await db.selectFrom('stores').select('id').where('id', '=', storeId).executeTakeFirst(),
      'Store',
    );
  }
  await raiseVersion(db, caller.id)
    .set({fulfillment, storeId, ...stamp})
    .where(beats(stamp, 'carts'))
    .execute();
}
