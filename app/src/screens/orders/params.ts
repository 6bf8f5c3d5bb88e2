import type {SpendFilters} from '../../hooks/use-open-spend-orders';

export type OrderParams = {
  Orders: undefined;
  Order: {id: string};
  /** The orders behind a figure. `status` is comma-separated; `noCostCenter` is 'true'. */
  MatchingOrders: {title: string} & SpendFilters;
};
