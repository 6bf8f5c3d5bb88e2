import type {Screens} from '../../navigation/params';
import type {PickupParams} from './params';

export const pickupScreens: Screens<PickupParams> = {
  PickupPass: {title: 'PickupPass', component: () => null},
};
