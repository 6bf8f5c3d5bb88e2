import type {QuoteRequest} from '@supply/contract/checkout';
import {useAppSelector} from '../../features/store';
import {useCart} from '../../services/cart';
import {useQuote} from '../../services/checkout';
import {useProfile} from '../../services/profile';

/** The cart, where it is going, and the server's quote for that. */
export function useCartQuote() {
  const cart = useCart();
  const profile = useProfile().data;
  const chosenId = useAppSelector(state => state.checkout.draft.shipToId);
  const addressOf = (id?: string) => profile?.addresses.find(address => address.id === id);
  const shipTo = addressOf(chosenId) ?? addressOf(profile?.user.defaultShipToId);
  const request: QuoteRequest = {
    lines: cart.lines.map(({sku, qty}) => ({sku, qty})),
    fulfillment: cart.fulfillment,
    ...(cart.fulfillment === 'pickup' ? {storeId: cart.storeId} : {shipToId: shipTo?.id}),
  };
  const {query, isCurrent} = useQuote(request, !!(request.storeId ?? request.shipToId));
  return {cart, shipTo, request, query, quote: isCurrent ? query.data : undefined};
}
