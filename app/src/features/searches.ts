import {createSlice} from '@reduxjs/toolkit';

export const searches = createSlice({name: 'searches', initialState: [] as string[], reducers: {}});
