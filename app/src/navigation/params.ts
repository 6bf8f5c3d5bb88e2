import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {AccountParams} from '../screens/account/params';
import type {CartParams} from '../screens/cart/params';
import type {OrderParams} from '../screens/orders/params';
import type {ShopParams} from '../screens/shop/params';

/** Params are strings, so that every screen has an address that a browser can reload. */
export type StackParams = AccountParams &
  CartParams &
  OrderParams &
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
