import type {Updateable} from 'kysely';
import {mayDecide} from '@supply/contract/approval';
import {
  allows,
  type OrderAction,
  type OrderStatus,
  STATUS_LABELS,
  TRANSITIONS,
} from '@supply/contract/order-states';
import {readyBy} from '@supply/contract/pickup-promise';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import type {Tables} from '../platform/database/db';
import {conflict, forbidden, found} from '../platform/errors';
import {moveStock, WAREHOUSE} from '../stock/stock';
import {findStore} from '../stores/directory';
import {announce, type Cause} from './announce';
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

/** The columns that change when an order, new or stored, reaches a status. */
export async function onReaching(
  {db, now}: Context,
  order: Pick<OrderRow, 'storeId' | 'card' | 'charge' | 'history'>,
  status: OrderStatus,
  {by, note}: Cause,
) {
  const step = {at: now().toISOString(), status, by: by?.name ?? null, note: note ?? null};
  const isSubmitted = status === 'submitted';
  const store = isSubmitted && order.storeId ? await findStore(db, order.storeId) : undefined;
  return {
    status,
    history: JSON.stringify([...order.history, step]),
    updatedAt: now(),
    ...(store && {readyBy: readyBy(store, now())}),
    ...(isSubmitted && order.card && {charge: 'recorded' as const}),
    ...(status === 'cancelled' && order.charge && {charge: 'voided' as const}),
  };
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
    .set({...alsoSet, ...(await onReaching(tx, before, to, cause))})
    .where('id', '=', orderId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announce(tx, reached, action, cause);
  return reached;
}
