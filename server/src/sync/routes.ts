import {listIdsIn, syncEdits} from '@supply/contract/edits';
import {loadCart} from '../carts/cart';
import {loadLists} from '../lists/lists';
import {endpoint} from '../platform/endpoint';
import {inTransaction} from '../platform/transaction';
import {applyEdits} from './apply-edits';

export const syncRoutes = [
  endpoint(syncEdits, ({ctx, caller, body: {edits, sentAt, allLists}}) =>
    inTransaction(ctx, async tx => {
      const {refused, cartHead} = await applyEdits(tx, caller, edits, sentAt);
      return {
        refused,
        cart: await loadCart(tx.db, caller, cartHead),
        lists: await loadLists(tx.db, caller, allLists ? undefined : listIdsIn(edits)),
      };
    }),
  ),
];
