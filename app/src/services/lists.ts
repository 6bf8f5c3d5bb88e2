import {v4 as uuid} from 'uuid';
import {
  type ListScope,
  mayEditList,
  problemAddingItem,
  problemAddingList,
  type ShoppingList,
} from '@supply/contract/lists';
import type {Product} from '@supply/contract/products';
import {selectLists} from '../features/lists';
import {editQueued} from '../features/queue';
import {store, useAppSelector} from '../features/store';
import {useProfile} from './profile';

export const useLists = () => useAppSelector(selectLists);

/** False until the server has first answered, when an empty phone does not mean that there are none. */
export const useAreListsLoaded = () => useAppSelector(state => state.lists.isLoaded);

export function useMayEditList() {
  const user = useProfile().data?.user ?? {role: 'buyer'};
  return (list: {scope: ListScope}) => mayEditList(user, list);
}

const listsIn = (scope: ListScope) =>
  selectLists(store.getState()).filter(list => list.scope === scope);

export const problemCreating = (scope: ListScope) =>
  problemAddingList(scope, listsIn(scope).length);

export function problemAddingTo({scope, items}: ShoppingList) {
  const inScope = listsIn(scope).reduce((sum, list) => sum + list.items.length, 0);
  return problemAddingItem(scope, {inList: items.length, inScope});
}

/** Returns the new list's id. Like every list edit, it shows at once and syncs later. */
export function createList(name: string, scope: ListScope) {
  const listId = uuid();
  store.dispatch(editQueued({kind: 'list.create', listId, scope, name}));
  return listId;
}

export function renameList(listId: string, name: string) {
  store.dispatch(editQueued({kind: 'list.rename', listId, name}));
}

export function deleteList(listId: string) {
  store.dispatch(editQueued({kind: 'list.delete', listId}));
}

/** 0 removes the item. Without `note`, it keeps the one it has. */
export function setListItem(listId: string, product: Product, qty: number, note?: string) {
  store.dispatch(editQueued({kind: 'list.item', listId, sku: product.sku, qty, note}, product));
}
