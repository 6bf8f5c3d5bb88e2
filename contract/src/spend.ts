import {z} from 'zod';
import {cents, day, idParams} from './fields';
import {product} from './products';
import {route} from './route';

/** Each runs to today. `last12` is this month and the eleven before it. */
export const spendPeriod = z.enum(['month', 'quarter', 'year', 'last12']);
export type SpendPeriod = z.infer<typeof spendPeriod>;

/** Dates in the company's time zone, inclusive. */
export const dateRange = z.object({from: day, to: day});
export type DateRange = z.infer<typeof dateRange>;

const tally = z.object({totalCents: cents, orderCount: z.int()});

/** `months`, `costCenters`, `people`, and `categories` with `taxCents`, each sum to `totalCents`. */
export const spend = tally.extend({
  ...dateRange.shape,
  taxCents: cents,
  /** List price less the price paid, before tax. */
  savingsCents: cents,
  /** Waiting for approval, and so in none of the other figures. */
  pending: tally,
  /** Only the months that have orders, as `YYYY-MM`, oldest first. */
  months: z.array(tally.extend({month: z.string()})),
  costCenters: z.array(tally.extend({name: z.string().nullable()})),
  people: z.array(tally.extend({id: z.string(), name: z.string()})),
  /** Top-level categories, before tax. */
  categories: z.array(z.object({name: z.string(), totalCents: cents})),
});
export type Spend = z.infer<typeof spend>;

export const spendQuery = dateRange.partial().extend({period: spendPeriod.default('month')});
export type SpendQuery = z.output<typeof spendQuery>;

export const getSpend = route({
  method: 'GET',
  path: '/account/spend',
  summary:
    "Spend over all orders that the caller may see. `from` and `to` replace the period's ends",
  access: 'user',
  query: spendQuery,
  reply: spend,
});

const topItem = z.object({product, qty: z.int(), totalCents: cents});
export type TopItem = z.infer<typeof topItem>;

export const listTopItems = route({
  method: 'GET',
  path: '/account/spend/top-items',
  summary: 'The ten products that cost most in a period, each as the catalog has it today',
  access: 'user',
  query: spendQuery,
  reply: z.object({items: z.array(topItem)}),
});

export const getPersonSpend = route({
  method: 'GET',
  path: '/account/people/:id/spend',
  summary: "The limit and this month's spend of someone whose orders the caller may see",
  access: 'approver',
  params: idParams,
  reply: dateRange.extend({spendLimitCents: cents, totalCents: cents}),
});
