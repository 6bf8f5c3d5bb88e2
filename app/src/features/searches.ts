import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const MAX_RECENT = 8;

/** Recent searches, newest first. */
export const searches = createSlice({
  name: 'searches',
  initialState: [] as string[],
  reducers: {
    searchUsed: (recent, {payload: query}: PayloadAction<string>) =>
      [query, ...recent.filter(old => old.toLowerCase() !== query.toLowerCase())].slice(
        0,
        MAX_RECENT,
      ),
    searchesCleared: () => [],
  },
});

export const {searchUsed, searchesCleared} = searches.actions;
