import {z} from 'zod';
import {timestamp} from './fields';

export const shipment = z.object({
  id: z.string(),
  orderId: z.string(),
  carrier: z.string(),
  trackingNumber: z.string(),
  events: z.array(z.object({at: timestamp, code: z.string(), text: z.string()})),
});
export type Shipment = z.infer<typeof shipment>;
