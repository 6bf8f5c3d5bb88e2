import type {Product} from '@supply/contract/products';

export function PickupChip(_props: {product: Product}) {
  return null;
}
