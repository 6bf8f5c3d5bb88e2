import {sql} from 'kysely';
import {visibleTo} from '../../orders/visibility';
import type {Caller} from '../../platform/caller';
import {countedLines, EVERYONE} from './roll-up';
import {type Span, type Split, splitSpans, splitWholeRange} from './spans';

type Grouping = 'category' | 'sku';

const inSpan = (column: string) =>
  sql`${sql.ref(column)} >= span.start and ${sql.ref(column)} < span.end`;

export const sumsInSpan = sql`sums.unit = span.unit and ${inSpan('sums.start')}`;

/**
 * The orders to add to the kept sums or take from them: those at the edges, and those not rolled up
 * yet. `offset 0` keeps each subquery an index lookup, whatever the table statistics say.
 */
export const countedOrders = (caller: Caller, {kept, edges}: Split) => sql`(
  select span.month, span.sign, placed.* from ${edges}, lateral (
    select id as order_id, company_id, user_id, cost_center, total_cents from orders
    where ${visibleTo(caller)} and ${inSpan('createdAt')} and counts_as_spend(status) offset 0) placed
  union all
  select span.month, span.sign * waiting.sign, placed.* from ${kept}, lateral (
    select order_id, sign from spend_changes
    where company_id = ${caller.companyId} and ${inSpan('createdAt')} offset 0) waiting, lateral (
    select id, company_id, user_id, cost_center, total_cents from orders
    where id = waiting.order_id offset 0) placed
  where ${visibleTo(caller, 'placed')}
) counted`;

/** SQL for `order_count, total_cents` of each `month, user_id, cost_center`. */
export function orderSums(caller: Caller, spans: Span[], now: Date) {
  const split = splitSpans(spans, now);
  return sql`
    select month, user_id, cost_center, sum(order_count) as order_count, sum(total_cents) as total_cents
    from (
      select span.month, kept.* from ${split.kept}, lateral (
        select user_id, cost_center, sign * order_count as order_count, sign * total_cents as total_cents
        from spend_by_buyer sums where ${visibleTo(caller, 'sums')} and ${sumsInSpan} offset 0) kept
      union all
      select month, user_id, coalesce(cost_center, ''), sign, sign * total_cents
      from ${countedOrders(caller, split)}
    ) parts group by 1, 2, 3`;
}

/** The `owner`s in `spend_by_line` whose sums add up to what the caller may see. */
export const ownersFor = (caller: Caller) =>
  caller.role === 'admin'
    ? sql`(select ${EVERYONE}::uuid as owner) owners`
    : sql`(
      select user_id as owner from (select id as user_id, company_id from users) person
      where ${visibleTo(caller, 'person')}) owners`;

/** The rows of `spend_by_line` for one of `ownersFor`. */
export const isOwners = ({companyId}: Caller, groupedBy: Grouping) =>
  sql`company_id = ${companyId} and user_id = owner and grouped_by = ${groupedBy}`;

/** Each month and day of the kept spans, as a `period`. */
export const keptPeriods = ({kept}: Split) => sql`(
  select unit, first_day at time zone 'UTC' as start, sign from ${kept}, generate_series(
    start at time zone 'UTC', "end" at time zone 'UTC' - interval '1 day', ('1 ' || unit)::interval
  ) first_day) period`;

export const sumsOfPeriod = sql`sums.unit = period.unit and sums.start = period.start`;

/** SQL for `name, qty, total_cents, list_cents` of each category or SKU, over all the spans. */
export function lineSums(caller: Caller, spans: Span[], now: Date, groupedBy: Grouping) {
  const split = splitWholeRange(spans, now);
  return sql`
    select name, sum(qty) as qty, sum(total_cents) as total_cents, sum(list_cents) as list_cents
    from (
      select kept.* from ${keptPeriods(split)}, ${ownersFor(caller)}, lateral (
        select name, sign * qty as qty, sign * total_cents as total_cents, sign * list_cents as list_cents
        from spend_by_line sums where ${isOwners(caller, groupedBy)} and ${sumsOfPeriod} offset 0) kept
      union all
      select ${sql.ref(groupedBy)}, qty, lines.total_cents, list_cents
      from ${countedOrders(caller, split)}, ${countedLines}
    ) parts group by name having sum(qty) > 0`;
}
