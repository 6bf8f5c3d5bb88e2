import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {hashKey} from '@tanstack/react-query';

/** Characters of JSON. Android cannot read back a stored value of more than 2 MB. */
const MAX_TOTAL_SIZE = 1_000_000;

/** What must be readable offline. Other copies make way for these, the oldest first. */
const KEPT_FIRST = [
  ['profile'],
  ['orders', 'recent'],
  ['orders', 'open-pickups'],
  ['orders', 'printers'],
].map(hashKey);

interface Copy {
  data: unknown;
  savedAt: number;
}

type Entry = [key: string, copy: Copy & {size: number}];

const byWorth = ([keyA, a]: Entry, [keyB, b]: Entry) =>
  Number(KEPT_FIRST.includes(keyB)) - Number(KEPT_FIRST.includes(keyA)) || b.savedAt - a.savedAt;

/** The phone's copies of server replies, by query key, for opening at once and offline. */
export const copies = createSlice({
  name: 'copies',
  initialState: {} as Record<string, Entry[1]>,
  reducers: {
    copySaved(state, {payload}: PayloadAction<Copy & {key: string}>) {
      const {key, ...copy} = payload;
      state[key] = {...copy, size: JSON.stringify(payload).length};
      let room = MAX_TOTAL_SIZE;
      for (const [each, {size}] of Object.entries(state).sort(byWorth)) {
        if (size > room) {
          delete state[each];
        } else {
          room -= size;
        }
      }
    },
  },
});

export const {copySaved} = copies.actions;
