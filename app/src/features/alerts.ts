import {createSlice} from '@reduxjs/toolkit';

export const alerts = createSlice({name: 'alerts', initialState: {}, reducers: {}});
