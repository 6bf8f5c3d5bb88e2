import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {Product} from '@supply/contract/products';
import {Text} from '../Text';

/** The account price for one unit, beside the list price where that is higher. */
export function Price({product, large}: {product: Product; large?: boolean}) {
  return (
    <View className="shrink">
      <Text variant="small" tone="quiet">
        <Text variant={large ? 'figure' : 'title'}>{formatCents(product.priceCents)}</Text> /{' '}
        {product.uom.toLowerCase()}
      </Text>
      {product.listPriceCents > product.priceCents && (
        <Text variant="caption" tone="quiet">
          List{' '}
          <Text variant="caption" tone="quiet" className="line-through">
            {formatCents(product.listPriceCents)}
          </Text>
        </Text>
      )}
    </View>
  );
}
