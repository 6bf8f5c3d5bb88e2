import type {Product} from '@supply/contract/products';

export function AddToList(_props: {product: Product}) {
  return null;
}
