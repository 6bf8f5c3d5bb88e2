import {syncEdits} from '@supply/contract/edits';
import {loadCart, lockCart} from '../carts/cart';
import {endpoint} from '../platform/endpoint';
import {inTransaction} from '../platform/transaction';
import {applyEdits} from './apply-edits';

export const syncRoutes = [
  endpoint(syncEdits, ({ctx, caller, body}) =>
    inTransaction(ctx, async tx => {
      await lockCart(tx.db, caller.id);
      const refused = await applyEdits(tx, caller, body.edits, body.sentAt);
      return {refused, cart: await loadCart(tx.db, caller)};
    }),
  ),
];
