import {sql} from 'kysely';
import {z} from 'zod';
import {moment, text} from '@supply/contract/fields';
import {RECENT_ORDER_DAYS} from '@supply/contract/limits';
import type {OrderFilters} from '@supply/contract/orders';
import {canApprove} from '@supply/contract/roles';
import {DAY, shifted} from '@supply/contract/time';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';
import {found} from '../platform/errors';
import {readCursor, toPage} from '../platform/paging';
import {orderViews, toOrder} from './order-view';
import {visibleTo} from './visibility';

interface Paging {
  cursor?: string;
  limit: number;
}

const position = z.tuple([moment, text(40)]);

async function pageOfOrders(
  query: ReturnType<typeof orderViews>,
  caller: Caller,
  {cursor, limit}: Paging,
  direction: 'asc' | 'desc',
) {
  const after = readCursor(position, cursor);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = after
    ? query.where(
        sql<boolean>`(orders.created_at, orders.number) ${beyond} (${new Date(after[0])}, ${after[1]})`,
      )
    : query;
  const rows = await rest
    .orderBy('orders.createdAt', direction)
    .orderBy('orders.number', direction)
    .limit(limit + 1)
    .execute();
  return toPage(
    rows.map(row => toOrder(row, caller.id)),
    limit,
    order => [order.createdAt, order.number],
  );
}

/** The moment at which a date, plus some days, starts in a time zone. */
export const startOfDay = (date: string, timeZone: string, plusDays = 0) =>
  sql<Date>`((${date}::date + ${plusDays}::int)::timestamp at time zone ${timeZone})`;

const hasLine = (condition: unknown) =>
  sql<boolean>`exists (select from order_lines where order_id = orders.id and ${condition})`;

export function findOrders({db, now}: Context, caller: Caller, filters: OrderFilters & Paging) {
  const {status, scope, from, to, costCenter, noCostCenter, category, sku} = filters;
  const {timeZone} = caller.company;
  const userId = filters.userId ?? (scope === 'all' ? undefined : caller.id);
  const conditions = [
    visibleTo(caller),
    userId && sql<boolean>`orders.user_id = ${userId}`,
    status && sql<boolean>`orders.status = any(${status})`,
    from && sql<boolean>`orders.created_at >= ${startOfDay(from, timeZone)}`,
    to && sql<boolean>`orders.created_at < ${startOfDay(to, timeZone, 1)}`,
    !from && !to && sql<boolean>`orders.created_at >= ${shifted(now(), -RECENT_ORDER_DAYS * DAY)}`,
    costCenter && sql<boolean>`orders.cost_center = ${costCenter}`,
    noCostCenter && sql<boolean>`orders.cost_center is null`,
    category && hasLine(sql`category_path[1] = ${category}`),
    filters.fulfillment && sql<boolean>`orders.fulfillment = ${filters.fulfillment}`,
    filters.taxed && sql<boolean>`orders.tax_cents > 0`,
    filters.discounted && hasLine(sql`unit_price_cents <> list_price_cents`),
    sku && hasLine(sql`sku = ${sku}`),
  ].filter(condition => !!condition);
  return pageOfOrders(
    orderViews(db).where(eb => eb.and(conditions)),
    caller,
    filters,
    'desc',
  );
}

export async function findOrder(db: Db, caller: Caller, orderId: string) {
  const row = await orderViews(db)
    .where('orders.id', '=', orderId)
    .where(visibleTo(caller))
    .executeTakeFirst();
  return toOrder(found(row, 'Order'), caller.id);
}

export async function findApprovals(db: Db, caller: Caller, paging: Paging) {
  if (!canApprove(caller)) {
    return {items: [], nextCursor: null, total: 0};
  }
  const waiting = orderViews(db)
    .where(sql<boolean>`orders.status = 'pending_approval'`)
    .where(visibleTo(caller))
    .where('orders.userId', '<>', caller.id);
  const {total} = await waiting
    .clearSelect()
    .select(eb => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return {...(await pageOfOrders(waiting, caller, paging, 'asc')), total};
}
