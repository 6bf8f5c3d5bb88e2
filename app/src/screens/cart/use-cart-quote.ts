import type {QuoteRequest} from '@supply/contract/checkout';
import {useAppSelector} from '../../features/store';
import {useCart} from '../../services/cart';
import {useQuote} from '../../services/checkout';
import {useProfile} from '../../services/profile';

/**
 * The cart, where it is going, and the server's quote for that. With `allowPart`, a buyer who chose
 * to pick up only what the store has is quoted that much.
 */
export function useCartQuote({allowPart = false} = {}) {
  const cart = useCart();
  const profile = useProfile().data;
  const {shipToId, part} = useAppSelector(state => state.checkout.draft);
  const addressOf = (id?: string) => profile?.addresses.find(address => address.id === id);
  const shipTo = addressOf(shipToId) ?? addressOf(profile?.user.defaultShipToId);
  const isPickup = cart.fulfillment === 'pickup';
  const limits = allowPart && isPickup && part?.storeId === cart.storeId ? part.limits : [];
  const shares = cart.lines.map(({sku, qty, product}) => {
    const ordered = Math.min(qty, limits.find(limit => limit.sku === sku)?.qty ?? qty);
    return {sku, name: product.name, ordered, left: qty - ordered};
  });
  const request: QuoteRequest = {
    lines: shares.filter(line => line.ordered > 0).map(({sku, ordered}) => ({sku, qty: ordered})),
    fulfillment: cart.fulfillment,
    ...(isPickup ? {storeId: cart.storeId} : {shipToId: shipTo?.id}),
  };
  const {query, isCurrent} = useQuote(request, !!(request.storeId ?? request.shipToId));
  return {
    cart,
    isPickup,
    shipTo,
    request,
    leftInCart: shares.filter(line => line.left > 0),
    query,
    quote: isCurrent ? query.data : undefined,
  };
}

export type CartQuote = ReturnType<typeof useCartQuote>;
