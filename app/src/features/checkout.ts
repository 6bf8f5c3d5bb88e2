import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {OrderRequest, WantedLine} from '@supply/contract/checkout';
import type {Order, Payment} from '@supply/contract/orders';

/** What the buyer has chosen or typed. A field that is absent follows their defaults. */
export interface CheckoutDraft {
  shipToId?: string;
  poNumber?: string;
  costCenter?: string | null;
  payment?: Payment;
  collector?: OrderRequest['collector'];
  /** The most of each line to order at a store that lacks the rest, which stays in the cart. */
  part?: {storeId: string | null; limits: WantedLine[]};
}

export interface Submission {
  key: string;
  body: OrderRequest;
}

interface CheckoutState {
  draft: CheckoutDraft;
  /** Saved before it is sent and kept until the outcome is known, so that a retry cannot order twice. */
  unconfirmed: Submission | null;
}

const initialState: CheckoutState = {draft: {}, unconfirmed: null};

export const checkout = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    draftChanged: (state, {payload}: PayloadAction<CheckoutDraft>) =>
      void Object.assign(state.draft, payload),
    submissionStarted: (state, {payload}: PayloadAction<Submission>) => ({
      ...state,
      unconfirmed: payload,
    }),
    submissionRefused: state => ({...state, unconfirmed: null}),
    orderPlaced: (_state, _action: PayloadAction<{order: Order; cartVersion?: number | null}>) =>
      initialState,
  },
});

export const {draftChanged, submissionStarted, submissionRefused, orderPlaced} = checkout.actions;
