import {keepPreviousData, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {getProduct} from '@supply/contract/products';
import {type SearchFilters, searchProducts} from '@supply/contract/search';
import {call} from './api';
import {BY_CURSOR} from './paging';

export const useSearch = (filters: SearchFilters) =>
  useInfiniteQuery({
    queryKey: ['products', 'search', filters],
    queryFn: ({pageParam: cursor, signal}) =>
      call(searchProducts, {query: {...filters, cursor}}, signal),
    ...BY_CURSOR,
    placeholderData: keepPreviousData,
  });

export const useProduct = (sku: string) =>
  useQuery({
    queryKey: ['products', 'one', sku],
    queryFn: ({signal}) => call(getProduct, {params: {sku}}, signal),
  });
