import {queryOptions, skipToken, useQueries, useQuery} from '@tanstack/react-query';
import type {WantedLine} from '@supply/contract/checkout';
import type {Availability} from '@supply/contract/full-set';
import type {Product} from '@supply/contract/products';
import {checkAvailability, getStore, listStores} from '@supply/contract/stores';
import {MINUTE} from '@supply/contract/time';
import {selectCart} from '../features/cart';
import {useAppSelector} from '../features/store';
import {call} from './api';
import {savedQuery} from './saved-query';
import {fetchStock} from './store-stock';

const RARELY_CHANGES = {staleTime: 5 * MINUTE, refetchOnWindowFocus: true};
/** A promise ages with the clock, and stock with other people's orders. */
const KEPT_FRESH = {refetchInterval: MINUTE};

export const useStores = () =>
  useQuery({
    queryKey: ['stores', 'all'],
    queryFn: async ({signal}) => (await call(listStores, {query: {}}, signal)).items,
    ...RARELY_CHANGES,
  });

/** Opens offline once it has been seen. */
export const useStore = (id: string | null | undefined) =>
  useQuery({
    ...savedQuery(['stores', 'one', id], signal =>
      call(getStore, {params: {id: id ?? ''}}, signal),
    ),
    ...RARELY_CHANGES,
    enabled: !!id,
  });

export const useMyStoreId = () => useAppSelector(state => selectCart(state).storeId);

/** "My store", once one is chosen and known, and for as long as it takes orders. */
export function useMyStore() {
  const store = useStore(useMyStoreId()).data;
  return store?.retired ? undefined : store;
}

/** Where a postal code is. The phone measures the distances from there. */
export const usePostalOrigin = (postal: string | undefined) =>
  useQuery({
    queryKey: ['stores', 'postal', postal],
    queryFn: postal
      ? async ({signal}) => (await call(listStores, {query: {postal, limit: 1}}, signal)).origin
      : skipToken,
    ...RARELY_CHANGES,
  });

export function useStoreAvailability(wanted: readonly WantedLine[]) {
  const lines = wanted.map(({sku, qty}) => ({sku, qty}));
  return useQuery({
    queryKey: ['orders', 'availability', lines],
    queryFn: ({signal}) => call(checkAvailability, {body: {lines}}, signal),
    staleTime: 0,
    ...KEPT_FRESH,
  });
}

const stockQuery = (storeId: string | null, sku: string) =>
  queryOptions({
    queryKey: ['orders', 'store-stock', storeId, sku],
    queryFn: storeId ? () => fetchStock(storeId, sku) : skipToken,
    ...KEPT_FRESH,
  });

/** How many of a product my store can sell, and by when. Idle while no store is chosen. */
export const useMyStoreStock = (sku: string) => useQuery(stockQuery(useMyStoreId(), sku));

export const useIsPickup = () =>
  useAppSelector(state => selectCart(state).fulfillment === 'pickup');

/** Where these products can be had. */
export function useAvailability(products: Product[]): Availability {
  const storeId = useMyStoreId();
  const isPickup = useIsPickup();
  const skus = storeId ? [...new Set(products.map(product => product.sku))] : [];
  const atStore = useQueries({
    queries: skus.map(sku => stockQuery(storeId, sku)),
    combine: stocks => stocks.map(({data}) => !!data?.readyBy && data.qty > 0),
  });
  const isAtStore = ({sku}: Product) => !!atStore[skus.indexOf(sku)];
  return {
    canBuy: product => product.inStock || isAtStore(product),
    suitsCart: product => (isPickup ? isAtStore(product) : product.inStock),
  };
}

export const useCanBuy = (product: Product) => useAvailability([product]).canBuy(product);
