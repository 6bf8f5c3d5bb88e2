import {latestStep} from '@supply/contract/shipments';
import {lockOrder, transition} from '../orders/transition';
import type {Context} from '../platform/context';

const ACCEPTED = ['processing', 'shipped', 'delivered'];

/** Locks the order and accepts it, unless the warehouse already has it. 409 if it cannot ship. */
export async function lockAccepted(tx: Context, orderId: string) {
  const order = await lockOrder(tx, orderId);
  return ACCEPTED.includes(order.status) ? order : transition(tx, orderId, 'accept');
}

export const shipmentsOf = ({db}: Context, orderId: string) =>
  db.selectFrom('shipments').selectAll().where('orderId', '=', orderId).execute();

/** Marks the order as changed, for the feed, and moves its status as far as its shipments have come. */
export async function advanceOrder(tx: Context, orderId: string) {
  let order = await tx.db
    .updateTable('orders')
    .set({updatedAt: tx.now()})
    .where('id', '=', orderId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const shipments = await shipmentsOf(tx, orderId);
  const announced = await tx.db
    .selectFrom('shipmentCounts')
    .select('shipmentCount')
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  const hasLeft = shipments.some(({events}) => events.some(({code}) => code !== 'label_created'));
  const hasArrived =
    shipments.length >= (announced?.shipmentCount ?? 1) &&
    shipments.every(shipment => latestStep(shipment)?.code === 'delivered');
  if (order.status === 'processing' && hasLeft) {
    order = await transition(tx, orderId, 'ship');
  }
  if (order.status === 'shipped' && hasArrived) {
    order = await transition(tx, orderId, 'deliver');
  }
  return order;
}
