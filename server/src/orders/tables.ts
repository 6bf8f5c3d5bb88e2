import type {ColumnType, Generated, Selectable} from 'kysely';
import type {Fulfillment} from '@supply/contract/cart';
import type {OrderStatus} from '@supply/contract/order-states';
import type {Collector, OrderLine, Payment, StatusChange} from '@supply/contract/orders';
import type {Place} from '@supply/contract/profile';
import type {Json} from '../platform/database/db';

interface OrdersTable {
  id: Generated<string>;
  number: Generated<string>;
  userId: string;
  companyId: string;
  status: OrderStatus;
  fulfillment: Fulfillment;
  storeId: string | null;
  shipToId: string | null;
  place: Json<Place>;
  lines: Json<OrderLine[]>;
  history: Json<StatusChange[]>;
  poNumber: string | null;
  costCenter: string | null;
  payment: Payment;
  /** The card on file when the order was placed, and the state of the charge against it. */
  card: string | null;
  charge: 'recorded' | 'voided' | null;
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
  approverId: string | null;
  rejectReason: string | null;
  pickupCode: string | null;
  readyBy: Date | null;
  readyAt: Date | null;
  collector: ColumnType<Collector | null, string | null, string | null>;
  shortSkus: string[] | null;
  idempotencyKey: string;
  requestHash: string;
  createdAt: Date;
  updatedAt: Date;
}

export type OrderRow = Selectable<OrdersTable>;

declare module '../platform/database/db' {
  interface Tables {
    orders: OrdersTable;
    orderLines: OrderLine & {orderId: string; position: number; companyId: string};
    /** Which reminders an order has had, so that each goes out once. */
    orderReminders: {orderId: string; kind: string};
  }
}
