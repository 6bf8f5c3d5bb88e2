import {z} from 'zod';
import {idParams, moment, pageOf, pageQuery, queryList, timestamp} from './fields';
import {orderStatus} from './order-states';
import {order} from './orders';
import {route} from './route';
import {MAX_SHIPMENTS, trackingEvent} from './shipments';

/** An order as the warehouse and the billing system see it. */
export const feedOrder = order.omit({pickupCode: true}).extend({
  accountNumber: z.string(),
  companyName: z.string(),
  /** The card on file when the order was placed, and the state of the charge against it. */
  card: z.string().nullable(),
  charge: z.enum(['recorded', 'voided']).nullable(),
  /** How many shipments the warehouse announced. */
  shipmentCount: z.int().nullable(),
});
export type FeedOrder = z.infer<typeof feedOrder>;

export const listOrderFeed = route({
  method: 'GET',
  path: '/operator/orders',
  summary: "Every company's orders, least recently changed first, for the warehouse and billing",
  access: 'operator',
  query: pageQuery.extend({
    status: queryList(orderStatus).optional(),
    updatedSince: moment.optional(),
  }),
  reply: pageOf(feedOrder).extend({
    /** The `updatedSince` with which the next poll misses nothing. */
    nextUpdatedSince: timestamp,
  }),
});

const onOrder = {method: 'POST', access: 'operator', params: idParams, reply: feedOrder} as const;

export const acceptShipOrder = route({
  ...onOrder,
  path: '/operator/orders/:id/accept',
  summary: 'The warehouse takes an order. Safe to repeat; 409 if it was cancelled',
  body: z.object({shipmentCount: z.int().min(1).max(MAX_SHIPMENTS).optional()}),
});

export const addTrackingEvent = route({
  ...onOrder,
  path: '/operator/orders/:id/tracking',
  summary: "Record a carrier's event. Events may repeat and arrive out of order",
  body: trackingEvent,
});
