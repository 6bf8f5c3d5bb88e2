import {formatCents} from '@supply/contract/money';
import type {OrderAction} from '@supply/contract/order-states';
import {type Notice, notify} from '../notifications/notify';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {decidersOf, requestApproval} from './approvers';
import type {OrderRow} from './tables';

export type OrderEvent = OrderAction | 'submit';

export interface Cause {
  /** Absent when the program acts: the warehouse, a store, a carrier or a deadline. */
  by?: Caller;
  note?: string;
}

const cancelled =
  (advice: string) =>
  (order: OrderRow, {note}: Cause): Notice => ({
    type: 'order_status',
    title: `Order ${order.number} cancelled`,
    body: `${note} ${advice}`,
    alsoByMail: true,
  });

/** What the buyer is told. Tracking events and "ready" announce themselves, with their details. */
const BUYER_NOTICES: Partial<Record<OrderEvent, (order: OrderRow, cause: Cause) => Notice>> = {
  approve: (order, {by}) => ({
    type: 'approval_result',
    title: `Order ${order.number} approved`,
    body: `${by?.name} approved your order of ${formatCents(order.totalCents)}.`,
  }),
  reject: (order, {by, note}) => ({
    type: 'approval_result',
    title: `Order ${order.number} rejected`,
    body: `${by?.name} rejected your order: ${note}`,
  }),
  expire: cancelled('Nothing was ordered.'),
  cannotFill: cancelled('Open the order to get it from another store or have it shipped.'),
  reshelve: cancelled('You will not be charged.'),
  handOver: order => ({
    type: 'order_status',
    title: `Order ${order.number} was picked up`,
    body: `It was handed over at ${order.place.label}.`,
  }),
  accept: order => ({
    type: 'order_status',
    title: `Order ${order.number} is being packed`,
    body: `The warehouse is preparing your order for ${order.place.label}.`,
  }),
};

export async function announce(tx: Context, order: OrderRow, event: OrderEvent, cause: Cause) {
  if (order.status === 'pending_approval') {
    await requestApproval(tx, order, await decidersOf(tx, order));
  }
  const notice = BUYER_NOTICES[event]?.(order, cause);
  if (notice) {
    const deciders = event === 'expire' ? await decidersOf(tx, order) : [];
    await notify(tx, [order.userId, ...deciders], order.id, notice);
  }
}
