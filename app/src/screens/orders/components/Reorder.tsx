import type {Order} from '@supply/contract/orders';

export function Reorder(_props: {order: Order}) {
  return null;
}
