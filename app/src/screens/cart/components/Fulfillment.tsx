import type {Fulfillment as Choice} from '@supply/contract/cart';
import {Segmented} from '../../../components/Segmented';
import {useAppNavigation} from '../../../navigation/use-app-navigation';
import {setFulfillment} from '../../../services/cart';
import type {CartQuote} from '../use-cart-quote';
import {PickupAt} from './PickupAt';

const OPTIONS = [
  {value: 'ship', label: 'Ship', icon: 'cube-outline'},
  {value: 'pickup', label: 'Store pickup', icon: 'storefront-outline'},
] as const;

export function Fulfillment({quoted}: {quoted: CartQuote}) {
  const navigation = useAppNavigation();
  const {fulfillment, storeId} = quoted.cart;
  const choose = (choice: Choice) =>
    choice === 'pickup' && !storeId ? navigation.navigate('StorePicker') : setFulfillment(choice);
  return (
    <>
      <Segmented label="How to get it" value={fulfillment} options={OPTIONS} onChange={choose} />
      {quoted.isPickup && <PickupAt quoted={quoted} />}
    </>
  );
}
