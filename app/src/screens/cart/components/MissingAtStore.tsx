import {View} from 'react-native';
import type {UnavailableLine} from '@supply/contract/checkout';
import {formatMiles} from '@supply/contract/distance';
import {promiseInWords} from '@supply/contract/store-hours';
import {countOf} from '@supply/contract/words';
import {Banner} from '../../../components/Banner';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {StockLine} from '../../../components/stores/StockLine';
import {draftChanged} from '../../../features/checkout';
import {useAppDispatch} from '../../../features/store';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {setFulfillment} from '../../../services/cart';
import {useStoreOffers} from '../../../services/store-offers';
import {useStore} from '../../../services/stores';
import type {CartQuote} from '../use-cart-quote';

interface Props {
  quoted: CartQuote;
  missing: UnavailableLine[];
}

/** What the chosen store lacks, and three ways on of one tap each. */
export function MissingAtStore({quoted: {cart, request}, missing}: Props) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const store = useStore(cart.storeId).data;
  const offers = useStoreOffers(cart.lines, store).data;
  const stocked = offers?.find(offer => offer.hasEverything && offer.id !== cart.storeId);
  const limits = cart.lines.map(({sku}) => ({
    sku,
    qty:
      missing.find(line => line.sku === sku)?.availableQty ??
      request.lines.find(line => line.sku === sku)?.qty ??
      0,
  }));
  const unitsHere = limits.reduce((sum, line) => sum + line.qty, 0);
  const unitsLeft = cart.lines.reduce((sum, line) => sum + line.qty, 0) - unitsHere;
  const pickUpPart = () => {
    dispatch(draftChanged({part: {storeId: cart.storeId, limits}}));
    navigation.navigate('Checkout');
  };
  return (
    <>
      <Banner
        tone="warning"
        title={`${store?.name ?? 'This store'} is short of ${countOf(missing.length, 'item')}`}
        message={offers && !stocked ? 'No other store has everything.' : undefined}>
        <View className="gap-1">
          {missing.map(line => (
            <StockLine key={line.sku} {...line} />
          ))}
        </View>
      </Banner>
      <RowGroup>
        {stocked?.readyBy ? (
          <Row
            icon="swap-horizontal"
            tone="good"
            title={`Switch to ${stocked.name}`}
            detail={`Has everything · ${formatMiles(stocked.miles)} from this store · ${promiseInWords(stocked.readyBy, stocked.timeZone, stocked.checkedAt)}`}
            onPress={() => setFulfillment('pickup', stocked.id)}
          />
        ) : null}
        {unitsHere > 0 && (
          <Row
            icon="bag-handle-outline"
            title="Pick up what is there"
            detail={`Order ${countOf(unitsHere, 'unit')} and leave ${unitsLeft} in your cart`}
            onPress={pickUpPart}
          />
        )}
        <Row icon="cube-outline" title="Ship instead" onPress={() => setFulfillment('ship')} />
      </RowGroup>
    </>
  );
}
