import type {PrinterDetail} from '@supply/contract/printers';
import {type ProductRow, productRows, toProduct} from '../catalog/products';
import type {Db} from '../platform/database/db';
import {groupSupplies} from './group-supplies';
import {factsOf, isOriginalFor} from './supply-facts';

const successorOf = (row: ProductRow) => (row.discontinued ? row.replacedBy : null);

/** A replacement can itself be replaced, so this follows each chain to a product still on sale. */
async function loadReplacements(db: Db, companyId: string, rows: ProductRow[]) {
  const known = new Map<string, ProductRow>(rows.map(row => [row.sku, row]));
  let latest = rows;
  for (;;) {
    const skus = latest.flatMap(row => successorOf(row) ?? []).filter(sku => !known.has(sku));
    if (skus.length === 0) {
      break;
    }
    latest = await productRows(db, companyId).where('products.sku', 'in', skus).execute();
    latest.forEach(row => known.set(row.sku, row));
  }
  return (start: ProductRow) => {
    const passed = new Set<ProductRow>();
    let row: ProductRow | undefined = start;
    while (row?.discontinued && !passed.has(row)) {
      passed.add(row);
      row = known.get(successorOf(row) ?? '');
    }
    return start.discontinued && row && !row.discontinued ? toProduct(row) : null;
  };
}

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
      isOriginal: isOriginalFor(row, printer),
      replacement: replacementOf(row),
    }));
    return {
      ...printer,
      compatibleSkus: listed.map(row => row.sku),
      groups: groupSupplies(supplies),
    };
  });
}
