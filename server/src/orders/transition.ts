import type {Updateable} from 'kysely';
import {mayDecide} from '@supply/contract/approval';
import {allows, type OrderAction, STATUS_LABELS, TRANSITIONS} from '@supply/contract/order-states';
import {readyBy} from '@supply/contract/pickup-promise';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import type {Tables} from '../platform/database/db';
import {conflict, forbidden, found} from '../platform/errors';
import {moveStock, WAREHOUSE} from '../stock/stock';
import {announce, type Cause, type OrderEvent} from './announce';
import type {OrderRow} from './tables';

/** With a caller, another company's order is not found. */
export async function lockOrder({db}: Context, orderId: string, caller?: Caller) {
  const byId = db.selectFrom('orders').selectAll().where('id', '=', orderId).forNoKeyUpdate();
  const query = caller ? byId.where('companyId', '=', caller.companyId) : byId;
  return found(await query.executeTakeFirst(), 'Order');
}

function checkAllowed(order: OrderRow, action: OrderAction, caller?: Caller) {
  const {by} = TRANSITIONS[action];
  if (by === 'approver' && !(caller && mayDecide(caller, order))) {
    throw forbidden(
      caller?.id === order.userId
        ? 'You cannot decide your own order.'
        : 'Only the assigned approver or an admin can decide this order.',
    );
  }
  if (by === 'buyer' && caller?.id !== order.userId) {
    throw forbidden('Only the person who placed an order can cancel it.');
  }
  if (!allows(order, action)) {
    const {status} = order;
    throw by === 'approver'
      ? conflict('already_decided', 'Already decided', {status})
      : conflict(
          'wrong_status',
          `That is not possible for this ${order.fulfillment} order. Its status is: ${STATUS_LABELS[status]}.`,
          {status},
        );
  }
}

/** What else changes on an order when it reaches its status. */
async function consequencesOf(
  {db, now}: Context,
  order: OrderRow,
): Promise<Updateable<Tables['orders']>> {
  if (order.status === 'cancelled' && order.charge) {
    return {charge: 'voided'};
  }
  if (order.status !== 'submitted') {
    return {};
  }
  const store =
    order.storeId &&
    (await db.selectFrom('stores').selectAll().where('id', '=', order.storeId).executeTakeFirst());
  return {...(order.card && {charge: 'recorded'}), ...(store && {readyBy: readyBy(store, now())})};
}

/** Writes the history row and tells people, for an order that has just reached its status. */
export async function recordStatus(
  tx: Context,
  reached: OrderRow,
  event: OrderEvent,
  cause: Cause,
) {
  const changes = await consequencesOf(tx, reached);
  const order = Object.keys(changes).length
    ? await tx.db
        .updateTable('orders')
        .set(changes)
        .where('id', '=', reached.id)
        .returningAll()
        .executeTakeFirstOrThrow()
    : reached;
  await tx.db
    .insertInto('orderHistory')
    .values({
      orderId: order.id,
      at: tx.now(),
      status: order.status,
      byName: cause.by?.name,
      note: cause.note,
    })
    .execute();
  await announce(tx, order, event, cause);
  return order;
}

/** The one way that an order's status changes. Call it in a transaction. */
export async function transition(
  tx: Context,
  orderId: string,
  action: OrderAction,
  cause: Cause = {},
  alsoSet: Updateable<Tables['orders']> = {},
) {
  const before = await lockOrder(tx, orderId, cause.by);
  checkAllowed(before, action, cause.by);
  const {to, stock} = TRANSITIONS[action];
  if (stock) {
    await moveStock(tx.db, stock, before.storeId ?? WAREHOUSE, before.lines);
  }
  const reached = await tx.db
    .updateTable('orders')
    .set({...alsoSet, status: to, updatedAt: tx.now()})
    .where('id', '=', orderId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return recordStatus(tx, reached, action, cause);
}
