import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {replaceEqualDeep} from '@tanstack/react-query';
import type {Cart} from '@supply/contract/cart';
import {orderPlaced} from './checkout';
import {editsSynced, type QueuedEdit} from './queue';

const initialState: Cart = {version: 0, lines: [], fulfillment: 'ship', storeId: null};

/** The cart as the server last gave it. Screens show `selectCart`, which adds the queued edits. */
export const cart = createSlice({
  name: 'cart',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      // Unchanged lines keep their identity, so that their rows are not drawn again.
      .addCase(editsSynced, (saved, {payload}) =>
        replaceEqualDeep(original(saved), payload.reply.cart),
      )
      .addCase(orderPlaced, (saved, {payload: {order, cartVersion}}) => {
        if (saved.version === cartVersion) {
          for (const line of saved.lines) {
            line.qty -= order.lines.find(({sku}) => sku === line.sku)?.qty ?? 0;
          }
          saved.lines = saved.lines.filter(line => line.qty > 0);
        }
      }),
});

function withEdits(saved: Cart, edits: QueuedEdit[]): Cart {
  const lines = new Map(saved.lines.map(line => [line.sku, line]));
  let {fulfillment, storeId} = saved;
  for (const {change, product: shown} of edits) {
    if (change.kind === 'cart.fulfillment') {
      ({fulfillment, storeId} = change);
    } else if (change.kind === 'cart.line') {
      const {sku, qty} = change;
      const product = lines.get(sku)?.product ?? shown;
      if (qty > 0 && product) {
        lines.set(sku, {sku, qty, unitPriceCents: product.priceCents, product});
      } else {
        lines.delete(sku);
      }
    }
  }
  return {version: saved.version, lines: [...lines.values()], fulfillment, storeId};
}

interface State {
  cart: Cart;
  queue: QueuedEdit[];
}

export const selectCart = createSelector(
  [(state: State) => state.cart, (state: State) => state.queue],
  withEdits,
);

export const selectQtyInCart = (state: State, sku: string) =>
  selectCart(state).lines.find(line => line.sku === sku)?.qty ?? 0;
