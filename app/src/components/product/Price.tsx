import {formatCents} from '@supply/contract/money';
import type {Product} from '@supply/contract/products';
import {Text} from '../Text';

export function Price({product, large}: {product: Product; large?: boolean}) {
  return (
    <Text variant="small" tone="quiet" className="shrink">
      <Text variant={large ? 'figure' : 'title'}>{formatCents(product.priceCents)}</Text> /{' '}
      {product.uom.toLowerCase()}
    </Text>
  );
}
