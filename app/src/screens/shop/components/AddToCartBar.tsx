import {useState} from 'react';
import {View} from 'react-native';
import type {Product} from '@supply/contract/products';
import {Button} from '../../../components/Button';
import {Stepper} from '../../../components/Stepper';
import {addToCart} from '../../../services/cart';
import {useCanBuy} from '../../../services/stores';
import {showToast} from '../../../utils/toasts';

export function AddToCartBar({product}: {product: Product}) {
  const [qty, setQty] = useState(1);
  const add = () => addToCart(product, qty) && showToast(`Added ${qty} to your cart`);
  return (
    <View className="flex-row flex-wrap items-center gap-3">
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
