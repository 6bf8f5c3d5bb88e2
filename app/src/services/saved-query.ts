import {hashKey, type QueryKey, queryOptions} from '@tanstack/react-query';
import {copySaved} from '../features/copies';
import {store} from '../features/store';

/**
 * Options for a query that opens at once from the phone's copy, also after a cold start offline, and
 * refreshes behind. Its `dataUpdatedAt` says how old the data is.
 */
export function savedQuery<Data>(
  queryKey: QueryKey,
  fetch: (signal: AbortSignal) => Promise<Data>,
) {
  const key = hashKey(queryKey);
  const copy = () => store.getState().copies[key];
  return queryOptions({
    queryKey,
    async queryFn({signal}) {
      const {session} = store.getState();
      const data = await fetch(signal);
      // A reply that lands after sign-out must not be left on the phone.
      if (store.getState().session === session) {
        store.dispatch(copySaved({key, data, savedAt: Date.now()}));
      }
      return data;
    },
    initialData: () => copy()?.data as Data | undefined,
    initialDataUpdatedAt: () => copy()?.savedAt,
    // A copy may be seconds old and still miss a change, so only this run's data counts as fresh.
    refetchOnMount: query => (query.state.dataUpdateCount === 0 ? 'always' : true),
  });
}
