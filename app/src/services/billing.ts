import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {getBalance, type InvoiceStatus, listInvoices} from '@supply/contract/billing';
import {call} from './api';
import {BY_CURSOR} from './paging';
import {savedQuery} from './saved-query';

const INVOICES_KEPT_OFFLINE = 50;

const balanceQuery = savedQuery(['orders', 'balance'], signal => call(getBalance, {}, signal));

export const useBalance = (enabled = true) => useQuery({...balanceQuery, enabled});

const STATUSES = {
  unpaid: ['open', 'overdue'],
  overdue: ['overdue'],
  paid: ['paid'],
} satisfies Record<string, InvoiceStatus[]>;

export type InvoiceView = keyof typeof STATUSES;
export const INVOICE_VIEWS = Object.keys(STATUSES) as InvoiceView[];

const fetchPage = (view: InvoiceView, signal: AbortSignal, cursor?: string) =>
  call(
    listInvoices,
    {query: {status: STATUSES[view], limit: INVOICES_KEPT_OFFLINE, cursor}},
    signal,
  );

export const firstInvoicesQuery = (view: InvoiceView) =>
  savedQuery(['invoices', view], signal => fetchPage(view, signal));

/** The first page is the phone's copy. Later ones load on request. */
export function useInvoices(view: InvoiceView) {
  const first = useQuery(firstInvoicesQuery(view));
  const later = useInfiniteQuery({
    ...BY_CURSOR,
    // Each refresh of the first page starts over, since it may move where the later ones begin.
    queryKey: ['later-invoices', view, first.dataUpdatedAt],
    initialPageParam: first.data?.nextCursor ?? undefined,
    queryFn: ({pageParam, signal}) => fetchPage(view, signal, pageParam),
    enabled: false,
  });
  const pages = first.data && [first.data, ...(later.data?.pages ?? [])];
  return {
    data: pages && {pages},
    error: first.error ?? later.error,
    dataUpdatedAt: first.dataUpdatedAt,
    refetch: first.refetch,
    hasNextPage: !!pages?.at(-1)?.nextCursor,
    isFetching: first.isFetching || later.isFetching,
    isFetchingNextPage: later.isFetching,
    isFetchNextPageError: later.isError,
    fetchNextPage: later.fetchNextPage,
  };
}
