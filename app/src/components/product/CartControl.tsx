import type {Product} from '@supply/contract/products';
import {setCartQty, useQtyInCart} from '../../services/cart';
import {useCanBuy} from '../../services/stores';
import {Button} from '../Button';
import {Stepper} from '../Stepper';

interface Props {
  product: Product;
  /** Called whenever the quantity rises. */
  onAdd?: () => void;
}

/** Add, which becomes the line's stepper once the product is in the cart. */
export function CartControl({product, onAdd}: Props) {
  const qty = useQtyInCart(product.sku);
  const canBuy = useCanBuy(product);
  const change = (next: number) => {
    if (setCartQty(product, next) && next > qty) {
      onAdd?.();
    }
  };
  if (qty > 0) {
    return <Stepper removable name={product.name} value={qty} onChange={change} />;
  }
  return canBuy ? (
    <Button
      small
      variant="secondary"
      icon="add"
      title="Add"
      label={`Add ${product.name} to cart`}
      onPress={() => change(1)}
    />
  ) : null;
}
