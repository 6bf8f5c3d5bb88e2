import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as uuid} from 'uuid';
import type {Change, Edit, syncEdits} from '@supply/contract/edits';
import type {Product} from '@supply/contract/products';
import type {RouteReply} from '@supply/contract/route';

/** `product` stays on the phone, to show a new line before the server has answered. */
export type QueuedEdit = Edit & {product?: Product};

export const queue = createSlice({
  name: 'queue',
  initialState: [] as QueuedEdit[],
  reducers: {
    editQueued: {
      prepare: (change: Change, product?: Product) => ({
        payload: {id: uuid(), at: Date.now(), change, product},
      }),
      reducer: (edits, {payload}: PayloadAction<QueuedEdit>) => void edits.push(payload),
    },
    /** The server has dealt with these edits; `reply` is what it holds now. */
    editsSynced: (
      edits,
      {payload}: PayloadAction<{ids: string[]; reply: RouteReply<typeof syncEdits>}>,
    ) => (payload.ids.length > 0 ? edits.filter(edit => !payload.ids.includes(edit.id)) : edits),
  },
});

export const {editQueued, editsSynced} = queue.actions;
