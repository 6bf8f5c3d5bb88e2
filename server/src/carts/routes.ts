import {getCart} from '@supply/contract/cart';
import {transact} from '../platform/database/db';
import {endpoint} from '../platform/endpoint';
import {loadCart, lockCart} from './cart';

export const cartRoutes = [
  endpoint(getCart, ({ctx, caller}) =>
    transact(ctx.db, async trx => {
      await lockCart(trx, caller.id);
      return loadCart(trx, caller);
    }),
  ),
];
