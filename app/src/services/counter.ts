import {useMutation, useQuery} from '@tanstack/react-query';
import {
  getCounter,
  handOverOrder,
  markOrderReady,
  reportCannotFill,
  reshelveOrder,
} from '@supply/contract/counter';
import {SECOND} from '@supply/contract/time';
import {send} from './http';
import {queryClient} from './query-client';

export const useCounter = (bearer: string) =>
  useQuery({
    queryKey: ['counter', bearer],
    queryFn: ({signal}) => send(getCounter, {query: {}}, {bearer, signal}),
    refetchInterval: 15 * SECOND,
    refetchIntervalInBackground: true,
    networkMode: 'always',
    retry: false,
  });

export type CounterAction =
  | {kind: 'ready' | 'reshelve'}
  | {kind: 'cannotFill'; skus: string[]}
  | {kind: 'handOver'; pickupCode: string};

function act(bearer: string, params: {id: string}, action: CounterAction) {
  switch (action.kind) {
    case 'ready':
      return send(markOrderReady, {params}, {bearer});
    case 'reshelve':
      return send(reshelveOrder, {params}, {bearer});
    case 'cannotFill':
      return send(reportCannotFill, {params, body: {skus: action.skus}}, {bearer});
    case 'handOver':
      return send(handOverOrder, {params, body: {pickupCode: action.pickupCode}}, {bearer});
  }
}

export const useCounterAction = (bearer: string, id: string) =>
  useMutation({
    mutationFn: (action: CounterAction) => act(bearer, {id}, action),
    onSettled: () => void queryClient.invalidateQueries({queryKey: ['counter']}),
  });
