import {type Expression, sql} from 'kysely';
import type {Context} from '../platform/context';
import {inTransaction} from '../platform/transaction';
import type {OrderRow} from './tables';

type Act = (tx: Context, order: OrderRow) => Promise<unknown>;

/** Acts on each matching order in a transaction of its own. `act` must make it stop matching. */
export async function forEachDueOrder(ctx: Context, isDue: Expression<boolean>, act: Act) {
  const actOnNext = async (tx: Context) => {
    const order = await tx.db
      .selectFrom('orders')
      .selectAll()
      .where(isDue)
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (order) {
      await act(tx, order);
    }
    return order !== undefined;
  };
  while (await inTransaction(ctx, actOnNext));
}

/** Sends one reminder of a kind for each matching order, however many processes run. */
export const remindOnce = (ctx: Context, kind: string, isDue: Expression<boolean>, remind: Act) =>
  forEachDueOrder(
    ctx,
    sql<boolean>`${isDue} and not exists (select from order_reminders where order_id = orders.id and kind = ${kind})`,
    async (tx, order) => {
      const isFirst = await tx.db
        .insertInto('orderReminders')
        .values({orderId: order.id, kind})
        .onConflict(sent => sent.doNothing())
        .returning('kind')
        .executeTakeFirst();
      if (isFirst) {
        await remind(tx, order);
      }
    },
  );
