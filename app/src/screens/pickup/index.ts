import type {Screens} from '../../navigation/params';
import type {PickupParams} from './params';
import {PickupPassScreen} from './PickupPassScreen';

export const pickupScreens: Screens<PickupParams> = {
  PickupPass: {title: 'Pickup pass', component: PickupPassScreen},
};
