import {combineSlices, createAction, type UnknownAction} from '@reduxjs/toolkit';
import {alerts} from './alerts';
import {appearance} from './appearance';
import {cart} from './cart';
import {checkout} from './checkout';
import {copies} from './copies';
import {lists} from './lists';
import {queue} from './queue';
import {searches} from './searches';
import {session, sessionExpired, signedIn, signedOut} from './session';

const SLICES = [
  appearance,
  session,
  cart,
  lists,
  queue,
  checkout,
  copies,
  searches,
  alerts,
] as const;
export const PERSISTED = SLICES.map(slice => slice.name);

const combined = combineSlices(...SLICES);
export type RootState = ReturnType<typeof combined>;

export const savedElsewhere = createAction<Partial<RootState>>('savedElsewhere');

/** What is left on the phone when its user changes or their session ends. */
function survivors(state: RootState, action: UnknownAction): Partial<RootState> {
  const ofTheDevice = {appearance: state.appearance};
  if (
    signedOut.match(action) ||
    (signedIn.match(action) && action.payload !== state.session.userId)
  ) {
    return ofTheDevice;
  }
  if (sessionExpired.match(action)) {
    return {
      ...ofTheDevice,
      session: state.session,
      cart: state.cart,
      queue: state.queue,
      checkout: state.checkout,
    };
  }
  return state;
}

export const rootReducer = (state: RootState | undefined, action: UnknownAction) =>
  savedElsewhere.match(action)
    ? combined({...state, ...action.payload}, action)
    : combined(state && survivors(state, action), action);
