import {useMutation, useQuery} from '@tanstack/react-query';
import {v4 as uuid} from 'uuid';
import {
  getQuote,
  type OrderRequest,
  type Quote,
  type QuoteRequest,
  submitOrder,
} from '@supply/contract/checkout';
import {SECOND} from '@supply/contract/time';
import {orderPlaced, submissionRefused, submissionStarted} from '../features/checkout';
import {persistor, store, useAppSelector} from '../features/store';
import {syncNow} from '../sync/sync';
import {call} from './api';
import {isRefusal} from './api-error';
import {orderChanged} from './orders';
import {refreshProfile} from './profile';
import {queryClient} from './query-client';

/** Waits for the queue to drain, so that what is quoted is the cart that the server holds. */
export function useQuote(request: QuoteRequest, enabled = true) {
  const isSynced = useAppSelector(state => state.queue.length === 0);
  const place = request.storeId ?? 'warehouse';
  const query = useQuery<Quote>({
    queryKey: ['quote', place, request],
    queryFn: ({signal}) => call(getQuote, {body: request}, signal),
    enabled: enabled && isSynced && request.lines.length > 0,
    // Another place's shortages and promise must not show under this one's name.
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === place ? last : undefined),
    // A pickup promise moves with the clock.
    refetchInterval: request.fulfillment === 'pickup' && 30 * SECOND,
    staleTime: 0,
  });
  return {query, isCurrent: isSynced && query.isSuccess && !query.isPlaceholderData};
}

export const refreshQuotes = () => queryClient.invalidateQueries({queryKey: ['quote']});

/** While an earlier submission's outcome is unknown, that one is sent again instead of `body`. */
async function submit(body: OrderRequest) {
  const submission = store.getState().checkout.unconfirmed ?? {key: uuid(), body};
  store.dispatch(submissionStarted(submission));
  await persistor.flush();
  try {
    const order = await call(submitOrder, {
      headers: {'idempotency-key': submission.key},
      body: submission.body,
    });
    store.dispatch(orderPlaced({order, cartVersion: submission.body.cartVersion}));
    orderChanged(order);
    void syncNow();
    return order;
  } catch (error) {
    if (isRefusal(error)) {
      store.dispatch(submissionRefused());
      await syncNow();
      await Promise.all([refreshQuotes(), refreshProfile()]);
    }
    throw error;
  }
}

export const useSubmitOrder = () => useMutation({mutationKey: ['submit'], mutationFn: submit});
