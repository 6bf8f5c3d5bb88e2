import {z} from 'zod';

export const orderStatus = z.enum([
  'pending_approval',
  'rejected',
  'submitted',
  'processing',
  'shipped',
  'delivered',
  'ready_for_pickup',
  'picked_up',
  'cancelled',
]);
export type OrderStatus = z.infer<typeof orderStatus>;

export const STATUS_LABELS: Record<OrderStatus, string> = {
  pending_approval: 'Waiting for approval',
  rejected: 'Rejected',
  submitted: 'Submitted',
  processing: 'Processing',
  shipped: 'Shipped',
  delivered: 'Delivered',
  ready_for_pickup: 'Ready for pickup',
  picked_up: 'Picked up',
  cancelled: 'Cancelled',
};

/** Orders that are submitted or further: the ones that count as spend. */
export const PLACED_STATUSES = [
  'submitted',
  'processing',
  'shipped',
  'delivered',
  'ready_for_pickup',
  'picked_up',
] as const satisfies OrderStatus[];

export const RECEIVED_STATUSES: OrderStatus[] = ['delivered', 'picked_up'];

/** `release` ends a hold, `take` ends it and lowers what is on hand, `restock` raises that again. */
export type StockEffect = 'release' | 'take' | 'restock';

export interface Transition {
  from: readonly OrderStatus[];
  to: OrderStatus;
  by: 'buyer' | 'approver' | 'program';
  only?: 'ship' | 'pickup';
  stock?: StockEffect;
}

const transitions = {
  approve: {from: ['pending_approval'], to: 'submitted', by: 'approver'},
  reject: {from: ['pending_approval'], to: 'rejected', by: 'approver', stock: 'release'},
  cancel: {from: ['pending_approval', 'submitted'], to: 'cancelled', by: 'buyer', stock: 'release'},
  expire: {from: ['pending_approval'], to: 'cancelled', by: 'program', stock: 'release'},
  accept: {from: ['submitted'], to: 'processing', by: 'program', only: 'ship', stock: 'take'},
  ship: {from: ['processing'], to: 'shipped', by: 'program', only: 'ship'},
  deliver: {from: ['shipped'], to: 'delivered', by: 'program', only: 'ship'},
  ready: {
    from: ['submitted'],
    to: 'ready_for_pickup',
    by: 'program',
    only: 'pickup',
    stock: 'take',
  },
  cannotFill: {
    from: ['submitted'],
    to: 'cancelled',
    by: 'program',
    only: 'pickup',
    stock: 'release',
  },
  handOver: {from: ['ready_for_pickup'], to: 'picked_up', by: 'program', only: 'pickup'},
  reshelve: {
    from: ['ready_for_pickup'],
    to: 'cancelled',
    by: 'program',
    only: 'pickup',
    stock: 'restock',
  },
} satisfies Record<string, Transition>;

export type OrderAction = keyof typeof transitions;
export const TRANSITIONS: Record<OrderAction, Transition> = transitions;

export function allows(order: {status: OrderStatus; fulfillment: string}, action: OrderAction) {
  const {from, only} = TRANSITIONS[action];
  return from.includes(order.status) && (only === undefined || only === order.fulfillment);
}

export const awaitsHandover = (order: {status: OrderStatus; fulfillment: string}) =>
  order.fulfillment === 'pickup' && (allows(order, 'cancel') || allows(order, 'handOver'));
