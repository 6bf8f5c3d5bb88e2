import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface SessionState {
  /** Whose data the phone holds. It outlives an expired session, so that the cart waits for them. */
  userId: string | null;
  status: 'signed-out' | 'signed-in' | 'expired';
}

const initialState: SessionState = {userId: null, status: 'signed-out'};

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, {payload}: PayloadAction<string>): SessionState => ({
      userId: payload,
      status: 'signed-in',
    }),
    sessionExpired: (state): SessionState =>
      state.status === 'signed-in' ? {...state, status: 'expired'} : state,
    signedOut: () => initialState,
  },
});

export const {signedIn, sessionExpired, signedOut} = session.actions;
