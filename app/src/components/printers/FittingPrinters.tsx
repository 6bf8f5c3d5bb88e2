import type {Product} from '@supply/contract/products';

export function FittingPrinters(_props: {product: Product}) {
  return null;
}
