import {View} from 'react-native';
import type {Product} from '@supply/contract/products';
import {promiseInWords} from '@supply/contract/store-hours';
import {useIsOnline} from '../../context/connectivity';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {setCartQty, setFulfillment, useCart, useQtyInCart} from '../../services/cart';
import {useMyStore, useMyStoreStock} from '../../services/stores';
import {Button} from '../Button';
import {RowGroup} from '../Card';
import {Row} from '../Row';

/** What my store can do about a product, and the way to another store. */
export function PickupAvailability({product}: {product: Product}) {
  const navigation = useAppNavigation();
  const store = useMyStore();
  const query = useMyStoreStock(product.sku);
  const stock = useIsOnline() ? query.data : undefined;
  const isShipping = useCart().fulfillment === 'ship';
  const isInCart = useQtyInCart(product.sku) > 0;
  if (product.discontinued) {
    return null;
  }

  const row = {
    icon: 'storefront-outline',
    onPress: () => navigation.navigate('StorePicker', {sku: product.sku, name: product.name}),
  } as const;
  if (!store || !stock) {
    return (
      <RowGroup>
        <Row
          {...row}
          title="Store pickup"
          detail={store?.name ?? 'Choose a store to see how soon it can be ready'}
        />
      </RowGroup>
    );
  }
  if (!stock.readyBy || stock.qty === 0) {
    return (
      <RowGroup>
        <Row
          {...row}
          tone="quiet"
          title={`Not available at ${store.name}`}
          detail="Check other stores"
        />
      </RowGroup>
    );
  }

  const pickUp = () => {
    if (isInCart || setCartQty(product, 1)) {
      setFulfillment('pickup');
      navigation.navigate('CartTab', {screen: 'Cart', pop: true});
    }
  };
  return (
    <RowGroup>
      <Row
        {...row}
        tone="good"
        title={promiseInWords(stock.readyBy, store.timeZone, stock.checkedAt)}
        detail={`${stock.qty.toLocaleString('en-US')} in stock at ${store.name}`}
      />
      {isShipping && (
        <View className="p-3">
          <Button
            small
            variant="secondary"
            title={isInCart ? 'Pick up my cart here' : 'Add 1 and pick up here'}
            onPress={pickUp}
          />
        </View>
      )}
    </RowGroup>
  );
}
