import type {Availability} from '@supply/contract/full-set';
import {suppliesIn} from '@supply/contract/supplies';
import {countOf} from '@supply/contract/words';
import {addSupplies, type KnownPrinter} from '../../services/printers';
import {showToast} from '../../utils/toasts';

export const lastOrderedFor = ({model, lastOrder}: KnownPrinter) =>
  suppliesIn(model.groups).filter(({product}) => lastOrder?.skus.includes(product.sku));

/** The supplies of the last order. A replacement stands in only if it is listed to fit. */
export function productsToReorder(printer: KnownPrinter) {
  const wanted = lastOrderedFor(printer).map(({product, replacement}) =>
    replacement && printer.model.compatibleSkus.includes(replacement.sku) ? replacement : product,
  );
  return [...new Map(wanted.map(product => [product.sku, product])).values()];
}

/** Adds one of each, and names those that cannot be had. */
export function reorder(printer: KnownPrinter, {canBuy}: Availability) {
  const products = productsToReorder(printer);
  const inStock = products.filter(canBuy);
  const missing = products.filter(product => !canBuy(product)).map(product => product.name);
  if (!addSupplies(inStock, printer.id)) {
    return;
  }
  const added = `Added ${inStock.length === 1 ? inStock[0]?.name : countOf(inStock.length, 'item')} for ${printer.nickname}`;
  if (missing.length === 0) {
    showToast(added);
  } else {
    const before = inStock.length > 0 ? `${added}. ` : '';
    showToast(`${before}Not available: ${missing.join('; ')}`, 'warning');
  }
}
