import {useMutation} from '@tanstack/react-query';
import {shallowEqual} from 'react-redux';
import {CART_FULL_MESSAGE, type Fulfillment, getReorder} from '@supply/contract/cart';
import {MAX_CART_LINES, MAX_QTY} from '@supply/contract/limits';
import type {Product} from '@supply/contract/products';
import {selectCart, selectQtyInCart} from '../features/cart';
import {editQueued} from '../features/queue';
import {store, useAppSelector} from '../features/store';
import {showToast} from '../utils/toasts';
import {call} from './api';

export const useCart = () => useAppSelector(selectCart);

export const useQtyInCart = (sku: string) => useAppSelector(state => selectQtyInCart(state, sku));

export const qtyInCart = (sku: string) => selectQtyInCart(store.getState(), sku);

/** The same array for as long as only quantities change. */
export const useCartProducts = () =>
  useAppSelector(state => selectCart(state).lines.map(line => line.product), shallowEqual);

function hasRoomFor(product: Product) {
  const {lines} = selectCart(store.getState());
  return lines.length < MAX_CART_LINES || lines.some(line => line.sku === product.sku);
}

/** Shows at once and syncs later. 0 removes the line. False if the cart is full. */
export function setCartQty(product: Product, qty: number) {
  if (qty > 0 && !hasRoomFor(product)) {
    showToast(CART_FULL_MESSAGE, 'bad');
    return false;
  }
  store.dispatch(editQueued({kind: 'cart.line', sku: product.sku, qty}, product));
  return true;
}

export const addToCart = (product: Product, qty = 1) =>
  setCartQty(product, Math.min(qtyInCart(product.sku) + qty, MAX_QTY));

export interface Addition {
  added: number;
  skipped: {product: Product; reason: string}[];
}

/** Adds to what the cart holds. An item that the warehouse lacks goes in too, since a store may have it. */
export function addAllToCart(lines: {product: Product; qty: number}[]): Addition {
  const skipped = [];
  for (const {product, qty} of lines) {
    if (product.discontinued) {
      skipped.push({product, reason: 'Discontinued'});
    } else if (hasRoomFor(product)) {
      addToCart(product, qty);
    } else {
      skipped.push({product, reason: CART_FULL_MESSAGE});
    }
  }
  return {added: lines.length - skipped.length, skipped};
}

/** Puts an order's lines in the cart at today's prices. */
export const useReorder = (orderId: string) =>
  useMutation({
    mutationFn: async () => addAllToCart((await call(getReorder, {params: {id: orderId}})).lines),
  });

/** Without a store, "my store" stays as it is. */
export function setFulfillment(
  fulfillment: Fulfillment,
  storeId = selectCart(store.getState()).storeId,
) {
  store.dispatch(editQueued({kind: 'cart.fulfillment', fulfillment, storeId}));
}
