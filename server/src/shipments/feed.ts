import {type InferResult, sql} from 'kysely';
import {z} from 'zod';
import {moment, text} from '@supply/contract/fields';
import type {FeedOrder, listOrderFeed} from '@supply/contract/fulfilment';
import type {ParsedInput} from '@supply/contract/route';
import {SECOND, shifted} from '@supply/contract/time';
import {orderFor} from '../orders/order-view';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';
import {readCursor, toPage} from '../platform/paging';

/** How far the clocks of two API processes may differ. */
const CLOCK_SLACK_MS = 5 * SECOND;

const position = z.object({updatedAt: moment, number: text(40), nextUpdatedSince: moment});

const feedViews = (db: Db) =>
  db
    .selectFrom('orders')
    .innerJoin('companies', 'companies.id', 'orders.companyId')
    .leftJoin('shipmentCounts', 'shipmentCounts.orderId', 'orders.id')
    .select([
      'companies.name as companyName',
      'shipmentCount',
      'card',
      'charge',
      orderFor(null).as('order'),
    ]);

const toFeedOrder = ({
  order,
  ...row
}: InferResult<ReturnType<typeof feedViews>>[number]): FeedOrder => ({
  ...row,
  ...order,
  accountNumber: order.companyId,
});

export const loadFeedOrder = async (db: Db, orderId: string) =>
  toFeedOrder(await feedViews(db).where('orders.id', '=', orderId).executeTakeFirstOrThrow());

/**
 * A change bears the time at which its transaction began, but shows only on commit. So all is in
 * sight up to the start of the oldest transaction still open, and no further.
 */
async function completeUntil({db, now}: Context) {
  const askedAt = now();
  const {rows} = await sql<{seconds: number | null}>`
    select extract(epoch from max(clock_timestamp() - xact_start)) as seconds
    from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'`.execute(db);
  return shifted(askedAt, -(rows[0]?.seconds ?? 0) * SECOND - CLOCK_SLACK_MS).toISOString();
}

export async function readFeed(
  ctx: Context,
  {status, updatedSince, cursor, limit}: ParsedInput<typeof listOrderFeed>['query'],
) {
  const after = readCursor(position, cursor);
  const nextUpdatedSince = after?.nextUpdatedSince ?? (await completeUntil(ctx));
  const conditions = [
    status && sql<boolean>`orders.status = any(${status})`,
    updatedSince && sql<boolean>`orders.updated_at >= ${new Date(updatedSince)}`,
    after &&
      sql<boolean>`(orders.updated_at, orders.number) > (${new Date(after.updatedAt)}, ${after.number})`,
  ].filter(condition => !!condition);
  const rows = await feedViews(ctx.db)
    .where(eb => eb.and(conditions))
    .orderBy('orders.updatedAt')
    .orderBy('orders.number')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows.map(toFeedOrder), limit, ({updatedAt, number}) => ({
    updatedAt,
    number,
    nextUpdatedSince,
  }));
  return {...page, nextUpdatedSince};
}
