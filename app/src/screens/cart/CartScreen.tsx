import {formatCents, subtotalOf} from '@supply/contract/money';
import {RetryBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {Totals} from '../../components/order/Totals';
import {SyncFailure} from '../../components/SyncFailure';
import {useIsOnline} from '../../context/connectivity';
import {draftChanged} from '../../features/checkout';
import {useAppDispatch} from '../../features/store';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {fieldErrorsOf, isRefusal} from '../../services/api-error';
import {syncNow} from '../../sync/sync';
import {CartLineCard} from './components/CartLineCard';
import {Fulfillment} from './components/Fulfillment';
import {Shortages} from './components/Shortages';
import {Unconfirmed} from './components/Unconfirmed';
import {useCartQuote} from './use-cart-quote';
import {usePlaceOrder} from './use-place-order';

export function CartScreen() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const quoted = useCartQuote();
  const {cart, isPickup, quote, query} = quoted;
  const {place, error} = usePlaceOrder();
  const hasLines = cart.lines.length > 0;
  const subtotalCents = quote?.subtotalCents ?? subtotalOf(cart.lines);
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
    <ListScreen
      items={cart.lines}
      keyOf={line => line.sku}
      renderItem={line => (
        <CartLineCard product={line.product} qty={line.qty} isPickup={isPickup} />
      )}
      onRefresh={() => Promise.all([syncNow(), hasLines && query.refetch()])}
      before={
        <>
          <Unconfirmed place={place} />
          {isRefusal(error) && <RetryBanner error={error} />}
          <SyncFailure />
          {hasLines && <Fulfillment quoted={quoted} />}
          {hasLines && <Shortages quoted={quoted} />}
        </>
      }
      after={hasLines && <Totals subtotalCents={subtotalCents} taxCents={quote?.taxCents} />}
      empty={
        <EmptyState
          icon="cart-outline"
          title="Your cart is empty"
          message="Search the catalog, scan a barcode or open a list."
          action={{title: 'Start shopping', onPress: () => navigation.navigate('ShopTab')}}
        />
      }
      footer={
        hasLines && (
          <Button
            title={obstacle || `Checkout · ${formatCents(quote?.totalCents ?? subtotalCents)}`}
            disabled={!!obstacle}
            onPress={checkOut}
          />
        )
      }
    />
  );
}
