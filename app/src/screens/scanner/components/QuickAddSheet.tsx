import {useState} from 'react';
import type {Product} from '@supply/contract/products';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ProductCard} from '../../../components/product/ProductCard';
import {Sheet} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import {addToCart, useQtyInCart} from '../../../services/cart';
import {useCanBuy} from '../../../services/stores';
import {showToast} from '../../../utils/toasts';

export function QuickAddSheet({product, onClose}: {product: Product; onClose: () => void}) {
  const [qty, setQty] = useState(1);
  const inCart = useQtyInCart(product.sku);
  const canBuy = useCanBuy(product);
  const add = () => {
    if (addToCart(product, qty)) {
      showToast(`Added ${qty} to your cart`);
    }
    onClose();
  };
  return (
    <Sheet
      title="Quick add"
      onClose={onClose}
      footer={<Button icon="cart-outline" title="Add to cart" disabled={!canBuy} onPress={add} />}>
      <ProductCard
        product={product}
        control={canBuy && <Stepper name={product.name} value={qty} onChange={setQty} />}
      />
      {inCart > 0 && <Banner icon="cart-outline" message={`${inCart} already in your cart.`} />}
      {!canBuy && (
        <Banner
          tone="warning"
          message={`This item cannot be ordered now. Tap it to see ${product.replacedBy ? 'what replaces it' : 'its details'}.`}
        />
      )}
    </Sheet>
  );
}
