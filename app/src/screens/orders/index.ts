import type {Screens} from '../../navigation/params';
import {MatchingOrdersScreen} from './MatchingOrdersScreen';
import {OrderScreen} from './OrderScreen';
import {OrdersScreen} from './OrdersScreen';
import type {OrderParams} from './params';

export const orderScreens: Screens<OrderParams> = {
  Orders: {title: 'My orders', component: OrdersScreen},
  Order: {title: 'Order', component: OrderScreen},
  MatchingOrders: {title: 'Orders', component: MatchingOrdersScreen},
};
