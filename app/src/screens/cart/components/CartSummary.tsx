import {createContext, type ReactNode, useContext, useDeferredValue} from 'react';
import {formatCents, subtotalOf} from '@supply/contract/money';
import {Button} from '../../../components/Button';
import {Totals} from '../../../components/order/Totals';
import {useIsOnline} from '../../../context/connectivity';
import {draftChanged} from '../../../features/checkout';
import {useAppDispatch} from '../../../features/store';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {fieldErrorsOf} from '../../../services/api-error';
import {type CartQuote, useCartQuote} from '../use-cart-quote';
import {Fulfillment} from './Fulfillment';
import {Shortages} from './Shortages';

const QuoteContext = createContext<CartQuote | undefined>(undefined);
const useQuoted = () => useContext(QuoteContext)!;

/** Gives the parts below the cart's quote. They follow a tap once its own line has been drawn. */
export function CartSummary({children}: {children: ReactNode}) {
  return <QuoteContext value={useDeferredValue(useCartQuote())}>{children}</QuoteContext>;
}

export function HowToGetIt() {
  const quoted = useQuoted();
  return (
    <>
      <Fulfillment quoted={quoted} />
      <Shortages quoted={quoted} />
    </>
  );
}

export function CartTotals() {
  const {cart, quote} = useQuoted();
  return (
    <Totals
      subtotalCents={quote?.subtotalCents ?? subtotalOf(cart.lines)}
      taxCents={quote?.taxCents}
    />
  );
}

export function CheckoutButton() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const {cart, isPickup, quote, query} = useQuoted();
  const cannotPickUp =
    isPickup &&
    (!cart.storeId || !!query.data?.unavailable.length || !!fieldErrorsOf(query.error).storeId);
  const obstacle = !isOnline
    ? 'Checkout needs a connection'
    : cannotPickUp && 'Pickup is not available';
  const checkOut = () => {
    dispatch(draftChanged({part: undefined}));
    navigation.navigate('Checkout');
  };
  return (
    <Button
      title={obstacle || `Checkout · ${formatCents(quote?.totalCents ?? subtotalOf(cart.lines))}`}
      disabled={!!obstacle}
      onPress={checkOut}
    />
  );
}
