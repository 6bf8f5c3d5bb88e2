import {z} from 'zod';
import {done, id, idParams, requiredText, sku, storeId, text, timestamp} from './fields';
import {MAX_CART_LINES} from './limits';
import {orderStatus} from './order-states';
import {route} from './route';

export const REMIND_UNCOLLECTED_DAYS = 2;
export const RESHELVE_AFTER_DAYS = 5;

/** What store staff see of an order: no prices and no pickup code. */
const counterOrder = z.object({
  id: z.string(),
  number: z.string(),
  status: orderStatus,
  buyerName: z.string(),
  companyName: z.string(),
  collectorName: z.string().nullable(),
  lines: z.array(z.object({sku: z.string(), name: z.string(), uom: z.string(), qty: z.int()})),
  readyBy: timestamp.nullable(),
  isLate: z.boolean(),
  mayReshelve: z.boolean(),
});
export type CounterOrder = z.infer<typeof counterOrder>;

export const getCounter = route({
  method: 'GET',
  path: '/counter/orders',
  summary: "A store's open pickup orders by deadline, and those cancelled in the last day",
  access: 'store',
  query: z.object({storeId: storeId.optional()}),
  reply: z.object({
    store: z.object({name: z.string(), timeZone: z.string()}),
    items: z.array(counterOrder),
  }),
});

const counterAction = {
  method: 'POST',
  access: 'store',
  params: idParams,
  reply: counterOrder,
} as const;

export const markOrderReady = route({
  ...counterAction,
  path: '/operator/orders/:id/ready',
  summary: "The store's confirmation that the order is at the counter",
});

export const reportCannotFill = route({
  ...counterAction,
  path: '/operator/orders/:id/cannot-fill',
  summary: 'Cancel an order that the store cannot fill, naming the short lines',
  body: z.object({skus: z.array(sku).min(1, 'Name the lines that are short.').max(MAX_CART_LINES)}),
});

export const handOverOrder = route({
  ...counterAction,
  path: '/operator/orders/:id/handover',
  summary: 'Hand the order over against its pickup code',
  body: z.object({pickupCode: requiredText(40, 'Type or scan the pickup code.')}),
});

export const reshelveOrder = route({
  ...counterAction,
  path: '/operator/orders/:id/reshelve',
  summary: `Cancel an order that nobody collected in ${RESHELVE_AFTER_DAYS} days and restock it`,
});

const storeKey = z.object({id: z.string(), label: z.string(), createdAt: timestamp});
const storeKeys = {
  path: '/operator/stores/:id/keys',
  access: 'operator',
  params: z.object({id: storeId}),
} as const;

export const createStoreKey = route({
  ...storeKeys,
  method: 'POST',
  summary: "Issue a key for one store's counter page. The key is shown only here",
  body: z.object({label: text(100).default('')}),
  reply: storeKey.extend({key: z.string(), url: z.string()}),
});

export const listStoreKeys = route({
  ...storeKeys,
  method: 'GET',
  summary: "A store's keys",
  reply: z.object({items: z.array(storeKey)}),
});

export const revokeStoreKey = route({
  method: 'DELETE',
  path: '/operator/stores/:id/keys/:keyId',
  summary: 'Revoke a key',
  access: 'operator',
  params: z.object({id: storeId, keyId: id}),
  reply: done,
});
