import {
  createStoreKey,
  getCounter,
  handOverOrder,
  listStoreKeys,
  markOrderReady,
  reportCannotFill,
  reshelveOrder,
  revokeStoreKey,
} from '@supply/contract/counter';
import {setCollector} from '@supply/contract/orders';
import {loadOrder} from '../orders/order-view';
import type {Staff} from '../platform/caller';
import type {Context} from '../platform/context';
import {DONE, endpoint} from '../platform/endpoint';
import {found, invalid} from '../platform/errors';
import {findStore} from '../stores/directory';
import {cannotFill, handOver, markReady, reshelve} from './actions';
import {nameCollector} from './collector';
import {counterOrders, loadCounterOrder} from './counter-view';
import {issueStoreKey, removeStoreKey, storeKeysOf} from './keys';

interface CounterCall {
  ctx: Context;
  caller: Staff;
  params: {id: string};
}

/** A store's key reaches only that store's orders, and none that never got past approval. */
async function atCounter(
  {ctx, caller: {storeId}, params: {id}}: CounterCall,
  act: (ctx: Context, orderId: string) => Promise<void>,
) {
  const byId = ctx.db.selectFrom('orders').select('id').where('id', '=', id);
  const reachable =
    storeId === null ? byId : byId.where('storeId', '=', storeId).where('readyBy', 'is not', null);
  found(await reachable.executeTakeFirst(), 'Order');
  await act(ctx, id);
  return loadCounterOrder(ctx, id);
}

export const counterRoutes = [
  endpoint(getCounter, async ({ctx, caller, query}) => {
    const storeId = caller.storeId ?? query.storeId;
    if (!storeId) {
      throw invalid('storeId', 'Name a store, or use its own key.');
    }
    return {store: await findStore(ctx.db, storeId), items: await counterOrders(ctx, storeId)};
  }),
  endpoint(markOrderReady, call => atCounter(call, markReady)),
  endpoint(reportCannotFill, call =>
    atCounter(call, (ctx, id) => cannotFill(ctx, id, call.body.skus)),
  ),
  endpoint(handOverOrder, call =>
    atCounter(call, (ctx, id) => handOver(ctx, id, call.body.pickupCode)),
  ),
  endpoint(reshelveOrder, call => atCounter(call, reshelve)),

  endpoint(createStoreKey, ({ctx, params, body}) => issueStoreKey(ctx, params.id, body.label)),
  endpoint(listStoreKeys, async ({ctx, params}) => ({items: await storeKeysOf(ctx.db, params.id)})),
  endpoint(revokeStoreKey, async ({ctx, params}) => {
    await removeStoreKey(ctx.db, params.id, params.keyId);
    return DONE;
  }),

  endpoint(setCollector, async ({ctx, caller, params, body}) => {
    await nameCollector(ctx, caller, params.id, body.collector);
    return loadOrder(ctx.db, params.id, caller.id);
  }),
];
