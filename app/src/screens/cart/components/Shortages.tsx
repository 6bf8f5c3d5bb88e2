import type {UnavailableLine} from '@supply/contract/checkout';
import {Banner} from '../../../components/Banner';
import {Text} from '../../../components/Text';
import {setCartQty, useCart} from '../../../services/cart';

function describe({name, qty, availableQty, reason}: UnavailableLine) {
  if (reason !== 'short') {
    return `${name}: no longer sold`;
  }
  return availableQty > 0
    ? `${name}: only ${availableQty} of ${qty} in stock`
    : `${name}: out of stock`;
}

export function Shortages({unavailable}: {unavailable: UnavailableLine[]}) {
  const {lines} = useCart();
  if (unavailable.length === 0) {
    return null;
  }
  const keepAvailable = () =>
    lines.forEach(({sku, product}) => {
      const short = unavailable.find(line => line.sku === sku);
      if (short) {
        setCartQty(product, short.availableQty);
      }
    });
  return (
    <Banner
      tone="warning"
      title="Some items are not available"
      action={{title: 'Keep what is available', onPress: keepAvailable}}>
      {unavailable.map(line => (
        <Text key={line.sku} variant="small">
          {describe(line)}
        </Text>
      ))}
    </Banner>
  );
}
