import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const alerts = createSlice({
  name: 'alerts',
  /** The newest notifications at the last poll; null until this user's first. */
  initialState: {seenIds: null as string[] | null},
  reducers: {inboxPolled: (_state, {payload}: PayloadAction<string[]>) => ({seenIds: payload})},
});

export const {inboxPolled} = alerts.actions;
