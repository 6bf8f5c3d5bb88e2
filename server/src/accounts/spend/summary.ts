import type {Spend, SpendQuery} from '@supply/contract/spend';
import {productRows, toProduct} from '../../catalog/products';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import type {Db} from '../../platform/database/db';
import {invalid} from '../../platform/errors';
import {periodTo, todayOf} from '../calendar';
import {type Sums, sumSpend} from './sums';

const totalOf = (rows: {totalCents: number}[]) =>
  rows.reduce((sum, row) => sum + row.totalCents, 0);

async function withProducts(db: Db, caller: Caller, items: Sums['items']) {
  const rows = await productRows(db, caller.companyId)
    .where(eb => eb('products.sku', '=', eb.fn.any(eb.val(items.map(item => item.sku)))))
    .execute();
  return items.flatMap(({sku, ...bought}) =>
    rows.filter(row => row.sku === sku).map(row => ({...bought, product: toProduct(row)})),
  );
}

export async function summarizeSpend(
  ctx: Context,
  caller: Caller,
  query: SpendQuery,
): Promise<Spend> {
  const period = periodTo(query.to ?? todayOf(ctx, caller), query.period);
  const range = {...period, from: query.from ?? period.from};
  if (range.from > range.to) {
    throw invalid('from', 'The first day cannot be after the last.');
  }
  const {items, listCents, ...breakdowns} = await sumSpend(ctx, caller, range);
  const totalCents = totalOf(breakdowns.months);
  const beforeTaxCents = totalOf(breakdowns.categories);
  return {
    ...range,
    ...breakdowns,
    totalCents,
    orderCount: breakdowns.months.reduce((sum, month) => sum + month.orderCount, 0),
    taxCents: totalCents - beforeTaxCents,
    savingsCents: listCents - beforeTaxCents,
    topItems: await withProducts(ctx.db, caller, items),
  };
}
