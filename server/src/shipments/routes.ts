import {acceptShipOrder, addTrackingEvent, listOrderFeed} from '@supply/contract/fulfilment';
import {endpoint} from '../platform/endpoint';
import {acceptOrder} from './accept';
import {loadFeedOrder, readFeed} from './feed';
import {recordTracking} from './tracking';

export const shipmentRoutes = [
  endpoint(listOrderFeed, ({ctx, query}) => readFeed(ctx, query)),
  endpoint(acceptShipOrder, async ({ctx, params, body}) => {
    await acceptOrder(ctx, params.id, body.shipmentCount);
    return loadFeedOrder(ctx.db, params.id);
  }),
  endpoint(addTrackingEvent, async ({ctx, params, body}) => {
    await recordTracking(ctx, params.id, body);
    return loadFeedOrder(ctx.db, params.id);
  }),
];
