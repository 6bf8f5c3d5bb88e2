import type {Product} from '@supply/contract/products';
import {Chip} from '../Chip';

export function StockChip({product}: {product: Product}) {
  if (product.discontinued) {
    return <Chip label="Discontinued" />;
  }
  return product.inStock ? (
    <Chip tone="good" label="In stock" />
  ) : (
    <Chip tone="warning" label="Out of stock" />
  );
}
