import {checkAvailability, getStore, getStoreStock, listStores} from '@supply/contract/stores';
import {endpoint} from '../platform/endpoint';
import {availabilityOf, stockAt} from './availability';
import {allStores, findStore, storesNear} from './directory';

export const storeRoutes = [
  endpoint(listStores, async ({ctx, query, reply}) => {
    if (query.postal !== undefined) {
      return storesNear(ctx.db, query.postal, query);
    }
    const items = await allStores(ctx.db);
    reply.header('cache-control', 'private, max-age=300');
    return {items, nextCursor: null};
  }),
  endpoint(getStore, ({ctx, params}) => findStore(ctx.db, params.id)),
  endpoint(getStoreStock, ({ctx, params, query}) => stockAt(ctx, params.id, query.sku)),
  endpoint(checkAvailability, ({ctx, body}) => availabilityOf(ctx, body.lines)),
];
