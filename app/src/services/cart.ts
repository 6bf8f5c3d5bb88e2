import {CART_FULL_MESSAGE, type Fulfillment} from '@supply/contract/cart';
import {MAX_CART_LINES, MAX_QTY} from '@supply/contract/limits';
import type {Product} from '@supply/contract/products';
import {selectCart, selectQtyInCart} from '../features/cart';
import {editQueued} from '../features/queue';
import {store, useAppSelector} from '../features/store';
import {showToast} from '../utils/toasts';

export const useCart = () => useAppSelector(selectCart);

export const useQtyInCart = (sku: string) => useAppSelector(state => selectQtyInCart(state, sku));

/** Shows at once and syncs later. 0 removes the line. False if the cart is full. */
export function setCartQty(product: Product, qty: number) {
  const {lines} = selectCart(store.getState());
  if (qty > 0 && lines.length >= MAX_CART_LINES && !lines.some(line => line.sku === product.sku)) {
    showToast(CART_FULL_MESSAGE, 'bad');
    return false;
  }
  store.dispatch(editQueued({kind: 'cart.line', sku: product.sku, qty}, product));
  return true;
}

export const addToCart = (product: Product, qty = 1) =>
  setCartQty(product, Math.min(selectQtyInCart(store.getState(), product.sku) + qty, MAX_QTY));

/** Without a store, "my store" stays as it is. */
export function setFulfillment(
  fulfillment: Fulfillment,
  storeId = selectCart(store.getState()).storeId,
) {
  store.dispatch(editQueued({kind: 'cart.fulfillment', fulfillment, storeId}));
}
