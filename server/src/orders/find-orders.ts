import {type Expression, sql} from 'kysely';
import {z} from 'zod';
import {moment, text} from '@supply/contract/fields';
import {RECENT_ORDER_DAYS} from '@supply/contract/limits';
import {RECEIVED_STATUSES} from '@supply/contract/order-states';
import type {OrderFilters} from '@supply/contract/orders';
import {canApprove} from '@supply/contract/roles';
import {DAY, shifted} from '@supply/contract/time';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/db';
import {JsonText} from '../platform/endpoint';
import {found} from '../platform/errors';
import {type Paging, readCursor, toPage} from '../platform/paging';
import {orderFor} from './order-view';
import {visibleTo} from './visibility';

const position = z.tuple([moment, text(40)]);

/** The orders stay JSON text from the database to the wire, since reading them would triple the cost. */
async function pageOfOrders(
  db: Db,
  caller: Caller,
  matches: Expression<boolean>,
  {cursor, limit, direction, total}: Paging & {direction: 'asc' | 'desc'; total?: number},
) {
  const after = readCursor(position, cursor);
  const [beyond, order] = direction === 'asc' ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];
  const rest = after
    ? sql`(created_at, number) ${beyond} (${new Date(after[0])}, ${after[1]})`
    : sql`true`;
  const {rows} = await sql<{createdAt: Date; number: string; json: string}>`
    select created_at, number, ${orderFor(caller.id)}::text as json
    from (
      select * from orders where ${matches} and ${rest}
      order by created_at ${order}, number ${order} limit ${sql.lit(limit + 1)}) orders
    order by created_at ${order}, number ${order}`.execute(db);
  const {items, nextCursor} = toPage(rows, limit, row => [row.createdAt, row.number]);
  const others = JSON.stringify({nextCursor, total}).slice(1);
  return new JsonText(`{"items":[${items.map(row => row.json).join()}],${others}`);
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
    // Nearly all orders end as one of these, and the rest have an index of their own.
    status?.every(each => !RECEIVED_STATUSES.includes(each)) &&
      sql<boolean>`orders.status not in (${sql.join(RECEIVED_STATUSES.map(each => sql.lit(each)))})`,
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
  return pageOfOrders(db, caller, sql<boolean>`${sql.join(conditions, sql` and `)}`, {
    ...filters,
    direction: 'desc',
  });
}

export async function findOrder(db: Db, caller: Caller, orderId: string) {
  const row = await db
    .selectFrom('orders')
    .select(orderFor(caller.id).as('order'))
    .where('orders.id', '=', orderId)
    .where(visibleTo(caller))
    .executeTakeFirst();
  return found(row, 'Order').order;
}

export async function findApprovals(db: Db, caller: Caller, paging: Paging) {
  if (!canApprove(caller)) {
    return {items: [], nextCursor: null, total: 0};
  }
  const isWaiting = sql<boolean>`status = 'pending_approval' and ${visibleTo(caller)} and user_id <> ${caller.id}`;
  const {total} = await db
    .selectFrom('orders')
    .where(isWaiting)
    .select(eb => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return pageOfOrders(db, caller, isWaiting, {...paging, direction: 'asc', total});
}
