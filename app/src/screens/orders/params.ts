import type {OrderFilters} from '@supply/contract/orders';

export type OrderParams = {
  Orders: undefined;
  Order: {id: string};
  /** The orders behind a figure. `status` is comma-separated; `noCostCenter` is 'true'. */
  MatchingOrders: {title: string} & {[Filter in keyof OrderFilters]?: string};
};
