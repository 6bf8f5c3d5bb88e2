import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Keeps the phone's storage bounded however many ranges and printers are opened. */
const MAX_COPIES = 150;

interface Copy {
  data: unknown;
  savedAt: number;
}

/** The phone's copies of server replies, by query key, for opening at once and offline. */
export const copies = createSlice({
  name: 'copies',
  initialState: {} as Record<string, Copy>,
  reducers: {
    copySaved(state, {payload: {key, ...copy}}: PayloadAction<Copy & {key: string}>) {
      const newestFirst = Object.entries({...state, [key]: copy}).sort(
        ([, a], [, b]) => b.savedAt - a.savedAt,
      );
      return Object.fromEntries(newestFirst.slice(0, MAX_COPIES));
    },
  },
});

export const {copySaved} = copies.actions;
