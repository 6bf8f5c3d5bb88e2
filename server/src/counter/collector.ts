import {awaitsHandover} from '@supply/contract/order-states';
import type {Collector} from '@supply/contract/orders';
import {HOUR} from '@supply/contract/time';
import {lockOrder} from '../orders/transition';
import {limitAttempts} from '../platform/attempts';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {conflict, forbidden} from '../platform/errors';
import {inTransaction} from '../platform/transaction';
import {mailPassToCollector} from './pass-mail';
import {newPickupCode} from './pickup-code';

export async function nameCollector(
  ctx: Context,
  caller: Caller,
  orderId: string,
  collector: Collector | null,
) {
  // Each change can send mail to an address outside the program.
  await limitAttempts(ctx, `collector:${caller.id}`, {max: 30, perMs: HOUR});
  await inTransaction(ctx, async tx => {
    const before = await lockOrder(tx, orderId, caller);
    if (before.userId !== caller.id) {
      throw forbidden('Only the person who placed an order can say who collects it.');
    }
    if (!awaitsHandover(before)) {
      throw conflict('wrong_status', 'This order is not waiting to be collected.');
    }
    const isReady = before.status === 'ready_for_pickup';
    // Someone who is no longer named must not be left holding a pass that works.
    const withdrawsPass =
      isReady && before.collector !== null && before.collector.email !== collector?.email;
    const order = await tx.db
      .updateTable('orders')
      .set({
        collector: collector && JSON.stringify(collector),
        updatedAt: tx.now(),
        ...(withdrawsPass && {pickupCode: newPickupCode()}),
      })
      .where('id', '=', orderId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (isReady) {
      await mailPassToCollector(tx, order);
    }
  });
}
