import {keepPreviousData, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {getProduct} from '@supply/contract/products';
import {type SearchFilters, searchProducts} from '@supply/contract/search';
import {searchUsed} from '../features/searches';
import {store} from '../features/store';
import {call} from './api';
import {BY_CURSOR} from './paging';

/**
 * The last results stay until the next arrive, so each page carries the filters that it answers. A
 * reply is kept under its own filters and cannot replace a later one.
 */
export const useSearch = (filters: SearchFilters) =>
  useInfiniteQuery({
    queryKey: ['products', 'search', filters],
    queryFn: async ({pageParam: cursor, signal}) => ({
      ...(await call(searchProducts, {query: {...filters, cursor}}, signal)),
      filters,
    }),
    ...BY_CURSOR,
    placeholderData: keepPreviousData,
  });

/** For a search that the user submitted or acted on, not for each letter typed. */
export function rememberSearch(query: string | undefined) {
  if (query) {
    store.dispatch(searchUsed(query));
  }
}

export const useProduct = (sku: string) =>
  useQuery({
    queryKey: ['products', 'one', sku],
    queryFn: ({signal}) => call(getProduct, {params: {sku}}, signal),
  });
