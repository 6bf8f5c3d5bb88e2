import {QueryClient} from '@tanstack/react-query';
import {SECOND} from '@supply/contract/time';
import {isRefusal} from './api-error';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15 * SECOND,
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
      retry: (failures, error) => failures < 1 && !isRefusal(error),
    },
    // Otherwise an approval tapped offline would wait, and fire unseen on reconnect.
    mutations: {networkMode: 'always'},
  },
});
