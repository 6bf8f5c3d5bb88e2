import type {Screens} from '../../navigation/params';
import type {StoreParams} from './params';
import {StorePickerScreen} from './StorePickerScreen';

export const storeScreens: Screens<StoreParams> = {
  StorePicker: {title: 'Choose a store', component: StorePickerScreen},
};
