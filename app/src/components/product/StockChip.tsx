import type {Product} from '@supply/contract/products';
import {useCanBuy} from '../../services/stores';
import {Chip} from '../Chip';

export function StockChip({product}: {product: Product}) {
  const canBuy = useCanBuy(product);
  if (product.discontinued) {
    return <Chip label="Discontinued" />;
  }
  if (product.inStock) {
    return <Chip tone="good" label="In stock" />;
  }
  return canBuy ? <Chip label="Pickup only" /> : <Chip tone="warning" label="Out of stock" />;
}
