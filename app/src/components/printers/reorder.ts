import {suppliesIn} from '@supply/contract/supplies';
import {countOf} from '@supply/contract/words';
import {addSupplies, type KnownPrinter} from '../../services/printers';
import {showToast} from '../../utils/toasts';

export const lastOrderedFor = ({model, lastOrder}: KnownPrinter) =>
  suppliesIn(model.groups).filter(({product}) => lastOrder?.skus.includes(product.sku));

/** Adds one of each supply in the last order. A replacement stands in only if it is listed to fit. */
export function reorder(printer: KnownPrinter) {
  const wanted = lastOrderedFor(printer).map(({product, replacement}) =>
    replacement && printer.model.compatibleSkus.includes(replacement.sku) ? replacement : product,
  );
  const products = [...new Map(wanted.map(product => [product.sku, product])).values()];
  const inStock = products.filter(product => product.inStock);
  const missing = products.filter(product => !product.inStock).map(product => product.name);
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
