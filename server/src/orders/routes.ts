import {getQuote, submitOrder} from '@supply/contract/checkout';
import {
  approveOrder,
  cancelOrder,
  getOrder,
  listApprovals,
  listOrders,
  rejectOrder,
} from '@supply/contract/orders';
import {endpoint} from '../platform/endpoint';
import {decide} from './decide';
import {findApprovals, findOrder, findOrders} from './find-orders';
import {priceRequest} from './quote';
import {submit} from './submit';

export const orderRoutes = [
  endpoint(getQuote, async ({ctx, caller, body}) => (await priceRequest(ctx, caller, body)).quote),
  endpoint(submitOrder, ({ctx, caller, body, headers}) =>
    submit(ctx, caller, body, headers['idempotency-key']),
  ),
  endpoint(listOrders, ({ctx, caller, query}) => findOrders(ctx, caller, query)),
  endpoint(listApprovals, ({ctx, caller, query}) => findApprovals(ctx.db, caller, query)),
  endpoint(getOrder, ({ctx, caller, params}) => findOrder(ctx.db, caller, params.id)),
  endpoint(approveOrder, ({ctx, caller, params}) => decide(ctx, caller, params.id, 'approve')),
  endpoint(rejectOrder, ({ctx, caller, params, body}) =>
    decide(ctx, caller, params.id, 'reject', body.reason),
  ),
  endpoint(cancelOrder, ({ctx, caller, params}) => decide(ctx, caller, params.id, 'cancel')),
];
