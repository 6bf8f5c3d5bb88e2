import type {Generated} from 'kysely';
import type {Shipment} from '@supply/contract/shipments';
import type {Json} from '../platform/database/db';

declare module '../platform/database/db' {
  interface Tables {
    shipments: {
      id: Generated<string>;
      orderId: string;
      carrier: string;
      trackingNumber: string;
      events: Json<Shipment['events']>;
    };
    /** How many shipments the warehouse announced for an order. */
    shipmentCounts: {orderId: string; shipmentCount: number};
  }
}
