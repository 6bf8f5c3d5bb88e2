import {getCart, getReorder} from '@supply/contract/cart';
import {transact} from '../platform/database/db';
import {endpoint} from '../platform/endpoint';
import {loadCart, lockCart} from './cart';
import {linesToReorder} from './reorder';

export const cartRoutes = [
  endpoint(getCart, ({ctx, caller}) =>
    transact(ctx.db, async trx => loadCart(trx, caller, await lockCart(trx, caller.id))),
  ),
  endpoint(getReorder, async ({ctx, caller, params}) => ({
    lines: await linesToReorder(ctx.db, caller, params.id),
  })),
];
