import {View} from 'react-native';
import {formatCents} from '@supply/contract/money';
import type {DateRange, TopItem} from '@supply/contract/spend';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {type Loadable, Loaded} from '../../../components/Loaded';
import {ProductImage} from '../../../components/product/ProductImage';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useOpenSpendOrders} from '../../../hooks/use-open-spend-orders';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {addToCart} from '../../../services/cart';
import {useCanBuy} from '../../../services/stores';
import {showToast} from '../../../utils/toasts';

function ItemRow({item: {product, qty, totalCents}, range}: {item: TopItem; range: DateRange}) {
  const navigation = useAppNavigation();
  const openOrders = useOpenSpendOrders();
  const canBuy = useCanBuy(product);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 p-3">
      <Touchable
        onPress={() => openOrders(product.name, range, {sku: product.sku})}
        className="min-w-48 flex-1 flex-row items-center gap-3">
        <ProductImage url={product.imageUrls[0]} size="line" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="caption" tone="quiet">
            {formatCents(totalCents)} for {qty.toLocaleString('en-US')}
          </Text>
        </View>
      </Touchable>
      {canBuy ? (
        <Button
          small
          variant="secondary"
          title="Buy again"
          label={`Buy again: ${product.name}`}
          onPress={() =>
            addToCart(product) &&
            showToast(`Added 1 to your cart at ${formatCents(product.priceCents)}`)
          }
        />
      ) : (
        <Button
          small
          variant="plain"
          title={product.discontinued ? 'Discontinued' : 'Out of stock'}
          onPress={() => navigation.push('Product', {sku: product.sku})}
        />
      )}
    </View>
  );
}

export function TopItems({query, range}: {query: Loadable<{items: TopItem[]}>; range: DateRange}) {
  return (
    <Section title="Top items">
      <Loaded query={query}>
        {({items}) => (
          <RowGroup>
            {items.map(item => (
              <ItemRow key={item.product.sku} item={item} range={range} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
