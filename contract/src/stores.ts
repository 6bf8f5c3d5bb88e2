import {z} from 'zod';
import {distinctLines, wantedLine} from './checkout';
import {pageOf, pageQuery, queryList, requiredText, sku, storeId, timestamp} from './fields';
import {formatPlace} from './profile';
import {route} from './route';
import {storeSchedule} from './store-hours';

export const MAX_POSTAL_LENGTH = 20;
/** As many as a repeated query parameter takes. */
export const MAX_SKUS_PER_STOCK_CHECK = 50;

const point = z.object({lat: z.number(), lng: z.number()});

export const store = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  region: z.string(),
  postal: z.string(),
  phone: z.string().nullable(),
  ...point.shape,
  /** The week in words. */
  hours: z.string(),
  ...storeSchedule.shape,
  /** No longer takes orders. Lists leave it out; its orders can still look it up. */
  retired: z.boolean(),
});
export type Store = z.infer<typeof store>;

export const formatStoreAddress = (each: Store) => formatPlace({...each, line1: each.address});

export const listStores = route({
  method: 'GET',
  path: '/stores',
  summary: 'Stores nearest to a postal code, in pages, or without one every store in one reply',
  access: 'user',
  query: pageQuery.extend({
    postal: requiredText(MAX_POSTAL_LENGTH, 'Enter a ZIP or postal code.').optional(),
  }),
  reply: pageOf(store).extend({
    /** Where the postal code is. */
    origin: point.extend({label: z.string()}).optional(),
  }),
});

const oneStore = {method: 'GET', access: 'user', params: z.object({id: storeId})} as const;

export const getStore = route({
  ...oneStore,
  path: '/stores/:id',
  summary: 'One store with its address and hours',
  reply: store,
});

/** When an order that became submitted at `checkedAt` would be ready; null if the store takes none. */
const readyBy = timestamp.nullable();

export const getStoreStock = route({
  ...oneStore,
  path: '/stores/:id/stock',
  summary: 'How many of each SKU a store can sell now, and its ready-by time',
  query: z.object({sku: queryList(sku)}),
  reply: z.object({checkedAt: timestamp, readyBy, pickupSkus: z.record(z.string(), z.int())}),
});

const storeAvailability = z.object({
  storeId: z.string(),
  readyBy,
  /** The units that the store is short of, for each line in the request's order. */
  lacks: z.array(z.number()),
});
export type StoreAvailability = z.infer<typeof storeAvailability>;

export const checkAvailability = route({
  method: 'POST',
  path: '/stores/availability',
  summary: 'What each store lacks of some lines, and its ready-by time',
  access: 'user',
  body: z.object({lines: distinctLines(wantedLine)}),
  reply: pageOf(storeAvailability).extend({checkedAt: timestamp}),
});
