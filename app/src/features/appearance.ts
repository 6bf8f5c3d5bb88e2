import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Scheme} from '../theme/tokens';

export type ThemeChoice = Scheme | 'system';

export const appearance = createSlice({
  name: 'appearance',
  initialState: {theme: 'system' as ThemeChoice},
  reducers: {themeChosen: (_state, {payload}: PayloadAction<ThemeChoice>) => ({theme: payload})},
});

export const {themeChosen} = appearance.actions;
