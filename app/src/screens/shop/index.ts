import type {Screens} from '../../navigation/params';
import type {ShopParams} from './params';
import {ProductScreen} from './ProductScreen';
import {ShopScreen} from './ShopScreen';

export const shopScreens: Screens<ShopParams> = {
  Shop: {title: 'Shop', component: ShopScreen},
  Product: {title: 'Product', component: ProductScreen},
};
