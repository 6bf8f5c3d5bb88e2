import {type InferResult, sql} from 'kysely';
import {type CounterOrder, RESHELVE_AFTER_DAYS} from '@supply/contract/counter';
import {DAY, shifted} from '@supply/contract/time';
import {orderViews} from '../orders/order-view';
import type {OrderRow} from '../orders/tables';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';

const counterViews = (db: Db) =>
  orderViews(db)
    .innerJoin('companies', 'companies.id', 'orders.companyId')
    .select('companies.name as companyName');

export const mayReshelve = ({status, readyAt}: OrderRow, now: Date) =>
  status === 'ready_for_pickup' &&
  readyAt !== null &&
  shifted(readyAt, RESHELVE_AFTER_DAYS * DAY) <= now;

const toCounterOrder = (
  row: InferResult<ReturnType<typeof counterViews>>[number],
  now: Date,
): CounterOrder => ({
  ...row,
  buyerName: row.userName,
  collectorName: row.collector?.name ?? null,
  readyBy: row.readyBy?.toISOString() ?? null,
  isLate: row.status === 'submitted' && row.readyBy !== null && row.readyBy < now,
  mayReshelve: mayReshelve(row, now),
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
