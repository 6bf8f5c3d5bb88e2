import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {inTransaction} from '../platform/transaction';
import {loadOrder} from './order-view';
import {transition} from './transition';

/** What a signed-in user can do to an order. */
export async function decide(
  ctx: Context,
  by: Caller,
  orderId: string,
  action: 'approve' | 'reject' | 'cancel',
  reason?: string,
) {
  await inTransaction(ctx, tx =>
    transition(tx, orderId, action, {by, note: reason}, {rejectReason: reason}),
  );
  return loadOrder(ctx.db, orderId, by.id);
}
