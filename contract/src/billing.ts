import {z} from 'zod';
import {cents, day, pageOf, pageQuery, queryList} from './fields';
import {route} from './route';

export const balance = z.object({
  /** Left to pay on all invoices, the overdue ones included. */
  openBalanceCents: cents,
  overdueCents: cents,
  overdueCount: z.int(),
  /** Orders on account billing, submitted or further, that no invoice names. */
  uninvoicedCents: cents,
  creditLimitCents: cents.nullable(),
  /** The limit, less the open balance, less what is not yet invoiced. It can be negative. */
  availableCreditCents: cents.nullable(),
});
export type Balance = z.infer<typeof balance>;

export const getBalance = route({
  method: 'GET',
  path: '/account/balance',
  summary: "The company's open balance and credit",
  access: 'approver',
  reply: balance,
});

export const invoiceStatus = z.enum(['open', 'overdue', 'paid']);
export type InvoiceStatus = z.infer<typeof invoiceStatus>;

export const invoice = z.object({
  number: z.string(),
  status: invoiceStatus,
  issued: day,
  due: day,
  amountCents: cents,
  paidCents: cents,
  leftCents: cents,
  /** Both are null unless the caller may see the order. */
  orderId: z.string().nullable(),
  orderNumber: z.string().nullable(),
});
export type Invoice = z.infer<typeof invoice>;

export const listInvoices = route({
  method: 'GET',
  path: '/account/invoices',
  summary: "The company's invoices, latest due first; earliest first if `status` omits paid",
  access: 'approver',
  query: pageQuery.extend({status: queryList(invoiceStatus).optional()}),
  reply: pageOf(invoice),
});
