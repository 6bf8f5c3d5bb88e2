import type {Screens} from '../../navigation/params';
import {ListsScreen} from './ListsScreen';
import type {ListParams} from './params';
import {ShoppingListScreen} from './ShoppingListScreen';

export const listScreens: Screens<ListParams> = {
  Lists: {title: 'Lists', component: ListsScreen},
  List: {title: 'List', component: ShoppingListScreen},
};
