import {memo} from 'react';
import {formatCents} from '@supply/contract/money';
import type {Product} from '@supply/contract/products';
import {ProductCard} from '../../../components/product/ProductCard';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {SwipeRow} from '../../../device/motion';
import {qtyInCart, setCartQty, useQtyInCart} from '../../../services/cart';
import {useIsPickup} from '../../../services/stores';
import {showToast} from '../../../utils/toasts';

interface Props {
  product: Product;
}

function removeLine(product: Product) {
  const qty = qtyInCart(product.sku);
  setCartQty(product, 0);
  showToast('Removed from your cart', 'quiet', {
    label: 'Undo',
    onPress: () => setCartQty(product, qty),
  });
}

function LineTotal({product}: Props) {
  const qty = useQtyInCart(product.sku);
  return (
    <Text variant="small" tone="quiet" className="shrink">
      <Text variant="title">{formatCents(qty * product.priceCents)}</Text>
      {qty > 1 && `  ${formatCents(product.priceCents)} each`}
    </Text>
  );
}

function LineStepper({product}: Props) {
  return (
    <Stepper
      removable
      name={product.name}
      value={useQtyInCart(product.sku)}
      onChange={qty => (qty > 0 ? setCartQty(product, qty) : removeLine(product))}
    />
  );
}

/** Only the total and the stepper follow the quantity, so that a tap redraws little. */
export const CartLineCard = memo(({product}: Props) => (
  <SwipeRow onRemove={() => removeLine(product)}>
    <ProductCard
      inCart
      hideStock={useIsPickup()}
      product={product}
      price={<LineTotal product={product} />}
      control={<LineStepper product={product} />}
    />
  </SwipeRow>
));
