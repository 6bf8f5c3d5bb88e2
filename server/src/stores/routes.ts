import {checkAvailability, getStore, getStoreStock, listStores} from '@supply/contract/stores';
import {endpoint} from '../platform/endpoint';
import {sendTagged} from '../platform/etags';
import {availabilityOf, stockAt} from './availability';
import {directory, findStore, storesNear} from './directory';

export const storeRoutes = [
  endpoint(listStores, async ({ctx, query, reply}) => {
    if (query.postal !== undefined) {
      return storesNear(ctx.db, query.postal, query);
    }
    const {wholeReply} = await directory(ctx.db);
    return sendTagged(reply, wholeReply, {
      type: 'application/json',
      caching: 'private, max-age=300',
    });
  }),
  endpoint(getStore, ({ctx, params}) => findStore(ctx.db, params.id)),
  endpoint(getStoreStock, ({ctx, params, query}) => stockAt(ctx, params.id, query.sku)),
  endpoint(checkAvailability, ({ctx, body}) => availabilityOf(ctx, body.lines)),
];
