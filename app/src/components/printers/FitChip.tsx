import type {Product} from '@supply/contract/products';

export function FitChip(_props: {product: Product; inCart?: boolean}) {
  return null;
}
