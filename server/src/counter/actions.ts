import {normalizeCode} from '@supply/contract/codes';
import {RESHELVE_AFTER_DAYS} from '@supply/contract/counter';
import {MINUTE} from '@supply/contract/time';
import {notify} from '../notifications/notify';
import {lockOrder, transition} from '../orders/transition';
import {limitAttempts} from '../platform/attempts';
import type {Context} from '../platform/context';
import {conflict, invalid} from '../platform/errors';
import {secretsMatch} from '../platform/secrets';
import {inTransaction} from '../platform/transaction';
import {mayReshelve} from './counter-view';
import {mailPassToCollector, passOf} from './pass-mail';
import {newPickupCode} from './pickup-code';

export const markReady = (ctx: Context, orderId: string) =>
  inTransaction(ctx, async tx => {
    const order = await transition(
      tx,
      orderId,
      'ready',
      {},
      {pickupCode: newPickupCode(), readyAt: tx.now()},
    );
    await notify(tx, [order.userId], order.id, {
      type: 'order_status',
      title: `Order ${order.number} is ready for pickup`,
      body: `It is at the counter of ${order.place.label}.`,
      alsoByMail: await passOf(tx, order),
    });
    await mailPassToCollector(tx, order);
  });

export const cannotFill = (ctx: Context, orderId: string, skus: string[]) =>
  inTransaction(ctx, async tx => {
    const {storeId, place, lines} = await lockOrder(tx, orderId);
    const short = lines.filter(line => skus.includes(line.sku));
    if (short.length !== new Set(skus).size) {
      throw invalid('skus', 'Name only items that are on this order.');
    }
    const note = `${place.label} turned out not to have: ${short.map(line => line.name).join('; ')}.`;
    await transition(tx, orderId, 'cannotFill', {note}, {shortSkus: short.map(line => line.sku)});
    await tx.db
      .updateTable('stock')
      .set({onHand: 0})
      .where('locationId', '=', storeId)
      .where('sku', 'in', skus)
      .execute();
  });

export async function handOver(ctx: Context, orderId: string, typedCode: string) {
  await limitAttempts(ctx, `handover:${orderId}`, {max: 5, perMs: 15 * MINUTE});
  await inTransaction(ctx, async tx => {
    // The status is checked first, for the more useful message; a wrong code then rolls it back.
    const {pickupCode} = await transition(tx, orderId, 'handOver');
    if (!pickupCode || !secretsMatch(normalizeCode(typedCode), normalizeCode(pickupCode))) {
      throw invalid('pickupCode', 'That is not the code for this order.');
    }
  });
}

export const reshelve = (ctx: Context, orderId: string) =>
  inTransaction(ctx, async tx => {
    const order = await lockOrder(tx, orderId);
    if (order.status === 'ready_for_pickup' && !mayReshelve(order, tx.now())) {
      throw conflict(
        'too_early',
        `An order is kept at the counter for ${RESHELVE_AFTER_DAYS} days.`,
      );
    }
    const note = `Nobody collected it within ${RESHELVE_AFTER_DAYS} days, so ${order.place.label} put it back on the shelf.`;
    await transition(tx, orderId, 'reshelve', {note});
  });
