import {useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import type {OrderStatus} from '@supply/contract/order-states';
import {
  approveOrder,
  cancelOrder,
  type Collector,
  getOrder,
  listApprovals,
  listOrders,
  type Order,
  type OrderFilters,
  rejectOrder,
  setCollector,
} from '@supply/contract/orders';
import {call} from './api';
import {BY_CURSOR} from './paging';
import {queryClient} from './query-client';
import {savedQuery} from './saved-query';

const ORDERS_KEPT_OFFLINE = 20;

/** Every query that an order's change can outdate has a key that starts with `orders`. */
export const refreshOrders = () => queryClient.invalidateQueries({queryKey: ['orders']});

const orderKey = (id: string) => ['orders', 'one', id];

export function orderChanged(order: Order) {
  queryClient.setQueryData(orderKey(order.id), order);
  void refreshOrders();
}

const recentOrdersQuery = savedQuery(['orders', 'recent'], async signal => {
  const {items} = await call(listOrders, {query: {limit: ORDERS_KEPT_OFFLINE}}, signal);
  return items;
});

export const useRecentOrders = () => useQuery(recentOrdersQuery);

const openPickupsQuery = savedQuery(['orders', 'open-pickups'], async signal => {
  const status: OrderStatus[] = ['pending_approval', 'submitted', 'ready_for_pickup'];
  return (await call(listOrders, {query: {fulfillment: 'pickup', status}}, signal)).items;
});

/** Saved apart from the recent orders, so that a pass opens offline however many orders came after it. */
export const useOpenPickups = () => useQuery(openPickupsQuery);

export const useOrders = (filters: OrderFilters) =>
  useInfiniteQuery({
    queryKey: ['orders', 'list', filters],
    queryFn: ({pageParam: cursor, signal}) =>
      call(listOrders, {query: {...filters, cursor}}, signal),
    ...BY_CURSOR,
  });

export function useOrder(id: string) {
  const saved = [...(useOpenPickups().data ?? []), ...(useRecentOrders().data ?? [])];
  return useQuery({
    queryKey: orderKey(id),
    queryFn: ({signal}) => call(getOrder, {params: {id}}, signal),
    initialData: () => saved.find(order => order.id === id),
    staleTime: 0,
  });
}

export const useApprovals = (enabled = true) =>
  useInfiniteQuery({
    queryKey: ['orders', 'approvals'],
    queryFn: ({pageParam: cursor, signal}) => call(listApprovals, {query: {cursor}}, signal),
    ...BY_CURSOR,
    enabled,
  });

/** A failure usually means that someone else acted first, so it refreshes too. */
const ON_OUTCOME = {onSuccess: orderChanged, onError: () => void refreshOrders()};

export const useApprove = (id: string) =>
  useMutation({mutationFn: () => call(approveOrder, {params: {id}}), ...ON_OUTCOME});

export const useReject = (id: string) =>
  useMutation({
    mutationFn: (reason: string) => call(rejectOrder, {params: {id}, body: {reason}}),
    ...ON_OUTCOME,
  });

export const useCancel = (id: string) =>
  useMutation({mutationFn: () => call(cancelOrder, {params: {id}}), ...ON_OUTCOME});

export const changeCollector = async (id: string, collector: Collector | null) =>
  orderChanged(await call(setCollector, {params: {id}, body: {collector}}));
