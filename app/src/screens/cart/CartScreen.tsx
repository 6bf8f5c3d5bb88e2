import {formatCents, subtotalOf} from '@supply/contract/money';
import {RetryBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {Totals} from '../../components/order/Totals';
import {SyncFailure} from '../../components/SyncFailure';
import {useIsOnline} from '../../context/connectivity';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {isRefusal} from '../../services/api-error';
import {syncNow} from '../../sync/sync';
import {CartLineCard} from './components/CartLineCard';
import {Shortages} from './components/Shortages';
import {Unconfirmed} from './components/Unconfirmed';
import {useCartQuote} from './use-cart-quote';
import {usePlaceOrder} from './use-place-order';

export function CartScreen() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {cart, quote, query} = useCartQuote();
  const {place, error} = usePlaceOrder();
  const hasLines = cart.lines.length > 0;
  const subtotalCents = quote?.subtotalCents ?? subtotalOf(cart.lines);
  return (
    <ListScreen
      items={cart.lines}
      keyOf={line => line.sku}
      renderItem={line => <CartLineCard product={line.product} qty={line.qty} />}
      onRefresh={syncNow}
      before={
        <>
          <Unconfirmed place={place} />
          {isRefusal(error) && <RetryBanner error={error} />}
          <SyncFailure />
          {hasLines && <Shortages unavailable={query.data?.unavailable ?? []} />}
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
            title={
              isOnline
                ? `Checkout · ${formatCents(quote?.totalCents ?? subtotalCents)}`
                : 'Checkout needs a connection'
            }
            disabled={!isOnline}
            onPress={() => navigation.navigate('Checkout')}
          />
        )
      }
    />
  );
}
