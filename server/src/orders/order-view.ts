import {sql} from 'kysely';
import type {Order} from '@supply/contract/orders';
import {compiled} from '../platform/database/compiled';
import type {Db} from '../platform/database/db';

const iso = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const FIELDS_FOR_ALL = sql.raw(`
  'id', orders.id, 'number', orders.number, 'status', orders.status, 'companyId', orders.company_id,
  'userId', orders.user_id, 'userName', (select name from users where id = orders.user_id),
  'approverId', orders.approver_id, 'approverName', (select name from users where id = orders.approver_id),
  'fulfillment', fulfillment, 'storeId', store_id, 'shipToId', ship_to_id, 'place', place,
  'poNumber', po_number, 'costCenter', cost_center, 'payment', payment, 'rejectReason', reject_reason,
  'subtotalCents', subtotal_cents, 'taxCents', tax_cents, 'totalCents', total_cents,
  'collector', collector, 'shortSkus', short_skus, 'readyBy', ${iso('ready_by')},
  'createdAt', ${iso('orders.created_at')}, 'updatedAt', ${iso('orders.updated_at')},
  'lines', orders.lines, 'history', history,
  'shipments', (select coalesce(json_agg(shipment), '[]') from (
    select id, order_id as "orderId", carrier, tracking_number as "trackingNumber", events
    from shipments where order_id = orders.id order by tracking_number) shipment)`);

/** A row of `orders` as the contract's Order. `viewerId` is null for the operator and for store staff. */
export const orderFor = (viewerId: string | null) =>
  sql<Order>`json_build_object(${FIELDS_FOR_ALL}, 'pickupCode',
    case when orders.user_id = ${viewerId} and orders.status = 'ready_for_pickup' then pickup_code end)`;

const orderById = compiled((db, {id, viewerId}: {id: string; viewerId: string | null}) =>
  db.selectFrom('orders').where('id', '=', id).select(orderFor(viewerId).as('order')),
);

/** For an order that exists and that the viewer is already known to be allowed to see. */
export const loadOrder = async (db: Db, id: string, viewerId: string | null) =>
  (await orderById(db, {id, viewerId}))[0]!.order;
