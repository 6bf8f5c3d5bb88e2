import type {Screens} from '../../navigation/params';
import {CartScreen} from './CartScreen';
import {CheckoutScreen} from './CheckoutScreen';
import {ConfirmationScreen} from './ConfirmationScreen';
import type {CartParams} from './params';

export const cartScreens: Screens<CartParams> = {
  Cart: {title: 'Cart', component: CartScreen},
  Checkout: {title: 'Checkout', component: CheckoutScreen},
  Confirmation: {title: 'Order placed', component: ConfirmationScreen},
};
