import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as uuid} from 'uuid';
import type {Change, Edit, syncEdits} from '@supply/contract/edits';
import type {Product} from '@supply/contract/products';
import type {RouteReply} from '@supply/contract/route';

/** `product` stays on the phone, to show a new line before the server has answered. */
type NewEdit = Edit & {product?: Product};
/** `position` orders the saved edits, which the phone's clock cannot be trusted to do. */
export type QueuedEdit = NewEdit & {position: number};

interface Synced {
  ids: string[];
  reply: RouteReply<typeof syncEdits>;
  /** The lists that the reply speaks for. Absent when it speaks for all. */
  listIds?: string[];
}

export const queue = createSlice({
  name: 'queue',
  initialState: [] as QueuedEdit[],
  reducers: {
    editQueued: {
      prepare: (change: Change, product?: Product) => ({
        payload: {id: uuid(), at: Date.now(), change, product},
      }),
      reducer: (edits, {payload}: PayloadAction<NewEdit>) =>
        void edits.push({...payload, position: (edits.at(-1)?.position ?? 0) + 1}),
    },
    /** The server has dealt with these edits; `reply` is what it holds now. */
    editsSynced: (edits, {payload}: PayloadAction<Synced>) =>
      payload.ids.length > 0 ? edits.filter(edit => !payload.ids.includes(edit.id)) : edits,
  },
});

export const {editQueued, editsSynced} = queue.actions;
