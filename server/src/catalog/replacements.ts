import type {Db} from '../platform/database/db';
import {WAREHOUSE} from '../stock/stock';
import {type ProductRow, productsBySku, toProduct} from './products';

/**
 * A replacement may itself be replaced. This is the first one still on sale, or undefined where the
 * chain breaks off or runs in a circle.
 */
export function endOfChain<Item>(
  start: Item,
  isDiscontinued: (item: Item) => boolean,
  replacementOf: (item: Item) => Item | undefined,
) {
  const passed = new Set<Item>();
  let item: Item | undefined = start;
  while (item !== undefined && isDiscontinued(item)) {
    passed.add(item);
    item = replacementOf(item);
    if (item !== undefined && passed.has(item)) {
      return undefined;
    }
  }
  return item;
}

/** Returns a function that gives the product on sale in place of one of `rows`, or null. */
export async function loadReplacements(db: Db, companyId: string, rows: ProductRow[]) {
  const known = new Map(rows.map(row => [row.sku, row]));
  const unknownAfter = (latest: ProductRow[]) =>
    latest.flatMap(({discontinued, replacedBy}) =>
      discontinued && replacedBy && !known.has(replacedBy) ? replacedBy : [],
    );
  for (let skus = unknownAfter(rows); skus.length > 0;) {
    const latest = await productsBySku(db, {companyId, locationId: WAREHOUSE, skus});
    latest.forEach(row => known.set(row.sku, row));
    skus = unknownAfter(latest);
  }
  return (start: ProductRow) => {
    const end = endOfChain(
      start,
      row => row.discontinued,
      row => known.get(row.replacedBy ?? ''),
    );
    return end && end !== start ? toProduct(end) : null;
  };
}
