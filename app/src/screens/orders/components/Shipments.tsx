import type {Order} from '@supply/contract/orders';

export function Shipments(_props: {order: Order}) {
  return null;
}
