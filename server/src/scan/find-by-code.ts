import {sql} from 'kysely';
import {gtinIn, normalizeCode} from '@supply/contract/codes';
import {productRows, toProduct} from '../catalog/products';
import type {Db} from '../platform/database/db';

/**
 * A SKU as written wins, then a barcode, then a SKU without case, spaces or punctuation. Among equals,
 * such as an old and a new item with one barcode, the one that is still sold wins.
 */
export async function findByCode(db: Db, companyId: string, code: string) {
  const matches = sql<{sku: string; rank: number}>`(
    select sku, 1 as rank from products where sku = ${code}
    union all select sku, 2 from product_barcodes where gtin = ${gtinIn(code)}
    union all select sku, 3 from products
      where regexp_replace(lower(sku), '[[:space:][:punct:]]', '', 'g') = ${normalizeCode(code)})`;
  const row = await productRows(db, companyId)
    .innerJoin(matches.as('matches'), 'matches.sku', 'products.sku')
    .orderBy('matches.rank')
    .orderBy('products.discontinued')
    .orderBy('products.sku')
    .limit(1)
    .executeTakeFirst();
  return row && toProduct(row);
}
