import type {Screens} from '../../navigation/params';
import {AccountScreen} from './AccountScreen';
import type {AccountParams} from './params';

export const accountScreens: Screens<AccountParams> = {
  Account: {title: 'Account', component: AccountScreen},
};
