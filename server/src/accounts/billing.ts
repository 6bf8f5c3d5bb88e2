import {sql} from 'kysely';
import {z} from 'zod';
import type {Balance, InvoiceStatus, listInvoices} from '@supply/contract/billing';
import {day, text} from '@supply/contract/fields';
import type {ParsedInput} from '@supply/contract/route';
import {visibleTo} from '../orders/visibility';
import type {Caller} from '../platform/caller';
import type {Context} from '../platform/context';
import {readCursor, toPage} from '../platform/paging';
import {todayOf} from './calendar';

/** Indexed, so that years of paid invoices are not read to reach the rest. Test it with `is`, not `=`. */
const isPaid = sql<boolean>`(paid_cents >= amount_cents)`;

const isUnpaid = sql<boolean>`${isPaid} is false`;

const isPastDue = (ctx: Context, caller: Caller) =>
  sql<boolean>`due < ${todayOf(ctx, caller)}::date`;

/** An invoice is overdue from the day after it is due. Overpaying one lowers no other. */
const invoicesOf = (ctx: Context, caller: Caller) =>
  ctx.db
    .selectFrom('invoices')
    .where('companyId', '=', caller.companyId)
    .select(['number', 'issued', 'due', 'amountCents', 'paidCents', 'orderNumber'])
    .select([
      sql<number>`greatest(amount_cents - paid_cents, 0)`.as('leftCents'),
      sql<InvoiceStatus>`case when ${isPaid} then 'paid'
        when ${isPastDue(ctx, caller)} then 'overdue' else 'open' end`.as('status'),
    ])
    .as('billed');

export async function loadBalance(ctx: Context, caller: Caller): Promise<Balance> {
  const {companyId} = caller;
  const sums = await ctx.db
    .selectFrom(invoicesOf(ctx, caller))
    .select([
      sql<number>`coalesce(sum(left_cents), 0)`.as('openBalanceCents'),
      sql<number>`coalesce(sum(left_cents) filter (where status = 'overdue'), 0)`.as(
        'overdueCents',
      ),
      sql<number>`count(*) filter (where status = 'overdue')`.as('overdueCount'),
      sql<number | null>`(select credit_limit_cents from companies where id = ${companyId})`.as(
        'creditLimitCents',
      ),
      sql<number>`uninvoiced_waiting(${companyId})
        + coalesce((select total_cents from uninvoiced_sums where company_id = ${companyId}), 0)`.as(
        'uninvoicedCents',
      ),
    ])
    .where(isUnpaid)
    .executeTakeFirstOrThrow();
  const {creditLimitCents, openBalanceCents, uninvoicedCents} = sums;
  return {
    ...sums,
    availableCreditCents:
      creditLimitCents === null ? null : creditLimitCents - openBalanceCents - uninvoicedCents,
  };
}

/** In terms that the index and the planner's statistics know, which the computed status is not. */
function hasStatusAmong(ctx: Context, caller: Caller, statuses: InvoiceStatus[]) {
  const tests = {
    paid: sql`${isPaid} is true`,
    open: sql`${isUnpaid} and not ${isPastDue(ctx, caller)}`,
    overdue: sql`${isUnpaid} and ${isPastDue(ctx, caller)}`,
  };
  return sql<boolean>`(${sql.join(
    statuses.map(each => tests[each]),
    sql` or `,
  )})`;
}

const position = z.tuple([day, text(64)]);

export async function findInvoices(
  ctx: Context,
  caller: Caller,
  {status, cursor, limit}: ParsedInput<typeof listInvoices>['query'],
) {
  const direction = status && !status.includes('paid') ? 'asc' : 'desc';
  const after = readCursor(position, cursor);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const conditions = [
    status && hasStatusAmong(ctx, caller, status),
    after && sql<boolean>`(due, billed.number) ${beyond} (${after[0]}::date, ${after[1]})`,
  ].filter(condition => !!condition);
  const rows = await ctx.db
    .selectFrom(invoicesOf(ctx, caller))
    .leftJoin('orders', join =>
      join.onRef('orders.number', '=', 'billed.orderNumber').on(visibleTo(caller)),
    )
    .select(['billed.number', 'billed.status', 'issued', 'due', 'amountCents', 'paidCents'])
    .select(['leftCents', 'orders.id as orderId', 'orders.number as orderNumber'])
    .where(eb => eb.and(conditions))
    .orderBy('due', direction)
    .orderBy('billed.number', direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, invoice => [invoice.due, invoice.number]);
}
