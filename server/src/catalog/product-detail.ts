import {MAX_QTY} from '@supply/contract/limits';
import type {ProductDetail} from '@supply/contract/products';
import {compiled} from '../platform/database/compiled';
import type {Db} from '../platform/database/db';
import {found} from '../platform/errors';
import {productRows, toProduct} from './products';

const described = compiled((db, {companyId, sku}: {companyId: string; sku: string}) =>
  productRows(db, companyId).select('description').where('products.sku', '=', sku),
);

export async function productDetail(
  db: Db,
  companyId: string,
  sku: string,
): Promise<ProductDetail> {
  const find = async (wanted: string) => (await described(db, {companyId, sku: wanted}))[0];
  const row = found(await find(sku), 'Product');

  // A replacement may itself have been replaced, and a feed may hold a circle.
  const seen = new Set([sku]);
  let latest: typeof row | undefined = row;
  while (latest?.discontinued && latest.replacedBy && !seen.has(latest.replacedBy)) {
    seen.add(latest.replacedBy);
    latest = await find(latest.replacedBy);
  }
  return {
    ...toProduct(row),
    description: row.description,
    shippableQty: row.discontinued ? 0 : Math.min(row.availableQty, MAX_QTY),
    replacement: row.discontinued && latest && !latest.discontinued ? toProduct(latest) : null,
  };
}
