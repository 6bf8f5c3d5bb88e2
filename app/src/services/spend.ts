import {queryOptions, useQuery} from '@tanstack/react-query';
import type {Role} from '@supply/contract/roles';
import {
  type DateRange,
  getPersonSpend,
  getSpend,
  listTopItems,
  type SpendPeriod,
} from '@supply/contract/spend';
import {call} from './api';
import {savedQuery} from './saved-query';

export type Period = SpendPeriod | DateRange;

/**
 * Named periods are saved under their name, so that they still open offline on a later day. The role
 * is in the key because it decides whose orders count.
 */
function periodQuery<Data>(
  name: string,
  role: Role,
  period: Period,
  fetch: (query: {period: SpendPeriod} | DateRange, signal: AbortSignal) => Promise<Data>,
) {
  const queryKey: readonly unknown[] = ['orders', name, role, period];
  return typeof period === 'string'
    ? savedQuery(queryKey, signal => fetch({period}, signal))
    : queryOptions({queryKey, queryFn: ({signal}) => fetch(period, signal)});
}

export const spendQuery = (role: Role, period: Period) =>
  periodQuery('spend', role, period, (query, signal) => call(getSpend, {query}, signal));

export const topItemsQuery = (role: Role, period: Period) =>
  periodQuery('top-items', role, period, (query, signal) => call(listTopItems, {query}, signal));

export const useSpend = (role: Role, period: Period) => useQuery(spendQuery(role, period));

export const useTopItems = (role: Role, period: Period) => useQuery(topItemsQuery(role, period));

export const usePersonSpend = (id: string) =>
  useQuery({
    queryKey: ['orders', 'person-spend', id],
    queryFn: ({signal}) => call(getPersonSpend, {params: {id}}, signal),
  });
