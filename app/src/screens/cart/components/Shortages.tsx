import type {UnavailableLine} from '@supply/contract/checkout';
import type {Store} from '@supply/contract/stores';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {setCartQty, setFulfillment} from '../../../services/cart';
import {useQuote} from '../../../services/checkout';
import {useMyStore} from '../../../services/stores';
import type {CartQuote} from '../use-cart-quote';
import {MissingAtStore} from './MissingAtStore';

function describe({name, qty, availableQty, reason}: UnavailableLine) {
  if (reason !== 'short') {
    return `${name}: no longer sold`;
  }
  return availableQty > 0
    ? `${name}: only ${availableQty} of ${qty} in stock`
    : `${name}: out of stock`;
}

/** Offered when my store has what the warehouse lacks. */
function PickUpInstead({lines, store}: Pick<CartQuote['request'], 'lines'> & {store: Store}) {
  const {query, isCurrent} = useQuote({lines, fulfillment: 'pickup', storeId: store.id});
  return isCurrent && query.data?.unavailable.length === 0 ? (
    <Button
      small
      className="mt-1 self-start"
      icon="storefront-outline"
      title={`Pick it all up at ${store.name}`}
      onPress={() => setFulfillment('pickup')}
    />
  ) : null;
}

export function Shortages({quoted}: {quoted: CartQuote}) {
  const {cart, isPickup, request, query} = quoted;
  const store = useMyStore();
  const unavailable = query.data?.unavailable ?? [];
  if (unavailable.length === 0) {
    return null;
  }
  // No store can help with an item that is no longer sold, so those are dealt with first.
  const gone = unavailable.filter(line => line.reason !== 'short');
  if (isPickup && gone.length === 0) {
    return <MissingAtStore quoted={quoted} missing={unavailable} />;
  }
  const listed = isPickup ? gone : unavailable;
  const keepAvailable = () =>
    cart.lines.forEach(({sku, product}) => {
      const short = listed.find(line => line.sku === sku);
      if (short) {
        setCartQty(product, short.availableQty);
      }
    });
  return (
    <Banner
      tone="warning"
      title="Some items are not available"
      action={{title: 'Keep what is available', onPress: keepAvailable}}>
      {listed.map(line => (
        <Text key={line.sku} variant="small">
          {describe(line)}
        </Text>
      ))}
      {gone.length === 0 && store && <PickUpInstead lines={request.lines} store={store} />}
    </Banner>
  );
}
