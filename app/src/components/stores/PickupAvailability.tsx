import type {Product} from '@supply/contract/products';

export function PickupAvailability(_props: {product: Product}) {
  return null;
}
