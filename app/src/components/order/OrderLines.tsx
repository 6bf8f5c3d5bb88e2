import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {OrderLine} from '@supply/contract/orders';
import {RowGroup} from '../Card';
import {ProductImage} from '../product/ProductImage';
import {Text} from '../Text';

export function OrderLines({lines}: {lines: OrderLine[]}) {
  return (
    <RowGroup>
      {lines.map(line => (
        <View key={line.sku} className="flex-row gap-3 px-4 py-3">
          <ProductImage url={line.imageUrl} size="line" />
          <View className="flex-1 gap-0.5">
            <Text variant="strong" numberOfLines={3}>
              {line.name}
            </Text>
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="small" tone="quiet">
                {line.qty} × {formatCents(line.unitPriceCents)}
              </Text>
              <Text variant="strong">{formatCents(line.qty * line.unitPriceCents)}</Text>
            </View>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
