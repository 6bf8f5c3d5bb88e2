import type {PrinterDetail} from '@supply/contract/printers';
import {productRows, toProduct} from '../catalog/products';
import {loadReplacements} from '../catalog/replacements';
import type {Db} from '../platform/database/db';
import {groupSupplies} from './group-supplies';
import {factsOf, isOriginalForAny} from './supply-facts';

/** Each printer with exactly the supplies listed for it, at the company's prices. */
export async function loadPrinters(db: Db, companyId: string, ids: string[]) {
  if (ids.length === 0) {
    return [];
  }
  const printers = await db
    .selectFrom('printers')
    .select(['id', 'brand', 'model'])
    .where('id', 'in', ids)
    .execute();
  const rows = await productRows(db, companyId)
    .innerJoin('printerSupplies', 'printerSupplies.sku', 'products.sku')
    .select(['printerId', 'color', 'pageYield', 'packCount', 'original'])
    .where('printerId', 'in', ids)
    .orderBy('products.sku')
    .execute();
  const replacementOf = await loadReplacements(db, companyId, rows);
  return printers.map((printer): PrinterDetail => {
    const listed = rows.filter(row => row.printerId === printer.id);
    const supplies = listed.map(row => ({
      ...factsOf(row),
      product: toProduct(row),
      isOriginal: !!isOriginalForAny(row, [printer.brand]),
      replacement: replacementOf(row),
    }));
    return {
      ...printer,
      compatibleSkus: listed.map(row => row.sku),
      groups: groupSupplies(supplies),
    };
  });
}
