import type {Product} from '@supply/contract/products';
import {useIsOnline} from '../../context/connectivity';
import {useQtyInCart} from '../../services/cart';
import {useIsPickup, useMyStore, useMyStoreStock} from '../../services/stores';
import {Chip} from '../Chip';
import {PromiseChip} from './PromiseChip';

/** My store's promise for a product. Offline it says nothing, since a promise does not keep. */
export function PickupChip({product}: {product: Product}) {
  const store = useMyStore();
  const stock = useMyStoreStock(product.sku).data;
  const isOnline = useIsOnline();
  const isPickup = useIsPickup();
  const wanted = Math.max(useQtyInCart(product.sku), 1);
  if (!store || !stock?.readyBy || !isOnline || product.discontinued) {
    return null;
  }
  if (stock.qty >= wanted) {
    return <PromiseChip {...stock} timeZone={store.timeZone} />;
  }
  return isPickup ? (
    <Chip
      icon="storefront-outline"
      label={stock.qty > 0 ? `Only ${stock.qty} at my store` : 'Not at my store'}
    />
  ) : null;
}
