import {skipToken, useQuery} from '@tanstack/react-query';
import type {WantedLine} from '@supply/contract/checkout';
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

export function useAvailability(wanted: readonly WantedLine[]) {
  const lines = wanted.map(({sku, qty}) => ({sku, qty}));
  return useQuery({
    queryKey: ['orders', 'availability', lines],
    queryFn: ({signal}) => call(checkAvailability, {body: {lines}}, signal),
    staleTime: 0,
    ...KEPT_FRESH,
  });
}

/** How many of a product my store can sell, and by when. Idle while no store is chosen. */
export function useMyStoreStock(sku: string) {
  const storeId = useMyStoreId();
  return useQuery({
    queryKey: ['orders', 'store-stock', storeId, sku],
    queryFn: storeId ? () => fetchStock(storeId, sku) : skipToken,
    ...KEPT_FRESH,
  });
}

/** Whether the product can be added to the cart: the warehouse has it, or my store does. */
export function useCanBuy(product: Product) {
  const stock = useMyStoreStock(product.sku).data;
  return product.inStock || (!!stock?.readyBy && stock.qty > 0);
}
