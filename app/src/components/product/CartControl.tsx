import type {Product} from '@supply/contract/products';
import {setCartQty, useQtyInCart} from '../../services/cart';
import {useCanBuy} from '../../services/stores';
import {Button} from '../Button';
import {Stepper} from '../Stepper';

/** Add, which becomes the line's stepper once the product is in the cart. */
export function CartControl({product}: {product: Product}) {
  const qty = useQtyInCart(product.sku);
  const canBuy = useCanBuy(product);
  if (qty > 0) {
    return (
      <Stepper
        removable
        name={product.name}
        value={qty}
        onChange={next => setCartQty(product, next)}
      />
    );
  }
  return canBuy ? (
    <Button
      small
      variant="secondary"
      icon="add"
      title="Add"
      label={`Add ${product.name} to cart`}
      onPress={() => setCartQty(product, 1)}
    />
  ) : null;
}
