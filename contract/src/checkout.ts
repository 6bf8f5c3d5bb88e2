import {z} from 'zod';
import {fulfillment} from './cart';
import {
  cents,
  id,
  moment,
  priceCents,
  qty,
  requiredText,
  sku,
  storeId,
  text,
  timestamp,
} from './fields';
import {MAX_CART_LINES, MAX_PO_LENGTH} from './limits';
import {collector, order, orderLine, payment} from './orders';
import {route} from './route';

export const wantedLine = z.object({sku, qty});
export type WantedLine = z.infer<typeof wantedLine>;

export const distinctLines = <Line extends z.ZodType<WantedLine>>(line: Line) =>
  z
    .array(line)
    .max(MAX_CART_LINES)
    .refine(
      lines => new Set(lines.map(each => each.sku)).size === lines.length,
      'List each SKU once.',
    );

const linesOf = <Line extends z.ZodType<WantedLine>>(line: Line) =>
  distinctLines(line).min(1, 'Add at least one item.');

const quoteRequest = z.object({
  lines: linesOf(wantedLine),
  fulfillment,
  /** Defaults to the caller's default ship-to. */
  shipToId: id.nullish(),
  storeId: storeId.nullish(),
});
export type QuoteRequest = z.infer<typeof quoteRequest>;

const unavailableLine = z.object({
  sku: z.string(),
  name: z.string(),
  qty: z.int(),
  availableQty: z.int(),
  reason: z.enum(['short', 'discontinued', 'unknown']),
});
export type UnavailableLine = z.infer<typeof unavailableLine>;

export const quote = z.object({
  lines: z.array(orderLine),
  subtotalCents: cents,
  taxCents: cents,
  totalCents: cents,
  needsApproval: z.boolean(),
  approverName: z.string().nullable(),
  unavailable: z.array(unavailableLine),
  /** For pickup: when the order would be ready if it became submitted now. */
  readyBy: timestamp.optional(),
});
export type Quote = z.infer<typeof quote>;

export const poNumberFor = (company: {requiresPO: boolean}) =>
  company.requiresPO
    ? requiredText(MAX_PO_LENGTH, 'Your company requires a PO number.')
    : text(MAX_PO_LENGTH);

const orderRequest = quoteRequest.extend({
  lines: linesOf(wantedLine.extend({unitPriceCents: priceCents})),
  totalCents: cents,
  payment,
  poNumber: text(MAX_PO_LENGTH).nullish(),
  costCenter: text(100).nullish(),
  /** The promise that the buyer saw. */
  readyBy: moment.nullish(),
  collector: collector.nullish(),
  cartVersion: z.int32().nullish(),
});
export type OrderRequest = z.infer<typeof orderRequest>;

export const getQuote = route({
  method: 'POST',
  path: '/checkout/quote',
  summary: 'Price lines, check stock and say whether approval is needed',
  access: 'user',
  body: quoteRequest,
  reply: quote,
});

export const submitOrder = route({
  method: 'POST',
  path: '/orders',
  summary: 'Submit an order. 409 with a fresh `quote` if anything changed',
  access: 'user',
  headers: z.object({'idempotency-key': requiredText(200)}),
  body: orderRequest,
  reply: order,
});
