import {MAX_QTY} from '@supply/contract/limits';
import type {ProductDetail} from '@supply/contract/products';
import {compiled} from '../platform/database/compiled';
import type {Db} from '../platform/database/db';
import {found} from '../platform/errors';
import {productRows, toProduct} from './products';
import {loadReplacements} from './replacements';

const described = compiled((db, {companyId, sku}: {companyId: string; sku: string}) =>
  productRows(db, companyId).select('description').where('products.sku', '=', sku),
);

export async function productDetail(
  db: Db,
  companyId: string,
  sku: string,
): Promise<ProductDetail> {
  const row = found((await described(db, {companyId, sku}))[0], 'Product');
  const replacementOf = await loadReplacements(db, companyId, [row]);
  return {
    ...toProduct(row),
    description: row.description,
    shippableQty: row.discontinued ? 0 : Math.min(row.availableQty, MAX_QTY),
    replacement: replacementOf(row),
  };
}
