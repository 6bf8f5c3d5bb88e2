import {keepPreviousData, useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import {
  getPrinter,
  listCartridges,
  listPrinterBrands,
  listPrinters,
  type PrinterFilters,
} from '@supply/contract/printers';
import type {Product} from '@supply/contract/products';
import type {RouteReply} from '@supply/contract/route';
import {
  createSavedPrinter,
  deleteSavedPrinter,
  listSavedPrinters,
  type NewSavedPrinter,
  type PrinterSettings,
  updateSavedPrinter,
} from '@supply/contract/saved-printers';
import {useIsOnline} from '../context/connectivity';
import {editQueued} from '../features/queue';
import {store} from '../features/store';
import {call} from './api';
import {addToCart} from './cart';
import {BY_CURSOR} from './paging';
import {queryClient} from './query-client';
import {savedQuery} from './saved-query';

/** The last results stay in view while the next load. Offline they would stay for good. */
const useLastResults = () => (useIsOnline() ? keepPreviousData : undefined);

export const usePrinterBrands = () =>
  useQuery({
    queryKey: ['printers', 'brands'],
    queryFn: async ({signal}) => (await call(listPrinterBrands, {}, signal)).items,
  });

export const useModelSearch = (filters: PrinterFilters) =>
  useInfiniteQuery({
    queryKey: ['printers', 'models', filters],
    queryFn: ({pageParam: cursor, signal}) =>
      call(listPrinters, {query: {...filters, cursor}}, signal),
    ...BY_CURSOR,
    placeholderData: useLastResults(),
  });

export const useCartridgeSearch = (q: string) =>
  useInfiniteQuery({
    queryKey: ['printers', 'cartridges', q],
    queryFn: ({pageParam: cursor, signal}) => call(listCartridges, {query: {q, cursor}}, signal),
    ...BY_CURSOR,
    placeholderData: useLastResults(),
  });

export const usePrinter = (id: string) =>
  useQuery({
    queryKey: ['printers', 'one', id],
    queryFn: ({signal}) => call(getPrinter, {params: {id}}, signal),
  });

/** Under `orders`, because a new order changes what was last ordered. */
const savedPrintersQuery = savedQuery(['orders', 'printers'], signal =>
  call(listSavedPrinters, {}, signal),
);

/** The user's own come first. */
const withModels = ({items, models}: RouteReply<typeof listSavedPrinters>) =>
  items
    .flatMap(saved => {
      const model = models.find(({id}) => id === saved.printerId);
      return model ? {...saved, model} : [];
    })
    .sort((a, b) => Number(a.shared) - Number(b.shared));

export type KnownPrinter = ReturnType<typeof withModels>[number];

/** The user's and the company's printers with their supplies, also offline. */
export const useSavedPrinters = () => useQuery({...savedPrintersQuery, select: withModels});

/** A scanned label may name a printer newer than the phone's copy, so this always asks again. */
export function useSavedPrinter(id: string) {
  const query = useQuery({...savedPrintersQuery, select: withModels, refetchOnMount: 'always'});
  return {query, printer: query.data?.find(printer => printer.id === id)};
}

const ON_CHANGE = {
  onSuccess: () => queryClient.invalidateQueries({queryKey: savedPrintersQuery.queryKey}),
};

export const useSavePrinter = () =>
  useMutation({
    mutationFn: (body: NewSavedPrinter) => call(createSavedPrinter, {body}),
    ...ON_CHANGE,
  });

export const useChangePrinter = (id: string) =>
  useMutation({
    mutationFn: (body: PrinterSettings) => call(updateSavedPrinter, {params: {id}, body}),
    ...ON_CHANGE,
  });

export const useRemovePrinter = () =>
  useMutation({
    mutationFn: (id: string) => call(deleteSavedPrinter, {params: {id}}),
    ...ON_CHANGE,
  });

/** Notes which saved printer a cart line is for. */
export function pickFor(savedPrinterId: string | undefined, {sku}: Product) {
  if (savedPrinterId) {
    store.dispatch(editQueued({kind: 'printer.pick', savedPrinterId, sku}));
  }
}

/** Adds one of each. False if the cart filled up. */
export const addSupplies = (products: Product[], savedPrinterId?: string) =>
  products.every(product => {
    const isAdded = addToCart(product);
    if (isAdded) {
      pickFor(savedPrinterId, product);
    }
    return isAdded;
  });
