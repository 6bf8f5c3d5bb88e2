import {type RawBuilder, sql} from 'kysely';
import type {Spend, SpendQuery} from '@supply/contract/spend';
import {visibleTo} from '../../orders/visibility';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {orderedWithin, rangeOf} from '../calendar';
import {monthSpans} from './spans';
import {lineSums, orderSums} from './sums';

const asArray = (rows: RawBuilder<unknown>) =>
  sql`(select coalesce(json_agg(listed), '[]') from (${rows}) listed)`;

const talliesBy = (key: string, columns: RawBuilder<unknown>, order = sql`"totalCents" desc, 1`) =>
  asArray(sql`
    select ${columns}, sum(total_cents) as "totalCents", sum(order_count) as "orderCount"
    from by_order group by ${sql.ref(key)} having sum(order_count) > 0 order by ${order}`);

export async function summarizeSpend(ctx: Context, caller: Caller, query: SpendQuery) {
  const range = rangeOf(ctx, caller, query);
  const spans = await monthSpans(ctx.db, caller, range);
  // One statement, so that every figure comes from the same moment.
  const {rows} = await sql<Omit<Spend, 'from' | 'to'>>`
    with by_order as (${orderSums(caller, spans, ctx.now())}),
      by_category as (${lineSums(caller, spans, ctx.now(), 'category')})
    select total_cents, order_count,
      total_cents - before_tax as tax_cents, at_list_price - before_tax as savings_cents,
      ${talliesBy('month', sql`month`, sql`month`)} as months,
      ${talliesBy('costCenter', sql`nullif(cost_center, '') as name`)} as cost_centers,
      ${talliesBy('userId', sql`(select name from users where id = user_id), user_id as id`)} as people,
      ${asArray(sql`
        select name, total_cents as "totalCents" from by_category order by 2 desc, 1`)} as categories,
      (select json_build_object('totalCents', coalesce(sum(total_cents), 0), 'orderCount', count(*))
        from (select created_at, total_cents from orders
          where status = 'pending_approval' and ${visibleTo(caller)} offset 0) orders
        where ${orderedWithin(caller, range)}) as pending
    from (
      select coalesce(sum(total_cents), 0) as total_cents, coalesce(sum(order_count), 0) as order_count
      from by_order
    ) headline, (
      select coalesce(sum(total_cents), 0) as before_tax, coalesce(sum(list_cents), 0) as at_list_price
      from by_category
    ) goods`.execute(ctx.db);
  return {...range, ...rows[0]} as Spend;
}
