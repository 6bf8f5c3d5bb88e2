import {z} from 'zod';
import {moment, requiredText, text, timestamp} from './fields';

export const MAX_SHIPMENTS = 200;

const shipmentEvent = z.object({at: timestamp, code: z.string(), text: z.string()});
export type ShipmentEvent = z.infer<typeof shipmentEvent>;

export const shipment = z.object({
  id: z.string(),
  orderId: z.string(),
  carrier: z.string(),
  trackingNumber: z.string(),
  /** Oldest first. */
  events: z.array(shipmentEvent),
});
export type Shipment = z.infer<typeof shipment>;

export const trackingEvent = z.object({
  carrier: requiredText(60),
  trackingNumber: requiredText(100),
  at: moment,
  code: requiredText(40).toLowerCase(),
  text: text(300).default(''),
});
export type TrackingEvent = z.output<typeof trackingEvent>;

const STEP_LABELS = new Map([
  ['label_created', 'Label created'],
  ['in_transit', 'In transit'],
  ['out_for_delivery', 'Out for delivery'],
  ['exception', 'Delivery problem'],
  ['delivered', 'Delivered'],
]);

/** A carrier may send codes of its own. */
export const stepLabel = (code: string) => STEP_LABELS.get(code) ?? 'Carrier update';

/** The event that says where a shipment is now. Nothing follows delivery. */
export const latestStep = ({events}: Pick<Shipment, 'events'>) =>
  events.find(event => event.code === 'delivered') ?? events.at(-1);
