import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {replaceEqualDeep} from '@tanstack/react-query';
import {shallowEqual} from 'react-redux';
import type {ChangeOf} from '@supply/contract/edits';
import type {ListItem, ShoppingList} from '@supply/contract/lists';
import type {Product} from '@supply/contract/products';
import {editsSynced, type QueuedEdit} from './queue';

const byId = (all: ShoppingList[]) => Object.fromEntries(all.map(list => [list.id, list]));

const initialState = {byId: byId([]), isLoaded: false};

/** The lists as the server last gave them. Screens show `selectLists`, which adds the queued edits. */
export const lists = createSlice({
  name: 'lists',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(editsSynced, (draft, {payload: {reply, listIds}}) => {
      const saved = original(draft) ?? initialState;
      const untouched = Object.values(saved.byId).filter(({id}) => listIds?.includes(id) === false);
      return replaceEqualDeep(saved, {
        byId: byId([...untouched, ...reply.lists]),
        isLoaded: saved.isLoaded || !listIds,
      });
    }),
});

function withItem(items: ListItem[], change: ChangeOf<'list.item'>, shown?: Product) {
  const {listId, sku, qty} = change;
  const before = items.find(item => item.sku === sku);
  const product = before?.product ?? shown;
  if (qty === 0 || !product) {
    return items.filter(item => item !== before);
  }
  const after = {listId, sku, qty, note: (change.note ?? before?.note) || null, product};
  return before ? items.map(item => (item === before ? after : item)) : [...items, after];
}

function withEdits(saved: Record<string, ShoppingList>, edits: QueuedEdit[], ownerId: string) {
  const all = new Map(Object.entries(saved));
  for (const {change, at, product} of edits) {
    if (!('listId' in change)) {
      continue;
    }
    const {listId: id} = change;
    const list = all.get(id);
    const updatedAt = new Date(at).toISOString();
    if (change.kind === 'list.create') {
      all.set(
        id,
        list ?? {id, ownerId, scope: change.scope, name: change.name, updatedAt, items: []},
      );
    } else if (change.kind === 'list.delete') {
      all.delete(id);
    } else if (list && change.kind === 'list.rename') {
      all.set(id, {...list, updatedAt, name: change.name});
    } else if (list && change.kind === 'list.item') {
      all.set(id, {...list, updatedAt, items: withItem(list.items, change, product)});
    }
  }
  return [...all.values()].sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id));
}

interface State {
  lists: typeof initialState;
  queue: QueuedEdit[];
  session: {userId: string | null};
}

const selectListEdits = createSelector(
  [(state: State) => state.queue],
  edits => edits.filter(({change}) => 'listId' in change),
  // So that a cart edit does not redraw the lists.
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectLists = createSelector(
  [
    (state: State) => state.lists.byId,
    selectListEdits,
    (state: State) => state.session.userId ?? '',
  ],
  withEdits,
);
