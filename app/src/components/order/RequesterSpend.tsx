import type {Order} from '@supply/contract/orders';

export function RequesterSpend(_props: {order: Order}) {
  return null;
}
