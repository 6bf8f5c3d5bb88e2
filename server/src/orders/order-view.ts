import {type InferResult, sql} from 'kysely';
import type {Order} from '@supply/contract/orders';
import type {Db} from '../platform/database/db';

const nameOf = (column: string) =>
  sql<string>`(select name from users where id = ${sql.ref(column)})`;

const lines = sql<Order['lines']>`(
  select json_agg(json_build_object(
    'sku', sku, 'name', name, 'uom', uom, 'categoryPath', category_path, 'imageUrl', image_url,
    'qty', qty, 'unitPriceCents', unit_price_cents, 'listPriceCents', list_price_cents
  ) order by position) from order_lines where order_id = orders.id)`;

const history = sql<Order['history']>`(
  select json_agg(json_build_object(
    'at', to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'status', status, 'by', by_name, 'note', note
  ) order by position) from order_history where order_id = orders.id)`;

const shipments = sql<Order['shipments']>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'orderId', order_id, 'carrier', carrier, 'trackingNumber', tracking_number, 'events', events
  ) order by tracking_number), '[]') from shipments where order_id = orders.id)`;

/** Selects what `toOrder` needs. Add filters to it. */
export const orderViews = (db: Db) =>
  db
    .selectFrom('orders')
    .selectAll('orders')
    .select([
      nameOf('orders.userId').as('userName'),
      nameOf('orders.approverId').$castTo<string | null>().as('approverName'),
      lines.as('lines'),
      history.as('history'),
      shipments.as('shipments'),
    ]);

export type OrderView = InferResult<ReturnType<typeof orderViews>>[number];

/** `viewerId` is null for the operator and for store staff. */
export const toOrder = (row: OrderView, viewerId: string | null): Order => ({
  ...row,
  pickupCode: viewerId === row.userId && row.status === 'ready_for_pickup' ? row.pickupCode : null,
  readyBy: row.readyBy?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

/** For an order that the viewer is already known to be allowed to see. */
export const loadOrder = async (db: Db, orderId: string, viewerId: string | null) =>
  toOrder(
    await orderViews(db).where('orders.id', '=', orderId).executeTakeFirstOrThrow(),
    viewerId,
  );
