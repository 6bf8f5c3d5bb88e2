import {z} from 'zod';
import {fulfillment} from './cart';
import {
  cents,
  day,
  email,
  id,
  idParams,
  pageOf,
  pageQuery,
  queryFlag,
  queryList,
  requiredText,
  sku,
  text,
  timestamp,
} from './fields';
import {MAX_REASON_LENGTH} from './limits';
import {orderStatus} from './order-states';
import {place} from './profile';
import {route} from './route';
import {shipment} from './shipments';

export const payment = z.enum(['account', 'card']);
export type Payment = z.infer<typeof payment>;

/** An order's own copy of a product, which later imports leave alone. */
export const orderLine = z.object({
  sku: z.string(),
  name: z.string(),
  uom: z.string(),
  categoryPath: z.array(z.string()),
  imageUrl: z.string(),
  qty: z.int(),
  unitPriceCents: cents,
  listPriceCents: cents,
});
export type OrderLine = z.infer<typeof orderLine>;

/** Someone other than the buyer who may collect a pickup order. */
export const collector = z.object({name: requiredText(80, 'Enter their name.'), email});
export type Collector = z.infer<typeof collector>;

const statusChange = z.object({
  at: timestamp,
  status: orderStatus,
  by: z.string().nullable(),
  note: z.string().nullable(),
});
export type StatusChange = z.infer<typeof statusChange>;

export const order = z.object({
  id: z.string(),
  number: z.string(),
  userId: z.string(),
  userName: z.string(),
  companyId: z.string(),
  status: orderStatus,
  fulfillment,
  storeId: z.string().nullable(),
  shipToId: z.string().nullable(),
  /** The ship-to address or the store. */
  place,
  poNumber: z.string().nullable(),
  costCenter: z.string().nullable(),
  payment,
  lines: z.array(orderLine),
  subtotalCents: cents,
  taxCents: cents,
  totalCents: cents,
  approverId: z.string().nullable(),
  approverName: z.string().nullable(),
  rejectReason: z.string().nullable(),
  /** Given to the buyer only, once the order is ready. */
  pickupCode: z.string().nullable(),
  readyBy: timestamp.nullable(),
  collector: z.object({name: z.string(), email: z.string()}).nullable(),
  /** The lines that the store turned out not to have, if that cancelled the order. */
  shortSkus: z.array(z.string()).nullable(),
  history: z.array(statusChange),
  shipments: z.array(shipment),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Order = z.infer<typeof order>;

export const orderFilters = z.object({
  status: queryList(orderStatus).optional(),
  /** `all` is every order that the caller may see. */
  scope: z.enum(['mine', 'all']).optional(),
  /** Dates in the company's time zone, inclusive. Without either, the last 90 days. */
  from: day.optional(),
  to: day.optional(),
  userId: id.optional(),
  costCenter: text(100).optional(),
  noCostCenter: queryFlag.optional(),
  /** A top-level category. */
  category: text(100).optional(),
  sku: sku.optional(),
  fulfillment: fulfillment.optional(),
  taxed: queryFlag.optional(),
  /** Has a line whose account price is not the list price. */
  discounted: queryFlag.optional(),
});
export type OrderFilters = z.output<typeof orderFilters>;

export const listOrders = route({
  method: 'GET',
  path: '/orders',
  summary: "The caller's own last 90 days, newest first, unless filters ask for more",
  access: 'user',
  query: orderFilters.extend(pageQuery.shape),
  reply: pageOf(order),
});

export const listApprovals = route({
  method: 'GET',
  path: '/approvals',
  summary: 'Orders waiting for a decision that the caller may make, oldest first',
  access: 'user',
  query: pageQuery,
  reply: pageOf(order).extend({total: z.int()}),
});

const oneOrder = {access: 'user', params: idParams, reply: order} as const;

export const getOrder = route({
  ...oneOrder,
  method: 'GET',
  path: '/orders/:id',
  summary: 'One order with its shipments',
});

export const approveOrder = route({
  ...oneOrder,
  method: 'POST',
  path: '/orders/:id/approve',
  summary: 'Approve an order. 409 if it is already decided',
});

export const rejectReason = requiredText(MAX_REASON_LENGTH, 'Give a reason.');

export const rejectOrder = route({
  ...oneOrder,
  method: 'POST',
  path: '/orders/:id/reject',
  summary: 'Reject an order. 409 if it is already decided',
  body: z.object({reason: rejectReason}),
});

export const cancelOrder = route({
  ...oneOrder,
  method: 'POST',
  path: '/orders/:id/cancel',
  summary: "Cancel the caller's own order. 409 once it has gone too far",
});

export const setCollector = route({
  ...oneOrder,
  method: 'PUT',
  path: '/orders/:id/collector',
  summary: 'Name someone else to collect a pickup order, or nobody',
  body: z.object({collector: collector.nullable()}),
});
