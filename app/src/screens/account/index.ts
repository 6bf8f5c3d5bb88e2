import type {Screens} from '../../navigation/params';
import {AccountScreen} from './AccountScreen';
import {AddressesScreen} from './AddressesScreen';
import {BillingScreen} from './BillingScreen';
import {BuyingRulesScreen} from './BuyingRulesScreen';
import {DevicesScreen} from './DevicesScreen';
import type {AccountParams} from './params';
import {SpendScreen} from './SpendScreen';

export const accountScreens: Screens<AccountParams> = {
  Account: {title: 'Account', component: AccountScreen},
  BuyingRules: {title: 'Buying rules', component: BuyingRulesScreen},
  Addresses: {title: 'Addresses', component: AddressesScreen},
  Spend: {title: 'Spend', component: SpendScreen},
  Billing: {title: 'Billing', component: BillingScreen},
  Devices: {title: 'Devices', component: DevicesScreen},
};
