import {sql} from 'kysely';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {countedLines} from './roll-up';
import {type Span, type Split, splitWholeRange} from './spans';
import {countedOrders, isOwners, keptPeriods, ownersFor, sumsInSpan, sumsOfPeriod} from './sums';

export interface Ranked {
  sku: string;
  qty: number;
  totalCents: number;
}

/** How far down each period's ranking is read. */
export const DEPTH = 40;
/** With more rankings than this, looking their leaders up costs more than summing everything. */
const MAX_RANKINGS = 60;

/** One for each owner and each month or day that is added. */
async function countRankings({db}: Context, caller: Caller, split: Split) {
  const {rows} = await sql<{count: number}>`
    select count(*) from ${ownersFor(caller)}, ${keptPeriods(split)} where sign > 0`.execute(db);
  return rows[0]!.count;
}

/**
 * The `count` SKUs that cost most, found among those that lead in some period that is added, or are
 * not in the kept sums. Any other SKU cost at most the last leader of each of those periods, so the
 * answer is exact if it beats that. Undefined if it does not.
 */
export async function rankFromLeaders(ctx: Context, caller: Caller, spans: Span[], count: number) {
  const split = splitWholeRange(spans, ctx.now());
  // One owner's days are never too many, so only an approver's rankings need counting.
  const rankings =
    caller.role === 'approver' ? await countRankings(ctx, caller, split) : spans.length;
  if (rankings > MAX_RANKINGS) {
    return undefined;
  }
  const {rows} = await sql<Ranked & {ceiling: number | null}>`
    with owners as (select owner from ${ownersFor(caller)}), leaders as (
      select owner, start, top.* from ${keptPeriods(split)}, owners, lateral (
        select name, total_cents from spend_by_line sums
        where sign > 0 and ${isOwners(caller, 'sku')} and ${sumsOfPeriod}
        order by total_cents desc limit ${sql.lit(DEPTH)}) top
    ), unkept as (
      select sku, qty, lines.total_cents from ${countedOrders(caller, split)}, ${countedLines}
    )
    select sku, sum(qty) as qty, sum(total_cents) as total_cents, (
      select sum(last_leader) from (
        select greatest(min(total_cents), 0) as last_leader from leaders
        group by owner, start having count(*) = ${sql.lit(DEPTH)}) cut_short
    ) as ceiling
    from (
      select * from unkept
      union all
      select sku, kept.* from (select name as sku from leaders union select sku from unkept) named,
      owners, ${split.kept}, lateral (
        select sign * qty, sign * total_cents from spend_by_line sums
        where ${isOwners(caller, 'sku')} and name = sku and ${sumsInSpan} offset 0) kept
    ) parts group by sku having sum(qty) > 0
    order by total_cents desc, sku limit ${sql.lit(count)}`.execute(ctx.db);
  const last = rows.at(-1);
  const isExact =
    last && (last.ceiling === null || (rows.length === count && last.totalCents > last.ceiling));
  return isExact ? rows : undefined;
}
