import {type InferResult, sql} from 'kysely';
import {type CounterOrder, RESHELVE_AFTER_DAYS} from '@supply/contract/counter';
import {DAY, shifted} from '@supply/contract/time';
import {orderFor} from '../orders/order-view';
import type {OrderRow} from '../orders/tables';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';

const counterViews = (db: Db) =>
  db
    .selectFrom('orders')
    .innerJoin('companies', 'companies.id', 'orders.companyId')
    .select(['companies.name as companyName', 'readyAt', orderFor(null).as('order')]);

export const mayReshelve = ({status, readyAt}: Pick<OrderRow, 'status' | 'readyAt'>, now: Date) =>
  status === 'ready_for_pickup' &&
  readyAt !== null &&
  shifted(readyAt, RESHELVE_AFTER_DAYS * DAY) <= now;

const toCounterOrder = (
  {order, companyName, readyAt}: InferResult<ReturnType<typeof counterViews>>[number],
  now: Date,
): CounterOrder => ({
  ...order,
  companyName,
  buyerName: order.userName,
  collectorName: order.collector?.name ?? null,
  isLate: order.status === 'submitted' && order.readyBy !== null && new Date(order.readyBy) < now,
  mayReshelve: mayReshelve({status: order.status, readyAt}, now),
});

export const loadCounterOrder = async ({db, now}: Context, orderId: string) =>
  toCounterOrder(
    await counterViews(db).where('orders.id', '=', orderId).executeTakeFirstOrThrow(),
    now(),
  );

/** Cancelled orders are listed if the store had them to pick and did not end them itself. */
export async function counterOrders({db, now}: Context, storeId: string) {
  const rows = await counterViews(db)
    .where('orders.storeId', '=', storeId)
    .where(
      sql<boolean>`(orders.status in ('submitted', 'ready_for_pickup') or (
      orders.status = 'cancelled' and orders.updated_at > ${shifted(now(), -DAY)}
      and ready_by is not null and ready_at is null and short_skus is null))`,
    )
    .orderBy('orders.readyBy')
    .orderBy('orders.number')
    .execute();
  return rows.map(row => toCounterOrder(row, now()));
}
