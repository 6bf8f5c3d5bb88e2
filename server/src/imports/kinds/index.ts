import type {ImportKind} from '@supply/contract/imports';
import type {Kind} from '../kind';
import {addresses, companies, invoices, users} from './accounts';
import {prices, printers, products, taxRates} from './catalog';
import {stores, storeStock} from './stores';

export const KINDS: Record<ImportKind, Kind> = {
  'tax-rates': taxRates,
  products,
  printers,
  stores,
  'store-stock': storeStock,
  companies,
  addresses,
  users,
  prices,
  invoices,
};
