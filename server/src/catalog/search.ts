import {sql} from 'kysely';
import {z} from 'zod';
import {CATEGORY_SEPARATOR} from '@supply/contract/products';
import type {ParsedInput} from '@supply/contract/route';
import type {searchProducts} from '@supply/contract/search';
import type {Db} from '../platform/database/db';
import {readCursor, toPage} from '../platform/paging';
import {accountPrice, productRows, toProduct} from './products';

export async function search(
  db: Db,
  companyId: string,
  query: ParsedInput<typeof searchProducts>['query'],
) {
  const {q, category, brand, minPriceCents = 0, maxPriceCents, limit} = query;
  const after = readCursor(z.string(), query.cursor);
  const matches = productRows(db, companyId)
    .where('discontinued', '=', false)
    .where(accountPrice, '>=', minPriceCents)
    .$if(maxPriceCents !== undefined, all => all.where(accountPrice, '<=', maxPriceCents ?? 0))
    .$if(!!brand, all => all.where('brand', '=', sql<string>`any(${brand})`))
    .$if(!!category, all =>
      all.where(
        sql<boolean>`starts_with(category || ${CATEGORY_SEPARATOR}, ${category + CATEGORY_SEPARATOR})`,
      ),
    )
    .$if(!!q, all =>
      all.where(
        sql<boolean>`to_tsvector('english', name || ' ' || products.sku) @@ plainto_tsquery('english', ${q})`,
      ),
    );
  const countBy = (column: 'category' | 'brand') =>
    matches
      .clearSelect()
      .select(eb => [eb.ref(column).as('value'), eb.fn.countAll<number>().as('count')])
      .groupBy(column)
      .orderBy(column)
      .execute();
  const rows = await matches
    .where('products.sku', '>', after ?? '')
    .orderBy('products.sku')
    .limit(limit + 1)
    .execute();
  const facets = {categories: await countBy('category'), brands: await countBy('brand')};
  const total = facets.brands.reduce((sum, facet) => sum + facet.count, 0);
  return {...toPage(rows.map(toProduct), limit, product => product.sku), total, facets};
}
