import {sql} from 'kysely';
import type {SpendQuery} from '@supply/contract/spend';
import {productRows, toProduct} from '../../catalog/products';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {rangeOf} from '../calendar';
import {monthSpans} from './spans';
import {lineSums} from './sums';

const TOP_ITEMS = 10;

export async function findTopItems(ctx: Context, caller: Caller, query: SpendQuery) {
  const spans = await monthSpans(ctx.db, caller, rangeOf(ctx, caller, query));
  const top = sql<{name: string; qty: number; totalCents: number}>`(
    ${lineSums(caller, spans, ctx.now(), 'sku')} order by total_cents desc, name limit ${TOP_ITEMS})`;
  const rows = await productRows(ctx.db, caller.companyId)
    .innerJoin(top.as('top'), 'top.name', 'products.sku')
    .select(['top.qty', 'top.totalCents'])
    .orderBy('top.totalCents', 'desc')
    .orderBy('products.sku')
    .execute();
  return {
    items: rows.map(row => ({product: toProduct(row), qty: row.qty, totalCents: row.totalCents})),
  };
}
