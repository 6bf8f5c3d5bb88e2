import {sql} from 'kysely';
import type {SpendQuery} from '@supply/contract/spend';
import {productsAmong, toProduct} from '../../catalog/products';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {rangeOf} from '../calendar';
import {type Ranked, rankFromLeaders} from './leaders';
import {monthSpans, type Span} from './spans';
import {lineSums} from './sums';

const TOP_ITEMS = 10;

async function rankAll({db, now}: Context, caller: Caller, spans: Span[]) {
  const {rows} = await sql<Ranked>`
    select name as sku, qty, total_cents from (${lineSums(caller, spans, now(), 'sku')}) sums
    order by total_cents desc, name limit ${TOP_ITEMS}`.execute(db);
  return rows;
}

export async function findTopItems(ctx: Context, caller: Caller, query: SpendQuery) {
  const spans = await monthSpans(ctx.db, caller, rangeOf(ctx, caller, query));
  const top =
    (await rankFromLeaders(ctx, caller, spans, TOP_ITEMS)) ?? (await rankAll(ctx, caller, spans));
  const products = await productsAmong(ctx.db, caller.companyId, top);
  return {items: products.map(([row, sums]) => ({...sums, product: toProduct(row)}))};
}
