import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {AccountParams} from '../screens/account/params';
import type {CartParams} from '../screens/cart/params';
import type {ListParams} from '../screens/lists/params';
import type {OrderParams} from '../screens/orders/params';
import type {PickupParams} from '../screens/pickup/params';
import type {PrinterParams} from '../screens/printers/params';
import type {ScannerParams} from '../screens/scanner/params';
import type {ShopParams} from '../screens/shop/params';
import type {StoreParams} from '../screens/stores/params';

/** Params are strings, so that every screen has an address that a browser can reload. */
export type StackParams = AccountParams &
  CartParams &
  OrderParams &
  ScannerParams &
  ListParams &
  PrinterParams &
  PickupParams &
  StoreParams &
  ShopParams & {Home: undefined; Approvals: undefined; Notifications: undefined};

export type TabName = 'HomeTab' | 'ShopTab' | 'CartTab' | 'OrdersTab' | 'AccountTab';
export type TabParams = Record<TabName, NavigatorScreenParams<StackParams> | undefined>;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** What an area registers for each of its screens. */
export type Screens<Params> = {
  [Name in keyof Params & keyof StackParams]: {
    title: string;
    component: ComponentType<ScreenProps<Name>>;
  };
};
