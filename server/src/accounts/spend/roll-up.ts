import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {SECOND} from '@supply/contract/time';
import {type Db, transact} from '../../platform/database/db';
import type {Job} from '../../platform/jobs';

/** Stands in `spend_by_line.user_id` for the whole company, so that an admin reads fewer rows. */
export const EVERYONE = '00000000-0000-0000-0000-000000000000';

/** Short enough not to stall the embedded database, which has one connection. */
const BATCH = 100;

/** The lines of `counted.order_id`, times `counted.sign`. */
export const countedLines = sql`lateral (
  select sku, category_path[1] collate "C" as category, counted.sign * qty as qty,
    counted.sign * qty * unit_price_cents::bigint as total_cents,
    counted.sign * qty * list_price_cents::bigint as list_cents
  from order_lines where order_id = counted.order_id offset 0) lines`;

/** One statement, so that a reader finds each change either waiting or in the sums. */
async function foldBatch(db: Db) {
  await sql`select pg_advisory_xact_lock_shared(hashtext('uninvoiced'))`.execute(db);
  // Rows are written in key order, so that two processes cannot deadlock.
  const {rows} = await sql<{folded: number}>`
    with claimed as (
      delete from spend_changes where id = any(array(
        select id from spend_changes order by id limit ${BATCH} for update skip locked))
      returning *
    ), counted as (
      select order_id, sign, company_id, unit, date_trunc(unit, created_at, 'UTC') as start, placed.*
      from claimed, lateral (
        select user_id, cost_center, total_cents from orders where id = order_id offset 0) placed,
        unnest(array['month', 'day']) unit
    ), buyers as (
      insert into spend_by_buyer as sums
      select company_id, unit, start, user_id, coalesce(cost_center, ''),
        sum(sign), sum(sign * total_cents)
      from counted group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5
      on conflict (company_id, unit, start, user_id, cost_center) do update set
        order_count = sums.order_count + excluded.order_count,
        total_cents = sums.total_cents + excluded.total_cents
    ), line_groups as (
      insert into spend_by_line as sums
      select company_id, owner, grouped_by, unit, start, name,
        sum(qty), sum(lines.total_cents), sum(list_cents)
      from counted, ${countedLines}, unnest(array[user_id, ${EVERYONE}::uuid]) owner,
        lateral (values ('category', category), ('sku', sku)) groups (grouped_by, name)
      group by 1, 2, 3, 4, 5, 6 order by 1, 2, 3, 4, 5, 6
      on conflict (company_id, user_id, grouped_by, unit, start, name) do update set
        qty = sums.qty + excluded.qty,
        total_cents = sums.total_cents + excluded.total_cents,
        list_cents = sums.list_cents + excluded.list_cents
    ), uninvoiced as (
      insert into uninvoiced_sums as sums
      select company_id, sum(sign * total_cents) from claimed, lateral (
        select total_cents from uninvoiced_orders where id = order_id offset 0) billed
      group by 1 order by 1
      on conflict (company_id) do update set total_cents = sums.total_cents + excluded.total_cents
    )
    select count(*) as folded from claimed`.execute(db);
  return rows[0]?.folded;
}

/** Moves waiting changes into the kept sums. Figures are exact whether or not it has run. */
export const spendRollUpJob: Job = {
  name: 'spend-roll-up',
  everyMs: 5 * SECOND,
  async run({db}) {
    while ((await transact(db, foldBatch)) === BATCH) {
      // The embedded database answers without yielding, which would keep requests waiting.
      await setImmediate();
    }
  },
};
