import {RetryBanner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {SyncFailure} from '../../components/SyncFailure';
import {useAppNavigation} from '../../navigation/use-app-navigation';
import {isRefusal} from '../../services/api-error';
import {useCartProducts} from '../../services/cart';
import {refreshQuotes} from '../../services/checkout';
import {syncNow} from '../../sync/sync';
import {CartLineCard} from './components/CartLineCard';
import {CartSummary, CartTotals, CheckoutButton, HowToGetIt} from './components/CartSummary';
import {Unconfirmed} from './components/Unconfirmed';
import {usePlaceOrder} from './use-place-order';

export function CartScreen() {
  const navigation = useAppNavigation();
  const products = useCartProducts();
  const {place, error} = usePlaceOrder();
  const hasLines = products.length > 0;
  return (
    <CartSummary>
      <ListScreen
        items={products}
        keyOf={product => product.sku}
        renderItem={product => <CartLineCard product={product} />}
        onRefresh={() => Promise.all([syncNow(), refreshQuotes()])}
        before={
          <>
            <Unconfirmed place={place} />
            {isRefusal(error) && <RetryBanner error={error} />}
            <SyncFailure />
            {hasLines && <HowToGetIt />}
          </>
        }
        after={hasLines && <CartTotals />}
        empty={
          <EmptyState
            icon="cart-outline"
            title="Your cart is empty"
            message="Search the catalog, scan a barcode or open a list."
            action={{title: 'Start shopping', onPress: () => navigation.navigate('ShopTab')}}
          />
        }
        footer={hasLines && <CheckoutButton />}
      />
    </CartSummary>
  );
}
