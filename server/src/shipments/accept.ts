import type {Context} from '../platform/context';
import {inTransaction} from '../platform/transaction';
import {advanceOrder, lockAccepted} from './progress';

/** The warehouse takes the order. Repeating it changes only the number of shipments to expect. */
export const acceptOrder = (ctx: Context, orderId: string, shipmentCount?: number) =>
  inTransaction(ctx, async tx => {
    await lockAccepted(tx, orderId);
    if (shipmentCount !== undefined) {
      await tx.db
        .insertInto('shipmentCounts')
        .values({orderId, shipmentCount})
        .onConflict(earlier => earlier.column('orderId').doUpdateSet({shipmentCount}))
        .execute();
      await advanceOrder(tx, orderId);
    }
  });
