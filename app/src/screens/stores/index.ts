import type {Screens} from '../../navigation/params';
import type {StoreParams} from './params';

export const storeScreens: Screens<StoreParams> = {
  StorePicker: {title: 'StorePicker', component: () => null},
};
