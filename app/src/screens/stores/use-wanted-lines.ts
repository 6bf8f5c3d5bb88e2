import {useMemo} from 'react';
import {useCart} from '../../services/cart';
import type {NamedLine} from './components/StoreCard';

/** What the picker checks at each store: one product, or else the cart. */
export function useWantedLines(product?: {sku: string; name: string}): NamedLine[] {
  const {lines} = useCart();
  return useMemo(
    () =>
      product
        ? [{...product, qty: lines.find(line => line.sku === product.sku)?.qty ?? 1}]
        : lines.map(({sku, qty, product: {name}}) => ({sku, qty, name})),
    [lines, product],
  );
}
