import type {ImportKind} from '@supply/contract/imports';
import type {Kind} from '../kind';
import {addresses, companies, invoices} from './accounts';
import {prices, products, taxRates} from './catalog';
import {printers} from './printers';
import {stores, storeStock} from './stores';
import {users} from './users';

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
