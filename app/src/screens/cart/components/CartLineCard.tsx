import {memo} from 'react';
import {formatCents} from '@supply/contract/money';
import type {Product} from '@supply/contract/products';
import {ProductCard} from '../../../components/product/ProductCard';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {SwipeRow} from '../../../device/motion';
import {setCartQty} from '../../../services/cart';
import {showToast} from '../../../utils/toasts';

interface Props {
  product: Product;
  qty: number;
  /** The warehouse's stock is beside the point then. */
  isPickup: boolean;
}

export const CartLineCard = memo(({product, qty, isPickup}: Props) => {
  const change = (next: number) => {
    setCartQty(product, next);
    if (next === 0) {
      showToast('Removed from your cart', 'quiet', {
        label: 'Undo',
        onPress: () => setCartQty(product, qty),
      });
    }
  };
  return (
    <SwipeRow onRemove={() => change(0)}>
      <ProductCard
        inCart
        hideStock={isPickup}
        product={product}
        price={
          <Text variant="small" tone="quiet" className="shrink">
            <Text variant="title">{formatCents(qty * product.priceCents)}</Text>
            {qty > 1 && `  ${formatCents(product.priceCents)} each`}
          </Text>
        }
        control={<Stepper removable name={product.name} value={qty} onChange={change} />}
      />
    </SwipeRow>
  );
});
