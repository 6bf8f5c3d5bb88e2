import {accountScreens} from '../screens/account';
import {ApprovalsScreen} from '../screens/approvals/ApprovalsScreen';
import {cartScreens} from '../screens/cart';
import {HomeScreen} from '../screens/home/HomeScreen';
import {listScreens} from '../screens/lists';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {orderScreens} from '../screens/orders';
import {pickupScreens} from '../screens/pickup';
import {printerScreens} from '../screens/printers';
import {scannerScreens} from '../screens/scanner';
import {shopScreens} from '../screens/shop';
import {storeScreens} from '../screens/stores';
import type {Screens, StackParams} from './params';

/** Every stack holds every screen, so that Back always returns to where the user came from. */
export const SCREENS: Screens<StackParams> = {
  Home: {title: 'Home', component: HomeScreen},
  Approvals: {title: 'Approvals', component: ApprovalsScreen},
  Notifications: {title: 'Notifications', component: NotificationsScreen},
  ...shopScreens,
  ...cartScreens,
  ...orderScreens,
  ...storeScreens,
  ...pickupScreens,
  ...printerScreens,
  ...listScreens,
  ...scannerScreens,
  ...accountScreens,
};

export const SCREEN_NAMES = Object.keys(SCREENS) as (keyof StackParams)[];

export const TABS = [
  {name: 'HomeTab', root: 'Home', icon: 'home'},
  {name: 'ShopTab', root: 'Shop', icon: 'bag-handle'},
  {name: 'CartTab', root: 'Cart', icon: 'cart'},
  {name: 'OrdersTab', root: 'Orders', icon: 'receipt'},
  {name: 'AccountTab', root: 'Account', icon: 'person'},
] as const;
