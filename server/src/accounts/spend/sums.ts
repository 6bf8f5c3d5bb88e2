import {type RawBuilder, sql} from 'kysely';
import type {DateRange, Spend} from '@supply/contract/spend';
import {visibleTo} from '../../orders/visibility';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {orderedWithin} from '../calendar';
import {countedLines, EVERYONE} from './roll-up';
import {monthSpans, type Span, splitSpans} from './spans';

const TOP_ITEMS = 10;

export type Sums = Pick<Spend, 'months' | 'costCenters' | 'people' | 'categories' | 'pending'> & {
  listCents: number;
  items: {sku: string; qty: number; totalCents: number}[];
};

type Split = ReturnType<typeof splitSpans>;

const inSpan = (column: string) =>
  sql`${sql.ref(column)} >= span.start and ${sql.ref(column)} < span.end`;

/**
 * The orders to add to the kept sums or take from them: those at the edges, and those not rolled up
 * yet. `offset 0` keeps each subquery an index lookup, whatever the table statistics say.
 */
const countedOrders = (caller: Caller, {wholeMonths, edges}: Split) => sql`(
  select span.month, span.sign, placed.* from ${edges}, lateral (
    select id as order_id, company_id, user_id, cost_center, total_cents from orders
    where ${visibleTo(caller)} and ${inSpan('createdAt')} and counts_as_spend(status) offset 0) placed
  union all
  select span.month, waiting.sign, placed.* from ${wholeMonths}, lateral (
    select order_id, sign from spend_changes
    where company_id = ${caller.companyId} and ${inSpan('createdAt')} offset 0) waiting, lateral (
    select id, company_id, user_id, cost_center, total_cents from orders
    where id = waiting.order_id offset 0) placed
  where ${visibleTo(caller, 'placed')}
) counted`;

const byBuyer = (caller: Caller, split: Split) => sql`
  select span.month, kept.* from ${split.wholeMonths}, lateral (
    select user_id, cost_center, order_count, total_cents from spend_by_buyer sums
    where ${visibleTo(caller, 'sums')} and ${inSpan('sums.month')} offset 0) kept
  union all
  select month, user_id, coalesce(cost_center, ''), sign, sign * total_cents
  from ${countedOrders(caller, split)}`;

function byItem(caller: Caller, split: Split) {
  const isVisible =
    caller.role === 'admin'
      ? sql`company_id = ${caller.companyId} and user_id = ${EVERYONE}`
      : visibleTo(caller, 'sums');
  return sql`
    select sku, category, sum(qty) as qty, sum(total_cents) as total_cents, sum(list_cents) as list_cents
    from (
      select kept.* from ${split.wholeMonths}, lateral (
        select sku, category, qty, total_cents, list_cents from spend_by_item sums
        where ${isVisible} and ${inSpan('sums.month')} offset 0) kept
      union all
      select lines.* from ${countedOrders(caller, split)}, ${countedLines}
    ) parts group by sku, category having sum(qty) > 0`;
}

const asArray = (rows: RawBuilder<unknown>) =>
  sql`(select coalesce(json_agg(listed), '[]') from (${rows}) listed)`;

const TOTAL = sql`sum(total_cents) as "totalCents"`;

const talliesBy = (key: string, columns: RawBuilder<unknown>, order = sql`"totalCents" desc, 1`) =>
  asArray(sql`
    select ${columns}, ${TOTAL}, sum(order_count) as "orderCount" from by_buyer
    group by ${sql.ref(key)} having sum(order_count) > 0 order by ${order}`);

const joined = (spans: Span[]) =>
  spans.slice(0, 1).map(first => ({...first, end: spans.at(-1)?.end ?? first.end}));

/** One statement, so that every figure comes from the same moment. */
export async function sumSpend({db, now}: Context, caller: Caller, range: DateRange) {
  const spans = await monthSpans(db, caller, range);
  const {rows} = await sql<Sums>`
    with by_buyer as (${byBuyer(caller, splitSpans(spans, now()))}),
      by_item as (${byItem(caller, splitSpans(joined(spans), now()))})
    select
      ${talliesBy('month', sql`month`, sql`month`)} as months,
      ${talliesBy('costCenter', sql`nullif(cost_center, '') as name`)} as cost_centers,
      ${talliesBy('userId', sql`(select name from users where id = user_id), user_id as id`)} as people,
      ${asArray(sql`
        select category as name, ${TOTAL} from by_item group by 1 order by 2 desc, 1`)} as categories,
      ${asArray(sql`
        select sku, ${TOTAL}, sum(qty) as qty from by_item
        group by 1 order by 2 desc, 1 limit ${TOP_ITEMS}`)} as items,
      (select coalesce(sum(list_cents), 0) from by_item) as list_cents,
      (select json_build_object('totalCents', coalesce(sum(total_cents), 0), 'orderCount', count(*))
        from orders where status = 'pending_approval'
          and ${visibleTo(caller)} and ${orderedWithin(caller, range)}) as pending`.execute(db);
  return rows[0] as Sums;
}
