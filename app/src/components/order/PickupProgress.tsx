import type {Order} from '@supply/contract/orders';

export function PickupProgress(_props: {order: Order}) {
  return null;
}
