import {useState} from 'react';
import {View} from 'react-native';
import type {Product} from '@supply/contract/products';
import {Button} from '../../../components/Button';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {addToCart, useQtyInCart} from '../../../services/cart';
import {useCanBuy} from '../../../services/stores';
import {showToast} from '../../../utils/toasts';

export function AddToCartBar({product}: {product: Product}) {
  const [qty, setQty] = useState(1);
  const qtyInCart = useQtyInCart(product.sku);
  const add = () => addToCart(product, qty) && showToast(`Added ${qty} to your cart`);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      {qtyInCart > 0 && (
        <Text variant="caption" tone="quiet" className="w-full">
          {qtyInCart} already in your cart
        </Text>
      )}
      <Stepper name={product.name} value={qty} onChange={setQty} />
      <Button
        icon="cart-outline"
        title="Add to cart"
        disabled={!useCanBuy(product)}
        onPress={add}
        className="grow"
      />
    </View>
  );
}
